"""A docket: the part of a disposal record that one receiver may see."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from landfall.domain.time import BRISBANE


@dataclass(frozen=True)
class DocketHeader:
    receipt_no: str
    fisher_name: str
    licence_number: str
    vessel_name: str
    vessel_mark: str
    symbol: str
    landing_place: str
    landed_at: datetime
    submitted_at: datetime


@dataclass(frozen=True)
class DocketLine:
    species_name: str
    caab_code: str
    weight_kg: Decimal
    price_aud: Decimal | None


@dataclass(frozen=True)
class Docket:
    header: DocketHeader
    receiver_name: str
    buyer_number: str
    lines: list[DocketLine]

    @property
    def total_weight_kg(self) -> Decimal:
        return sum((line.weight_kg for line in self.lines), Decimal())

    @property
    def total_price_aud(self) -> Decimal | None:
        """None when no line has a price."""
        prices = [line.price_aud for line in self.lines if line.price_aud is not None]
        return sum(prices, Decimal()) if prices else None


def format_price(price_aud: Decimal | None) -> str:
    return "Not stated" if price_aud is None else f"${price_aud:,.2f}"


def format_instant(instant: datetime) -> str:
    local = instant.astimezone(BRISBANE)
    period = "am" if local.hour < 12 else "pm"
    return f"{local.day} {local:%B %Y}, {local.hour % 12 or 12}:{local:%M} {period} AEST"
