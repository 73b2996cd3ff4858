import pytest

from tests.support.factories import build_pre_trip_notice
from tests.support.logbook import (
    build_disposal_line,
    build_disposal_record,
    build_effort_day,
    create_receiver,
    lodge_submission,
    lodge_weight_notice,
)


@pytest.mark.parametrize(
    ("fishery", "symbol", "gear", "effort_unit", "species"),
    [
        ("crab", "C1", "pots", "pots", "28911008"),
        ("east_coast_net", "N11", "small mesh net", "net_hours", "37330010"),
        ("east_coast_line", "RQ", "handline", "hooks", "37311078"),
        ("tropical_rock_lobster", "R", "hand", "diver_hours", "28820006"),
        ("trawl", "T1", "otter trawl", "shots", "28711044"),
    ],
)
async def test_trip_runs_from_pre_trip_notice_to_closed(
    session, fisher, fisher_client, fishery, symbol, gear, effort_unit, species
):
    buyer_number = (await create_receiver(session)).buyer_number
    trip = build_pre_trip_notice(fisher, symbol=symbol)
    catch = [{"species": species, "weightKg": 80}]
    day = build_effort_day(trip, gear=gear, effortUnit=effort_unit, catch=catch)
    prior = {"kind": "prior", "landedAt": None, "expectedLandAt": get_instant_ahead(hours=2)}

    await lodge_submission(fisher_client, "/pre-trip-notices", trip)
    await lodge_submission(fisher_client, "/effort-days", day)
    await lodge_weight_notice(fisher_client, trip, {species: 80}, **prior)
    await lodge_weight_notice(fisher_client, trip, {species: 82})
    record = build_disposal_record(trip, build_disposal_line(82, buyer_number, species))
    await lodge_submission(fisher_client, "/disposal-records", record)

    [operation] = (await fisher_client.get("/me/operations")).json()["items"]
    assert operation["status"] == "closed"
    assert [submission["fishery"] for submission in operation["submissions"]] == [fishery] * 5
