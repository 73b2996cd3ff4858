from typing import Annotated

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.admin import AuditEntryReply, AuditQuery
from landfall.schemas.base import Page
from landfall.services.admin import audit_log

router = APIRouter(tags=["admin"])


@router.get("/officer/audit-log")
async def search_audit_log(
    query: Annotated[AuditQuery, Query()], _officer: CurrentOfficer, session: DatabaseSession
) -> Page[AuditEntryReply]:
    return await audit_log.search_audit_log(session, query)
