"""What a weight or retained notice takes from quota."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import Text, and_, any_, bindparam, insert, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from landfall.domain.enums import Flag
from landfall.domain.operation_history import DEBIT_KINDS, Notice, sum_weights
from landfall.models.quota import QuotaDebit, QuotaUnit
from landfall.models.reference import QuotaCategory, Species
from landfall.services.quota import build_reported_kg
from landfall.services.submissions.species import check_known_species
from landfall.services.submissions.types import SubmissionContext

IS_KEPT_DEBIT = QuotaDebit.submission_id.is_distinct_from(bindparam("supersedes_id"))
SELECT_SPECIES_BALANCES = (
    select(
        Species.caab_code,
        Species.quota_category,
        QuotaCategory.fisheries,
        (QuotaUnit.allocation_kg - build_reported_kg(IS_KEPT_DEBIT)).label("available_kg"),
    )
    .select_from(Species)
    .outerjoin(QuotaCategory, QuotaCategory.code == Species.quota_category)
    .outerjoin(
        QuotaUnit,
        and_(
            QuotaUnit.licence_id == bindparam("licence_id"),
            QuotaUnit.category == Species.quota_category,
            QuotaUnit.starts_on <= bindparam("counted_on"),
            QuotaUnit.ends_on >= bindparam("counted_on"),
        ),
    )
    .where(Species.caab_code == any_(bindparam("codes", type_=ARRAY(Text))))
)
INSERT_DEBIT = insert(QuotaDebit)
SUPERSEDE_DEBITS = (
    update(QuotaDebit)
    .where(QuotaDebit.submission_id == bindparam("supersedes_id"))
    .values(is_superseded=True)
)


@dataclass(frozen=True)
class Debit:
    """A notice's total in one quota category."""

    category: str
    counted_on: date
    weight_kg: Decimal
    # Before this debit. None if the licence has no unit for the category and season.
    available_kg: Decimal | None
    is_unit_required: bool

    @property
    def is_quota_managed(self) -> bool:
        return self.is_unit_required or self.available_kg is not None


async def list_debits(
    context: SubmissionContext, notice: Notice, fishery: str, counted_on: date
) -> list[Debit]:
    """Refuse an unknown species in a notice of any kind. A prior or emergency one has no debits."""
    codes = [species for species, _ in notice.lines]
    rows = await context.session.execute(
        SELECT_SPECIES_BALANCES,
        {
            "codes": codes,
            "licence_id": context.licence_id,
            "counted_on": counted_on,
            "supersedes_id": notice.supersedes_id,
        },
    )
    rows_by_species = {row.caab_code: row for row in rows}
    check_known_species(codes, rows_by_species, "lines")
    if notice.kind not in DEBIT_KINDS:
        return []

    weights_kg = sum_weights(
        (rows_by_species[species].quota_category, weight_kg) for species, weight_kg in notice.lines
    )
    rows_by_category = {row.quota_category: row for row in rows_by_species.values()}
    return [
        Debit(
            category=category,
            counted_on=counted_on,
            weight_kg=weights_kg[category],
            available_kg=row.available_kg,
            is_unit_required=fishery in (row.fisheries or []),
        )
        for category, row in rows_by_category.items()
        if category is not None
    ]


def list_debit_flags(debits: list[Debit]) -> list[Flag]:
    flags = []
    if any(
        debit.available_kg is not None and debit.weight_kg > debit.available_kg for debit in debits
    ):
        flags.append(Flag.OVER_QUOTA)
    if any(debit.available_kg is None and debit.is_unit_required for debit in debits):
        flags.append(Flag.NO_ALLOCATION)
    return flags


async def store_debits(context: SubmissionContext, notice: Notice, debits: list[Debit]) -> None:
    connection = await context.session.connection()
    if notice.supersedes_id is not None:
        await connection.execute(SUPERSEDE_DEBITS, {"supersedes_id": notice.supersedes_id})
    if debits:
        await connection.execute(
            INSERT_DEBIT,
            [
                {
                    "submission_id": notice.id,
                    "licence_id": context.licence_id,
                    "category": debit.category,
                    "counted_on": debit.counted_on,
                    "weight_kg": debit.weight_kg,
                }
                for debit in debits
            ],
        )
