from uuid import UUID

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.errors import NotFoundError
from maydan.licences.models import Licence
from maydan.licences.pdf import render_licence_pdf
from maydan.licences.schemas import LicenceResponse, LicenceSummary
from maydan.licences.verify_codes import get_verify_url
from maydan.settings import Settings


async def get_licence(
    session: AsyncSession, settings: Settings, user: User, licence_id: UUID
) -> LicenceResponse:
    licence = await _get_own_licence(session, user, licence_id)
    return LicenceResponse(
        **dict(LicenceSummary.model_validate(licence)),
        verify_code=licence.verify_code,
        verify_url=get_verify_url(settings, licence.verify_code),
        pdf_url=f"/licences/{licence.id}/pdf",
    )


async def get_licence_pdf(
    session: AsyncSession, settings: Settings, user: User, licence_id: UUID
) -> tuple[str, bytes]:
    """Return the file name and the content."""
    licence = await _get_own_licence(session, user, licence_id)
    await session.commit()  # Returns the connection to the pool before rendering.
    verify_url = get_verify_url(settings, licence.verify_code)
    return f"{licence.number}.pdf", await to_thread.run_sync(render_licence_pdf, licence, verify_url)


async def _get_own_licence(session: AsyncSession, user: User, licence_id: UUID) -> Licence:
    licence = await session.get(Licence, licence_id)
    if licence is None or licence.owner_id != user.id:
        raise NotFoundError("licence", licence_id)
    return licence
