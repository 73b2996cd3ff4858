from fastapi import APIRouter, UploadFile
from fastapi.responses import PlainTextResponse

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.imports import ImportKind, ImportReport
from landfall.services.imports import files
from landfall.services.imports.tables import MAX_FILE_BYTES

router = APIRouter(prefix="/officer/imports", tags=["imports"])


class CsvResponse(PlainTextResponse):
    media_type = "text/csv"


@router.get("/{kind}/template", response_class=CsvResponse)
async def get_import_template(kind: ImportKind, _officer: CurrentOfficer) -> str:
    return files.build_template(kind)


@router.post("/{kind}/preview")
async def preview_import(
    kind: ImportKind, file: UploadFile, _officer: CurrentOfficer, session: DatabaseSession
) -> ImportReport:
    return await files.preview_file(session, kind, await file.read(MAX_FILE_BYTES + 1))


@router.post("/{kind}")
async def import_file(
    kind: ImportKind, file: UploadFile, officer: CurrentOfficer, session: DatabaseSession
) -> ImportReport:
    content = await file.read(MAX_FILE_BYTES + 1)
    return await files.import_file(session, officer.user_id, kind, content)
