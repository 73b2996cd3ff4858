from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import StreamingResponse

from landfall.domain.time import get_now, to_brisbane_date
from landfall.routes.dependencies import require_officer
from landfall.schemas.inbox import InboxFilters
from landfall.services.exports.quota_balances import stream_quota_csv
from landfall.services.exports.submissions import stream_submissions_csv


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


router = APIRouter(
    prefix="/officer/exports",
    tags=["exports"],
    dependencies=[Depends(require_officer)],
    default_response_class=CsvResponse,
)


def build_download(name: str, chunks: AsyncIterator[str]) -> CsvResponse:
    file_name = f"{name}-{to_brisbane_date(get_now())}.csv"
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(chunks, headers=headers)


@router.get("/submissions")
async def export_submissions(
    filters: Annotated[InboxFilters, Query()], request: Request
) -> CsvResponse:
    """The inbox rows that match the filters, newest first."""
    chunks = stream_submissions_csv(request.app.state.session_factory, filters)
    return build_download("submissions", chunks)


@router.get("/quota-balances")
async def export_quota_balances(
    request: Request, all_seasons: Annotated[bool, Query(alias="allSeasons")] = False
) -> CsvResponse:
    """One row for each quota unit of the current season, by licence number."""
    chunks = stream_quota_csv(request.app.state.session_factory, all_seasons)
    return build_download("quota-balances", chunks)
