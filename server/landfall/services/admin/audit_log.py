"""Reading the audit log."""

from pydantic import TypeAdapter
from sqlalchemy import Text, cast, func, or_, select
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.models.accounts import User
from landfall.models.audit import AuditEntry
from landfall.models.licences import Licence
from landfall.schemas.admin import AuditEntryReply, AuditQuery
from landfall.schemas.base import Page
from landfall.schemas.fields import BigSerial
from landfall.services.paging import Keyset
from landfall.services.search import build_search_condition

AUDIT_ORDER = Keyset((AuditEntry.id,), TypeAdapter(tuple[BigSerial]))
DETAIL_VALUES = cast(func.jsonb_path_query_array(AuditEntry.details, cast("$.*", JSONPATH)), Text)
SEARCH_COLUMNS = (
    User.display_name,
    AuditEntry.action,
    AuditEntry.subject,
    AuditEntry.reason,
    DETAIL_VALUES,
)


async def search_audit_log(session: AsyncSession, query: AuditQuery) -> Page[AuditEntryReply]:
    statement = (
        select(*AuditEntry.__table__.columns, User.display_name.label("actor_name"))
        .join(User, User.id == AuditEntry.actor_user_id)
        .where(build_search_condition(query.search, *SEARCH_COLUMNS))
    )
    if query.licence_id:
        # An association is recorded on the fisher licence, and is in the history of both.
        number = select(Licence.number).where(Licence.id == query.licence_id).scalar_subquery()
        statement = statement.where(
            or_(
                AuditEntry.licence_id == query.licence_id,
                AuditEntry.details["primaryLicenceNumber"].astext == number,
            )
        )
    result = await session.execute(AUDIT_ORDER.restrict_to_page(statement, query))
    rows, next_cursor = AUDIT_ORDER.split_page(result.all(), query)
    return Page(
        items=[AuditEntryReply.model_validate(row) for row in rows], next_cursor=next_cursor
    )
