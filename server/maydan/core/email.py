"""SMTP client."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from maydan.core.delivery import DeliveryError
from maydan.core.resources import UPSTREAM_TIMEOUT_SECONDS
from maydan.core.text import Language
from maydan.settings import SmtpSettings

_FIRST_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class Email:
    subject: str
    language: Language
    text: str
    html: str


async def send_email(settings: SmtpSettings, recipient: str, email: Email) -> None:
    message = EmailMessage()
    message["From"] = settings.sender
    message["To"] = recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(settings.sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text, cte="quoted-printable")
    message.add_alternative(email.html, subtype="html", cte="quoted-printable")
    message["Content-Language"] = email.language.value
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=UPSTREAM_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        raise DeliveryError(
            f"SMTP server refused the recipient with code={reply_code}",
            is_retryable=reply_code < _FIRST_PERMANENT_REPLY_CODE,
        ) from None
    except (aiosmtplib.SMTPException, OSError) as error:
        cause = f" caused by {type(error.__cause__).__name__}" if error.__cause__ else ""
        raise DeliveryError(
            f"SMTP delivery failed with {type(error).__name__}{cause}", is_retryable=True
        ) from None
