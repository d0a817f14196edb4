from datetime import timedelta
from uuid import UUID

import time_machine
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import REVIEWERS, Login
from dev.scenarios import advance_application, create_complete_draft, upload_sample_file
from dev.seed.accounts import create_applicant
from dev.seed.demo_applications import DEMO_APPLICATIONS, Demo
from maydan.accounts.models import User
from maydan.applications.documents import get_slot
from maydan.applications.models import Application, ApplicationStatus, FlagTarget
from maydan.applications.queries import get_definition
from maydan.applications.revocation import revoke_licence
from maydan.core.clock import get_now
from maydan.core.storage import FileStorage
from maydan.core.task_queue import TASK_QUEUE_KEY
from maydan.licences.models import Licence
from maydan.notifications.models import OutboxMessage
from maydan.review.decisions import return_application
from maydan.review.reply_templates import create_template
from maydan.review.schemas import ReplyTemplateRequest, ReturnRequest
from maydan.review.service import open_application

TRANSITION_INTERVAL = timedelta(hours=5, minutes=17)
CORRECTION_NOTE = "Please correct what is marked and send the request again."
REPLY_TEMPLATES = (
    (CORRECTION_NOTE, "يرجى تعديل البنود المحددة ثم إعادة إرسال الطلب."),
    (
        "The photo is not readable. Please photograph the whole page.",
        "الصورة غير واضحة. يرجى تصوير الصفحة كاملة.",
    ),
    (
        "This document has expired. Please attach a valid one.",
        "هذا المستند منتهي الصلاحية. يرجى إرفاق مستند ساري المفعول.",
    ),
    ("The name does not match the ID.", "الاسم لا يطابق البطاقة الشخصية."),
)


class _DiscardingTaskQueue:
    def enqueue_task(self, task_name: str, row_id: UUID) -> None:
        pass


async def seed_applications(session: AsyncSession, storage: FileStorage, users: dict[Login, User]) -> None:
    """The messages of past transitions stay in the inboxes and are not sent: they would delay new ones."""
    session.info[TASK_QUEUE_KEY] = _DiscardingTaskQueue()
    for login in REVIEWERS.values():
        for text_en, text_ar in REPLY_TEMPLATES:
            await create_template(
                session, users[login], ReplyTemplateRequest(text_ar=text_ar, text_en=text_en)
            )
    names = sorted({demo.applicant for demo in DEMO_APPLICATIONS if isinstance(demo.applicant, str)})
    applicants = {name: await create_applicant(session, name, index) for index, name in enumerate(names)}

    # Oldest first, so that references ascend with time.
    for demo in sorted(DEMO_APPLICATIONS, key=lambda demo: -demo.age_days):
        applicant = applicants[demo.applicant] if isinstance(demo.applicant, str) else users[demo.applicant]
        with time_machine.travel(get_now() - timedelta(days=demo.age_days)) as clock:
            application = await create_complete_draft(
                session, storage, applicant, demo.service_code, demo.values
            )
            while application.status is not demo.status:
                clock.shift(TRANSITION_INTERVAL)
                await _advance_demo(session, application, demo, users)
                await session.flush()
            clock.shift(timedelta(days=demo.age_days // 2))
            await _complete_demo(session, storage, applicant, application, demo)
            await session.flush()
    await session.execute(delete(OutboxMessage))


async def _advance_demo(
    session: AsyncSession, application: Application, demo: Demo, users: dict[Login, User]
) -> None:
    if application.status is ApplicationStatus.SUBMITTED and demo.reviewer:
        await open_application(session, users[demo.reviewer], application.id)
    elif application.status is ApplicationStatus.UNDER_REVIEW and demo.flags:
        request = ReturnRequest(version=application.version, note=CORRECTION_NOTE, flags=demo.flags)
        await return_application(
            session, await session.get_one(User, application.reviewer_id), application.id, request
        )
    else:
        await advance_application(session, application, demo.status)


async def _complete_demo(
    session: AsyncSession, storage: FileStorage, applicant: User, application: Application, demo: Demo
) -> None:
    """Apply what follows `demo.status`: a revocation, or a correction and its resubmission."""
    if demo.revocation_reason is not None:
        numbers = await session.scalars(
            select(Licence.number).where(Licence.application_id == application.id)
        )
        await revoke_licence(session, numbers.one(), demo.revocation_reason)
    if demo.corrected_values is not None:
        slots = (await get_definition(session, application)).required_docs
        for flag in demo.flags:
            if flag.target is FlagTarget.DOCUMENT:
                await upload_sample_file(
                    session, storage, applicant, application.id, get_slot(slots, flag.key)
                )
        application.values = application.values | demo.corrected_values
        await advance_application(session, application, ApplicationStatus.SUBMITTED)
