"""Runs the API and the fakes on loopback ports, in the tests' event loop, against a migrated database."""

import os

import httpx2
import pytest
from sqlalchemy import text

from dev.database import create_database_if_absent, drop_database
from dev.environment import Ports, create_environment, get_database_url
from dev.fakes import app as fakes
from dev.fakes import apple, mailbox
from maydan.accounts.models import Role
from maydan.catalogue.files import BUNDLED_CATALOGUE_DIRECTORY, read_catalogue
from maydan.catalogue.importer import import_catalogue
from maydan.core.clock import get_now
from maydan.core.database import Base
from maydan.main import create_app
from maydan.migrations import upgrade_database
from maydan.settings import DatabaseSettings
from tests.factory import Factory
from tests.support import find_free_port, serve_app

CATALOGUE_TABLES = {"departments", "services"}


@pytest.fixture(scope="session")
def ports(tmp_path_factory):
    ports = Ports(find_free_port(), find_free_port(), find_free_port())
    database_url = get_database_url(f"_test_{os.getpid()}")
    os.environ.update(create_environment(database_url, ports, tmp_path_factory.mktemp("files")))
    os.environ["CELERY_BROKER_URL"] = "memory://"
    create_database_if_absent(database_url)
    upgrade_database(DatabaseSettings())
    yield ports
    drop_database(database_url)


@pytest.fixture(scope="session")
async def app(ports):
    app = create_app()
    async with serve_app(fakes.create_app(), ports.fakes), serve_app(app, ports.api):
        async with app.state.resources.session_factory.begin() as session:
            await import_catalogue(session, read_catalogue(BUNDLED_CATALOGUE_DIRECTORY))
        yield app


@pytest.fixture
async def resources(app):
    """The running API's resources. Every table but the catalogue's is emptied after the test."""
    yield app.state.resources
    mailbox.sent_messages.clear()
    apple.authorized_users.clear()
    async with app.state.resources.session_factory.begin() as session:
        tables = [
            table for table in reversed(Base.metadata.sorted_tables) if table.name not in CATALOGUE_TABLES
        ]
        # One statement instead of a round trip for each table.
        deletions = " ".join(f"DELETE FROM {table.name};" for table in tables)
        await session.execute(text(f"DO $$ BEGIN {deletions} END $$"))


@pytest.fixture
async def restore_catalogue(resources):
    """For a test that changes the catalogue."""
    yield
    async with resources.session_factory.begin() as session:
        await import_catalogue(session, read_catalogue(BUNDLED_CATALOGUE_DIRECTORY))


@pytest.fixture
def time_machine(time_machine):
    """Starts the plugin's clock at the present, so that a test can shift it."""
    time_machine.move_to(get_now())
    return time_machine


@pytest.fixture
async def session(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
async def factory(resources):
    async with httpx2.AsyncHTTPTransport(verify=False) as transport:
        yield Factory(resources, transport)


@pytest.fixture
def visitor(factory):
    return factory.create_visitor()


@pytest.fixture
async def applicant(factory):
    return await factory.create_applicant()


@pytest.fixture
async def reviewer(factory):
    """A reviewer of the default service's department."""
    return await factory.create_staff(Role.REVIEWER, "PUB")


@pytest.fixture
async def editor(factory):
    return await factory.create_staff(Role.EDITOR)


@pytest.fixture
async def draft(factory, applicant):
    return await factory.create_application(applicant)


@pytest.fixture(scope="session")
async def second_api_port(app):
    """The port of a second API instance, which shares only the database with the first."""
    port = find_free_port()
    async with serve_app(create_app(), port):
        yield port
