import pytest


@pytest.fixture
async def licence(factory, applicant):
    return await factory.create_licence(applicant)
