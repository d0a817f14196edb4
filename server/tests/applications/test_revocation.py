import pytest

from tests.accounts.support import update_profile
from tests.support import get_error, revoke_licence, start_renewal, submit_application


@pytest.fixture
async def licence(factory, applicant):
    return await factory.create_licence(applicant, remaining_days=20)


async def test_holder_reads_the_state_and_the_reason(applicant, licence):
    await revoke_licence(licence, "The premises closed.")
    revoked = await applicant.get_json(f"/licences/{licence['id']}")
    assert (revoked["state"], revoked["revocationReason"]) == ("revoked", "The premises closed.")


async def test_holder_is_notified(applicant, licence):
    await revoke_licence(licence)
    notification = (await applicant.get_json("/notifications"))["items"][0]
    assert (notification["kind"], notification["licenceId"]) == ("licenceRevoked", licence["id"])


async def test_holder_gets_an_sms_while_a_new_number_is_unverified(applicant, licence):
    await update_profile(applicant, mobile="55123456")
    await revoke_licence(licence)
    assert "sms" in (await applicant.get_json("/notifications"))["items"][0]["channels"]


async def test_application_stays_issued(applicant, licence):
    await revoke_licence(licence)
    assert (await applicant.get_json(f"/applications/{licence['applicationId']}"))["status"] == "issued"


async def test_blank_reason_is_refused(licence):
    assert (await revoke_licence(licence, " ")).exit_code == 1


async def test_second_revocation_is_refused(licence):
    await revoke_licence(licence)
    assert "already revoked" in (await revoke_licence(licence)).output


async def test_renewal_draft_of_a_revoked_licence_cannot_be_submitted(applicant, licence):
    draft = (await start_renewal(applicant, licence)).json()
    await revoke_licence(licence)
    assert get_error(await submit_application(applicant, draft)) == (409, "licence_not_renewable")
