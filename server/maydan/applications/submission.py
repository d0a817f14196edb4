"""First submission and resubmission."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import User
from maydan.applications.document_reuse import fits_slot
from maydan.applications.models import ApplicantDetails, Application, ReferenceCounter, Submission
from maydan.applications.queries import get_application, get_definition, is_owned_by, list_current_documents
from maydan.applications.renewal_rules import check_renewal_rules
from maydan.applications.schemas import ApplicationResponse
from maydan.applications.search import create_search_text
from maydan.applications.service import describe_application
from maydan.applications.transitions import Action, apply_transition, require_editable, require_version
from maydan.catalogue.definitions import ServiceDefinition
from maydan.catalogue.service import get_active_service
from maydan.catalogue.values import FormValues, validate_values
from maydan.core.calendar import add_working_days
from maydan.core.clock import get_now, get_today
from maydan.core.errors import ConflictError, FieldErrorCode, InvalidFieldsError


async def submit_application(
    session: AsyncSession, user: User, application_id: UUID, version: int
) -> ApplicationResponse:
    """Submit `version`. Repeating the request returns the application and sends nothing."""
    # Submitting a membership form can update another draft of the account.
    await lock_account(session, user)
    application = await get_application(session, application_id, is_owned_by(user), lock=True)
    if await _is_version_submitted(session, application, version):
        return await describe_application(session, application)
    require_version(application, version)
    require_editable(application)
    if not (user.profile_complete and user.mobile_verified):
        raise ConflictError("profile_incomplete", f"user_id={user.id} has no complete, verified profile")

    definition = await get_definition(session, application)
    values, document_ids = await _validate_content(session, application, definition)
    await check_renewal_rules(session, application, definition, values)
    if application.reference is None:
        await _register_application(session, application, definition)
    application.values = values
    application.applicant_details = ApplicantDetails.model_validate(user)
    application.expected_decision_date = add_working_days(get_today(), definition.processing_days)
    application.reviewer_id = None
    application.reviewer_note = None
    application.correction_count = 0
    application.search_text = create_search_text(application)
    session.add(
        Submission(
            application_id=application.id,
            application_version=version,
            values=values,
            document_ids=document_ids,
        )
    )
    await apply_transition(session, application, Action.SUBMIT, user.id)
    return await describe_application(session, application)


async def _is_version_submitted(session: AsyncSession, application: Application, version: int) -> bool:
    if not 0 < version < application.version:
        return False
    condition = exists().where(
        Submission.application_id == application.id, Submission.application_version == version
    )
    return bool(await session.scalar(select(condition)))


async def _validate_content(
    session: AsyncSession, application: Application, definition: ServiceDefinition
) -> tuple[FormValues, list[UUID]]:
    """Return the normalized values and the ids of the documents that `definition` declares."""
    values, value_error_codes = validate_values(definition.fields, application.values)
    error_codes = {f"values.{path}": code for path, code in value_error_codes.items()}
    documents = {
        document.doc_key: document for document in await list_current_documents(session, application)
    }
    document_ids: list[UUID] = []
    for slot in definition.required_docs:
        document = documents.get(slot.key)
        if document is None:
            if slot.required:
                error_codes[f"documents.{slot.key}"] = FieldErrorCode.REQUIRED
        elif fits_slot(document, slot):
            document_ids.append(document.id)
        else:
            error_codes[f"documents.{slot.key}"] = FieldErrorCode.INVALID
    if error_codes:
        raise InvalidFieldsError(error_codes)
    return values, document_ids


async def _register_application(
    session: AsyncSession, application: Application, definition: ServiceDefinition
) -> None:
    """Set what the first submission fixes: reference, queue position, department and definition."""
    service = await get_active_service(session, application.service_id)
    application.reference = await allocate_reference(session)
    application.submitted_at = get_now()
    application.department_id = service.department_id
    application.submitted_definition = definition


async def allocate_reference(session: AsyncSession) -> str:
    year = get_today().year
    number = await session.scalar(
        insert(ReferenceCounter)
        .values(year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=[ReferenceCounter.year], set_={"last_number": ReferenceCounter.last_number + 1}
        )
        .returning(ReferenceCounter.last_number)
    )
    return f"{year}-{number:06}"
