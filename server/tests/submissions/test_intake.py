"""What every submission type shares: replays, eligibility, common flags and immutability."""

from datetime import date, timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from landfall.domain.time import get_now
from landfall.models.licences import Suspension
from tests.support.clock import format_from_now, freeze_time
from tests.support.factories import build_body, build_pre_trip_notice, save_records
from tests.support.notices import (
    CORAL_TROUT,
    build_lines,
    build_prior_notice,
    build_retained_notice,
    build_weight_notice,
    close_operation,
    get_refusal,
    get_reported_kg,
    lodge_notice,
    lodge_submission,
    start_operation,
)


async def suspend_licence(session, licence, starts_at):
    await save_records(session, Suspension(licence_id=licence.id, starts_at=starts_at))


class TestReplay:
    @pytest.fixture
    def notice(self, active_operation):
        return build_weight_notice(active_operation, weight_kg=250)

    @pytest.fixture(autouse=True)
    async def receipt(self, fisher_client, quota_unit, notice):
        return await lodge_notice(fisher_client, notice)

    async def test_replay_gets_the_original_receipt(self, fisher_client, notice, receipt):
        response = await fisher_client.post("/quota-notices", json=notice)

        assert (response.status_code, response.json()) == (200, receipt)

    async def test_replay_is_debited_once(self, fisher_client, quota_unit, notice):
        await lodge_notice(fisher_client, notice)

        assert await get_reported_kg(fisher_client, quota_unit) == 250

    async def test_same_weight_in_another_notation_is_a_replay(self, fisher_client, notice):
        resent = notice | {"lines": build_lines({CORAL_TROUT: 250.0}), "reason": None}

        response = await fisher_client.post("/quota-notices", json=resent)

        assert response.status_code == 200

    async def test_replay_succeeds_after_the_closure(self, fisher_client, active_operation, notice):
        await close_operation(fisher_client, active_operation)

        response = await fisher_client.post("/quota-notices", json=notice)

        assert response.status_code == 200

    async def test_replay_succeeds_for_an_ineligible_fisher(
        self, session, fisher, fisher_client, notice
    ):
        await suspend_licence(session, fisher.fisher_licence, get_now() - timedelta(days=1))

        response = await fisher_client.post("/quota-notices", json=notice)

        assert response.status_code == 200

    async def test_same_id_with_other_content_conflicts(self, fisher_client, quota_unit, notice):
        changed = notice | {"lines": build_lines({CORAL_TROUT: 260})}

        response = await fisher_client.post("/quota-notices", json=changed)

        assert get_refusal(response) == (409, "id_conflict")
        assert await get_reported_kg(fisher_client, quota_unit) == 250

    async def test_same_id_from_another_user_reveals_nothing(
        self, other_fisher_client, notice, receipt
    ):
        response = await other_fisher_client.post("/quota-notices", json=notice)

        assert get_refusal(response) == (409, "id_conflict")
        assert receipt["receiptNo"] not in response.text

    async def test_same_id_for_another_type_conflicts(self, fisher, fisher_client, notice):
        pre_trip_notice = build_pre_trip_notice(fisher, id=notice["id"])

        response = await fisher_client.post("/pre-trip-notices", json=pre_trip_notice)

        assert get_refusal(response) == (409, "id_conflict")


async def test_refused_id_can_be_used_again(fisher_client, active_operation):
    notice = build_prior_notice(active_operation)
    await fisher_client.post("/quota-notices", json=notice | {"lines": []})

    response = await fisher_client.post("/quota-notices", json=notice)

    assert response.status_code == 201


async def test_officer_cannot_lodge(officer_client, active_operation):
    response = await officer_client.post(
        "/quota-notices", json=build_prior_notice(active_operation)
    )

    assert get_refusal(response) == (403, "wrong_role")


class TestLicenceThatExpiresOnTenthOfMarch:
    @pytest.fixture(autouse=True)
    async def _expiring_licence(self, session, fisher):
        fisher.primary_licence.expiry = date(2027, 3, 10)
        await session.commit()

    async def post_on_twelfth(self, create_client, fisher, submitted_at):
        with freeze_time("2027-03-12 09:00"):
            client = await create_client(fisher.user)
            notice = build_pre_trip_notice(fisher, submittedAt=submitted_at)
            return await client.post("/pre-trip-notices", json=notice)

    async def test_notice_submitted_in_time_is_flagged(self, create_client, fisher):
        response = await self.post_on_twelfth(create_client, fisher, "2027-03-10T23:50:00+10:00")

        assert (response.status_code, response.json()["flags"]) == (201, ["licence_lapsed"])

    async def test_notice_submitted_after_midnight_is_refused(self, create_client, fisher):
        response = await self.post_on_twelfth(create_client, fisher, "2027-03-11T00:10:00+10:00")

        assert get_refusal(response) == (422, "not_eligible")


async def test_notice_submitted_before_a_suspension_is_received(
    session, fisher, fisher_client, active_operation
):
    notice = build_retained_notice(active_operation)
    await suspend_licence(session, fisher.fisher_licence, get_now())

    assert "licence_lapsed" in (await lodge_notice(fisher_client, notice))["flags"]


async def test_notice_submitted_during_a_suspension_is_refused(
    session, fisher, fisher_client, active_operation
):
    await suspend_licence(session, fisher.primary_licence, get_now())

    response = await fisher_client.post("/quota-notices", json=build_prior_notice(active_operation))

    assert get_refusal(response) == (422, "not_eligible")


@pytest.mark.parametrize(("skew_seconds", "expected_flags"), [(300, []), (301, ["clock_skew"])])
async def test_clock_over_five_minutes_fast_is_flagged(
    create_client, fisher, skew_seconds, expected_flags
):
    with freeze_time("2027-03-10 08:00"):
        notice = build_pre_trip_notice(fisher, submittedAt=format_from_now(seconds=skew_seconds))

        receipt = await lodge_submission(
            await create_client(fisher.user), "/pre-trip-notices", notice
        )

    assert receipt["flags"] == expected_flags


async def test_rules_are_judged_at_receipt_when_the_clock_is_fast(fisher_client, active_operation):
    notice = build_prior_notice(
        active_operation,
        submittedAt=format_from_now(hours=3),
        expectedLandAt=format_from_now(hours=2),
    )

    assert (await lodge_notice(fisher_client, notice))["flags"] == ["clock_skew"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE submissions SET content = '{}' WHERE id = :id",
        "UPDATE submissions SET flags = '{correction}' WHERE id = :id",
        "DELETE FROM submissions WHERE id = :id",
        "UPDATE submission_events SET note = 'Changed' WHERE submission_id = :id",
        "DELETE FROM submission_events WHERE submission_id = :id",
    ],
)
async def test_database_refuses_to_change_a_received_record(
    session, fisher, fisher_client, statement
):
    operation = await start_operation(fisher_client, fisher)
    reply = build_body(submissionId=operation["id"], note="The crew is 3.")
    await lodge_submission(fisher_client, "/query-replies", reply)

    with pytest.raises(IntegrityError, match="is not allowed"):
        await session.execute(text(statement), {"id": operation["id"]})
