import pytest

from landfall.services.accounts.rate_limits import ATTEMPT_LIMIT
from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    is_signed_in,
    post_login,
)


@pytest.fixture
async def user_client(create_client, user):
    return await create_client(user)


async def put_password(user_client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await user_client.put("/auth/password", json=body)


async def test_new_password_signs_in(user_client, user):
    await put_password(user_client)

    assert (await post_login(user_client, user.email, NEW_PASSWORD)).status_code == 200


async def test_only_the_calling_phone_stays_signed_in(user_client, user, create_client):
    other_client = await create_client(user)

    await put_password(user_client)

    assert (await is_signed_in(user_client), await is_signed_in(other_client)) == (True, False)


async def test_wrong_current_password_is_a_field_error_and_not_a_401(user_client):
    response = await put_password(user_client, "wrong")

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["currentPassword"]


async def test_guesses_at_the_current_password_are_limited(user_client):
    for _ in range(ATTEMPT_LIMIT):
        await put_password(user_client, "wrong")

    assert (await put_password(user_client)).status_code == 429
