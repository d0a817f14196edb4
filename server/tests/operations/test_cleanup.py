from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest
from sqlalchemy import delete, select

from dev.samples import create_sample_photo
from maydan.accounts.models import AppleAuthorization, AuthSession, SignInNonce
from maydan.applications.models import Document
from maydan.content.models import ContentImage, NewsItem
from maydan.core.rate_limit import RateLimitCounter
from maydan.notifications.models import OutboxMessage
from maydan.operations import cleanup
from tests.accounts import oauth
from tests.support import count_rows


@pytest.fixture
def run_cleanup(resources, time_machine):
    async def run_cleanup(elapsed_time=timedelta()):
        time_machine.shift(elapsed_time)
        async with resources.session_factory() as session:
            await cleanup.delete_expired_rows(session)
            await cleanup.delete_orphaned_files(session, resources.storage)
            await session.commit()

    return run_cleanup


async def list_storage_keys(resources, prefix="documents"):
    return [key async for batch in resources.storage.list_key_batches(prefix) for key in batch]


async def upload_image(editor, session):
    response = await editor.post("/images", files={"file": ("photo.jpg", create_sample_photo())})
    return await session.get_one(ContentImage, UUID(response.json()["id"]))


async def test_orphaned_file_is_deleted_after_the_grace_period(resources, run_cleanup):
    storage_key = await resources.storage.store_file("documents", BytesIO(b"content"))
    await run_cleanup()
    await run_cleanup(cleanup.GRACE_PERIOD)
    assert storage_key not in await list_storage_keys(resources)


async def test_grace_period_starts_when_the_file_is_found(resources, run_cleanup):
    storage_key = await resources.storage.store_file("documents", BytesIO(b"content"))
    await run_cleanup(timedelta(days=100))
    await run_cleanup(cleanup.GRACE_PERIOD - timedelta(hours=1))
    assert storage_key in await list_storage_keys(resources)


async def test_file_that_gains_a_row_is_kept(resources, factory, applicant, session, run_cleanup):
    storage_key = await resources.storage.store_file("documents", BytesIO(b"content"))
    await run_cleanup()
    await factory.create_application(applicant)
    (await session.scalar(select(Document))).storage_key = storage_key
    await session.commit()
    await run_cleanup(cleanup.GRACE_PERIOD)
    assert storage_key in await list_storage_keys(resources)


async def test_reused_file_outlives_its_first_document(resources, factory, applicant, session, run_cleanup):
    source_id = (await factory.create_application(applicant))["documents"][0]["id"]
    draft = await factory.create_application(applicant)
    await applicant.put(f"/applications/{draft['id']}/documents/lease", json={"sourceDocumentId": source_id})
    await session.execute(delete(Document).where(Document.id == UUID(source_id)))
    await session.commit()
    await run_cleanup()
    await run_cleanup(cleanup.GRACE_PERIOD)
    assert await list_storage_keys(resources) == [await session.scalar(select(Document.storage_key))]


async def test_only_images_in_use_are_kept(resources, editor, session, run_cleanup):
    image = await upload_image(editor, session)
    await upload_image(editor, session)
    session.add(NewsItem(title_ar="خبر", title_en="News", body_ar="نص", body_en="Text", image_id=image.id))
    await session.commit()
    await run_cleanup(cleanup.GRACE_PERIOD)
    await run_cleanup(cleanup.GRACE_PERIOD)
    assert set(await list_storage_keys(resources, "images")) == {
        image.list_storage_key,
        image.detail_storage_key,
    }


async def test_new_image_is_kept_until_its_item_is_saved(editor, session, run_cleanup):
    await upload_image(editor, session)
    await run_cleanup(timedelta(days=1))
    assert await count_rows(session, ContentImage) == 1


@pytest.mark.parametrize(("idle_days", "expected_count"), [(29, 1), (31, 0)])
async def test_session_is_deleted_once_expired(applicant, session, run_cleanup, idle_days, expected_count):
    await run_cleanup(timedelta(days=idle_days))
    assert await count_rows(session, AuthSession) == expected_count


@pytest.mark.parametrize("model", [SignInNonce, AppleAuthorization, RateLimitCounter])
async def test_expired_sign_in_row_is_deleted(visitor, session, run_cleanup, model):
    (await visitor.post("/auth/nonce")).raise_for_status()
    await oauth.get_apple_callback(visitor)
    await run_cleanup(timedelta(hours=1))
    assert await count_rows(session, model) == 0


async def test_only_finished_outbox_rows_expire(factory, applicant, session, run_cleanup):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    await factory.create_application(applicant, "submitted")
    await run_cleanup(cleanup.OUTBOX_RETENTION + timedelta(days=1))
    assert list(await session.scalars(select(OutboxMessage.delivered_at))) == [None, None]
