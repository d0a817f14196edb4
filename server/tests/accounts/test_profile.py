import pytest

from tests.accounts.support import update_profile
from tests.support import get_field_errors


@pytest.mark.parametrize(
    "mobile", ["3312 3456", "+974 3312-3456", "00974 33123456", "\u202d+974 3312 3456\u202c", "٣٣١٢٣٤٥٦"]
)
async def test_mobile_is_stored_in_e164(applicant, mobile):
    assert (await update_profile(applicant, mobile=mobile)).json()["mobile"] == "+97433123456"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("fullName", "  ", "required"),
        ("idNumber", "19063400123", "invalid"),
        ("mobile", "44123456", "invalid"),
        ("mobile", "+447400123456", "invalid"),
        ("email", "noora@", "invalid"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(applicant, field, value, expected_code):
    assert get_field_errors(await update_profile(applicant, **{field: value})) == {field: expected_code}


async def test_company_number_accepts_a_branch_suffix(applicant):
    response = await update_profile(applicant, idType="company", idNumber="١٠٤٥٢٢/2")
    assert response.json()["idNumber"] == "104522/2"


@pytest.mark.parametrize(("mobile", "expected"), [("3312 3456", True), ("5512 3456", False)])
async def test_only_an_unchanged_mobile_stays_verified(applicant, mobile, expected):
    assert (await update_profile(applicant, mobile=mobile)).json()["mobileVerified"] is expected


async def test_profile_cannot_set_role_or_verification(applicant):
    user = (await update_profile(applicant, mobile="55123456", role="editor", mobileVerified=True)).json()
    assert (user["role"], user["mobileVerified"]) == ("applicant", False)
