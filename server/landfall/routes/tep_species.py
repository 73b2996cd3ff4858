from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response, UploadFile

from landfall.routes.dependencies import CurrentOfficer, CurrentUser, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.fields import Code
from landfall.schemas.tep import TepSpeciesReply
from landfall.services.tep.photo_conversion import MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES
from landfall.services.tep.photos import get_photo_jpeg, remove_photo, save_photo
from landfall.services.tep.species import list_species

router = APIRouter(tags=["tep"])

PhotoFile = Annotated[
    UploadFile, File(description=f"A JPEG, PNG or WebP image of up to {MAX_UPLOAD_MEGABYTES} MB.")
]


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/tep/species")
async def list_tep_species(_user: CurrentUser, session: DatabaseSession) -> Page[TepSpeciesReply]:
    return await list_species(session)


@router.get("/tep/photos/{photo_id}", response_class=JpegResponse)
async def get_tep_photo(photo_id: UUID, _user: CurrentUser, session: DatabaseSession) -> Response:
    jpeg = await get_photo_jpeg(session, photo_id)
    return JpegResponse(jpeg, headers={"Cache-Control": "private, max-age=31536000, immutable"})


@router.post("/officer/tep/species/{species_id}/photo")
async def upload_tep_photo(
    species_id: Code, file: PhotoFile, officer: CurrentOfficer, session: DatabaseSession
) -> TepSpeciesReply:
    content = await file.read(MAX_UPLOAD_BYTES + 1)
    return await save_photo(session, officer.user_id, species_id, content)


@router.delete("/officer/tep/species/{species_id}/photo")
async def remove_tep_photo(
    species_id: Code, officer: CurrentOfficer, session: DatabaseSession
) -> TepSpeciesReply:
    return await remove_photo(session, officer.user_id, species_id)
