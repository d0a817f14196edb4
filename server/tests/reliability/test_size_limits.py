import asyncio
import json
import random
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from dev.samples import create_sample_pdf
from maydan.applications import quotas
from maydan.core import body_limits
from maydan.core.uploads import MAX_STORED_SIDE_PIXELS, inspect_file
from tests.reliability.concurrency import get_status_codes, send_concurrently
from tests.support import get_application, get_error, get_field_errors, start_renewal, upload_file

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
async def draft(factory, applicant):
    return await factory.create_application(applicant)


@pytest.fixture
def full_storage(draft, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_STORAGE_BYTES", draft["documents"][0]["sizeBytes"] + 100)


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def create_draft(client, service_id, draft_id=None):
    body = {"id": draft_id or str(uuid4()), "serviceId": service_id, "values": {}}
    return await client.post("/applications", json=body)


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
    assert (
        await upload_file(applicant, draft, create_sample_pdf().ljust(10 * 1024 * 1024))
    ).status_code == 200


async def test_oversized_upload_responds_413(applicant, draft):
    response = await upload_file(applicant, draft, b"a" * body_limits.MAX_UPLOAD_BODY_BYTES)
    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(("depth", "expected_status"), [(16, 422), (17, 400), (100_000, 400)])
async def test_json_depth_is_limited(visitor, depth, expected_status):
    response = await visitor.post("/auth/refresh", content="[" * depth + "]" * depth, headers=JSON_HEADERS)
    assert response.status_code == expected_status


async def test_brackets_in_a_value_are_text(applicant, draft):
    values = {"centre_name": '\\"' + "[{" * 50}
    response = await applicant.put(
        f"/applications/{draft['id']}/values", json={"version": 1, "values": values}
    )
    assert response.json()["values"] == values


async def test_half_of_an_emoji_is_dropped_from_a_text(reviewer):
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


async def test_concurrent_creates_cannot_exceed_the_draft_limit(resources, applicant, draft, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_DRAFT_COUNT", 2)
    requests = [create_draft(applicant, draft["serviceId"]) for _ in range(3)]
    assert get_status_codes(await send_concurrently(resources, "applications", *requests)) == [200, 409, 409]


async def test_retried_create_succeeds_at_the_draft_limit(applicant, draft, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_DRAFT_COUNT", 1)
    assert (await create_draft(applicant, draft["serviceId"], draft["id"])).status_code == 200


async def test_renewal_counts_toward_the_draft_limit(factory, applicant, monkeypatch):
    licence = await factory.create_licence(applicant, days_left=10)
    monkeypatch.setattr(quotas, "MAX_DRAFT_COUNT", 0)
    assert get_error(await start_renewal(applicant, licence)) == (409, "draft_limit_reached")


@pytest.mark.usefixtures("full_storage")
async def test_upload_over_the_storage_limit_keeps_the_original(applicant, draft):
    response = await upload_file(applicant, draft, create_sample_pdf().ljust(100_000))
    assert get_error(response) == (409, "storage_limit_reached")
    assert (await get_application(applicant, draft))["documents"] == draft["documents"]


@pytest.mark.usefixtures("full_storage")
async def test_replaced_document_frees_its_storage(applicant, draft):
    assert (await upload_file(applicant, draft, create_sample_pdf())).status_code == 200


@pytest.mark.usefixtures("full_storage")
async def test_old_documents_leave_the_storage_window(factory, applicant, draft, time_machine):
    time_machine.shift(quotas.STORAGE_WINDOW + timedelta(seconds=1))
    client = await factory.authenticate_user(applicant.user)
    new_draft = (await create_draft(client, draft["serviceId"])).json()
    assert (await upload_file(client, new_draft, create_sample_pdf())).status_code == 200
