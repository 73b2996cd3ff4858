from datetime import timedelta

import pytest

from landfall.services.accounts import login
from landfall.services.passwords import hash_password, verify_password
from tests.support.accounts import (
    PASSWORD,
    create_user_with_password,
    generate_email,
    is_signed_in,
    list_mailed_codes,
    post_code,
    post_login,
    post_reset_request,
)
from tests.support.clock import advance_clock
from tests.support.factories import create_user


@pytest.fixture
def run_during_password_check(monkeypatch):
    """Return a function that makes the next password check wait for `action`."""

    def set_action(action):
        async def verify_after_action(password, password_hash):
            await action()
            return await verify_password(password, password_hash)

        monkeypatch.setattr(login, "verify_password", verify_after_action)

    return set_action


async def test_reply_holds_the_user_the_licences_and_the_association(client, fisher, session):
    fisher.user.password_hash = await hash_password(PASSWORD)
    await session.commit()

    reply = (await post_login(client, fisher.user.email)).json()

    assert reply["user"]["fisherLicenceId"] == str(fisher.fisher_licence.id)
    assert [licence["type"] for licence in reply["licences"]] == ["fisher", "primary"]
    assert reply["association"]["primaryLicenceId"] == str(fisher.primary_licence.id)


async def test_token_of_the_reply_is_accepted(client, session):
    user = await create_user_with_password(session)
    token = (await post_login(client, user.email)).json()["token"]

    client.headers["Authorization"] = f"Bearer {token}"

    assert await is_signed_in(client)


async def test_fisher_without_a_licence_signs_in_as_ineligible(client, session):
    user = await create_user_with_password(session)

    reply = (await post_login(client, user.email)).json()

    assert (reply["eligible"], reply["ineligibilityCause"]) == (False, "no_fisher_licence")


async def test_email_is_matched_without_case_or_surrounding_spaces(client, session):
    user = await create_user_with_password(session)

    assert (await post_login(client, f" {user.email.upper()} ")).status_code == 200


async def test_characters_past_byte_72_of_a_password_count(client, session):
    user = await create_user(session, password_hash=await hash_password("x" * 72 + "a"))

    assert (await post_login(client, user.email, "x" * 72 + "b")).status_code == 401


async def test_every_refusal_looks_like_an_unknown_email(client, session):
    active_user = await create_user_with_password(session)
    deactivated_user = await create_user_with_password(session, is_active=False)
    invited_user = await create_user(session)

    responses = [
        await post_login(client, generate_email()),
        await post_login(client, active_user.email, "a wrong password"),
        await post_login(client, deactivated_user.email),
        await post_login(client, invited_user.email),
    ]

    assert {(response.status_code, response.text) for response in responses} == {
        (401, responses[0].text)
    }


async def test_password_that_is_reset_during_its_check_is_refused(
    client, session, run_during_password_check
):
    user = await create_user_with_password(session)
    await post_reset_request(client, user.email)
    [code] = await list_mailed_codes(session, user.email)
    run_during_password_check(lambda: post_code(client, user.email, code))

    assert (await post_login(client, user.email)).status_code == 401


async def test_user_who_is_deactivated_during_the_password_check_is_refused(
    client, session, officer_client, run_during_password_check
):
    user = await create_user_with_password(session)
    run_during_password_check(lambda: officer_client.post(f"/officer/users/{user.id}/deactivate"))

    assert (await post_login(client, user.email)).status_code == 401


async def test_session_ends_after_30_days_without_use(fisher_client):
    with advance_clock(timedelta(days=30, minutes=1)):
        assert not await is_signed_in(fisher_client)


async def test_use_renews_the_session_for_30_days(fisher_client):
    with advance_clock(timedelta(days=29)):
        await fisher_client.get("/me/authorities")

    with advance_clock(timedelta(days=58)):
        assert await is_signed_in(fisher_client)


async def test_logout_revokes_the_token(fisher_client):
    await fisher_client.post("/auth/logout")

    assert not await is_signed_in(fisher_client)


async def test_logout_keeps_the_other_sessions(fisher, fisher_client, create_client):
    second_client = await create_client(fisher.user)

    await fisher_client.post("/auth/logout")

    assert await is_signed_in(second_client)


async def test_malformed_token_is_refused(client):
    client.headers["Authorization"] = "Bearer not-a-token"

    assert not await is_signed_in(client)
