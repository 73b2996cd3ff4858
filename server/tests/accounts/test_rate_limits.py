import asyncio
from collections import Counter

import pytest
from httpx import ASGITransport, AsyncClient

from landfall.domain.accounts import get_network_source
from landfall.main import create_app
from landfall.services.accounts.rate_limits import (
    ATTEMPT_LIMIT,
    ATTEMPT_LIMIT_UNDER_AUTOMATION,
    AUTOMATION_THRESHOLD,
    WINDOW,
)
from tests.support.accounts import (
    build_client_at_new_source,
    generate_email,
    list_mailed_codes,
    post_code,
    post_login,
    post_reset_request,
)
from tests.support.clock import advance_clock


async def post_wrong_passwords(client, email, count=ATTEMPT_LIMIT):
    return [(await post_login(client, email, "wrong")).status_code for _ in range(count)]


async def guess_at_other_accounts(client):
    for _ in range(AUTOMATION_THRESHOLD):
        await post_login(client, generate_email())


async def test_right_password_is_refused_once_the_limit_is_reached(client, user):
    await post_wrong_passwords(client, user.email)

    assert (await post_login(client, user.email)).status_code == 429


async def test_limit_lapses_after_its_window(client, user):
    await post_wrong_passwords(client, user.email)

    with advance_clock(WINDOW):
        assert (await post_login(client, user.email)).status_code == 200


async def test_unknown_email_is_limited_like_an_account(client, user):
    known_statuses = await post_wrong_passwords(client, user.email, ATTEMPT_LIMIT + 1)
    unknown_statuses = await post_wrong_passwords(client, generate_email(), ATTEMPT_LIMIT + 1)

    assert unknown_statuses == known_statuses


async def test_successful_sign_ins_are_not_counted(client, user):
    logins = [post_login(client, user.email) for _ in range(ATTEMPT_LIMIT * 2)]

    assert {response.status_code for response in await asyncio.gather(*logins)} == {200}


async def test_parallel_guesses_get_no_more_answers_than_the_limit(client, user):
    guesses = [post_login(client, user.email, "wrong") for _ in range(ATTEMPT_LIMIT * 3)]

    statuses = Counter(response.status_code for response in await asyncio.gather(*guesses))

    assert statuses == {401: ATTEMPT_LIMIT, 429: ATTEMPT_LIMIT * 2}


async def test_limit_holds_on_another_worker(anonymous_client, user):
    await post_wrong_passwords(anonymous_client, user.email)
    other_worker = create_app()

    async with other_worker.router.lifespan_context(other_worker):
        other_client = AsyncClient(transport=ASGITransport(other_worker), base_url="http://other")
        assert (await post_login(other_client, user.email)).status_code == 429


async def test_guesses_from_many_other_sources_do_not_lock_the_user_out(app, client, user):
    for _ in range(AUTOMATION_THRESHOLD):
        await post_wrong_passwords(build_client_at_new_source(app), user.email, 1)

    assert (await post_login(client, user.email)).status_code == 200


async def test_guesses_at_others_from_a_shared_connection_do_not_lock_the_user_out(client, user):
    await guess_at_other_accounts(client)

    assert (await post_login(client, user.email)).status_code == 200


async def test_automated_source_gets_fewer_guesses_at_each_account(client, user):
    await guess_at_other_accounts(client)

    statuses = await post_wrong_passwords(client, user.email)

    assert statuses.count(401) == ATTEMPT_LIMIT_UNDER_AUTOMATION


async def test_user_over_the_sign_in_limit_can_still_reset_the_password(client, user, session):
    await post_wrong_passwords(client, user.email)
    await post_reset_request(client, user.email)
    [code] = await list_mailed_codes(session, user.email)

    assert (await post_code(client, user.email, code)).status_code == 200


async def test_code_guesses_are_limited(client, user):
    for _ in range(ATTEMPT_LIMIT):
        await post_code(client, user.email, "AAAA-AAAA-AAAA")

    assert (await post_code(client, user.email, "AAAA-AAAA-AAAA")).status_code == 429


async def test_reset_mails_are_limited(client, user, session):
    for _ in range(ATTEMPT_LIMIT + 1):
        await post_reset_request(client, user.email)

    assert len(await list_mailed_codes(session, user.email)) == ATTEMPT_LIMIT


@pytest.mark.parametrize(
    ("host", "expected_source"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_source_is_the_network_of_one_subscriber(host, expected_source):
    assert get_network_source(host) == expected_source
