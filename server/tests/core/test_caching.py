from sqlalchemy import update

from maydan.catalogue.models import Service
from tests.content.support import save_news


async def test_edit_replaces_the_cached_news_page(editor, visitor):
    news_item = (await save_news(editor)).json()
    await visitor.get_json("/news")
    await save_news(editor, news_item["id"], version=1, titleEn="Edited")
    assert (await visitor.get_json("/news"))["items"][0]["titleEn"] == "Edited"


async def test_database_write_replaces_the_cached_catalogue(visitor, session, restore_catalogue):
    for processing_days in (41, 42):
        await session.execute(update(Service).values(processing_days=processing_days))
        await session.commit()
        assert (await visitor.get_json("/catalogue"))["services"][0]["processingDays"] == processing_days


async def test_catalogue_is_compressed_only_when_accepted(visitor):
    compressed = await visitor.get("/catalogue", headers={"Accept-Encoding": "gzip"})
    plain = await visitor.get("/catalogue", headers={"Accept-Encoding": "identity"})
    assert [response.headers.get("Content-Encoding") for response in (compressed, plain)] == ["gzip", None]
    assert compressed.json() == plain.json()
