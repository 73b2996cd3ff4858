import pytest

from tests.support.logbook import (
    build_disposal_line,
    build_disposal_record,
    build_effort_day,
    create_receiver,
    lodge_day,
)
from tests.support.notices import (
    build_lines,
    build_prior_notice,
    build_weight_notice,
    lodge_notice,
    lodge_submission,
    start_operation,
)


@pytest.mark.parametrize(
    ("fishery", "symbol", "gear", "effort_unit", "species"),
    [
        ("crab", "C1", "pots", "pots", "28911008"),
        ("east_coast_net", "N11", "small mesh net", "net_hours", "37330010"),
        ("east_coast_line", "RQ", "handline", "hooks", "37311078"),
        ("tropical_rock_lobster", "R", "hand (diving)", "diver_hours", "28820006"),
        ("trawl", "T1", "otter trawl", "shots", "28711044"),
    ],
)
async def test_trip_runs_from_pre_trip_notice_to_closed(
    session, fisher, fisher_client, fishery, symbol, gear, effort_unit, species
):
    buyer_number = (await create_receiver(session)).buyer_number
    lines = build_lines({species: 80})

    trip = await start_operation(fisher_client, fisher, symbol=symbol)
    day = build_effort_day(trip, gear=gear, effortUnit=effort_unit, catch=lines)
    await lodge_day(fisher_client, day)
    await lodge_notice(fisher_client, build_prior_notice(trip, lines=lines))
    await lodge_notice(fisher_client, build_weight_notice(trip, lines=lines))
    record = build_disposal_record(trip, build_disposal_line(80, buyer_number, species))
    await lodge_submission(fisher_client, "/disposal-records", record)

    [operation] = (await fisher_client.get("/me/operations")).json()["items"]
    assert operation["status"] == "closed"
    assert [submission["fishery"] for submission in operation["submissions"]] == [fishery] * 5
