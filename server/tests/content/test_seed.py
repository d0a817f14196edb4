from dev.seed.content import seed_content


async def test_demo_content_is_seeded_once_with_distinct_illustrations(resources, visitor):
    for _ in range(2):
        async with resources.session_factory.begin() as session:
            await seed_content(session, resources.storage)
    news, events = [(await visitor.get_json(path, limit=100))["items"] for path in ("/news", "/events")]
    images = {(await visitor.get(item["thumbnailUrl"])).content for item in news + events}
    assert (len(news), len(events), len(images)) == (12, 10, 22)
