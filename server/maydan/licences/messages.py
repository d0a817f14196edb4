"""The texts of licence notifications. They carry service, number and date, and no personal data."""

from maydan.core.formatting import format_date
from maydan.core.text import Language, isolate_left_to_right
from maydan.licences.models import Licence
from maydan.notifications.messages import Message


def create_expiry_messages(licence: Licence) -> dict[Language, Message]:
    assert licence.valid_to is not None
    return _create_messages(
        licence,
        f"جدّد ترخيصك، فصلاحيته تنتهي في {format_date(licence.valid_to, Language.ARABIC)}",
        f"Renew your licence. It expires on {format_date(licence.valid_to, Language.ENGLISH)}",
    )


def create_revocation_messages(licence: Licence) -> dict[Language, Message]:
    return _create_messages(licence, "تم إلغاء ترخيصك", "Your licence was revoked")


def _create_messages(licence: Licence, title_ar: str, title_en: str) -> dict[Language, Message]:
    return {
        Language.ARABIC: Message(
            title_ar, f"{licence.service_name_ar}، رقم {isolate_left_to_right(licence.number)}"
        ),
        Language.ENGLISH: Message(title_en, f"{licence.service_name_en}, number {licence.number}"),
    }
