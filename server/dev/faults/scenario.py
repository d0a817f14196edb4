"""The load and the outages. Outages follow the load's progress, so a slow machine has as many."""

import asyncio
import random
from collections import Counter
from itertools import cycle

import httpx2
import typer

from dev.faults.clients import CallbackFault, Client, apply_and_pay
from dev.faults.components import Component
from dev.scenarios import get_service_by_code
from maydan.accounts.models import Role, User
from maydan.accounts.sessions import create_auth_session
from maydan.catalogue.files import BUNDLED_CATALOGUE_DIRECTORY, read_catalogue
from maydan.catalogue.importer import import_catalogue
from maydan.catalogue.models import Service
from maydan.core.resources import Resources
from maydan.core.text import Language

SERVICE_CODE = "PUB-15"
REVIEWER_COUNT = 4
CONCURRENT_APPLICANT_COUNT = 12
FAILING_COMPONENTS = ("api", "worker", "broker", "smtp", "sms")
OUTAGES_PER_COMPONENT = 4
DOWNTIME_RANGE_SECONDS = (1, 6)


async def apply_during_outages(
    resources: Resources, components: dict[str, Component], application_count: int, seed: int
) -> None:
    """Return when every applicant has paid and every component runs again."""
    service, access_tokens = await _create_accounts(resources, application_count)
    generator = random.Random(seed)
    start_events = [asyncio.Event() for _ in range(application_count)]
    concurrency_limit = asyncio.Semaphore(CONCURRENT_APPLICANT_COUNT)
    failure_counts: Counter[str] = Counter()
    async with (
        httpx2.AsyncClient(base_url=resources.settings.public_url, timeout=20) as http_client,
        asyncio.TaskGroup() as task_group,
    ):
        for name in FAILING_COMPONENTS:
            task_group.create_task(_run_outages(components[name], _plan_outages(generator, start_events)))
        clients = [Client(http_client, access_token, failure_counts) for access_token in access_tokens]
        reviewers, applicants = cycle(clients[:REVIEWER_COUNT]), clients[REVIEWER_COUNT:]
        for start_event, applicant, fault in zip(start_events, applicants, cycle(CallbackFault)):
            await concurrency_limit.acquire()
            start_event.set()
            task = task_group.create_task(apply_and_pay(applicant, next(reviewers), service, fault))
            task.add_done_callback(lambda _: concurrency_limit.release())
    typer.echo(f"Failed attempts that clients repeated: {dict(failure_counts)}")


def _plan_outages(
    generator: random.Random, start_events: list[asyncio.Event]
) -> list[tuple[asyncio.Event, float]]:
    """Return the start event and the duration of one outage in each equal range of `start_events`."""
    return [
        (
            start_events[int((index + generator.random()) * len(start_events) / OUTAGES_PER_COMPONENT)],
            generator.uniform(*DOWNTIME_RANGE_SECONDS),
        )
        for index in range(OUTAGES_PER_COMPONENT)
    ]


async def _run_outages(component: Component, outages: list[tuple[asyncio.Event, float]]) -> None:
    for start_event, downtime_seconds in outages:
        await start_event.wait()
        await component.stop()
        await asyncio.sleep(downtime_seconds)
        await component.start()


async def _create_accounts(resources: Resources, application_count: int) -> tuple[Service, list[str]]:
    """Return the service, and the access tokens of the reviewers followed by those of the applicants."""
    async with resources.session_factory.begin() as session:
        await import_catalogue(session, read_catalogue(BUNDLED_CATALOGUE_DIRECTORY))
        service = await get_service_by_code(session, SERVICE_CODE)
        users = [
            User(role=Role.REVIEWER, department_id=service.department_id, language=Language.ENGLISH)
            for _ in range(REVIEWER_COUNT)
        ] + [_create_applicant(index) for index in range(application_count)]
        session.add_all(users)
        await session.flush()
        token_pairs = [await create_auth_session(session, resources.settings, user) for user in users]
    return service, [tokens.access_token for tokens in token_pairs]


def _create_applicant(index: int) -> User:
    return User(
        full_name=f"Applicant {index}",
        id_number=f"290634{index:05}",
        mobile=f"+97433{index:06}",
        mobile_verified=True,
        email=f"applicant{index}@example.com",
        language=Language.ARABIC if index % 2 else Language.ENGLISH,
    )
