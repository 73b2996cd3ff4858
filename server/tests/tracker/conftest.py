import pytest

from tests.support.tracker import build_ping, post_pings, reset_feed


@pytest.fixture
async def running_feed(session, other_fisher, anonymous_client):
    await reset_feed(session)
    await post_pings(anonymous_client, build_ping(other_fisher.vessel))
