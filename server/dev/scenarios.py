"""Brings an application to a status through the real services. The seed and the tests share it."""

from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.samples import create_sample_file, create_sample_values
from maydan.accounts.models import Role, User
from maydan.applications.documents import upload_document
from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.schemas import CreateApplicationRequest
from maydan.applications.service import create_draft, withdraw_application
from maydan.applications.submission import submit_application
from maydan.catalogue.definitions import DocDef
from maydan.catalogue.models import Service
from maydan.catalogue.values import FormValues
from maydan.core.storage import FileStorage
from maydan.payments.gateway import CURRENCY, PaymentReport
from maydan.payments.models import Payment, PaymentStatus
from maydan.payments.settlement import apply_report
from maydan.review import decisions
from maydan.review.schemas import ApprovalRequest, DecisionRequest, ReturnRequest
from maydan.review.service import open_application

RETURN_NOTE = "The signature on the consent letter is cut off. Please photograph the whole page."
REJECTION_NOTE = "A publication with this title is already licensed."


async def get_service_by_code(session: AsyncSession, service_code: str) -> Service:
    return (await session.scalars(select(Service).where(Service.code == service_code))).one()


async def create_complete_draft(
    session: AsyncSession, storage: FileStorage, applicant: User, service_code: str, values: FormValues
) -> Application:
    """Create a draft with every document. `values` override the sample values."""
    service = await get_service_by_code(session, service_code)
    request = CreateApplicationRequest(
        id=uuid4(), service_id=service.id, values=create_sample_values(service.fields) | values
    )
    await create_draft(session, applicant, request)
    for slot in service.required_docs:
        await upload_sample_file(session, storage, applicant, request.id, slot)
    return await session.get_one(Application, request.id)


async def upload_sample_file(
    session: AsyncSession, storage: FileStorage, applicant: User, application_id: UUID, slot: DocDef
) -> None:
    file_name, content = create_sample_file(slot)
    await upload_document(session, storage, applicant, application_id, slot, file_name, BytesIO(content))


async def advance_application(
    session: AsyncSession, application: Application, target: ApplicationStatus
) -> None:
    """Apply the one transition that leads toward `target`."""
    applicant = await session.get_one(User, application.applicant_id)
    match application.status:
        case ApplicationStatus.DRAFT | ApplicationStatus.RETURNED:
            await submit_application(session, applicant, application.id, application.version)
        case ApplicationStatus.SUBMITTED if target is ApplicationStatus.WITHDRAWN:
            await withdraw_application(session, applicant, application.id, application.version)
        case ApplicationStatus.SUBMITTED:
            reviewer = await session.scalars(
                select(User)
                .where(User.role == Role.REVIEWER, User.department_id == application.department_id)
                .order_by(User.created_at)
                .limit(1)
            )
            await open_application(session, reviewer.one(), application.id)
        case ApplicationStatus.UNDER_REVIEW:
            await _decide_application(session, application, target)
        case ApplicationStatus.AWAITING_PAYMENT:
            await _pay_fee(session, application)
        case _:
            raise ValueError(f"target={target} is unreachable from status={application.status}")


async def _decide_application(
    session: AsyncSession, application: Application, target: ApplicationStatus
) -> None:
    reviewer = await session.get_one(User, application.reviewer_id)
    version = application.version
    if target is ApplicationStatus.RETURNED:
        await decisions.return_application(
            session, reviewer, application.id, ReturnRequest(version=version, note=RETURN_NOTE)
        )
    elif target is ApplicationStatus.REJECTED:
        await decisions.reject_application(
            session, reviewer, application.id, DecisionRequest(version=version, note=REJECTION_NOTE)
        )
    else:
        await decisions.approve_application(
            session, reviewer, application.id, ApprovalRequest(version=version)
        )


async def _pay_fee(session: AsyncSession, application: Application) -> None:
    payment = Payment(application_id=application.id, amount_qar=application.fee_qar)
    session.add(payment)
    await session.flush()
    report = PaymentReport(
        payment_id=payment.id,
        gateway_ref=f"GW-{payment.id.hex[:10].upper()}",
        status=PaymentStatus.PAID,
        amount=payment.amount_qar,
        currency=CURRENCY,
    )
    await apply_report(session, report)
