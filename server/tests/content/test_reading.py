from datetime import datetime
from uuid import uuid4

import pytest

from tests.content.support import get_titles, save_event, save_news
from tests.support import get_error, get_field_errors

EVENT_MONTH_CASES = [
    ("2031-01-30T10:00+03:00", "2031-03-02T10:00+03:00", ["2031-01", "2031-02", "2031-03"]),
    ("2031-01-31T21:30+00:00", "2031-01-31T23:00+00:00", ["2031-02"]),
    ("2031-01-31T20:00+03:00", "2031-02-01T00:00+03:00", ["2031-01"]),
]


async def test_home_has_the_latest_five_news_items(editor, visitor):
    for index in range(6):
        await save_news(editor, titleEn=str(index))
    assert get_titles((await visitor.get_json("/home"))["news"]) == ["5", "4", "3", "2", "1"]


async def test_home_has_the_next_three_events_including_a_running_one(editor, visitor):
    for start_day in (5, -9, 3, -1, 1):
        await save_event(editor, start_day, start_day + 2, titleEn=str(start_day))
    assert get_titles((await visitor.get_json("/home"))["events"]) == ["-1", "1", "3"]


async def test_news_continues_on_the_next_page(editor, visitor):
    for index in range(3):
        await save_news(editor, titleEn=str(index))
    cursor = (await visitor.get_json("/news", limit=2))["nextCursor"]
    assert get_titles((await visitor.get_json("/news", cursor=cursor))["items"]) == ["0"]


@pytest.mark.parametrize(("path", "save_item"), [("/news", save_news), ("/events", save_event)])
async def test_detail_equals_the_list_item(editor, visitor, path, save_item):
    await save_item(editor)
    [item] = (await visitor.get_json(path))["items"]
    assert await visitor.get_json(f"{path}/{item['id']}") == item


async def test_missing_event_responds_404(visitor):
    assert get_error(await visitor.get(f"/events/{uuid4()}")) == (404, "not_found")


async def test_past_period_lists_ended_events_latest_first(editor, visitor):
    for start_day in (-9, -5, -1):
        await save_event(editor, start_day, start_day + 2, titleEn=str(start_day))
    assert get_titles((await visitor.get_json("/events", period="past"))["items"]) == ["-5", "-9"]


@pytest.mark.parametrize(("starts_at", "ends_at", "expected_months"), EVENT_MONTH_CASES)
async def test_month_filter_finds_an_event_in_each_qatar_month_that_it_overlaps(
    editor, visitor, starts_at, ends_at, expected_months
):
    await save_event(editor, startsAt=starts_at, endsAt=ends_at)
    months = ("2031-01", "2031-02", "2031-03", "2031-04")
    pages = {month: await visitor.get_json("/events", month=month) for month in months}
    assert [month for month, page in pages.items() if page["items"]] == expected_months


@pytest.mark.parametrize(("starts_at", "ends_at", "expected_months"), EVENT_MONTH_CASES)
async def test_page_lists_each_qatar_month_that_has_an_event(
    editor, visitor, time_machine, starts_at, ends_at, expected_months
):
    await save_event(editor, startsAt=starts_at, endsAt=ends_at)
    time_machine.move_to(datetime.fromisoformat("2031-01-01T12:00+00:00"))
    assert (await visitor.get_json("/events"))["months"] == expected_months


async def test_invalid_month_is_a_field_error(visitor):
    assert get_field_errors(await visitor.get("/events?month=2031-13")) == {"month": "invalid"}


@pytest.mark.parametrize("path", ["/home", "/news", "/events", "/ministry"])
async def test_unchanged_content_responds_304(visitor, path):
    etag = (await visitor.get(path)).headers["ETag"]
    assert (await visitor.get(path, headers={"If-None-Match": etag})).status_code == 304


async def test_publishing_changes_the_etag(editor, visitor):
    etag = (await visitor.get("/home")).headers["ETag"]
    await save_news(editor)
    assert (await visitor.get("/home", headers={"If-None-Match": etag})).status_code == 200
