import pytest


@pytest.fixture
def create_second_client(factory, second_api_port):
    """Returns a function that gives a user a second session, on the second API instance."""

    async def create_client(client):
        second_client = await factory.authenticate_user(client.user)
        second_client.base_url = f"http://localhost:{second_api_port}"
        return second_client

    return create_client
