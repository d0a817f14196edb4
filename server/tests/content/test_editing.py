import asyncio
from uuid import uuid4

import pytest

from tests.content.support import get_titles, save_event, save_news
from tests.support import get_error, get_field_errors


@pytest.fixture
async def news_id(editor):
    return (await save_news(editor)).json()["id"]


async def test_edit_is_published_with_the_next_version(editor, visitor, news_id):
    await save_news(editor, news_id, version=1, titleEn="Corrected")
    news_item = await visitor.get_json(f"/news/{news_id}")
    assert (news_item["titleEn"], news_item["version"]) == ("Corrected", 2)


async def test_retried_create_yields_one_item(editor, news_id):
    assert (await save_news(editor, news_id)).status_code == 200
    assert len((await editor.get_json("/news"))["items"]) == 1


async def test_retried_edit_is_not_a_conflict(editor, news_id):
    await save_news(editor, news_id, version=1, titleEn="Corrected")
    assert (await save_news(editor, news_id, version=1, titleEn="Corrected")).json()["version"] == 2


async def test_stale_edit_is_a_version_conflict(editor, news_id):
    await save_news(editor, news_id, version=1, titleEn="First")
    response = await save_news(editor, news_id, version=1, titleEn="Second")
    assert get_error(response) == (409, "version_conflict")


async def test_one_of_two_concurrent_edits_succeeds(editor, news_id):
    responses = await asyncio.gather(
        *(save_news(editor, news_id, version=1, titleEn=title) for title in "AB")
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_edit_does_not_restore_a_deleted_item(editor, news_id):
    await editor.delete(f"/news/{news_id}?version=1")
    assert get_error(await save_news(editor, news_id, version=1)) == (404, "not_found")


async def test_stale_delete_is_a_version_conflict(editor, news_id):
    await save_news(editor, news_id, version=1, titleEn="Corrected")
    assert get_error(await editor.delete(f"/news/{news_id}?version=1")) == (409, "version_conflict")


async def test_deleted_event_leaves_the_list(editor):
    await save_event(editor, titleEn="Kept")
    event = (await save_event(editor)).json()
    await editor.delete(f"/events/{event['id']}?version=1")
    assert get_titles((await editor.get_json("/events"))["items"]) == ["Kept"]


@pytest.mark.parametrize("end_day", [1, 2])
async def test_event_must_end_after_its_start(editor, end_day):
    assert get_field_errors(await save_event(editor, 2, end_day)) == {"endsAt": "before_start"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("titleAr", " \n\x00", "required"),
        ("titleEn", "x" * 161, "too_long"),
        ("imageId", str(uuid4()), "invalid"),
        ("startsAt", "0001-01-01T00:00+03:00", "out_of_range"),
    ],
    ids=["blank", "long", "unknown image", "year 1"],
)
async def test_invalid_value_is_a_field_error(editor, field, value, expected_code):
    assert get_field_errors(await save_event(editor, **{field: value})) == {field: expected_code}
