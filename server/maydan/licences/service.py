from decimal import Decimal
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.errors import NotFoundError
from maydan.licences.models import Licence
from maydan.licences.pdf import render_licence_pdf
from maydan.licences.verify_codes import get_verify_url
from maydan.settings import Settings


async def get_licence_pdf(
    session: AsyncSession, settings: Settings, user: User, licence_id: UUID
) -> tuple[str, bytes]:
    """Return the file name and the content."""
    licence = await get_own_licence(session, user, licence_id)
    await session.commit()  # Returns the connection to the pool before rendering.
    verify_url = get_verify_url(settings, licence.verify_code)
    return f"{licence.number}.pdf", await render_licence_pdf(licence, verify_url)


async def get_own_licence(session: AsyncSession, user: User, licence_id: UUID) -> Licence:
    licence = await session.get(Licence, licence_id)
    if licence is None or licence.owner_id != user.id:
        raise NotFoundError("licence", licence_id)
    return licence


async def record_payment(
    session: AsyncSession, application_id: UUID, payment_id: UUID, amount: Decimal
) -> None:
    await session.execute(
        update(Licence)
        .where(Licence.application_id == application_id)
        .values(payment_id=payment_id, paid_qar=amount)
    )


def get_receipt_url(payment_id: UUID) -> str:
    return f"/payments/{payment_id}/receipt"
