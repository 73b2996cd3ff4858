"""The CSV export of the filtered inbox."""

from collections.abc import AsyncIterator

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from landfall.domain.csv_output import format_csv_header, format_csv_rows
from landfall.schemas.inbox import InboxFilters
from landfall.schemas.paging import PageQuery
from landfall.services.exports.submission_rows import (
    HEADINGS,
    ReferenceNames,
    build_submission_row,
)
from landfall.services.inbox.pages import get_inbox_page
from landfall.services.reference import get_reference_data

BATCH_SIZE = 500


async def get_reference_names(session: AsyncSession) -> ReferenceNames:
    data = await get_reference_data(session)
    return ReferenceNames(
        species={item.caab_code: item.common_name for item in data.species}
        | {item.caab_code: item.common_name for item in data.tep_species},
        fisheries={item.code: item.name for item in data.fisheries},
    )


async def stream_submissions_csv(
    session_factory: async_sessionmaker[AsyncSession], filters: InboxFilters
) -> AsyncIterator[str]:
    """Each batch has its own transaction, so that a slow download holds no connection."""
    async with session_factory() as session:
        names = await get_reference_names(session)
    yield format_csv_header(HEADINGS)

    cursor = None
    while True:
        # Not validated, because BATCH_SIZE is above the page size that a client may request.
        query = PageQuery.model_construct(cursor=cursor, limit=BATCH_SIZE)
        async with session_factory() as session:
            page = await get_inbox_page(session, filters, query)
        yield format_csv_rows(build_submission_row(item, names) for item in page.items)
        if page.next_cursor is None:
            return
        cursor = page.next_cursor
