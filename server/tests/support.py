"""Requests, commands and response readers that several test packages share."""

import asyncio
import socket
from contextlib import asynccontextmanager
from io import BytesIO
from uuid import uuid4

import uvicorn
from sqlalchemy import func, select
from typer.testing import CliRunner

from dev.fakes.mailbox import sent_messages
from dev.samples import create_sample_pdf
from maydan.catalogue.files import BUNDLED_CATALOGUE_DIRECTORY, read_catalogue
from maydan.cli import cli

# Three fields (centre_name, machine_count, premises), one document (lease), a fee of 150.00.
DEFAULT_SERVICE_CODE = "PUB-15"
FREE_SERVICE_CODE = "PUB-10"
MEMBERSHIP_SERVICE_CODE = "CLB-01"
SERVICE_CODES = [
    service.code
    for department in read_catalogue(BUNDLED_CATALOGUE_DIRECTORY)
    for service in department.services
]


async def wait_until(condition, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while True:
            if condition():
                return
            await asyncio.sleep(0.01)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


async def create_draft(client, service_id, draft_id=None, values=None):
    body = {"id": str(draft_id or uuid4()), "serviceId": str(service_id), "values": values or {}}
    return await client.post("/applications", json=body)


async def copy_application(client, application, draft_id=None):
    return await client.post(f"/applications/{application['id']}/copy", json={"id": str(draft_id or uuid4())})


async def withdraw_application(client, application):
    path = f"/applications/{application['id']}/withdraw"
    return await client.post(path, json={"version": application["version"]})


async def attach_lease(client, application, document):
    path = f"/applications/{application['id']}/documents/lease"
    return await client.put(path, json={"sourceDocumentId": document["id"]})


async def save_values(client, application, values):
    body = {"version": application["version"], "values": values}
    return await client.put(f"/applications/{application['id']}/values", json=body)


async def submit_application(client, application):
    return await client.post(
        f"/applications/{application['id']}/submit", json={"version": application["version"]}
    )


async def decide_application(client, application, decision, **body):
    path = f"/review/applications/{application['id']}/{decision}"
    return await client.post(path, json={"version": application["version"], **body})


async def get_application(client, application):
    return await client.get_json(f"/applications/{application['id']}")


async def get_review(client, application):
    return await client.get_json(f"/review/applications/{application['id']}")


async def count_rows(session, model, *conditions):
    return await session.scalar(select(func.count()).select_from(model).where(*conditions))


async def upload_file(client, application, content, file_name="lease.pdf", doc_key="lease"):
    path = f"/applications/{application['id']}/documents"
    return await client.post(path, data={"docKey": doc_key}, files={"file": (file_name, content)})


async def upload_lease(client, application):
    (
        await upload_file(client, application, create_sample_pdf("New lease"), "new-lease.pdf")
    ).raise_for_status()


async def start_renewal(client, licence):
    return await client.post(f"/licences/{licence['id']}/renewal", json={"id": str(uuid4())})


async def run_cli(*arguments):
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments)


async def revoke_licence(licence, reason="Issued in error."):
    return await run_cli("licence", "revoke", licence["number"], "--reason", reason)


@asynccontextmanager
async def serve_app(app, port):
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_config=None, timeout_keep_alive=600))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield
    server.should_exit = True
    await task


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def get_sent_messages(channel):
    return [message for message in sent_messages if message.channel == channel]


def get_sent_channels():
    return sorted(message.channel for message in sent_messages)
