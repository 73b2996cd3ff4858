"""The messages of live updates."""

from uuid import UUID

from landfall.domain.enums import Topic
from landfall.schemas.base import Schema


class SubscribeMessage(Schema):
    """The client's first message. The token is not in the URL, which proxies log."""

    token: str


class UpdateMessage(Schema):
    topics: list[Topic]


class Change(UpdateMessage):
    """The payload of a PostgreSQL notification."""

    licence_id: UUID | None = None
    user_id: UUID | None = None
