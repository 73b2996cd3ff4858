"""The weight of each species that a disposal record may assign."""

from decimal import Decimal

# Kilograms by CAAB code.
SpeciesWeights = dict[str, Decimal]


def get_landed_weights(
    weighed: SpeciesWeights, retained: SpeciesWeights, logged: SpeciesWeights
) -> SpeciesWeights:
    """A weighed species lands its weight and retained notices, and any other its log total."""
    return logged | {
        species: weight_kg + retained.get(species, 0) for species, weight_kg in weighed.items()
    }


def list_exceeded_species(disposed: SpeciesWeights, landed: SpeciesWeights) -> list[str]:
    return [
        species for species, weight_kg in disposed.items() if weight_kg > landed.get(species, 0)
    ]
