"""Schedules the submissions of one trip. Each `lodge_` method returns the submission's id."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from devserver.seed.authorities import Skipper
from devserver.seed.seeder import Seeder
from devserver.seed.users import Account
from landfall.domain.time import BRISBANE, to_brisbane_date

CatchKg = dict[str, float]
TRANSMISSION_DELAY = timedelta(seconds=2)
PRICE_AUD_PER_KG = 32


def build_lines(catch_kg: CatchKg) -> list[dict[str, Any]]:
    return [{"species": code, "weightKg": weight_kg} for code, weight_kg in catch_kg.items()]


def scale_catch(catch_kg: CatchKg, factor: float) -> CatchKg:
    return {code: round(weight_kg * factor, 1) for code, weight_kg in catch_kg.items()}


class Trip:
    """The constructor schedules the pre-trip notice."""

    def __init__(
        self,
        seeder: Seeder,
        skipper: Skipper,
        depart_at: datetime,
        expected_land_at: datetime | None = None,
        received_at: datetime | None = None,
    ) -> None:
        self.seeder = seeder
        self.skipper = skipper
        self.boat = skipper.boat
        self.depart_at = depart_at
        self.submission_ids: list[UUID] = []
        self.id = self.lodge_submission(
            "/pre-trip-notices",
            depart_at - timedelta(minutes=20 + self.boat.serial_number % 30),
            received_at,
            vesselId=skipper.primary_vessel_id,
            symbol=self.boat.symbols[0],
            departAt=depart_at,
            landingPlace=self.boat.home_port,
            crew=1 + len(self.boat.ping_age_minutes),
            expectedLandAt=expected_land_at,
        )

    def lodge_submission(
        self,
        path: str,
        submitted_at: datetime,
        received_at: datetime | None = None,
        **fields: object,
    ) -> UUID:
        body = {"id": uuid4(), "submittedAt": submitted_at, **fields}
        received_at = received_at or submitted_at + TRANSMISSION_DELAY
        self.seeder.schedule_request(received_at, self.skipper.account.headers, path, body)
        self.submission_ids.append(body["id"])
        return body["id"]

    def lodge_quota_notice(
        self, kind: str, submitted_at: datetime, catch_kg: CatchKg, **fields: object
    ) -> UUID:
        return self.lodge_submission(
            "/quota-notices",
            submitted_at,
            operationId=self.id,
            kind=kind,
            lines=build_lines(catch_kg),
            **{"landingPlace": self.boat.home_port, **fields},
        )

    def lodge_prior_notice(self, land_at: datetime, catch_kg: CatchKg) -> UUID:
        submitted_at = land_at - timedelta(hours=3, minutes=self.boat.serial_number % 25)
        return self.lodge_quota_notice("prior", submitted_at, catch_kg, expectedLandAt=land_at)

    def lodge_weight_notice(self, landed_at: datetime, catch_kg: CatchKg, **fields: object) -> UUID:
        submitted_at = landed_at + timedelta(minutes=25)
        return self.lodge_quota_notice(
            "weight", submitted_at, catch_kg, landedAt=landed_at, **fields
        )

    def lodge_amending_notice(
        self, submitted_at: datetime, new_place: str, new_expected_at: datetime, reason: str
    ) -> UUID:
        return self.lodge_submission(
            "/amending-notices",
            submitted_at,
            operationId=self.id,
            newPlace=new_place,
            newExpectedAt=new_expected_at,
            reason=reason,
        )

    def lodge_effort_day(self, day_index: int, **fields: object) -> UUID:
        day = (self.depart_at + timedelta(days=day_index)).astimezone(BRISBANE)
        submitted_at = day.replace(hour=18, minute=self.boat.serial_number % 60)
        return self.lodge_submission(
            "/effort-days", submitted_at, operationId=self.id, date=to_brisbane_date(day), **fields
        )

    def lodge_fishing_day(self, day_index: int, catch_kg: CatchKg) -> UUID:
        lat, lon = self.boat.position
        return self.lodge_effort_day(
            day_index,
            lat=round(lat - 0.031 * day_index, 4),
            lon=round(lon + 0.017 * day_index, 4),
            gear=self.boat.gear.name,
            effortValue=self.boat.gear.effort_value,
            effortUnit=self.boat.gear.effort_unit,
            catch=build_lines(catch_kg),
        )

    def lodge_disposal_record(
        self, submitted_at: datetime, catch_kg: CatchKg, buyer_number: str | None = None
    ) -> UUID:
        receiver_id = buyer_number or self.boat.buyer_number
        lines = [
            line | {"receiverId": receiver_id, "priceAud": int(line["weightKg"] * PRICE_AUD_PER_KG)}
            for line in build_lines(catch_kg)
        ]
        return self.lodge_submission(
            "/disposal-records", submitted_at, operationId=self.id, lines=lines
        )

    def lodge_position_report(self, at: datetime, note: str | None = None) -> UUID:
        lat, lon = self.boat.position
        return self.lodge_submission(
            "/manual-position-reports",
            at,
            vesselId=self.skipper.primary_vessel_id,
            lat=round(lat - at.hour / 500, 4),
            lon=round(lon + at.hour / 700, 4),
            at=at,
            note=note,
        )

    def lodge_tep_report(
        self, at: datetime, species_id: str, interaction: str, condition: str
    ) -> UUID:
        lat, lon = self.boat.position
        return self.lodge_submission(
            "/tep-reports",
            at + timedelta(minutes=12),
            operationId=self.id,
            speciesId=species_id,
            count=1,
            interaction=interaction,
            condition=condition,
            lat=lat,
            lon=lon,
            at=at,
        )

    def lodge_query_reply(self, submitted_at: datetime, submission_id: UUID, note: str) -> UUID:
        return self.lodge_submission(
            "/query-replies", submitted_at, submissionId=submission_id, note=note
        )


def schedule_acknowledgement(
    seeder: Seeder, officer: Account, at: datetime, submission_id: UUID
) -> None:
    path = f"/officer/submissions/{submission_id}/acknowledge"
    seeder.schedule_request(at, officer.headers, path, {})


def schedule_query(
    seeder: Seeder, officer: Account, at: datetime, submission_id: UUID, note: str
) -> None:
    path = f"/officer/submissions/{submission_id}/query"
    seeder.schedule_request(at, officer.headers, path, {"note": note})


def schedule_closed_trip(
    seeder: Seeder, skipper: Skipper, officer: Account, landed_at: datetime, catch_kg: CatchKg
) -> None:
    """Schedule an overnight trip with every record in order and acknowledged."""
    depart_at = (landed_at - timedelta(days=1)).replace(hour=5, minute=0)
    trip = Trip(seeder, skipper, depart_at, landed_at)
    trip.lodge_fishing_day(0, catch_kg)
    trip.lodge_prior_notice(landed_at, catch_kg)
    trip.lodge_weight_notice(landed_at, catch_kg)
    trip.lodge_disposal_record(landed_at + timedelta(hours=2), catch_kg)
    for submission_id in trip.submission_ids:
        schedule_acknowledgement(seeder, officer, landed_at + timedelta(hours=18), submission_id)
