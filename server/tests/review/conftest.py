import pytest


@pytest.fixture
async def application(reviewer, factory, applicant):
    return await factory.create_application(applicant, "underReview")
