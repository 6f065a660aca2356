/** Finds text on the TV that is clipped, overlapped or too small. */

/** Runs in the page, so it may use nothing from outside its own body. */
export function findTextFaults(): string[] {
  const MIN_FONT_SIZE_PX = 28;
  const MIN_TIME_SIZE_PX = 60;
  const TOLERANCE_PX = 2;
  type Box = { left: number; right: number; top: number; bottom: number };

  const faults = new Set<string>();
  const lines: { box: Box; node: Node; name: string }[] = [];
  const context = new OffscreenCanvas(1, 1).getContext('2d')!;
  const containsBox = (outer: Box, inner: Box) =>
    Math.max(
      outer.left - inner.left,
      inner.right - outer.right,
      outer.top - inner.top,
      inner.bottom - outer.bottom,
    ) <= TOLERANCE_PX;
  const hasIntersection = (first: Box, second: Box) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX;

  /** A line's box is taller than its letters, so it is narrowed to the ink of the text. */
  function listInkBoxes(node: Node, style: CSSStyleDeclaration): Box[] {
    context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
    const text = node.textContent!;
    const ink = context.measureText(
      style.textTransform === 'uppercase' ? text.toUpperCase() : text,
    );
    const range = new Range();
    range.selectNode(node);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top }) => {
        const baseline = top + ink.fontBoundingBoxAscent;
        const bottom = baseline + ink.actualBoundingBoxDescent;
        return { left, right, top: baseline - ink.actualBoundingBoxAscent, bottom };
      });
  }

  /** Returns the areas that the text in element must stay inside. */
  function listContainers(element: Element): Box[] {
    const containers = ['[data-theme]', 'main', 'aside', 'footer', 'li'].flatMap(
      (selector) => element.closest(selector)?.getBoundingClientRect() ?? [],
    );
    const viewport = element.closest('[data-paging=body] header + div')?.getBoundingClientRect();
    const slide = viewport ?? element.closest('article')?.getBoundingClientRect();
    if (!slide) return containers;
    // A slide's area has padding around it, into which a vowel mark may reach.
    const { left, right, top, bottom } = slide;
    return [...containers, { left, right, top: top - 12, bottom: bottom + 12 }];
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const isShown = element.checkVisibility({ visibilityProperty: true });
    if (!node.textContent!.trim() || !isShown || element.closest('[aria-hidden]')) continue;

    const name = `"${node.textContent!.slice(0, 30)}"`;
    const style = getComputedStyle(element);
    const minSize = element.closest('li time') ? MIN_TIME_SIZE_PX : MIN_FONT_SIZE_PX;
    if (parseFloat(style.fontSize) < minSize) faults.add(`${name} is ${style.fontSize}`);

    const marquee = element.closest('[role=marquee]')?.getBoundingClientRect();
    const page = element
      .closest('[data-paging=body], [data-paging=whole]')
      ?.getBoundingClientRect();
    for (let box of listInkBoxes(node, style)) {
      // A ticker scrolls past its ends, and the text of other pages lies wholly beside the slide.
      if (marquee) box = { ...box, left: marquee.left, right: marquee.right };
      if (page && (box.left > page.right + 100 || box.right < page.left - 100)) continue;
      if (!listContainers(element).every((area) => containsBox(area, box))) {
        faults.add(`${name} is clipped`);
      }
      const other = lines.find((line) => line.node !== node && hasIntersection(line.box, box));
      if (other && !(marquee && other.node.parentElement!.closest('[role=marquee]'))) {
        faults.add(`${name} overlaps ${other.name}`);
      }
      lines.push({ box, node, name });
    }
  }
  return [...faults];
}
