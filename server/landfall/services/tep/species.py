"""Reading the TEP species guide."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.models.reference import TepSpecies
from landfall.models.tep_photos import TepPhoto
from landfall.schemas.base import Page
from landfall.schemas.tep import TepSpeciesReply


def describe_status(species: TepSpecies) -> str:
    statuses = [
        species.epbc_threat_status and f"{species.epbc_threat_status} (national)",
        species.nca_status and f"{species.nca_status} (Queensland)",
        species.other_protection,
    ]
    return "; ".join(status for status in statuses if status) or "Protected"


def build_species_reply(species: TepSpecies, photo_id: UUID | None) -> TepSpeciesReply:
    return TepSpeciesReply(
        id=species.caab_code,
        common_name=species.common_name,
        scientific_name=species.scientific_name,
        group=species.group,
        status=describe_status(species),
        features=" ".join(f"{feature}." for feature in species.features),
        image_url=None if photo_id is None else f"/tep/photos/{photo_id}",
    )


async def list_species(session: AsyncSession) -> Page[TepSpeciesReply]:
    rows = await session.execute(
        select(TepSpecies, TepPhoto.id)
        .outerjoin(TepPhoto, TepPhoto.species_id == TepSpecies.caab_code)
        .order_by(TepSpecies.common_name)
    )
    return Page(items=[build_species_reply(species, photo_id) for species, photo_id in rows])
