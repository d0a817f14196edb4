import pytest

from maydan.accounts.models import Role
from maydan.core.text import Language
from tests.support import decide_application, get_application, get_field_errors

TEMPLATES_PATH = "/review/reply-templates"
TEXTS = {"textAr": "العقد منتهي.", "textEn": "The lease has expired."}


@pytest.fixture
async def template(reviewer):
    return (await reviewer.post(TEMPLATES_PATH, json=TEXTS)).json()


async def test_colleague_reads_an_edited_template(factory, reviewer, template):
    await reviewer.put(f"{TEMPLATES_PATH}/{template['id']}", json=TEXTS | {"textEn": "Expired."})
    colleague = await factory.create_staff(Role.REVIEWER, "PUB")
    assert await colleague.get_json(TEMPLATES_PATH) == [template | {"textEn": "Expired."}]


async def test_deleted_template_is_not_listed(reviewer, template):
    await reviewer.delete(f"{TEMPLATES_PATH}/{template['id']}")
    assert await reviewer.get_json(TEMPLATES_PATH) == []


async def test_another_department_does_not_list_the_template(factory, template):
    other_reviewer = await factory.create_staff(Role.REVIEWER, "SPT")
    assert await other_reviewer.get_json(TEMPLATES_PATH) == []


async def test_template_needs_both_languages(reviewer):
    response = await reviewer.post(TEMPLATES_PATH, json=TEXTS | {"textAr": " "})
    assert get_field_errors(response) == {"textAr": "required"}


@pytest.mark.parametrize(
    ("language", "text_key"), [(Language.ARABIC, "textAr"), (Language.ENGLISH, "textEn")]
)
async def test_applicant_reads_a_deleted_template_in_their_language(
    factory, reviewer, template, language, text_key
):
    applicant = await factory.create_applicant(language=language)
    application = await factory.create_application(applicant, "underReview")
    flag = {"target": "document", "key": "lease", "templateId": template["id"]}
    await decide_application(reviewer, application, "return", noteTemplateId=template["id"], flags=[flag])
    await reviewer.delete(f"{TEMPLATES_PATH}/{template['id']}")
    returned = await get_application(applicant, application)
    texts = {returned["reviewerNote"], returned["events"][0]["note"], returned["flags"][0]["comment"]}
    assert texts == {TEXTS[text_key]}


async def test_typed_note_follows_the_template(reviewer, application, template):
    response = await decide_application(
        reviewer, application, "reject", noteTemplateId=template["id"], note="In May."
    )
    assert response.json()["reviewerNote"] == "The lease has expired.\nIn May."
