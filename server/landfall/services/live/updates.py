"""The stream of updates for one signed-in client."""

import asyncio
from collections.abc import AsyncGenerator

from landfall.database import SessionQueue
from landfall.schemas.live import UpdateMessage
from landfall.services.eligibility import get_current_licence_id
from landfall.services.live.change_listener import ChangeListener, Subscriber
from landfall.services.sessions import authenticate_token

SESSION_CHECK_INTERVAL_SECONDS = 60
# Changes within this interval share a message, which bounds an officer's refetch rate.
MIN_MESSAGE_INTERVAL_SECONDS = 0.5


async def stream_updates(
    listener: ChangeListener,
    session_queue: SessionQueue,
    token: str,
    secret_key: str,
) -> AsyncGenerator[UpdateMessage]:
    """Yield an empty message once subscribed. Raise AuthenticationError when the session ends."""

    async def identify_subscriber() -> Subscriber:
        async with session_queue.open_session() as session, session.begin():
            principal = await authenticate_token(session, token, secret_key)
            licence_id = await get_current_licence_id(session, principal.user_id)
        return Subscriber(principal.user_id, principal.role, licence_id)

    with listener.subscribe(await identify_subscriber()) as subscription:
        yield UpdateMessage(topics=[])
        while True:
            topics = await subscription.wait_for_topics(SESSION_CHECK_INTERVAL_SECONDS)
            # The session may have been revoked, or the fisher moved to another licence.
            subscription.subscriber = await identify_subscriber()
            if topics:
                yield UpdateMessage(topics=topics)
                await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)
