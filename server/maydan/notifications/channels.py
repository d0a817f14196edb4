"""Sends one outbox row through its channel."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.delivery import DeliveryError
from maydan.core.email import send_email
from maydan.core.resources import Resources
from maydan.core.sms import send_sms
from maydan.notifications.devices import list_devices
from maydan.notifications.emails import create_email
from maydan.notifications.models import Channel, Device, Notification, OutboxMessage
from maydan.notifications.push import (
    HttpPushGateway,
    PushData,
    PushGateway,
    PushMessage,
    UnregisteredTokenError,
)


async def send_message(session: AsyncSession, resources: Resources, message: OutboxMessage) -> None:
    settings = resources.settings
    notification = await session.get_one(Notification, message.notification_id)
    if message.channel is Channel.SMS:
        await send_sms(resources, message.recipient, message.body)
    elif message.channel is Channel.EMAIL:
        await send_email(settings.smtp, message.recipient, create_email(notification.kind, message))
    elif settings.push_gateway is None:
        raise DeliveryError("PUSH_GATEWAY is not configured", is_retryable=False)
    else:
        gateway = HttpPushGateway(resources.http_client, settings.push_gateway)
        await _send_push(session, gateway, notification, message)


async def _send_push(
    session: AsyncSession, gateway: PushGateway, notification: Notification, message: OutboxMessage
) -> None:
    # Since the row was written, the user may have signed out, or another user signed in on that device.
    devices = await list_devices(session, notification.user_id)
    device = next((device for device in devices if device.token == message.recipient), None)
    if device is None:
        raise UnregisteredTokenError
    push_message = PushMessage(
        message_id=message.id,
        platform=device.platform,
        token=device.token,
        title=message.subject,
        body=message.body,
        data=PushData(
            notification_id=notification.id,
            application_id=notification.application_id,
            licence_id=notification.licence_id,
        ),
    )
    try:
        await gateway.send_message(push_message)
    except UnregisteredTokenError:
        await session.execute(delete(Device).where(Device.token == device.token))
        raise
