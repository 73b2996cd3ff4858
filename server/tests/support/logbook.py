"""Test data of the catch log and the disposal record."""

from landfall.domain.time import get_now, to_brisbane_date
from landfall.models.receivers import Receiver
from tests.support.factories import build_body, generate_code, save_records
from tests.support.notices import CORAL_TROUT, get_operation, lodge_submission


def build_effort_day(operation, **fields):
    defaults = {
        "operationId": operation["id"],
        "date": to_brisbane_date(get_now()).isoformat(),
        "lat": -19.7,
        "lon": 148.9,
        "gear": "handline",
        "effortValue": 6,
        "effortUnit": "hooks",
        "catch": [{"species": CORAL_TROUT, "count": 120, "weightKg": 180}],
    }
    return build_body(**(defaults | fields))


def build_no_fishing_day(operation, **fields):
    defaults = {
        "operationId": operation["id"],
        "date": to_brisbane_date(get_now()).isoformat(),
        "noFishingReason": "Bad weather",
    }
    return build_body(**(defaults | fields))


def build_disposal_line(weight_kg, receiver_id="personal_use", species=CORAL_TROUT, **fields):
    return {"species": species, "weightKg": weight_kg, "receiverId": receiver_id} | fields


def build_disposal_record(operation, *lines):
    return build_body(operationId=operation["id"], lines=list(lines))


async def create_receiver(session, **fields):
    buyer_number = generate_code("QB")
    defaults = {"name": "Reef Fresh Seafoods", "email": f"{buyer_number.lower()}@example.com"}
    receiver = Receiver(buyer_number=buyer_number, **(defaults | fields))
    await save_records(session, receiver)
    return receiver


async def lodge_day(client, day):
    return await lodge_submission(client, "/effort-days", day)


async def get_operation_status(client, operation):
    return (await get_operation(client, operation))["status"]
