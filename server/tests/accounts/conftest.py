import pytest

from tests.support.accounts import build_client_at_new_source, create_user_with_password


@pytest.fixture
def client(app):
    return build_client_at_new_source(app)


@pytest.fixture
async def user(session):
    return await create_user_with_password(session)
