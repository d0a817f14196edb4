"""A department's reply templates."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import LocalizedText
from maydan.core.errors import FieldErrorCode, InvalidFieldsError, NotFoundError
from maydan.review.models import ReplyTemplate
from maydan.review.schemas import ReplyTemplateRequest, ReplyTemplateResponse


async def list_templates(session: AsyncSession, reviewer: User) -> list[ReplyTemplateResponse]:
    templates = await session.scalars(
        select(ReplyTemplate)
        .where(ReplyTemplate.department_id == reviewer.department_id)
        .order_by(ReplyTemplate.created_at)
    )
    return [ReplyTemplateResponse.model_validate(template) for template in templates]


async def create_template(
    session: AsyncSession, reviewer: User, request: ReplyTemplateRequest
) -> ReplyTemplateResponse:
    _require_texts(request)
    template = ReplyTemplate(department_id=reviewer.department_id, **dict(request))
    session.add(template)
    await session.flush()
    return ReplyTemplateResponse.model_validate(template)


async def update_template(
    session: AsyncSession, reviewer: User, template_id: UUID, request: ReplyTemplateRequest
) -> ReplyTemplateResponse:
    template = await _get_template(session, reviewer, template_id)
    _require_texts(request)
    template.text_ar, template.text_en = request.text_ar, request.text_en
    return ReplyTemplateResponse.model_validate(template)


async def delete_template(session: AsyncSession, reviewer: User, template_id: UUID) -> None:
    await session.delete(await _get_template(session, reviewer, template_id))


async def compose_text(
    session: AsyncSession, reviewer: User, template_id: UUID | None, typed_text: str
) -> LocalizedText | None:
    """Return the template's text followed by `typed_text`, or None if there is neither."""
    if template_id is None:
        return LocalizedText(ar=typed_text, en=typed_text) if typed_text else None
    template = await _get_template(session, reviewer, template_id)
    suffix = f"\n{typed_text}" if typed_text else ""
    return LocalizedText(ar=template.text_ar + suffix, en=template.text_en + suffix)


async def _get_template(session: AsyncSession, reviewer: User, template_id: UUID) -> ReplyTemplate:
    template = await session.get(ReplyTemplate, template_id)
    if template is None or template.department_id != reviewer.department_id:
        raise NotFoundError("reply template", template_id)
    return template


def _require_texts(request: ReplyTemplateRequest) -> None:
    if empty_fields := [name for name, text in request.model_dump().items() if not text]:
        raise InvalidFieldsError(dict.fromkeys(empty_fields, FieldErrorCode.REQUIRED))
