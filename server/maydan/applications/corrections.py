"""Compares an application's content with a returned submission, and describes that submission's flags."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.applications.models import Application, ApplicationStatus, Document, FlagTarget, Submission
from maydan.applications.queries import get_definition, get_latest_submission, list_submitted_documents
from maydan.applications.schemas import FlagResponse
from maydan.catalogue.definitions import LabelledDefinition, ServiceDefinition
from maydan.catalogue.values import FormValues, validate_values
from maydan.core.text import Language

FormItem = tuple[FlagTarget, str]


def index_flaggable_items(definition: ServiceDefinition) -> dict[FormItem, LabelledDefinition]:
    """Return the fields, then the document slots, in form order."""
    return {
        **{(FlagTarget.FIELD, field.key): field for field in definition.fields},
        **{(FlagTarget.DOCUMENT, slot.key): slot for slot in definition.required_docs},
    }


def index_content(values: FormValues, documents: Sequence[Document]) -> dict[FormItem, object]:
    """A document is represented by its storage key, so attaching the same bytes again is not a change."""
    return {
        **{(FlagTarget.FIELD, key): value for key, value in values.items()},
        **{(FlagTarget.DOCUMENT, document.doc_key): document.storage_key for document in documents},
    }


def list_changed_items(
    definition: ServiceDefinition, old_content: dict[FormItem, object], new_content: dict[FormItem, object]
) -> list[FormItem]:
    return [
        item for item in index_flaggable_items(definition) if old_content.get(item) != new_content.get(item)
    ]


def describe_flags(
    definition: ServiceDefinition, submission: Submission, changed_items: list[FormItem], language: Language
) -> list[FlagResponse]:
    items = index_flaggable_items(definition)
    return [
        FlagResponse(
            target=flag.target,
            key=flag.key,
            label_ar=items[flag.target, flag.key].label_ar,
            label_en=items[flag.target, flag.key].label_en,
            comment=flag.comment.get_text(language),
            changed=(flag.target, flag.key) in changed_items,
        )
        for flag in submission.flags
    ]


async def list_open_flags(
    session: AsyncSession, application: Application, documents: Sequence[Document], language: Language
) -> list[FlagResponse]:
    """Compare the working copy with the returned submission. An emptied required item is not corrected."""
    if application.status is not ApplicationStatus.RETURNED:
        return []
    definition = await get_definition(session, application)
    submission = await get_latest_submission(session, application)
    values, error_codes = validate_values(definition.fields, application.values)
    content = index_content(values, documents)
    invalid_items = {(FlagTarget.FIELD, path.partition(".")[0]) for path in error_codes} | {
        (FlagTarget.DOCUMENT, slot.key)
        for slot in definition.required_docs
        if slot.required and (FlagTarget.DOCUMENT, slot.key) not in content
    }
    returned_content = index_content(submission.values, await list_submitted_documents(session, submission))
    changed_items = list_changed_items(definition, returned_content, content)
    return describe_flags(
        definition, submission, [item for item in changed_items if item not in invalid_items], language
    )
