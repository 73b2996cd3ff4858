from datetime import UTC, datetime, timedelta

import pytest

from landfall.domain.enums import EntityType, NoticeKind, SubmissionState
from landfall.domain.time import BRISBANE, get_now
from landfall.schemas.inbox import MAX_BULK_COUNT
from tests.support.inbox import get_inbox_page, list_ids, list_inbox_ids, store_submission


@pytest.fixture
def list_own_ids(officer_client, fisher):
    """Return a function that lists the inbox, restricted to this test's licence."""

    async def list_ids_of_licence(**params):
        return await list_inbox_ids(officer_client, search=fisher.primary_licence.number, **params)

    return list_ids_of_licence


async def get_counts(officer_client):
    return (await officer_client.get("/officer/submissions/counts")).json()


async def acknowledge_all(officer_client, *submissions):
    body = {"submissionIds": list_ids(*submissions)}
    return await officer_client.post("/officer/submissions/acknowledge", json=body)


async def test_inbox_is_ordered_by_receipt_not_by_submission(session, fisher, list_own_ids):
    first = await store_submission(session, fisher)
    second = await store_submission(session, fisher, submitted_at=get_now() - timedelta(days=7))

    assert await list_own_ids() == list_ids(second, first)


async def test_pages_cover_submissions_received_at_the_same_instant(
    session, fisher, officer_client
):
    received_at = datetime(2021, 3, 4, tzinfo=UTC)
    stored = [await store_submission(session, fisher, received_at=received_at) for _ in range(3)]
    params = {"receivedFrom": "2021-03-04", "receivedTo": "2021-03-04", "limit": 2}

    first_page = await get_inbox_page(officer_client, **params)
    second_ids = await list_inbox_ids(officer_client, cursor=first_page["nextCursor"], **params)

    assert [item["id"] for item in first_page["items"]] + second_ids == list_ids(*stored[::-1])


async def test_query_reply_is_not_a_row(session, fisher, list_own_ids):
    await store_submission(session, fisher, entity_type=EntityType.QUERY_REPLY, notice_kind=None)

    assert await list_own_ids() == []


@pytest.mark.parametrize(
    ("params", "fields"),
    [
        ({"entityType": "tep_report"}, {"entity_type": EntityType.TEP_REPORT}),
        ({"kind": "emergency"}, {"notice_kind": NoticeKind.EMERGENCY}),
        ({"state": "queried"}, {"state": SubmissionState.QUERIED}),
        ({"flag": "any"}, {"flags": ["clock_skew"]}),
        ({"fishery": "crab"}, {"fishery": "crab"}),
    ],
)
async def test_filter_keeps_only_its_matches(session, fisher, list_own_ids, params, fields):
    match = await store_submission(session, fisher, **fields)
    await store_submission(session, fisher)

    assert await list_own_ids(**params) == list_ids(match)


async def test_flag_filter_finds_one_flag_among_several(session, fisher, list_own_ids):
    match = await store_submission(session, fisher, flags=["correction", "over_quota"])
    await store_submission(session, fisher, flags=["correction"])

    assert await list_own_ids(flag="over_quota") == list_ids(match)


async def test_date_filter_covers_the_whole_brisbane_day(session, fisher, list_own_ids):
    midnight = datetime(2026, 3, 10, tzinfo=BRISBANE)
    _, first, last, _ = [
        await store_submission(session, fisher, received_at=midnight + timedelta(seconds=seconds))
        for seconds in (-1, 0, 86_399, 86_400)
    ]

    listed_ids = await list_own_ids(receivedFrom="2026-03-10", receivedTo="2026-03-10")

    assert listed_ids == list_ids(last, first)


@pytest.mark.parametrize(
    "params",
    [{"flag": "unknown"}, {"receivedTo": "9999-12-31"}, {"search": "\x00"}, {"cursor": "stale"}],
)
async def test_invalid_parameter_is_refused(officer_client, params):
    response = await officer_client.get("/officer/submissions", params=params)

    assert response.status_code == 422


async def test_counts_cover_only_submissions_that_await_review(session, fisher, officer_client):
    before = await get_counts(officer_client)
    for state in SubmissionState:
        await store_submission(session, fisher, state=state)
        await store_submission(session, fisher, state=state, flags=["over_quota"])
        await store_submission(session, fisher, state=state, notice_kind=NoticeKind.EMERGENCY)

    after = await get_counts(officer_client)

    increases = {name: after[name] - before[name] for name in after}
    assert increases == {"emergency": 1, "flagged": 1, "toReview": 3}


async def test_bulk_acknowledgement_changes_only_the_named_submissions(
    session, fisher, officer_client, list_own_ids
):
    first, second, _ = [await store_submission(session, fisher) for _ in range(3)]

    await acknowledge_all(officer_client, first, second)

    assert await list_own_ids(state="acknowledged") == list_ids(second, first)


async def test_bulk_acknowledgement_leaves_another_officers_query_open(
    session, fisher, officer_client, list_own_ids
):
    queried = await store_submission(session, fisher, state=SubmissionState.QUERIED)
    received = await store_submission(session, fisher)

    response = await acknowledge_all(officer_client, queried, received)

    assert response.json() == {"acknowledgedIds": list_ids(received)}
    assert await list_own_ids(state="queried") == list_ids(queried)


async def test_bulk_acknowledgement_above_the_limit_is_refused(session, fisher, officer_client):
    submission = await store_submission(session, fisher)

    response = await acknowledge_all(officer_client, *[submission] * (MAX_BULK_COUNT + 1))

    assert response.status_code == 422
