"""The texts of notifications. They carry service, reference and status, and no personal data."""

from dataclasses import dataclass

from maydan.core.text import Language, isolate_left_to_right
from maydan.notifications.models import NotificationKind


@dataclass(frozen=True)
class Message:
    title: str
    body: str

    def format_sms(self) -> str:
        # Many handsets draw direction isolates as boxes; direction marks have the same effect here.
        body = self.body.replace("\u2066", "\u200e").replace("\u2069", "\u200f")
        return f"{self.title}\n{body}"


_TITLES = {
    NotificationKind.SUBMITTED: {
        Language.ARABIC: "تم استلام طلبك",
        Language.ENGLISH: "We received your request",
    },
    NotificationKind.RETURNED: {
        Language.ARABIC: "طلبك بحاجة إلى تعديل",
        Language.ENGLISH: "Your request needs a correction",
    },
    NotificationKind.AWAITING_PAYMENT: {
        Language.ARABIC: "تمت الموافقة، يرجى دفع الرسوم",
        Language.ENGLISH: "Approved. Please pay the fee",
    },
    NotificationKind.ISSUED: {Language.ARABIC: "صدر ترخيصك", Language.ENGLISH: "Your licence is ready"},
    NotificationKind.REJECTED: {
        Language.ARABIC: "تم رفض طلبك",
        Language.ENGLISH: "Your request was rejected",
    },
}


def create_status_messages(
    kind: NotificationKind, service_name_ar: str, service_name_en: str, reference: str
) -> dict[Language, Message]:
    bodies = {
        Language.ARABIC: f"{service_name_ar}، الطلب رقم {isolate_left_to_right(reference)}",
        Language.ENGLISH: f"{service_name_en}, request {reference}",
    }
    return {language: Message(_TITLES[kind][language], body) for language, body in bodies.items()}
