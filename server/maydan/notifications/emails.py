"""The text and HTML parts of a notification's e-mail."""

from maydan.core.email import Email
from maydan.core.templates import render_template
from maydan.core.text import Language
from maydan.notifications.models import NotificationKind, OutboxMessage

_LABELS = {
    Language.ARABIC: {
        "app_name": "ميدان",
        "tagline": "خدمات الثقافة والرياضة",
        "next_step": "الخطوة التالية",
        "footer": "هذه رسالة آلية، فلا ترد عليها. لن نطلب منك بيانات بطاقتك أو رمز التأكيد عبر البريد.",
    },
    Language.ENGLISH: {
        "app_name": "Maydan",
        "tagline": "Culture and sports services",
        "next_step": "What happens next",
        "footer": "This is an automatic message. We never ask for card details or codes by e-mail.",
    },
}
_NEXT_STEPS = {
    NotificationKind.SUBMITTED: {
        Language.ARABIC: "سنراجع طلبك ونبلغك بالنتيجة. يمكنك متابعته من «طلباتي» في تطبيق ميدان.",
        Language.ENGLISH: "We will review it and tell you the outcome. Follow it in Maydan, in My requests.",
    },
    NotificationKind.RETURNED: {
        Language.ARABIC: "افتح «طلباتي» في تطبيق ميدان، واقرأ ملاحظة المراجع، ثم عدّل الطلب وأعد تقديمه.",
        Language.ENGLISH: "Open My requests in Maydan, read the reviewer’s note, then edit and resubmit.",
    },
    NotificationKind.AWAITING_PAYMENT: {
        Language.ARABIC: "افتح «طلباتي» في تطبيق ميدان وادفع الرسوم، وسيصدر ترخيصك فور تأكيد الدفع.",
        Language.ENGLISH: "Open My requests in Maydan and pay. Your licence is issued once payment clears.",
    },
    NotificationKind.ISSUED: {
        Language.ARABIC: "افتح «تراخيصي» في تطبيق ميدان لطباعة الترخيص أو مشاركته. لا حاجة لزيارة الوزارة.",
        Language.ENGLISH: "Open Licences in Maydan to print or share it. You do not need to collect it.",
    },
    NotificationKind.REJECTED: {
        Language.ARABIC: "افتح «طلباتي» في تطبيق ميدان لمعرفة السبب.",
        Language.ENGLISH: "Open My requests in Maydan to read the reason.",
    },
    NotificationKind.LICENCE_EXPIRING: {
        Language.ARABIC: "افتح «تراخيصي» في تطبيق ميدان لتجديده. يمكنك إيقاف التذكيرات من الإعدادات.",
        Language.ENGLISH: "Open Licences in Maydan to renew it. You can turn reminders off in Settings.",
    },
    NotificationKind.LICENCE_REVOKED: {
        Language.ARABIC: "لم يعد هذا الترخيص ساريًا. افتح «تراخيصي» في تطبيق ميدان للاطلاع على التفاصيل.",
        Language.ENGLISH: "This licence is no longer valid. Open Licences in Maydan for the details.",
    },
}


def create_email(kind: NotificationKind, message: OutboxMessage) -> Email:
    labels = _LABELS[message.language]
    next_step = _NEXT_STEPS[kind][message.language]
    return Email(
        subject=message.subject,
        language=message.language,
        text="\n\n".join((message.subject, message.body, next_step, labels["app_name"], labels["footer"])),
        html=render_template(
            "notification_email.html",
            language=message.language,
            title=message.subject,
            body=message.body,
            next_step=next_step,
            labels=labels,
        ),
    )
