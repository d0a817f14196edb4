import json
import logging

import pytest

from maydan.core.logs import JsonFormatter
from tests.support import wait_until


@pytest.fixture
def read_log_lines(caplog):
    caplog.set_level(logging.INFO, "maydan")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


async def test_access_log_has_the_id_of_the_error_response(visitor, read_log_lines):
    correlation_id = (await visitor.get("/me")).json()["correlationId"]
    await wait_until(lambda: read_log_lines()[-1]["message"] == "request")
    line = read_log_lines()[-1]
    assert (line["correlationId"], line["status"]) == (correlation_id, 401)


@pytest.mark.parametrize("url", ["/verify/29063400123", "/review/queue?search=29063400123", "/29063400123"])
async def test_log_omits_the_url(reviewer, read_log_lines, url):
    await reviewer.get(url)
    await wait_until(lambda: any(line["message"] == "request" for line in read_log_lines()))
    assert "29063400123" not in str(read_log_lines())


def test_exception_is_logged_without_its_message(read_log_lines):
    try:
        int("ID 29063400123")
    except ValueError:
        logging.getLogger("maydan").exception("parsing failed")
    (line,) = read_log_lines()
    assert line["exceptions"][0]["type"] == "builtins.ValueError"
    assert "29063400123" not in str(line)
