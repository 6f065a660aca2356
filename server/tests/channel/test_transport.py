import httpx
import pytest

from tabuh.channel.transport import parse_error_response


@pytest.mark.parametrize(
    ("content", "expected_failure"),
    [
        ('{"error": {"errors": []}}', "rejected"),
        ('{"error": {"status": "PERMISSION_DENIED"}}', "rejected"),
        ('{"error": {"errors": [{"rea', "unreachable"),
        ("[]", "unreachable"),
        ("<html>", "unreachable"),
    ],
)
def test_error_reply_without_a_reason_is_still_a_failure(content, expected_failure):
    response = httpx.Response(403, content=content, headers={"Content-Type": "application/json"})

    assert parse_error_response(response).failure == expected_failure
