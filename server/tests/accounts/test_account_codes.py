import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from landfall.domain.accounts import hash_account_code
from landfall.models.accounts import AccountCode
from tests.support.accounts import (
    NEW_PASSWORD,
    build_client_at_new_source,
    create_user_with_password,
    generate_email,
    is_signed_in,
    list_mailed_codes,
    post_code,
    post_login,
    post_reset_request,
)
from tests.support.clock import advance_clock


@pytest.fixture
async def invitation(officer_client, session):
    """The email address and the code of a new fisher."""
    email = generate_email()
    body = {"email": email, "displayName": "Mia Nguyen", "role": "fisher"}
    await officer_client.post("/officer/users", json=body)
    [code] = await list_mailed_codes(session, email)
    return email, code


@pytest.fixture
async def reset_code(client, user, session):
    await post_reset_request(client, user.email)
    [code] = await list_mailed_codes(session, user.email)
    return code


async def test_accepting_an_invitation_signs_the_user_in(client, invitation):
    token = (await post_code(client, *invitation)).json()["token"]

    client.headers["Authorization"] = f"Bearer {token}"

    assert await is_signed_in(client)


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=13, hours=23), 200), (timedelta(days=14), 422)]
)
async def test_invitation_lasts_14_days(client, invitation, age, expected_status):
    with advance_clock(age):
        assert (await post_code(client, *invitation)).status_code == expected_status


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(minutes=59), 200), (timedelta(hours=1), 422)]
)
async def test_reset_code_lasts_an_hour(client, user, reset_code, age, expected_status):
    with advance_clock(age):
        assert (await post_code(client, user.email, reset_code)).status_code == expected_status


async def test_reset_replaces_the_password(client, user, reset_code):
    await post_code(client, user.email, reset_code)

    assert (await post_login(client, user.email, NEW_PASSWORD)).status_code == 200
    assert (await post_login(client, user.email)).status_code == 401


async def test_reset_signs_other_phones_out(client, user, reset_code, create_client):
    lost_phone_client = await create_client(user)

    await post_code(client, user.email, reset_code)

    assert not await is_signed_in(lost_phone_client)


async def test_code_works_once_among_parallel_requests(app, invitation):
    requests = [post_code(build_client_at_new_source(app), *invitation) for _ in range(3)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_is_read_without_case_spaces_or_dashes(client, user, reset_code):
    typed_code = f" {reset_code.lower().replace('-', ' ')} "

    assert (await post_code(client, user.email, typed_code)).status_code == 200


def test_letters_that_look_like_digits_are_read_as_digits():
    assert hash_account_code("OIl2") == hash_account_code("0112")


async def test_code_does_not_work_for_another_account(client, reset_code, officer):
    assert (await post_code(client, officer.email, reset_code)).status_code == 422


async def test_code_is_stored_as_a_hash(user, reset_code, session):
    code_hash = await session.scalar(select(AccountCode.code_hash).filter_by(user_id=user.id))

    assert code_hash == hash_account_code(reset_code) != reset_code


async def test_another_request_does_not_cancel_a_code(client, user, reset_code):
    await post_reset_request(client, user.email)

    assert (await post_code(client, user.email, reset_code)).status_code == 200


async def test_using_a_code_cancels_the_others(client, user, reset_code, session):
    await post_reset_request(client, user.email)
    _, second_code = await list_mailed_codes(session, user.email)

    await post_code(client, user.email, second_code)

    assert (await post_code(client, user.email, reset_code)).status_code == 422


async def test_short_password_does_not_use_the_code_up(client, invitation):
    refusal = await post_code(client, *invitation, new_password="mackerel")

    assert list(refusal.json()["fieldErrors"]) == ["newPassword"]
    assert (await post_code(client, *invitation)).status_code == 200


async def test_reset_request_does_not_reveal_an_account(client, user):
    known = await post_reset_request(client, user.email)
    unknown = await post_reset_request(client, generate_email())

    assert (unknown.status_code, unknown.text) == (known.status_code, known.text) == (204, "")


async def test_wrong_code_does_not_reveal_an_account(client, user):
    known = await post_code(client, user.email, "AAAA-AAAA-AAAA")
    unknown = await post_code(client, generate_email(), "AAAA-AAAA-AAAA")

    assert (unknown.status_code, unknown.text) == (known.status_code, known.text)


async def test_deactivated_user_is_mailed_no_code(client, session):
    user = await create_user_with_password(session, is_active=False)

    await post_reset_request(client, user.email)

    assert await list_mailed_codes(session, user.email) == []
