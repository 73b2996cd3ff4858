"""Storing, removing and reading officers' photos of TEP species."""

import asyncio
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Topic
from landfall.errors import NotFoundError
from landfall.models.reference import TepSpecies
from landfall.models.tep_photos import TepPhoto
from landfall.schemas.tep import TepSpeciesReply
from landfall.services.audit import record_audit_entry
from landfall.services.changes import publish_change
from landfall.services.tep.photo_conversion import convert_to_jpeg
from landfall.services.tep.species import build_species_reply


async def get_species(session: AsyncSession, species_id: str) -> TepSpecies:
    species = await session.get(TepSpecies, species_id)
    if species is None:
        raise NotFoundError("species_not_found", "That animal is not in the species guide.")
    return species


async def save_photo(
    session: AsyncSession, officer_id: UUID, species_id: str, content: bytes
) -> TepSpeciesReply:
    species = await get_species(session, species_id)
    photo_id = uuid4()
    values = {"id": photo_id, "jpeg": await asyncio.to_thread(convert_to_jpeg, content)}
    await session.execute(
        insert(TepPhoto)
        .values(species_id=species_id, **values)
        .on_conflict_do_update(index_elements=[TepPhoto.species_id], set_=values)
    )
    record_audit_entry(session, officer_id, "tep_photo_uploaded", species.common_name)
    await publish_change(session, [Topic.REFERENCE], licence_id=None)
    return build_species_reply(species, photo_id)


async def remove_photo(session: AsyncSession, officer_id: UUID, species_id: str) -> TepSpeciesReply:
    """Remove the photo of `species_id`. Does nothing if the species has none."""
    species = await get_species(session, species_id)
    removed_id = await session.scalar(
        delete(TepPhoto).where(TepPhoto.species_id == species_id).returning(TepPhoto.id)
    )
    if removed_id is not None:
        record_audit_entry(session, officer_id, "tep_photo_removed", species.common_name)
        await publish_change(session, [Topic.REFERENCE], licence_id=None)
    return build_species_reply(species, None)


async def get_photo_jpeg(session: AsyncSession, photo_id: UUID) -> bytes:
    jpeg = await session.scalar(select(TepPhoto.jpeg).where(TepPhoto.id == photo_id))
    if jpeg is None:
        raise NotFoundError("photo_not_found", "That photo has been replaced or removed.")
    return jpeg
