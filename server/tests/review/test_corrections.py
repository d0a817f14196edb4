import pytest

from tests.support import decide_application, get_field_errors, submit_application, upload_lease

LEASE_FLAG = {"target": "document", "key": "lease", "comment": "The lease has expired."}
COUNT_FLAG = {"target": "field", "key": "machine_count", "comment": "The photo shows more machines."}


@pytest.fixture
async def returned(reviewer, applicant, application):
    await decide_application(reviewer, application, "return", note="Correct", flags=[LEASE_FLAG, COUNT_FLAG])
    return await applicant.get_json(f"/applications/{application['id']}")


async def set_machine_count(client, application, value):
    body = {"version": application["version"], "values": application["values"] | {"machine_count": value}}
    return (await client.put(f"/applications/{application['id']}/values", json=body)).json()


async def test_applicant_reads_the_flags_in_form_order(returned):
    assert [(flag["key"], flag["comment"], flag["changed"]) for flag in returned["flags"]] == [
        ("machine_count", COUNT_FLAG["comment"], False),
        ("lease", LEASE_FLAG["comment"], False),
    ]


async def test_summary_counts_the_flags(applicant, returned):
    assert (await applicant.get_json("/applications"))["items"][0]["correctionCount"] == 2


@pytest.mark.parametrize(("value", "expected_changed"), [("9", True), (" ٨ ", False), ("", False)])
async def test_field_is_changed_by_a_different_valid_value(applicant, returned, value, expected_changed):
    assert (await set_machine_count(applicant, returned, value))["flags"][0]["changed"] is expected_changed


async def test_document_is_changed_by_an_upload(applicant, returned):
    await upload_lease(applicant, returned)
    assert (await applicant.get_json(f"/applications/{returned['id']}"))["flags"][1]["changed"]


async def test_resubmission_clears_the_flags(applicant, returned):
    resubmitted = (await submit_application(applicant, returned)).json()
    assert (resubmitted["flags"], resubmitted["correctionCount"]) == ([], 0)


async def test_reviewer_reads_the_previous_value(reviewer, applicant, returned):
    await submit_application(applicant, await set_machine_count(applicant, returned, "9"))
    resubmission = (await reviewer.get_json(f"/review/applications/{returned['id']}"))["resubmission"]
    assert resubmission["changedValues"] == [{"key": "machine_count", "previousValue": "8"}]
    assert [flag["changed"] for flag in resubmission["flags"]] == [True, False]


async def test_reviewer_can_open_the_replaced_document(reviewer, applicant, returned):
    await upload_lease(applicant, returned)
    await submit_application(applicant, returned)
    resubmission = (await reviewer.get_json(f"/review/applications/{returned['id']}"))["resubmission"]
    assert resubmission["replacedDocuments"] == [
        {"docKey": "lease", "previousDocument": returned["documents"][0]}
    ]
    assert (await reviewer.get(returned["documents"][0]["fileUrl"])).status_code == 200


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
