"""Pages of the inbox, newest first."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, any_, func, literal, or_, select, true, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from landfall.models.submissions import Submission
from landfall.schemas.base import Page
from landfall.schemas.inbox import InboxFilters
from landfall.schemas.paging import PageQuery
from landfall.schemas.submissions import SubmissionReply
from landfall.services.inbox.filters import build_filter_conditions, disable_generic_plans
from landfall.services.inbox.search import SearchMatches, find_search_matches
from landfall.services.submissions.reads import RECEIPT_ORDER, list_submissions

# With more matching keys than this, matches are dense enough for one scan in receipt order.
MAX_KEYS_READ_SEPARATELY = 60

SelectReceiptKeys = Select[datetime, int]


async def get_inbox_page(
    session: AsyncSession, filters: InboxFilters, query: PageQuery
) -> Page[SubmissionReply]:
    await disable_generic_plans(session)
    # The page is chosen by its keys alone, which PostgreSQL can read from an index.
    statement = select(Submission.received_at, Submission.sequence_number)
    statement = statement.where(*build_filter_conditions(filters))
    statement = RECEIPT_ORDER.restrict_to_page(statement, query)
    if filters.search:
        matches = await find_search_matches(session, filters.search)
        statement = restrict_to_matches(statement, matches, query.limit + 1)
    keys, next_cursor = RECEIPT_ORDER.split_page((await session.execute(statement)).all(), query)

    is_on_page = Submission.sequence_number.in_([key.sequence_number for key in keys])
    oldest_first = await list_submissions(session, is_on_page)
    return Page(items=oldest_first[::-1], next_cursor=next_cursor)


def restrict_to_matches(
    statement: SelectReceiptKeys, matches: SearchMatches, row_limit: int
) -> SelectReceiptKeys:
    keys_by_column: list[tuple[InstrumentedAttribute[Any], list[Any]]] = [
        (Submission.vessel_id, matches.vessel_ids),
        (Submission.licence_id, matches.licence_ids),
        (Submission.user_id, matches.user_ids),
        (Submission.sequence_number, matches.sequence_numbers),
    ]
    arrays = [(column, literal(keys, ARRAY(column.type))) for column, keys in keys_by_column]
    if matches.count_keys() > MAX_KEYS_READ_SEPARATELY:
        return statement.where(or_(*(column == any_(array) for column, array in arrays)))

    # One boat can be absent from months of the inbox, so each key's newest rows are read from
    # that key's index and then merged.
    branches = []
    for column, array in arrays:
        keys = func.unnest(array).table_valued("key").render_derived()
        newest = statement.where(column == keys.c.key).lateral()
        branches.append(select(newest).select_from(keys.join(newest, true())))
    merged = union(*branches).subquery()
    return (
        select(merged.c.received_at, merged.c.sequence_number)
        .order_by(merged.c.received_at.desc(), merged.c.sequence_number.desc())
        .limit(row_limit)
    )
