"""Pages of the inbox, newest first."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Row, Select, any_, func, or_, select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.models.submissions import Submission
from landfall.schemas.base import Page
from landfall.schemas.inbox import InboxFilters
from landfall.schemas.paging import PageQuery
from landfall.schemas.submissions import SubmissionReply
from landfall.services.inbox.filters import build_filter_conditions, disable_generic_plans
from landfall.services.inbox.search import SearchMatch, find_search_matches
from landfall.services.submissions.reads import RECEIPT_ORDER, list_submissions

# A search scans this many pages in receipt order before it reads each matching id's own index.
SCANNED_PAGE_COUNT = 50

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
        rows = await search_receipt_keys(session, statement, filters.search, query.limit + 1)
    else:
        rows = (await session.execute(statement)).all()
    keys, next_cursor = RECEIPT_ORDER.split_page(rows, query)

    is_on_page = Submission.sequence_number.in_([key.sequence_number for key in keys])
    oldest_first = await list_submissions(session, is_on_page)
    return Page(items=oldest_first[::-1], next_cursor=next_cursor)


async def search_receipt_keys(
    session: AsyncSession, statement: SelectReceiptKeys, search: str, row_limit: int
) -> Sequence[Row[datetime, int]]:
    """Restrict `statement` to `search`, without a long scan whether matches are dense or sparse."""
    matches = await find_search_matches(session, search)
    if not matches:
        return []

    scan = statement.where(or_(*(match.column == any_(match.values) for match in matches)))
    scan_start = await session.scalar(statement.offset(SCANNED_PAGE_COUNT * row_limit).limit(1))
    if scan_start is None:
        return (await session.execute(scan)).all()
    rows = (await session.execute(scan.where(Submission.received_at >= scan_start))).all()
    if len(rows) == row_limit:
        return rows
    return (await session.execute(merge_index_reads(statement, matches, row_limit))).all()


def merge_index_reads(
    statement: SelectReceiptKeys, matches: list[SearchMatch], row_limit: int
) -> SelectReceiptKeys:
    """Run `statement` once for each matching value, and keep the newest of all the rows."""
    branches = []
    for match in matches:
        values = func.unnest(match.values).table_valued("value").render_derived()
        newest = statement.where(match.column == values.c.value).lateral()
        branches.append(select(newest).select_from(values.join(newest, true())))
    merged = union(*branches).subquery()
    return (
        select(merged.c.received_at, merged.c.sequence_number)
        .order_by(merged.c.received_at.desc(), merged.c.sequence_number.desc())
        .limit(row_limit)
    )
