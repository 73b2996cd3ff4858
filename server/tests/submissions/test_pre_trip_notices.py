from datetime import timedelta

import pytest

from landfall.domain.time import get_now
from tests.support.factories import build_pre_trip_notice


async def test_pre_trip_notice_gets_a_receipt(fisher, fisher_client):
    response = await fisher_client.post("/pre-trip-notices", json=build_pre_trip_notice(fisher))

    assert response.status_code == 201
    assert response.json()["receiptNo"].startswith("LF-")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"transhipping": True}, "transhipping_not_supported"),
        ({"filleting": True}, "filleting_not_supported"),
        ({"symbol": "L8"}, "symbol_not_supported"),
        ({"symbol": "N3"}, "symbol_not_supported"),
        ({"symbol": "T2"}, "symbol_not_held"),
        ({"expectedLandAt": "2020-01-01T00:00:00Z"}, "landing_before_departure"),
        ({"departAt": "2027-01-01T05:00:00"}, "invalid_request"),
    ],
)
async def test_broken_rule_is_refused(fisher, fisher_client, fields, expected_code):
    notice = build_pre_trip_notice(fisher, **fields)

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_vessel_of_another_licence_is_not_found(other_fisher, fisher_client):
    notice = build_pre_trip_notice(other_fisher)

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert response.status_code == 404


@pytest.mark.parametrize(("submitted_hours_ago", "expected_status"), [(2, 201), (0, 404)])
async def test_removed_vessel_is_accepted_only_from_before_its_removal(
    session, fisher, fisher_client, submitted_hours_ago, expected_status
):
    fisher.tender.removed_at = get_now() - timedelta(hours=1)
    await session.commit()
    submitted_at = get_now() - timedelta(hours=submitted_hours_ago)
    notice = build_pre_trip_notice(
        fisher, vesselId=str(fisher.tender.id), submittedAt=submitted_at.isoformat()
    )

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert response.status_code == expected_status


async def test_notice_received_long_after_departure_is_flagged_late(fisher, fisher_client):
    notice = build_pre_trip_notice(fisher, departAt=(get_now() - timedelta(minutes=16)).isoformat())

    response = await fisher_client.post("/pre-trip-notices", json=notice)

    assert response.json()["flags"] == ["received_late"]


@pytest.mark.usefixtures("active_operation")
async def test_second_trip_of_a_vessel_is_flagged_as_overlapping(fisher, fisher_client):
    response = await fisher_client.post("/pre-trip-notices", json=build_pre_trip_notice(fisher))

    assert response.json()["flags"] == ["overlapping_operation"]
