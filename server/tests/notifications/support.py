from maydan.accounts.models import User
from maydan.core.text import Language
from maydan.notifications.messages import Message
from maydan.notifications.service import notify_user


async def send_notification(factory, client, kind, body="Body"):
    messages = dict.fromkeys(Language, Message("Title", body))
    async with factory.resources.session_factory.begin() as session:
        user = await session.get_one(User, client.user.id)
        await notify_user(session, user, kind, messages, None)
    await factory.deliver_outbox()
