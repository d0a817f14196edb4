import asyncio
import json
import random
from io import BytesIO

import pytest
from PIL import Image

from dev.samples import create_sample_pdf
from maydan.core import body_limits
from maydan.core.images import MAX_STORED_SIDE_PIXELS
from maydan.core.uploads import inspect_file
from tests.support import (
    encode_image,
    get_error,
    get_field_errors,
    save_values,
    upload_file,
)

JSON_HEADERS = {"Content-Type": "application/json"}


async def read_status_line(port, content_length):
    """Send the head of a request and no body."""
    reader, writer = await asyncio.open_connection("127.0.0.1", port)
    writer.write(
        f"POST /auth/refresh HTTP/1.1\r\nHost: api\r\nContent-Length: {content_length}\r\n\r\n".encode()
    )
    status_line = await reader.readline()
    writer.close()
    return status_line


@pytest.mark.usefixtures("app")
async def test_oversized_content_length_is_refused_before_the_body(ports):
    assert b" 413 " in await read_status_line(ports.api, body_limits.MAX_BODY_BYTES + 1)


@pytest.mark.usefixtures("app")
async def test_stalled_body_responds_408(ports, monkeypatch):
    monkeypatch.setattr(body_limits, "BODY_IDLE_TIMEOUT_SECONDS", 0)
    assert b" 408 " in await read_status_line(ports.api, 10)


async def test_chunked_body_is_counted(visitor):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (body_limits.MAX_BODY_BYTES // 2)

    response = await visitor.post("/auth/refresh", content=generate_chunks(), headers=JSON_HEADERS)
    assert get_error(response) == (413, "body_too_large")


async def test_multipart_type_does_not_raise_the_limit_of_a_json_route(visitor):
    response = await visitor.post("/auth/refresh", files={"file": b"a" * body_limits.MAX_BODY_BYTES})
    assert get_error(response) == (413, "body_too_large")


async def test_document_of_exactly_10_mib_is_accepted(applicant, draft):
    response = await upload_file(applicant, draft, create_sample_pdf().ljust(10 * 1024 * 1024))
    assert response.status_code == 200


async def test_oversized_upload_responds_413(applicant, draft):
    response = await upload_file(applicant, draft, b"a" * body_limits.MAX_UPLOAD_BODY_BYTES)
    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(("depth", "expected_status"), [(16, 422), (17, 400), (100_000, 400)])
async def test_json_depth_is_limited(visitor, depth, expected_status):
    response = await visitor.post("/auth/refresh", content="[" * depth + "]" * depth, headers=JSON_HEADERS)
    assert response.status_code == expected_status


async def test_brackets_in_a_string_do_not_count_toward_json_depth(applicant, draft):
    values = {"centre_name": '\\"' + "[{" * 50}
    response = await save_values(applicant, draft, values)
    assert response.json()["values"] == values


async def test_lone_surrogate_is_removed_from_a_text(reviewer):
    body = json.dumps({"textAr": "نص", "textEn": "Text\ud83d"})
    response = await reviewer.post("/review/reply-templates", content=body, headers=JSON_HEADERS)
    assert response.json()["textEn"] == "Text"


async def test_page_size_is_limited(applicant):
    assert get_field_errors(await applicant.get("/applications?limit=101")) == {"limit": "out_of_range"}


async def test_image_with_too_many_pixels_is_refused(applicant, draft):
    content = encode_image(Image.new("1", (8001, 8000)), "PNG")
    assert get_error(await upload_file(applicant, draft, content)) == (422, "image_too_large")


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("HEIF", "RGB")],
)
async def test_large_image_is_stored_reduced(image_format, mode):
    content = encode_image(Image.new(mode, (2 * MAX_STORED_SIDE_PIXELS, 64)), image_format)
    inspected_file = await inspect_file(BytesIO(content), 1024 * 1024)
    assert Image.open(inspected_file.content).size == (MAX_STORED_SIDE_PIXELS, 32)


async def test_reencoded_image_stays_within_the_size_limit():
    noise = Image.frombytes("RGB", (400, 400), random.Random(0).randbytes(400 * 400 * 3))
    content = encode_image(noise, "JPEG", quality=10)
    assert (await inspect_file(BytesIO(content), len(content))).size_bytes <= len(content)
