"""Arranges accounts and applications. Tests act and assert through HTTP."""

import asyncio
import socket
from uuid import uuid4

import httpx2
from sqlalchemy import select

from dev.scenarios import advance_application, create_complete_draft, get_service
from maydan.accounts.models import Role, User
from maydan.accounts.sessions import create_auth_session
from maydan.applications.models import ApplicationStatus
from maydan.catalogue.models import Department
from maydan.core.text import Language
from maydan.notifications.models import OutboxMessage
from maydan.notifications.outbox import deliver_message

# Three fields (centre_name, machine_count, premises), one document (lease), a fee of 150.00.
DEFAULT_SERVICE_CODE = "PUB-15"
FREE_SERVICE_CODE = "PUB-10"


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

    async def create_staff(self, role, department_code=None):
        async with self.resources.session_factory() as session:
            department_id = await session.scalar(
                select(Department.id).where(Department.code == department_code)
            )
        return await self._create_user(full_name="Maryam Al-Sulaiti", role=role, department_id=department_id)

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
        target = ApplicationStatus(status)
        async with self.resources.session_factory() as session:
            service = await get_service(session, service_code)
            department = await session.get_one(Department, service.department_id)
            if not await session.scalar(select(User.id).where(User.department_id == department.id)):
                await self.create_staff(Role.REVIEWER, department.code)
            application = await create_complete_draft(
                session, self.resources.storage, applicant.user, service_code, values
            )
            while application.status is not target:
                await advance_application(session, application, target)
            await session.commit()
        return await applicant.get_json(f"/applications/{application.id}")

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
