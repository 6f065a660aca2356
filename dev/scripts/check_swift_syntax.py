"""Parse every Swift file in modules/. This finds syntax errors without Apple's toolchain."""

import sys
from collections.abc import Iterator
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Node, Parser

MODULES_DIRECTORY = Path(__file__).resolve().parents[2] / "modules"


def find_error_lines(node: Node) -> Iterator[int]:
    if node.is_error or node.is_missing:
        yield node.start_point.row + 1
    for child in node.children:
        yield from find_error_lines(child)


if __name__ == "__main__":
    parser = Parser(Language(tree_sitter_swift.language()))
    errors = [
        f"{path}:{line_number}: Swift syntax error"
        for path in sorted(MODULES_DIRECTORY.rglob("*.swift"))
        for line_number in find_error_lines(parser.parse(path.read_bytes()).root_node)
    ]
    sys.exit("\n".join(errors) or None)
