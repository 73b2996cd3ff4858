from datetime import datetime

from landfall.domain.time import get_now
from landfall.models.submissions import Submission
from tests.support.clock import format_time_ago
from tests.support.factories import save_records
from tests.support.tracker import (
    build_manual_report,
    build_ping,
    get_tracker,
    post_pings,
    start_departed_operation,
)


async def post_report(client, vessel, **fields):
    return await client.post("/manual-position-reports", json=build_manual_report(vessel, **fields))


async def test_report_is_listed_with_its_receipt(fisher, fisher_client):
    receipt = (await post_report(fisher_client, fisher.vessel, note="Flat battery")).json()

    [report] = (await get_tracker(fisher_client, fisher.vessel))["manualReports"]

    assert (report["receiptNo"], report["note"]) == (receipt["receiptNo"], "Flat battery")


async def test_replayed_report_is_listed_once(fisher, fisher_client):
    report = build_manual_report(fisher.vessel)
    await fisher_client.post("/manual-position-reports", json=report)

    await fisher_client.post("/manual-position-reports", json=report)

    assert len((await get_tracker(fisher_client, fisher.vessel))["manualReports"]) == 1


async def test_report_does_not_count_as_a_ping(fisher, fisher_client):
    await post_report(fisher_client, fisher.vessel)

    assert (await get_tracker(fisher_client, fisher.vessel))["lastPingAt"] is None


async def test_report_for_a_tender_is_refused(fisher, fisher_client):
    response = await post_report(fisher_client, fisher.tender)

    assert (response.status_code, response.json()["code"]) == (422, "not_primary_vessel")


async def test_report_made_before_the_primary_vessel_changed_is_received(
    session, fisher, fisher_client
):
    fisher.vessel.is_primary = False
    fisher.vessel.primary_until = get_now()
    await save_records(session, fisher.vessel)
    at = format_time_ago(hours=2)

    response = await post_report(fisher_client, fisher.vessel, at=at, submittedAt=at)

    assert response.status_code == 201


async def test_report_for_a_vessel_of_another_licence_is_not_found(other_fisher, fisher_client):
    assert (await post_report(fisher_client, other_fisher.vessel)).status_code == 404


async def test_report_for_a_future_time_is_refused(fisher, fisher_client):
    response = await post_report(fisher_client, fisher.vessel, at=format_time_ago(hours=-1))

    assert (response.status_code, response.json()["code"]) == (422, "time_in_future")


async def test_report_from_a_fast_clock_counts_from_its_receipt(fisher, fisher_client):
    phone_time = format_time_ago(hours=-3)
    await post_report(fisher_client, fisher.vessel, at=phone_time, submittedAt=phone_time)

    [report] = (await get_tracker(fisher_client, fisher.vessel))["manualReports"]

    assert datetime.fromisoformat(report["at"]) <= get_now()


async def test_report_while_pings_were_arriving_is_flagged(fisher, fisher_client):
    await post_pings(fisher_client, build_ping(fisher.vessel, format_time_ago(minutes=10)))

    response = await post_report(fisher_client, fisher.vessel)

    assert (response.status_code, response.json()["flags"]) == (201, ["tracker_reporting"])


async def test_report_received_after_pings_resumed_is_not_flagged(fisher, fisher_client):
    pings = [build_ping(fisher.vessel, format_time_ago(hours=age)) for age in (5, 1, 0)]
    await post_pings(fisher_client, *pings)
    at = format_time_ago(hours=2)

    response = await post_report(fisher_client, fisher.vessel, at=at, submittedAt=at)

    assert (response.status_code, response.json()["flags"]) == (201, [])


async def test_report_belongs_to_the_trip_at_its_time(session, fisher, fisher_client):
    operation_id = await start_departed_operation(fisher_client, fisher)

    receipt = (await post_report(fisher_client, fisher.vessel)).json()

    assert str((await session.get(Submission, receipt["id"])).operation_id) == operation_id
