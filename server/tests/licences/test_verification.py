import re
from dataclasses import replace

import pytest

from maydan.licences import verification
from tests.support import MEMBERSHIP_SERVICE_CODE, revoke_licence


def get_result(response):
    return re.search(r'data-result="(\w+)"', response.text)[1]


async def test_revoked_licence_is_shown_as_revoked(visitor, licence):
    await revoke_licence(licence)
    assert get_result(await visitor.get(licence["verifyUrl"])) == "revoked"


@pytest.mark.parametrize(("remaining_days", "expected_result"), [(0, "valid"), (-1, "expired")])
async def test_licence_is_valid_through_its_last_day(
    factory, visitor, applicant, remaining_days, expected_result
):
    licence = await factory.create_licence(applicant, remaining_days=remaining_days)
    assert get_result(await visitor.get(licence["verifyUrl"])) == expected_result


async def test_form_finds_a_typed_code(visitor, licence):
    response = await visitor.get("/verify", params={"code": licence["verifyCode"].lower().replace("-", " ")})
    assert licence["number"] in response.text


async def test_page_names_an_adult_holder(visitor, applicant, licence):
    assert applicant.user.full_name in (await visitor.get(licence["verifyUrl"])).text


async def test_page_omits_the_id_number(visitor, applicant, licence):
    assert applicant.user.id_number not in (await visitor.get(licence["verifyUrl"])).text


async def test_minor_is_shown_by_initials(factory, visitor, applicant):
    licence = await factory.create_licence(applicant, MEMBERSHIP_SERVICE_CODE, member_name="Hamad Al-Kuwari")
    page = (await visitor.get(licence["verifyUrl"])).text
    assert ("H. A." in page, "Kuwari" in page) == (True, False)


async def test_unknown_code_discloses_nothing(visitor, licence):
    response = await visitor.get("/verify/0000-0000-0000-0000")
    assert (response.status_code, get_result(response), "<dl>" in response.text) == (404, "unknown", False)


async def test_typed_code_is_escaped(visitor):
    assert "<b>" not in (await visitor.get("/verify", params={"code": '"><b>'})).text


async def test_unknown_codes_count_toward_the_rate_limit(visitor, licence, monkeypatch):
    rate_limit = replace(verification.VERIFICATION_RATE_LIMIT, max_hit_count=1)
    monkeypatch.setattr(verification, "VERIFICATION_RATE_LIMIT", rate_limit)
    await visitor.get("/verify/0000")
    response = await visitor.get(licence["verifyUrl"])
    assert (response.status_code, get_result(response)) == (429, "rateLimited")
