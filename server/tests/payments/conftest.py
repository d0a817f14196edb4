import pytest


@pytest.fixture
async def application(factory, applicant):
    return await factory.create_application(applicant, "awaitingPayment")


@pytest.fixture
async def checkout(applicant, application):
    return (await applicant.post(f"/applications/{application['id']}/payments")).json()
