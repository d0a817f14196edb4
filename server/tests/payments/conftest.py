import pytest

from tests.payments.support import start_checkout


@pytest.fixture
async def application(factory, applicant):
    return await factory.create_application(applicant, "awaitingPayment")


@pytest.fixture
async def checkout(applicant, application):
    return (await start_checkout(applicant, application)).json()
