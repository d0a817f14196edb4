import pytest

from tests.support import (
    decide_application,
    get_application,
    get_field_errors,
    get_review,
    save_values,
    submit_application,
    upload_lease,
)

LEASE_FLAG = {"target": "document", "key": "lease", "comment": "The lease has expired."}
COUNT_FLAG = {"target": "field", "key": "machine_count", "comment": "The photo shows more machines."}


@pytest.fixture
async def returned_application(reviewer, applicant, application):
    await decide_application(reviewer, application, "return", note="Correct", flags=[LEASE_FLAG, COUNT_FLAG])
    return await get_application(applicant, application)


async def set_machine_count(client, application, value):
    return (await save_values(client, application, application["values"] | {"machine_count": value})).json()


async def test_applicant_reads_the_flags_in_form_order(returned_application):
    assert [(flag["key"], flag["comment"], flag["changed"]) for flag in returned_application["flags"]] == [
        ("machine_count", COUNT_FLAG["comment"], False),
        ("lease", LEASE_FLAG["comment"], False),
    ]


async def test_summary_counts_the_flags(applicant, returned_application):
    assert (await applicant.get_json("/applications"))["items"][0]["correctionCount"] == 2


@pytest.mark.parametrize(("value", "expected_changed"), [("9", True), (" ٨ ", False), ("", False)])
async def test_field_is_changed_by_a_different_valid_value(
    applicant, returned_application, value, expected_changed
):
    edited_application = await set_machine_count(applicant, returned_application, value)
    assert edited_application["flags"][0]["changed"] is expected_changed


async def test_document_is_changed_by_an_upload(applicant, returned_application):
    await upload_lease(applicant, returned_application)
    assert (await get_application(applicant, returned_application))["flags"][1]["changed"]


async def test_resubmission_clears_the_flags(applicant, returned_application):
    resubmitted = (await submit_application(applicant, returned_application)).json()
    assert (resubmitted["flags"], resubmitted["correctionCount"]) == ([], 0)


@pytest.fixture
async def resubmission(reviewer, applicant, returned_application):
    await submit_application(applicant, await set_machine_count(applicant, returned_application, "9"))
    return (await get_review(reviewer, returned_application))["resubmission"]


async def test_reviewer_reads_the_previous_value(resubmission):
    assert resubmission["changedValues"] == [{"key": "machine_count", "previousValue": "8"}]


async def test_reviewer_reads_which_flagged_items_changed(resubmission):
    assert [flag["changed"] for flag in resubmission["flags"]] == [True, False]


async def test_reviewer_reads_the_replaced_document(reviewer, applicant, returned_application):
    await upload_lease(applicant, returned_application)
    await submit_application(applicant, returned_application)
    resubmission = (await get_review(reviewer, returned_application))["resubmission"]
    assert resubmission["replacedDocuments"] == [
        {"docKey": "lease", "previousDocument": returned_application["documents"][0]}
    ]


@pytest.mark.parametrize(
    ("flags", "expected_errors"),
    [
        ([LEASE_FLAG | {"target": "field"}], {"flags.0.key": "invalid"}),
        ([LEASE_FLAG, LEASE_FLAG], {"flags.1.key": "invalid"}),
        ([LEASE_FLAG | {"comment": " "}], {"flags.0.comment": "required"}),
    ],
)
async def test_invalid_flag_is_refused(reviewer, application, flags, expected_errors):
    response = await decide_application(reviewer, application, "return", note="Correct", flags=flags)
    assert get_field_errors(response) == expected_errors
