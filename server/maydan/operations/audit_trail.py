"""One application's transitions, reassignments, payments and licence events, in chronological order."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application, LocalizedText, StatusEvent
from maydan.core.errors import NotFoundError
from maydan.core.text import normalize_digits
from maydan.licences.models import Licence
from maydan.operations.csv_export import create_csv
from maydan.payments.models import Payment
from maydan.review.models import Reassignment


class AuditEntry(NamedTuple):
    at: datetime
    event: str
    detail: str
    note: str | None = None
    actor_id: UUID | None = None
    actor_name: str | None = None


async def export_audit_trail(session: AsyncSession, reference: str) -> bytes:
    application_id = await session.scalar(
        select(Application.id).where(Application.reference == normalize_digits(reference))
    )
    if application_id is None:
        raise NotFoundError("application", reference)
    entries = [
        entry
        for list_entries in (_list_transitions, _list_reassignments, _list_payments, _list_licence_events)
        for entry in await list_entries(session, application_id)
    ]
    return create_csv(AuditEntry._fields, sorted(entries, key=lambda entry: entry.at))


async def _list_transitions(session: AsyncSession, application_id: UUID) -> list[AuditEntry]:
    rows = await session.execute(
        select(StatusEvent, User.full_name)
        .join_from(StatusEvent, User)
        .where(StatusEvent.application_id == application_id)
        .order_by(StatusEvent.application_version)
    )
    return [
        AuditEntry(
            event.at,
            "status_changed",
            f"{event.from_status} to {event.to_status}",
            _format_note(event.note),
            event.actor_id,
            actor_name,
        )
        for event, actor_name in rows
    ]


async def _list_reassignments(session: AsyncSession, application_id: UUID) -> list[AuditEntry]:
    rows = await session.execute(
        select(Reassignment.at, Reassignment.from_reviewer_id, User.id, User.full_name)
        .join_from(Reassignment, User, User.id == Reassignment.to_reviewer_id)
        .where(Reassignment.application_id == application_id)
    )
    return [
        AuditEntry(at, "reassigned", f"from {previous_reviewer_id}", None, actor_id, actor_name)
        for at, previous_reviewer_id, actor_id, actor_name in rows
    ]


async def _list_payments(session: AsyncSession, application_id: UUID) -> list[AuditEntry]:
    return [
        AuditEntry(
            payment.paid_at or payment.created_at,
            f"payment_{payment.status}",
            f"{payment.amount_qar} QAR, {payment.gateway_ref or payment.id}",
            f"refund {payment.charged_amount}: {payment.refund_reason}" if payment.refund_reason else None,
        )
        for payment in await session.scalars(select(Payment).where(Payment.application_id == application_id))
    ]


async def _list_licence_events(session: AsyncSession, application_id: UUID) -> list[AuditEntry]:
    licence = await session.scalar(select(Licence).where(Licence.application_id == application_id))
    if licence is None:
        return []
    entries = [AuditEntry(licence.issued_at, "licence_issued", licence.number)]
    if licence.revoked_at is not None:
        entries.append(
            AuditEntry(licence.revoked_at, "licence_revoked", licence.number, licence.revocation_reason)
        )
    return entries


def _format_note(note: LocalizedText | None) -> str | None:
    if note is None:
        return None
    return note.en if note.ar == note.en else f"{note.ar}\n{note.en}"
