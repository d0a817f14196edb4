from dataclasses import dataclass
from datetime import timedelta

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import APPLICANT, COMPANY, Login
from dev.scenarios import advance_application, create_complete_draft
from maydan.accounts.models import User
from maydan.applications.models import ApplicationStatus as Status
from maydan.catalogue.values import FormValues
from maydan.core.clock import get_now
from maydan.core.storage import FileStorage

TRANSITION_INTERVAL = timedelta(hours=5, minutes=17)


@dataclass(frozen=True)
class DemoApplication:
    age_days: int
    login: Login
    service_code: str
    status: Status
    values: FormValues


# Oldest first, so that references ascend with time.
DEMO_APPLICATIONS = (
    DemoApplication(330, COMPANY, "PUB-02", Status.ISSUED, {"imprint_name": "دار اللؤلؤة"}),
    DemoApplication(60, APPLICANT, "PUB-16", Status.ISSUED, {"employer": "Corniche Weekly"}),
    DemoApplication(
        40, APPLICANT, "PUB-06", Status.REJECTED, {"title": "Dhow", "editor_name": "Noora Al-Kuwari"}
    ),
    DemoApplication(30, APPLICANT, "PUB-30", Status.WITHDRAWN, {"studio_name": "Souq Light Studio"}),
    DemoApplication(16, COMPANY, "SPT-11", Status.SUBMITTED, {"event_name": "بطولة اللؤلؤة للناشئين"}),
    DemoApplication(12, COMPANY, "PUB-13", Status.SUBMITTED, {"fair_name": "معرض الوكرة لكتاب الطفل"}),
    DemoApplication(
        9,
        COMPANY,
        "BRD-03",
        Status.SUBMITTED,
        {"service_name": "حكايات مسموعة", "web_address": "hikayat.example"},
    ),
    DemoApplication(7, COMPANY, "ART-05", Status.SUBMITTED, {"event_name": "أمسية شعر البحر"}),
    DemoApplication(
        5,
        APPLICANT,
        "RES-02",
        Status.SUBMITTED,
        {"study_title": "Songs of the pearl divers", "institution": "Gulf Heritage Society"},
    ),
    DemoApplication(
        4,
        APPLICANT,
        "PUB-14",
        Status.UNDER_REVIEW,
        {"office_name": "Bayan Translation", "language_pairs": "Arabic and English"},
    ),
    DemoApplication(3, APPLICANT, "SPT-12", Status.AWAITING_PAYMENT, {"employer": "Al Bidda Academy"}),
    DemoApplication(
        2,
        APPLICANT,
        "ART-06",
        Status.RETURNED,
        {"play_title": "The Pearl Diver", "playwright": "Salem Al-Binali", "director": "Noora Al-Kuwari"},
    ),
    DemoApplication(1, APPLICANT, "PUB-03", Status.DRAFT, {"shop_name": "Msheireb Books"}),
)


async def seed_applications(session: AsyncSession, storage: FileStorage, users: dict[Login, User]) -> None:
    for demo in DEMO_APPLICATIONS:
        with time_machine.travel(get_now() - timedelta(days=demo.age_days)) as clock:
            application = await create_complete_draft(
                session, storage, users[demo.login], demo.service_code, demo.values
            )
            while application.status is not demo.status:
                clock.shift(TRANSITION_INTERVAL)
                await advance_application(session, application, demo.status)
                await session.flush()
