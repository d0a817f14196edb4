"""Receives SMS through Kannel's `sendsms` interface and e-mail through SMTP, and lists both."""

from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import Message as EmailMessageBase
from http import HTTPStatus
from typing import Literal

from aiosmtpd.handlers import Message
from fastapi import APIRouter
from fastapi.responses import HTMLResponse, PlainTextResponse

from dev.fakes.pages import render_page

router = APIRouter()


@dataclass(frozen=True)
class SentMessage:
    channel: Literal["sms", "email", "push"]
    recipient: str
    subject: str
    text: str
    html: str = ""


sent_messages: list[SentMessage] = []


class SmtpHandler(Message):
    def handle_message(self, message: EmailMessageBase) -> None:
        email = message_from_bytes(message.as_bytes(), policy=policy.default)
        parts = (email.get_body((subtype,)) for subtype in ("plain", "html"))
        text, html = (part.get_content() if part else "" for part in parts)
        sent_messages.append(SentMessage("email", str(email["To"]), str(email["Subject"]), text, html))


@router.get("/cgi-bin/sendsms")
async def receive_sms(to: str, text: str, coding: str = "0") -> PlainTextResponse:
    # Like Kannel, replace what the requested coding cannot represent.
    delivered_text = text if coding == "2" else text.encode("ascii", "replace").decode()
    sent_messages.append(SentMessage("sms", to, "", delivered_text))
    return PlainTextResponse("0: Accepted for delivery", HTTPStatus.ACCEPTED)


@router.get("/messages")
async def list_messages(recipient: str) -> list[SentMessage]:
    return [message for message in sent_messages if message.recipient == recipient]


@router.get("/")
async def get_mailbox_page() -> HTMLResponse:
    return render_page("mailbox.html", messages=reversed(sent_messages))
