import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from landfall.domain.enums import Role
from landfall.domain.time import get_now
from landfall.models.licences import Association
from tests.support.factories import build_body, create_colleague, create_user
from tests.support.notices import (
    build_weight_notice,
    close_operation,
    get_detail,
    get_refusal,
    get_reported_kg,
    lodge_notice,
    lodge_submission,
)

QUERY_NOTE = "The docket shows 205 kg."


@pytest.fixture
async def notice(fisher_client, active_operation):
    return await lodge_notice(fisher_client, build_weight_notice(active_operation, weight_kg=250))


async def acknowledge_submission(client, submission):
    return await client.post(f"/officer/submissions/{submission['id']}/acknowledge")


async def query_submission(client, submission, note=QUERY_NOTE):
    return await client.post(f"/officer/submissions/{submission['id']}/query", json={"note": note})


async def end_association(session, fisher):
    is_own = Association.fisher_licence_id == fisher.fisher_licence.id
    await session.execute(update(Association).where(is_own).values(ends_at=get_now()))
    await session.commit()


def build_reply(submission):
    return build_body(submissionId=submission["id"], note="250 kg is right.")


def list_event_kinds(submission):
    return [event["kind"] for event in submission["events"]]


async def test_acknowledgement_names_its_officer(officer_client, officer, notice):
    submission = (await acknowledge_submission(officer_client, notice)).json()

    assert submission["state"] == "acknowledged"
    assert [event["actorName"] for event in submission["events"]] == [officer.display_name]


async def test_fisher_sees_the_latest_query(officer_client, fisher_client, notice):
    await query_submission(officer_client, notice, "An earlier question.")
    await query_submission(officer_client, notice)

    [item] = (await fisher_client.get("/me/submissions?state=queried")).json()["items"]

    assert (item["id"], item["officerNote"]) == (notice["id"], QUERY_NOTE)


async def test_query_needs_a_note(officer_client, notice):
    response = await query_submission(officer_client, notice, note="  ")

    assert list(response.json()["fieldErrors"]) == ["note"]


async def test_query_changes_no_quota(officer_client, fisher_client, quota_unit, notice):
    await query_submission(officer_client, notice)

    assert await get_reported_kg(fisher_client, quota_unit) == 250


@pytest.mark.parametrize("review", [acknowledge_submission, query_submission])
async def test_fisher_cannot_review(fisher_client, notice, review):
    assert get_refusal(await review(fisher_client, notice)) == (403, "wrong_role")


@pytest.mark.parametrize("review", [acknowledge_submission, query_submission])
async def test_unknown_submission_is_not_found(officer_client, review):
    response = await review(officer_client, {"id": uuid4()})

    assert get_refusal(response) == (404, "submission_not_found")


async def test_two_officers_at_once_lose_nothing(
    session, create_client, officer_client, fisher_client, notice
):
    other_officer_client = await create_client(await create_user(session, Role.OFFICER))

    await asyncio.gather(
        acknowledge_submission(officer_client, notice),
        query_submission(other_officer_client, notice),
    )

    submission = await get_detail(fisher_client, notice)
    assert sorted(list_event_kinds(submission)) == ["acknowledged", "queried"]
    assert submission["state"] == list_event_kinds(submission)[-1]


class TestReply:
    @pytest.fixture(autouse=True)
    async def _query(self, officer_client, notice):
        await query_submission(officer_client, notice)

    async def test_reply_returns_the_submission_for_review(self, fisher_client, notice):
        await lodge_submission(fisher_client, "/query-replies", build_reply(notice))

        submission = await get_detail(fisher_client, notice)

        assert submission["state"] == "received"
        assert submission["events"][-1]["note"] == "250 kg is right."

    async def test_replayed_reply_adds_one_event(self, fisher_client, notice):
        reply = build_reply(notice)
        for _ in range(2):
            await lodge_submission(fisher_client, "/query-replies", reply)

        assert list_event_kinds(await get_detail(fisher_client, notice)) == ["queried", "replied"]

    async def test_reply_is_not_listed_as_a_submission(self, fisher_client, notice):
        await lodge_submission(fisher_client, "/query-replies", build_reply(notice))

        items = (await fisher_client.get("/me/submissions")).json()["items"]

        assert [item["entityType"] for item in items] == ["quota_notice", "pre_trip_notice"]

    async def test_closed_operation_takes_a_reply(self, fisher_client, active_operation, notice):
        await close_operation(fisher_client, active_operation)

        response = await fisher_client.post("/query-replies", json=build_reply(notice))

        assert response.status_code == 201

    async def test_fisher_who_left_the_licence_can_reply(
        self, session, fisher, fisher_client, notice
    ):
        await end_association(session, fisher)

        response = await fisher_client.post("/query-replies", json=build_reply(notice))

        assert (response.status_code, response.json()["flags"]) == (201, [])

    async def test_colleague_reply_submitted_before_leaving_the_licence_is_received(
        self, session, create_client, fisher, notice
    ):
        colleague = await create_colleague(session, fisher)
        colleague_client = await create_client(colleague.user)
        reply = build_reply(notice)
        await end_association(session, colleague)

        response = await colleague_client.post("/query-replies", json=reply)

        assert response.status_code == 201

    async def test_colleague_reply_submitted_after_leaving_the_licence_is_refused(
        self, session, create_client, fisher, notice
    ):
        colleague = await create_colleague(session, fisher)
        colleague_client = await create_client(colleague.user)
        await end_association(session, colleague)

        response = await colleague_client.post("/query-replies", json=build_reply(notice))

        assert get_refusal(response) == (404, "submission_not_found")

    async def test_submission_of_another_licence_is_not_found(self, other_fisher_client, notice):
        response = await other_fisher_client.post("/query-replies", json=build_reply(notice))

        assert get_refusal(response) == (404, "submission_not_found")
