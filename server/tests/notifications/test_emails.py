import pytest

from maydan.core.text import Language
from maydan.notifications.models import NotificationKind
from tests.notifications.support import send_notification
from tests.support import get_sent_messages


def get_email():
    return get_sent_messages("email")[0]


@pytest.mark.parametrize("kind", NotificationKind)
async def test_email_has_a_text_and_an_html_part(factory, applicant, kind):
    await send_notification(factory, applicant, kind, "2027-000123")
    assert "2027-000123" in get_email().text
    assert "2027-000123" in get_email().html


async def test_arabic_email_is_right_to_left(factory):
    applicant = await factory.create_applicant(language=Language.ARABIC)
    await send_notification(factory, applicant, NotificationKind.ISSUED)
    assert '<html lang="ar" dir="rtl">' in get_email().html


async def test_email_escapes_markup(factory, applicant):
    await send_notification(factory, applicant, NotificationKind.ISSUED, "<b>Club</b>")
    assert "&lt;b&gt;Club" in get_email().html
