from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from maydan.accounts.dependencies import CurrentReviewer
from maydan.accounts.rate_limits import LIMIT_WRITES
from maydan.core.dependencies import DatabaseSession
from maydan.review import reply_templates
from maydan.review.schemas import ReplyTemplateRequest, ReplyTemplateResponse

router = APIRouter(prefix="/reply-templates")


@router.get("")
async def list_reply_templates(
    session: DatabaseSession, reviewer: CurrentReviewer
) -> list[ReplyTemplateResponse]:
    return await reply_templates.list_templates(session, reviewer)


@router.post("", dependencies=[LIMIT_WRITES])
async def create_reply_template(
    session: DatabaseSession, reviewer: CurrentReviewer, body: ReplyTemplateRequest
) -> ReplyTemplateResponse:
    return await reply_templates.create_template(session, reviewer, body)


@router.put("/{template_id}", dependencies=[LIMIT_WRITES])
async def update_reply_template(
    session: DatabaseSession, reviewer: CurrentReviewer, template_id: UUID, body: ReplyTemplateRequest
) -> ReplyTemplateResponse:
    return await reply_templates.update_template(session, reviewer, template_id, body)


@router.delete("/{template_id}", status_code=HTTPStatus.NO_CONTENT, dependencies=[LIMIT_WRITES])
async def delete_reply_template(
    session: DatabaseSession, reviewer: CurrentReviewer, template_id: UUID
) -> None:
    await reply_templates.delete_template(session, reviewer, template_id)
