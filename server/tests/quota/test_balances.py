from datetime import date

import pytest

from landfall.domain.time import get_now
from landfall.models.licences import Suspension
from tests.support.clock import freeze_time
from tests.support.factories import create_colleague, save_records
from tests.support.notices import (
    CORAL_TROUT,
    MIXED_CORAL_TROUT,
    TIGER_PRAWN,
    build_correction,
    build_lines,
    build_prior_notice,
    build_retained_notice,
    build_weight_notice,
    create_quota_unit,
    get_balance,
    get_operation,
    get_reported_kg,
    lodge_notice,
    start_operation,
)


async def list_history(client, unit):
    return (await client.get(f"/me/quota/{unit.id}/notices")).json()["items"]


async def test_weight_notice_moves_weight_from_available_to_reported(
    fisher_client, active_operation, quota_unit
):
    await lodge_notice(fisher_client, build_weight_notice(active_operation, weight_kg=400))
    await lodge_notice(fisher_client, build_weight_notice(active_operation, weight_kg=250))

    balance = await get_balance(fisher_client, quota_unit)

    assert (balance["reportedKg"], balance["availableKg"]) == (650, 350)


async def test_species_of_one_category_share_a_unit(fisher_client, active_operation, quota_unit):
    lines = build_lines({CORAL_TROUT: 100, MIXED_CORAL_TROUT: 50})

    await lodge_notice(fisher_client, build_weight_notice(active_operation, lines=lines))

    assert await get_reported_kg(fisher_client, quota_unit) == 150


async def test_decimal_weights_add_exactly(fisher_client, active_operation, quota_unit):
    for weight_kg in [1.1, 2.2]:
        await lodge_notice(fisher_client, build_retained_notice(active_operation, weight_kg))

    assert await get_reported_kg(fisher_client, quota_unit) == 3.3


async def test_species_without_a_category_lands_and_debits_nothing(
    fisher, fisher_client, quota_unit
):
    operation = await start_operation(fisher_client, fisher, symbol="T1")
    lines = build_lines({TIGER_PRAWN: 800})

    await lodge_notice(fisher_client, build_weight_notice(operation, lines=lines))

    assert (await get_operation(fisher_client, operation))["status"] == "landed"
    assert await get_reported_kg(fisher_client, quota_unit) == 0


async def test_unit_issued_later_counts_earlier_notices(
    session, fisher, fisher_client, active_operation
):
    await lodge_notice(fisher_client, build_weight_notice(active_operation, weight_kg=250))

    unit = await create_quota_unit(session, fisher)

    assert await get_reported_kg(fisher_client, unit) == 250


async def test_suspended_fisher_can_read_their_quota(session, fisher, fisher_client, quota_unit):
    suspension = Suspension(licence_id=fisher.primary_licence.id, starts_at=get_now())
    await save_records(session, suspension)

    assert (await get_balance(fisher_client, quota_unit))["availableKg"] == 1000


@pytest.mark.usefixtures("quota_unit")
async def test_units_of_another_licence_are_not_listed(other_fisher_client):
    assert (await other_fisher_client.get("/me/quota")).json()["items"] == []


async def test_reply_names_the_notices_that_it_counts(fisher_client, active_operation):
    await lodge_notice(fisher_client, build_prior_notice(active_operation))
    retained = await lodge_notice(fisher_client, build_retained_notice(active_operation))
    weight = await lodge_notice(fisher_client, build_weight_notice(active_operation))

    reply = (await fisher_client.get("/me/quota")).json()

    assert reply["recentNoticeIds"] == [weight["id"], retained["id"]]
    assert reply["lastNoticeReceivedAt"] == weight["receivedAt"]


class TestSeasonChangeOnFirstOfJuly:
    @pytest.fixture(autouse=True)
    def _second_of_july(self):
        with freeze_time("2027-07-02 12:00"):
            yield

    @pytest.fixture
    async def units(self, session, fisher):
        return [
            await create_quota_unit(
                session, fisher, starts_on=date(year, 7, 1), ends_on=date(year + 1, 6, 30)
            )
            for year in [2026, 2027]
        ]

    @pytest.fixture
    async def operation(self, fisher, fisher_client):
        return await start_operation(fisher_client, fisher, departAt="2027-06-28T05:00:00+10:00")

    @pytest.mark.parametrize(
        ("landed_at", "expected_kg"),
        [("2027-06-30T23:30:00+10:00", [250, 0]), ("2027-07-01T09:00:00+10:00", [0, 250])],
    )
    async def test_weight_counts_in_the_season_of_its_landing(
        self, fisher_client, units, operation, landed_at, expected_kg
    ):
        await lodge_notice(fisher_client, build_weight_notice(operation, 250, landedAt=landed_at))

        assert [await get_reported_kg(fisher_client, unit) for unit in units] == expected_kg

    async def test_corrected_retained_notice_stays_in_its_season(
        self, fisher_client, units, operation
    ):
        original = build_retained_notice(operation, 20, submittedAt="2027-06-30T23:30:00+10:00")
        await lodge_notice(fisher_client, original)

        await lodge_notice(fisher_client, build_correction(original, 25))

        assert [await get_reported_kg(fisher_client, unit) for unit in units] == [25, 0]


class TestUnitHistory:
    async def test_balance_runs_newest_first_and_skips_superseded_notices(
        self, fisher_client, active_operation, quota_unit
    ):
        await lodge_notice(fisher_client, build_retained_notice(active_operation, weight_kg=400))
        mistaken = build_weight_notice(active_operation, weight_kg=2500)
        await lodge_notice(fisher_client, mistaken)
        await lodge_notice(fisher_client, build_correction(mistaken, weight_kg=250))

        history = await list_history(fisher_client, quota_unit)

        assert [
            (item["weightKg"], item["isSuperseded"], item["balanceKg"]) for item in history
        ] == [
            (250, False, 350),
            (2500, True, 600),
            (400, False, 600),
        ]

    async def test_fishers_who_share_a_licence_see_each_others_notices(
        self, session, create_client, fisher, fisher_client, quota_unit
    ):
        colleague = await create_colleague(session, fisher)
        colleague_client = await create_client(colleague.user)
        operation = await start_operation(colleague_client, colleague)
        await lodge_notice(colleague_client, build_weight_notice(operation))

        [entry] = await list_history(fisher_client, quota_unit)

        assert (entry["fisherName"], entry["vesselName"]) == ("Test colleague", "Coral Dawn")

    async def test_unit_of_another_licence_is_not_found(self, other_fisher_client, quota_unit):
        response = await other_fisher_client.get(f"/me/quota/{quota_unit.id}/notices")

        assert response.status_code == 404
