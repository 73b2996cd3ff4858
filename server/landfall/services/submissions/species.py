"""Resolving the species that a submission's lines name."""

from collections.abc import Container, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.errors import RuleError
from landfall.models.reference import Species


async def check_species_codes(
    session: AsyncSession, codes: Sequence[str], field: str
) -> dict[str, Species]:
    """Return the species by CAAB code. `codes` is in the order of the lines in `field`."""
    rows = await session.scalars(select(Species).where(Species.caab_code.in_(codes)))
    species_by_code = {species.caab_code: species for species in rows}
    check_known_species(codes, species_by_code, field)
    return species_by_code


def check_known_species(codes: Sequence[str], known_codes: Container[str], field: str) -> None:
    for index, code in enumerate(codes):
        if code not in known_codes:
            message = "Fisheries does not know this species. Choose one from the list."
            raise RuleError("unknown_species", message, f"{field}.{index}.species")
