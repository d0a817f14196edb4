"""Arranges accounts and applications through the services. Tests act and assert through HTTP."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import httpx2
from sqlalchemy import select, update

from dev.scenarios import advance_application, create_complete_draft, get_service_by_code
from maydan.accounts.models import Role, User
from maydan.accounts.sessions import create_auth_session
from maydan.applications.models import Application, ApplicationStatus
from maydan.catalogue.models import Department
from maydan.core.clock import get_today
from maydan.core.text import Language
from maydan.licences.models import Licence
from maydan.memberships.models import ClubMembership
from maydan.notifications.models import OutboxMessage
from maydan.notifications.outbox import deliver_message
from tests.support import DEFAULT_SERVICE_CODE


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
            return await get_service_by_code(session, service_code)

    async def create_application(
        self, applicant, status="draft", service_code=DEFAULT_SERVICE_CODE, **values
    ):
        """Return the API's JSON of a complete application. The department's first reviewer handles it."""
        async with self.resources.session_factory() as session:
            service = await get_service_by_code(session, service_code)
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

    async def create_licence(
        self, applicant, service_code=DEFAULT_SERVICE_CODE, remaining_days=None, **values
    ):
        """Return an issued licence's JSON. Its term is shifted to end in `remaining_days`, if given."""
        application = await self.create_application(applicant, "issued", service_code, **values)
        if remaining_days is not None:
            valid_to = get_today() + timedelta(days=remaining_days)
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
        """Run the delivery task for every outbox row."""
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
