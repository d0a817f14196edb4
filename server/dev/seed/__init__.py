"""Demo data."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_accounts
from dev.seed.applications import seed_applications
from dev.seed.content import seed_content
from maydan.accounts.models import User
from maydan.catalogue.files import BUNDLED_CATALOGUE_DIRECTORY, read_catalogue
from maydan.catalogue.importer import import_catalogue
from maydan.core.resources import Resources


async def seed_database(session: AsyncSession, resources: Resources) -> None:
    """Import the catalogue, and add the demo data that the database does not have yet."""
    await import_catalogue(session, read_catalogue(BUNDLED_CATALOGUE_DIRECTORY))
    await seed_content(session, resources.storage)
    if await session.scalar(select(exists().select_from(User))):
        return
    users = await seed_accounts(session)
    await seed_applications(session, resources.storage, users)
