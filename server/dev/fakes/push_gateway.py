"""A push gateway that lists what it accepts in the mailbox. A token that starts with `gone` is refused."""

from http import HTTPStatus

from fastapi import APIRouter, Depends, HTTPException

from dev.fakes.mailbox import SentMessage, sent_messages
from dev.fakes.payment_gateway import require_signature
from maydan.notifications.push import PushMessage

router = APIRouter(prefix="/push", dependencies=[Depends(require_signature)])


@router.post("/messages", status_code=HTTPStatus.ACCEPTED)
async def receive_push(message: PushMessage) -> None:
    if message.token.startswith("gone"):
        raise HTTPException(HTTPStatus.GONE)
    sent_messages.append(SentMessage("push", message.token, message.title, message.body))
