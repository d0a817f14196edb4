"""The assigned reviewer's three decisions."""

import re
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application
from maydan.applications.queries import get_application, get_definition, is_reviewable_by
from maydan.applications.transitions import Action, apply_transition, require_version
from maydan.core.clock import get_now
from maydan.core.errors import ConflictError, FieldErrorCode, InvalidFieldsError
from maydan.core.text import normalize_number
from maydan.review.schemas import ApprovalRequest, DecisionRequest, ReviewResponse
from maydan.review.service import describe_review

_AMOUNT = re.compile(r"[0-9]{1,9}(\.[0-9]{1,2})?")
_DIRHAM = Decimal("0.01")


async def approve_application(
    session: AsyncSession, reviewer: User, application_id: UUID, request: ApprovalRequest
) -> ReviewResponse:
    application = await _lock_assigned_application(session, reviewer, application_id, request.version)
    quoted_fee = (await get_definition(session, application)).fee_qar
    fee = quoted_fee if request.fee_qar is None else _parse_fee(request.fee_qar)
    if fee != quoted_fee:
        _require_note(request)
    application.fee_qar = fee
    action = Action.APPROVE_WITH_FEE if fee > 0 else Action.APPROVE_WITHOUT_FEE
    return await _record_decision(session, reviewer, application, action, request.note)


async def return_application(
    session: AsyncSession, reviewer: User, application_id: UUID, request: DecisionRequest
) -> ReviewResponse:
    application = await _lock_assigned_application(session, reviewer, application_id, request.version)
    _require_note(request)
    return await _record_decision(session, reviewer, application, Action.RETURN, request.note)


async def reject_application(
    session: AsyncSession, reviewer: User, application_id: UUID, request: DecisionRequest
) -> ReviewResponse:
    application = await _lock_assigned_application(session, reviewer, application_id, request.version)
    _require_note(request)
    return await _record_decision(session, reviewer, application, Action.REJECT, request.note)


async def _lock_assigned_application(
    session: AsyncSession, reviewer: User, application_id: UUID, version: int
) -> Application:
    application = await get_application(session, application_id, is_reviewable_by(reviewer), lock=True)
    require_version(application, version)
    if application.reviewer_id != reviewer.id:
        raise ConflictError(
            "not_assignee", f"application_id={application.id} is not assigned to user_id={reviewer.id}"
        )
    return application


async def _record_decision(
    session: AsyncSession, reviewer: User, application: Application, action: Action, note: str
) -> ReviewResponse:
    application.reviewer_note = note or None
    application.decided_at = get_now()
    await apply_transition(session, application, action, reviewer.id, application.reviewer_note)
    return await describe_review(session, application)


def _require_note(request: DecisionRequest) -> None:
    if not request.note:
        raise InvalidFieldsError({"note": FieldErrorCode.REQUIRED})


def _parse_fee(text: str) -> Decimal:
    amount = normalize_number(text)
    if not _AMOUNT.fullmatch(amount):
        raise InvalidFieldsError({"feeQar": FieldErrorCode.INVALID})
    return Decimal(amount).quantize(_DIRHAM)
