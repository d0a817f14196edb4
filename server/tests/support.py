"""Arranges accounts and applications. Tests act and assert through HTTP."""

import asyncio
import socket
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import httpx2
from sqlalchemy import func, select, update
from typer.testing import CliRunner

from dev.samples import create_sample_pdf
from dev.scenarios import advance_application, create_complete_draft, get_service
from maydan.accounts.models import Role, User
from maydan.accounts.sessions import create_auth_session
from maydan.applications.models import Application, ApplicationStatus
from maydan.catalogue.models import Department
from maydan.cli import cli
from maydan.core.clock import get_today
from maydan.core.text import Language
from maydan.licences.models import Licence
from maydan.memberships.models import ClubMembership
from maydan.notifications.models import OutboxMessage
from maydan.notifications.outbox import deliver_message

# Three fields (centre_name, machine_count, premises), one document (lease), a fee of 150.00.
DEFAULT_SERVICE_CODE = "PUB-15"
FREE_SERVICE_CODE = "PUB-10"
MEMBERSHIP_SERVICE_CODE = "CLB-01"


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


async def submit_application(client, application):
    return await client.post(
        f"/applications/{application['id']}/submit", json={"version": application["version"]}
    )


async def decide_application(client, application, decision, **body):
    path = f"/review/applications/{application['id']}/{decision}"
    return await client.post(path, json={"version": application["version"], **body})


async def get_application(client, application):
    return await client.get_json(f"/applications/{application['id']}")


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


async def revoke_licence(licence, reason="Issued in error."):
    arguments = ["licence", "revoke", licence["number"], "--reason", reason]
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments)


class ApiClient(httpx2.AsyncClient):
    user = None
    refresh_token = None

    async def get_json(self, path, **parameters):
        return (await self.get(path, params=parameters)).raise_for_status().json()


class Factory:
    def __init__(self, resources, transport):
        self.resources = resources
        self.transport = transport

    def create_visitor(self):
        return ApiClient(base_url=self.resources.settings.public_url, transport=self.transport, timeout=30)

    async def create_applicant(self, **column_overrides):
        columns = {
            "full_name": "Noora Al-Kuwari",
            "id_number": "29063400123",
            "mobile": "+97433123456",
            "mobile_verified": True,
        }
        return await self._create_user(**columns | column_overrides)

    async def create_staff(self, role, department_code=None, full_name="Maryam Al-Sulaiti"):
        async with self.resources.session_factory() as session:
            department_id = await session.scalar(
                select(Department.id).where(Department.code == department_code)
            )
        return await self._create_user(full_name=full_name, role=role, department_id=department_id)

    async def authenticate_user(self, user):
        """Return a client with a new session of `user`."""
        async with self.resources.session_factory.begin() as session:
            tokens = await create_auth_session(session, self.resources.settings, user)
        client = self.create_visitor()
        client.headers["Authorization"] = f"Bearer {tokens.access_token}"
        client.user = user
        client.refresh_token = tokens.refresh_token
        return client

    async def get_service(self, service_code=DEFAULT_SERVICE_CODE):
        async with self.resources.session_factory() as session:
            return await get_service(session, service_code)

    async def create_application(
        self, applicant, status="draft", service_code=DEFAULT_SERVICE_CODE, **values
    ):
        """Return the API's JSON of a complete application. The department's first reviewer handles it."""
        async with self.resources.session_factory() as session:
            service = await get_service(session, service_code)
            department = await session.get_one(Department, service.department_id)
            if not await session.scalar(select(User.id).where(User.department_id == department.id)):
                await self.create_staff(Role.REVIEWER, department.code)
            application = await create_complete_draft(
                session, self.resources.storage, applicant.user, service_code, values
            )
            await session.commit()
        return await self.advance_application(applicant, {"id": str(application.id)}, status)

    async def advance_application(self, applicant, application, status):
        target = ApplicationStatus(status)
        async with self.resources.session_factory.begin() as session:
            row = await session.get_one(Application, UUID(application["id"]))
            while row.status is not target:
                await advance_application(session, row, target)
        return await applicant.get_json(f"/applications/{row.id}")

    async def create_licence(self, applicant, service_code=DEFAULT_SERVICE_CODE, days_left=None, **values):
        """Return the API's JSON of an issued licence. `days_left` moves its term to end in that many days."""
        application = await self.create_application(applicant, "issued", service_code, **values)
        if days_left is not None:
            valid_to = get_today() + timedelta(days=days_left)
            term = {"valid_from": valid_to - timedelta(days=364), "valid_to": valid_to}
            async with self.resources.session_factory.begin() as session:
                for model in (Licence, ClubMembership):
                    await session.execute(
                        update(model).where(model.application_id == UUID(application["id"])).values(term)
                    )
        return await applicant.get_json(f"/licences/{application['licence']['id']}")

    def list_stored_files(self):
        return {path for path in Path(self.resources.settings.storage_url).rglob("*") if path.is_file()}

    async def deliver_outbox(self):
        """Do the worker's job for every outbox row."""
        async with self.resources.session_factory.begin() as session:
            for message_id in (await session.scalars(select(OutboxMessage.id))).all():
                await deliver_message(session, self.resources, message_id)

    async def _create_user(self, **column_overrides):
        user = User(
            **{"email": f"{uuid4().hex}@example.com", "language": Language.ENGLISH} | column_overrides
        )
        async with self.resources.session_factory.begin() as session:
            session.add(user)
        return await self.authenticate_user(user)
