"""The demo applications. All people, companies and works are fictional."""

from dataclasses import dataclass, field

from dev.logins import APPLICANT, COMPANY, SECOND_PUB_REVIEWER, Login
from maydan.applications.models import ApplicationStatus as Status
from maydan.applications.models import FlagTarget
from maydan.catalogue.values import FormValues
from maydan.review.schemas import FlagRequest


@dataclass(frozen=True)
class Demo:
    age_days: int
    applicant: Login | str  # A test login, or the full name of an applicant without one.
    service_code: str
    status: Status
    values: FormValues
    flags: list[FlagRequest] = field(default_factory=list)
    corrected_values: FormValues | None = None  # If set, the flags are corrected and it is resubmitted.
    reviewer: Login | None = None
    revocation_reason: str | None = None


def _flag_document(key: str, comment: str) -> FlagRequest:
    return FlagRequest(target=FlagTarget.DOCUMENT, key=key, comment=comment)


def _describe_member(name: str, id_number: str, birth_date: str, club: str, zone: str) -> FormValues:
    return {
        "club": club,
        "member_name": name,
        "member_id_number": id_number,
        "birth_date": birth_date,
        "address": {"zone": zone, "street": "340", "building": "27"},
    }


_COMPANY_APPLICATIONS = (
    Demo(385, COMPANY, "PUB-03", Status.ISSUED, {"shop_name": "مكتبة اللؤلؤة"}),
    Demo(343, COMPANY, "PUB-02", Status.ISSUED, {"imprint_name": "دار اللؤلؤة"}),
    Demo(
        280, COMPANY, "PUB-01", Status.ISSUED, {"press_name": "مطبعة اللؤلؤة", "manager_name": "ناصر الخليفي"}
    ),
    Demo(
        210,
        COMPANY,
        "PUB-07",
        Status.ISSUED,
        {"site_name": "أخبار الكتاب"},
        revocation_reason="توقف الموقع عن النشر أكثر من ستة أشهر.",
    ),
    Demo(150, COMPANY, "PUB-14", Status.ISSUED, {"office_name": "اللؤلؤة للترجمة"}),
    Demo(95, COMPANY, "PUB-24", Status.ISSUED, {"title": "ليلة القفال", "writer": "منيرة السويدي"}),
    Demo(70, COMPANY, "PUB-09", Status.ISSUED, {"title": "حكايات الفريج", "publisher": "دار اللؤلؤة"}),
    Demo(35, COMPANY, "PUB-04", Status.ISSUED, {"trade_name": "اللؤلؤة للتوزيع"}),
    Demo(16, COMPANY, "SPT-11", Status.SUBMITTED, {"event_name": "بطولة اللؤلؤة للناشئين"}),
    Demo(12, COMPANY, "PUB-13", Status.SUBMITTED, {"fair_name": "معرض الوكرة لكتاب الطفل"}),
    Demo(
        9,
        COMPANY,
        "BRD-03",
        Status.SUBMITTED,
        {"service_name": "حكايات مسموعة", "web_address": "hikayat.example"},
    ),
    Demo(7, COMPANY, "ART-05", Status.SUBMITTED, {"event_name": "أمسية شعر البحر"}),
)

_APPLICANT_APPLICATIONS = (
    Demo(
        326,
        APPLICANT,
        "CLB-01",
        Status.ISSUED,
        _describe_member("Hamad Al-Kuwari", "31463400871", "2014-09-03", "al_sadd", "55"),
    ),
    Demo(
        165,
        APPLICANT,
        "CLB-01",
        Status.ISSUED,
        _describe_member("Sara Al-Kuwari", "31763401264", "2017-02-21", "al_gharafa", "51"),
    ),
    Demo(60, APPLICANT, "PUB-16", Status.ISSUED, {"employer": "Corniche Weekly"}),
    Demo(40, APPLICANT, "PUB-06", Status.REJECTED, {"title": "Dhow", "editor_name": "Noora Al-Kuwari"}),
    Demo(30, APPLICANT, "PUB-30", Status.WITHDRAWN, {"studio_name": "Souq Light Studio"}),
    Demo(
        5,
        APPLICANT,
        "RES-02",
        Status.SUBMITTED,
        {"study_title": "Songs of the pearl divers", "institution": "Gulf Heritage Society"},
    ),
    Demo(4, APPLICANT, "PUB-14", Status.UNDER_REVIEW, {"office_name": "Bayan Translation"}),
    Demo(3, APPLICANT, "SPT-12", Status.AWAITING_PAYMENT, {"employer": "Al Bidda Academy"}),
    Demo(
        2,
        APPLICANT,
        "ART-06",
        Status.RETURNED,
        {"play_title": "The Pearl Diver", "director": "Noora Al-Kuwari"},
        flags=[
            _flag_document(
                "playwright_consent", "The signature is cut off. Please photograph the whole page."
            )
        ],
    ),
    Demo(1, APPLICANT, "PUB-03", Status.DRAFT, {"shop_name": "Msheireb Books"}),
)

_OTHER_APPLICATIONS = (
    Demo(
        10,
        "Mubarak Al-Dosari",
        "ART-06",
        Status.RETURNED,
        {"play_title": "The Last Dhow", "director": "M. Dosari"},
        flags=[
            FlagRequest(target=FlagTarget.FIELD, key="director", comment="Please give the full name."),
            _flag_document("script", "The second act is missing."),
        ],
        corrected_values={"director": "Mubarak Al-Dosari"},
    ),
    Demo(
        2,
        "Latifa Al-Jaber",
        "CLB-01",
        Status.SUBMITTED,
        _describe_member("Ali Al-Jaber", "31263400452", "2012-06-17", "al_rayyan", "53"),
    ),
    Demo(
        6,
        "Priya Nair",
        "PUB-30",
        Status.UNDER_REVIEW,
        {"studio_name": "West Bay Portraits"},
        reviewer=SECOND_PUB_REVIEWER,
    ),
)

# Age in days, applicant, service, field key and value.
_PUBLICATIONS_QUEUE = (
    (19, "عبدالله المري", "PUB-03", "shop_name", "مكتبة الخور"),
    (17, "Omar Haddad", "PUB-14", "office_name", "Lisan Translation"),
    (14, "فاطمة الأنصاري", "PUB-15", "centre_name", "مركز الوكرة للنسخ"),
    (11, "Priya Nair", "PUB-33", "workshop_name", "Qalam Signs"),
    (10, "أحمد إبراهيم", "PUB-08", "title", "ذاكرة الزبارة"),
    (9, "Latifa Al-Jaber", "PUB-20", "account_name", "Latifa Cooks"),
    (8, "عبدالله المري", "PUB-31", "shop_name", "تسجيلات الشمال"),
    (7, "Omar Haddad", "PUB-30", "studio_name", "Katara Frames"),
    (7, "شيخة النعيمي", "PUB-06", "title", "مجلة سدرة"),
    (6, "Daniel Okoye", "PUB-29", "studio_name", "Lusail Sound"),
    (5, "Mubarak Al-Dosari", "PUB-26", "film_title", "North Wind"),
    (5, "فاطمة الأنصاري", "PUB-03", "shop_name", "مكتبة الطفل القارئ"),
    (4, "Daniel Okoye", "PUB-28", "advertiser", "Doha Date Company"),
    (4, "أحمد إبراهيم", "PUB-10", "title", "أمثال أهل البحر"),
    (3, "شيخة النعيمي", "PUB-09", "title", "نخلة في فناء الدار"),
    (3, "Priya Nair", "PUB-18", "agency_name", "Blue Dune Advertising"),
    (2, "Omar Haddad", "PUB-07", "site_name", "Peninsula Arts"),
    (2, "عبدالله المري", "PUB-15", "centre_name", "مركز الذخيرة للتجليد"),
    (1, "Latifa Al-Jaber", "PUB-08", "title", "A Year in Al Wakrah"),
    (1, "Daniel Okoye", "PUB-32", "game_title", "Falcon Run"),
    (1, "فاطمة الأنصاري", "PUB-33", "workshop_name", "محترف الخط الكوفي"),
    (1, "Mubarak Al-Dosari", "PUB-27", "distributor_name", "Sidra Films"),
)

DEMO_APPLICATIONS = (
    *_COMPANY_APPLICATIONS,
    *_APPLICANT_APPLICATIONS,
    *_OTHER_APPLICATIONS,
    *(
        Demo(age_days, name, code, Status.SUBMITTED, {key: value})
        for age_days, name, code, key, value in _PUBLICATIONS_QUEUE
    ),
)
