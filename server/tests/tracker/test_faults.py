import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from landfall.domain.enums import OperationStatus
from landfall.models.mail import QueuedMail
from landfall.models.operations import Operation
from landfall.models.tracker import TrackerFault
from landfall.services.tracker.faults import update_tracker_faults
from tests.support.clock import advance_clock, format_time_ago
from tests.support.factories import save_records
from tests.support.jobs import run_mail_sink, run_worker, wait_until
from tests.support.tracker import (
    build_ping,
    get_tracker,
    post_pings,
    start_departed_operation,
)

pytestmark = pytest.mark.usefixtures("running_feed")


@pytest.fixture
async def silent_trip(fisher, fisher_client):
    """The operation id of a trawl trip whose last ping is 3 hours old."""
    await post_pings(fisher_client, build_ping(fisher.vessel, format_time_ago(hours=3)))
    return await start_departed_operation(fisher_client, fisher, symbol="T1")


@pytest.fixture
async def reporting_trip(fisher, fisher_client):
    await post_pings(fisher_client, build_ping(fisher.vessel))
    return await start_departed_operation(fisher_client, fisher)


@pytest.fixture
def run_job(app):
    async def update_faults():
        async with app.state.session_factory.begin() as session:
            await update_tracker_faults(session, "07 5550 0100")

    return update_faults


async def list_fault_states(session, vessel):
    closing_times = await session.scalars(
        select(TrackerFault.closed_at)
        .where(TrackerFault.vessel_id == vessel.id)
        .order_by(TrackerFault.opened_at)
    )
    return ["closed" if closed_at else "open" for closed_at in closing_times]


async def list_mail_bodies(session, fisher):
    query = select(QueuedMail.body).where(QueuedMail.recipient == fisher.user.email)
    return list(await session.scalars(query))


@pytest.mark.usefixtures("silent_trip")
async def test_fault_mail_gives_the_reporting_interval(session, fisher, run_job):
    await run_job()

    [body] = await list_mail_bodies(session, fisher)
    assert "report your position every hour" in body


async def test_fault_mail_for_a_tender_says_to_phone(session, fisher, fisher_client, run_job):
    await start_departed_operation(fisher_client, fisher, vesselId=str(fisher.tender.id))

    await run_job()

    [body] = await list_mail_bodies(session, fisher)
    assert "Phone Fisheries on 07 5550 0100" in body


@pytest.mark.usefixtures("silent_trip")
async def test_overlapping_runs_mail_a_fault_once(session, fisher, run_job):
    await asyncio.gather(run_job(), run_job(), run_job())

    assert len(await list_mail_bodies(session, fisher)) == 1


async def test_delayed_tracker_has_no_fault(session, fisher, fisher_client, run_job):
    await post_pings(fisher_client, build_ping(fisher.vessel, format_time_ago(minutes=119)))
    await start_departed_operation(fisher_client, fisher)

    await run_job()

    assert await list_fault_states(session, fisher.vessel) == []


async def test_vessel_that_has_not_departed_has_no_fault(session, fisher, fisher_client, run_job):
    await start_departed_operation(fisher_client, fisher, departAt=format_time_ago(hours=-2))

    await run_job()

    assert await list_fault_states(session, fisher.vessel) == []


@pytest.mark.usefixtures("silent_trip")
async def test_vessel_without_a_tracker_has_no_fault(session, fisher, run_job):
    fisher.vessel.tracker_id = None
    await save_records(session, fisher.vessel)

    await run_job()

    assert await list_fault_states(session, fisher.vessel) == []


async def test_landing_closes_the_fault(session, fisher, silent_trip, run_job):
    await run_job()
    await session.execute(
        update(Operation).where(Operation.id == silent_trip).values(status=OperationStatus.LANDED)
    )
    await session.commit()

    await run_job()

    assert await list_fault_states(session, fisher.vessel) == ["closed"]


@pytest.mark.usefixtures("silent_trip")
async def test_second_fault_of_a_trip_is_mailed_again(session, fisher, anonymous_client, run_job):
    await run_job()
    await post_pings(anonymous_client, build_ping(fisher.vessel, format_time_ago(minutes=110)))
    await run_job()

    with advance_clock(timedelta(minutes=11)):
        await run_job()

    assert await list_fault_states(session, fisher.vessel) == ["closed", "open"]
    assert len(await list_mail_bodies(session, fisher)) == 2


@pytest.mark.usefixtures("reporting_trip")
async def test_silence_of_the_whole_feed_sends_no_mail(session, fisher, run_job):
    with advance_clock(timedelta(hours=3)):
        await run_job()

    assert await list_mail_bodies(session, fisher) == []


@pytest.mark.usefixtures("reporting_trip")
@pytest.mark.parametrize(("minutes_since_outage", "expected_mail_count"), [(29, 0), (31, 1)])
async def test_tracker_gets_30_minutes_to_return_after_an_outage(
    session,
    fisher,
    other_fisher,
    anonymous_client,
    run_job,
    minutes_since_outage,
    expected_mail_count,
):
    for minutes in (0, 15, minutes_since_outage):
        with advance_clock(timedelta(hours=3, minutes=minutes)):
            await post_pings(anonymous_client, build_ping(other_fisher.vessel))
            await run_job()

    assert len(await list_mail_bodies(session, fisher)) == expected_mail_count


@pytest.mark.usefixtures("reporting_trip")
async def test_fisher_is_told_of_an_outage_that_silenced_the_tracker(fisher, fisher_client):
    with advance_clock(timedelta(hours=3)):
        tracker = await get_tracker(fisher_client, fisher.vessel)

    assert tracker["isFeedOutage"] is True


@pytest.mark.usefixtures("silent_trip")
async def test_outage_does_not_excuse_an_earlier_fault(fisher, fisher_client):
    with advance_clock(timedelta(hours=3)):
        tracker = await get_tracker(fisher_client, fisher.vessel)

    assert tracker["isFeedOutage"] is False


@pytest.mark.usefixtures("empty_mail_queue", "silent_trip")
async def test_worker_takes_a_fault_from_last_ping_to_mail_to_recovery(
    session, fisher, anonymous_client, tmp_path
):
    async def list_messages():
        return sink.list_messages(fisher.user.email)

    async def is_fault_closed():
        return await list_fault_states(session, fisher.vessel) == ["closed"]

    with run_mail_sink(tmp_path) as sink, run_worker(sink.port):
        await wait_until(list_messages)
        await post_pings(anonymous_client, build_ping(fisher.vessel))
        await wait_until(is_fault_closed)

    [message] = await list_messages()
    assert message["Subject"] == "The tracker on Coral Dawn is not reporting"
