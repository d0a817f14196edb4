import re
from dataclasses import replace

import pypdfium2
import pytest
import zxingcpp

from maydan.licences import verification
from tests.support import MEMBERSHIP_SERVICE_CODE, revoke_licence


def get_result(response):
    return re.search(r'data-result="(\w+)"', response.text)[1]


async def test_printed_qr_code_reads_valid_until_the_licence_is_revoked(visitor, applicant, licence):
    page = pypdfium2.PdfDocument((await applicant.get(licence["pdfUrl"])).content)[0]
    url = zxingcpp.read_barcode(page.render(scale=2).to_pil()).text
    assert get_result(await visitor.get(url)) == "valid"
    await revoke_licence(licence)
    assert get_result(await visitor.get(url)) == "revoked"


@pytest.mark.parametrize(("days_left", "expected_result"), [(0, "valid"), (-1, "expired")])
async def test_licence_is_valid_through_its_last_day(factory, visitor, applicant, days_left, expected_result):
    licence = await factory.create_licence(applicant, days_left=days_left)
    assert get_result(await visitor.get(licence["verifyUrl"])) == expected_result


async def test_form_finds_a_typed_code(visitor, licence):
    response = await visitor.get("/verify", params={"code": licence["verifyCode"].lower().replace("-", " ")})
    assert licence["number"] in response.text


async def test_page_names_an_adult_holder_without_the_id_number(visitor, applicant, licence):
    page = (await visitor.get(licence["verifyUrl"])).text
    assert (applicant.user.full_name in page, applicant.user.id_number in page) == (True, False)


async def test_minor_is_shown_by_initials(factory, visitor, applicant):
    licence = await factory.create_licence(applicant, MEMBERSHIP_SERVICE_CODE, member_name="Hamad Al-Kuwari")
    page = (await visitor.get(licence["verifyUrl"])).text
    assert ("H. A." in page, "Kuwari" in page) == (True, False)


async def test_unknown_code_discloses_nothing(visitor, licence):
    response = await visitor.get("/verify/0000-0000-0000-0000")
    assert (response.status_code, get_result(response), "<dl>" in response.text) == (404, "unknown", False)


async def test_typed_code_stays_text(visitor):
    assert "<b>" not in (await visitor.get("/verify", params={"code": '"><b>'})).text


async def test_unknown_codes_count_toward_the_rate_limit(visitor, licence, monkeypatch):
    rate_limit = replace(verification.VERIFICATION_RATE_LIMIT, max_hit_count=1)
    monkeypatch.setattr(verification, "VERIFICATION_RATE_LIMIT", rate_limit)
    await visitor.get("/verify/0000")
    response = await visitor.get(licence["verifyUrl"])
    assert (response.status_code, get_result(response)) == (429, "rateLimited")
