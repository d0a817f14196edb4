from datetime import timedelta

from maydan.core.clock import get_today


async def test_permit_runs_from_the_date_of_its_event(factory, applicant):
    licence = await factory.create_licence(applicant, "ART-06", opening_date="2090-06-01")
    assert (licence["validFrom"], licence["validTo"]) == ("2090-06-01", "2090-08-31")


async def test_permit_for_a_date_that_has_passed_runs_from_today(factory, applicant):
    arrival_date = get_today() - timedelta(days=20)
    licence = await factory.create_licence(applicant, "PUB-11", arrival_date=arrival_date.isoformat())
    assert licence["validFrom"] == get_today().isoformat()
