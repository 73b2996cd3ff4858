import json

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from landfall.domain.enums import Topic
from landfall.services.changes import publish_change
from tests.support.accounts import (
    build_client_at_new_source,
    list_mailed_codes,
    post_code,
    post_reset_request,
)
from tests.support.factories import create_colleague
from tests.support.live_server import receive_topics, serve_app, subscribe
from tests.support.notices import start_operation


@pytest.fixture(scope="module")
async def address(app):
    async with serve_app(app) as address:
        yield address


async def commit_change(session, topic, licence_id=None, user_id=None):
    await publish_change(session, [topic], licence_id, user_id)
    await session.commit()


async def get_close_code(websocket):
    with pytest.raises(ConnectionClosed) as raised:
        await receive_topics(websocket)
    return raised.value.rcvd.code


async def test_officer_is_told_of_a_new_submission(address, officer_client, fisher, fisher_client):
    async with subscribe(address, officer_client) as websocket:
        await start_operation(fisher_client, fisher)

        assert "submissions" in await receive_topics(websocket)


async def test_fisher_is_told_of_a_query(address, officer_client, fisher_client, active_operation):
    async with subscribe(address, fisher_client) as websocket:
        path = f"/officer/submissions/{active_operation['id']}/query"
        await officer_client.post(path, json={"note": "Confirm the crew."})

        assert "submissions" in await receive_topics(websocket)


async def test_fisher_is_told_of_a_change_on_a_shared_licence(
    address, session, create_client, fisher
):
    colleague = await create_colleague(session, fisher)

    async with subscribe(address, await create_client(colleague.user)) as websocket:
        await commit_change(session, Topic.QUOTA, fisher.primary_licence.id, fisher.user.id)

        assert await receive_topics(websocket) == ["quota"]


async def test_fisher_is_not_told_of_another_licence(address, session, fisher_client, other_fisher):
    async with subscribe(address, fisher_client) as websocket:
        await commit_change(session, Topic.QUOTA, other_fisher.primary_licence.id)
        await commit_change(session, Topic.AUTHORITIES, user_id=other_fisher.user.id)
        await commit_change(session, Topic.REFERENCE)

        assert await receive_topics(websocket) == ["reference"]


async def test_rolled_back_change_is_not_sent(address, session, fisher_client):
    async with subscribe(address, fisher_client) as websocket:
        await publish_change(session, [Topic.QUOTA], None)
        await session.rollback()
        await commit_change(session, Topic.REFERENCE)

        assert await receive_topics(websocket) == ["reference"]


@pytest.mark.parametrize("message", [json.dumps({"token": "invalid"}), "{}", "not JSON", b"\x00"])
async def test_bad_first_message_closes_the_socket(address, message):
    async with connect(f"ws://{address}/live", proxy=None) as websocket:
        await websocket.send(message)

        assert await get_close_code(websocket) == 4401


async def test_revoked_session_gets_no_further_update(address, session, fisher_client):
    async with subscribe(address, fisher_client) as websocket:
        await fisher_client.post("/auth/logout")
        await commit_change(session, Topic.REFERENCE)

        assert await get_close_code(websocket) == 4401


async def test_clients_refetch_everything_after_the_listener_reconnects(
    address, session, fisher_client
):
    async with subscribe(address, fisher_client) as websocket:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )

        assert set(await receive_topics(websocket)) == set(Topic)


async def test_deactivation_closes_the_socket(address, officer_client, fisher, fisher_client):
    async with subscribe(address, fisher_client) as websocket:
        await officer_client.post(f"/officer/users/{fisher.user.id}/deactivate")

        assert await get_close_code(websocket) == 4401


async def test_password_reset_closes_the_socket(app, address, session, fisher, fisher_client):
    client = build_client_at_new_source(app)
    await post_reset_request(client, fisher.user.email)
    [code] = await list_mailed_codes(session, fisher.user.email)

    async with subscribe(address, fisher_client) as websocket:
        await post_code(client, fisher.user.email, code)

        assert await get_close_code(websocket) == 4401
