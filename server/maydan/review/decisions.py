"""The assigned reviewer's three decisions."""

import re
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.corrections import FormItem, index_flaggable_items
from maydan.applications.models import Application, CorrectionFlag
from maydan.applications.queries import (
    get_application,
    get_definition,
    get_latest_submission,
    is_reviewable_by,
)
from maydan.applications.transitions import Action, apply_transition, require_version
from maydan.core.clock import get_now
from maydan.core.errors import ConflictError, FieldErrorCode, InvalidFieldsError
from maydan.core.text import normalize_number
from maydan.review.queue import find_next_application_id
from maydan.review.reply_templates import compose_text
from maydan.review.schemas import (
    ApprovalRequest,
    DecisionRequest,
    DecisionResponse,
    FlagRequest,
    ReturnRequest,
)
from maydan.review.service import describe_review

_AMOUNT_PATTERN = re.compile(r"[0-9]{1,9}(\.[0-9]{1,2})?")
_AMOUNT_PRECISION = Decimal("0.01")


async def approve_application(
    session: AsyncSession, reviewer: User, application_id: UUID, request: ApprovalRequest
) -> DecisionResponse:
    application = await _lock_assigned_application(session, reviewer, application_id, request.version)
    quoted_fee = (await get_definition(session, application)).fee_qar
    fee = quoted_fee if request.fee_qar is None else _parse_fee(request.fee_qar)
    if fee != quoted_fee:
        _require_note(request)
    application.fee_qar = fee
    action = Action.APPROVE_WITH_FEE if fee > 0 else Action.APPROVE_WITHOUT_FEE
    return await _record_decision(session, reviewer, application, action, request)


async def return_application(
    session: AsyncSession, reviewer: User, application_id: UUID, request: ReturnRequest
) -> DecisionResponse:
    application = await _lock_assigned_application(session, reviewer, application_id, request.version)
    _require_note(request)
    flags = await _create_flags(session, reviewer, application, request.flags)
    (await get_latest_submission(session, application)).flags = flags
    application.correction_count = len(flags)
    return await _record_decision(session, reviewer, application, Action.RETURN, request)


async def reject_application(
    session: AsyncSession, reviewer: User, application_id: UUID, request: DecisionRequest
) -> DecisionResponse:
    application = await _lock_assigned_application(session, reviewer, application_id, request.version)
    _require_note(request)
    return await _record_decision(session, reviewer, application, Action.REJECT, request)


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
    session: AsyncSession, reviewer: User, application: Application, action: Action, request: DecisionRequest
) -> DecisionResponse:
    application.reviewer_note = await compose_text(session, reviewer, request.note_template_id, request.note)
    application.decided_at = get_now()
    await apply_transition(session, application, action, reviewer.id, application.reviewer_note)
    return DecisionResponse(
        **dict(await describe_review(session, reviewer, application)),
        next_application_id=await find_next_application_id(session, reviewer),
    )


async def _create_flags(
    session: AsyncSession, reviewer: User, application: Application, requests: list[FlagRequest]
) -> list[CorrectionFlag]:
    """Return the flags in form order. Each must name a distinct item of the form and have a comment."""
    items = index_flaggable_items(await get_definition(session, application))
    flags: dict[FormItem, CorrectionFlag] = {}
    for index, request in enumerate(requests):
        item = (request.target, request.key)
        if item not in items or item in flags:
            raise InvalidFieldsError({f"flags.{index}.key": FieldErrorCode.INVALID})
        comment = await compose_text(session, reviewer, request.template_id, request.comment)
        if comment is None:
            raise InvalidFieldsError({f"flags.{index}.comment": FieldErrorCode.REQUIRED})
        flags[item] = CorrectionFlag(target=request.target, key=request.key, comment=comment)
    return [flags[item] for item in items if item in flags]


def _require_note(request: DecisionRequest) -> None:
    if not request.note and request.note_template_id is None:
        raise InvalidFieldsError({"note": FieldErrorCode.REQUIRED})


def _parse_fee(text: str) -> Decimal:
    amount = normalize_number(text)
    if not _AMOUNT_PATTERN.fullmatch(amount):
        raise InvalidFieldsError({"feeQar": FieldErrorCode.INVALID})
    return Decimal(amount).quantize(_AMOUNT_PRECISION)
