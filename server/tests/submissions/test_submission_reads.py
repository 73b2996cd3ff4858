from base64 import urlsafe_b64encode

import pytest

from tests.support.clock import freeze_time
from tests.support.factories import build_body, create_colleague
from tests.support.notices import (
    build_amending_notice,
    build_prior_notice,
    build_retained_notice,
    build_weight_notice,
    close_operation,
    get_refusal,
    lodge_notice,
    lodge_submission,
    start_operation,
)


async def list_page_ids(client, path, **parameters):
    """Follow the cursors, and return the ids of each page."""
    page = (await client.get(path, params=parameters)).json()
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"] is None:
        return [ids]
    return [ids, *await list_page_ids(client, path, **parameters | {"cursor": page["nextCursor"]})]


async def create_closed_operation(client, fisher):
    operation = await start_operation(client, fisher)
    await lodge_notice(client, build_weight_notice(operation, nilCatch=True, lines=[]))
    await close_operation(client, operation)
    return operation


async def test_pages_hold_submissions_of_one_instant_once_newest_first(create_client, fisher):
    with freeze_time("2027-03-10 08:00"):
        client = await create_client(fisher.user)
        operation = await start_operation(client, fisher)
        ids = [operation["id"]]
        for _ in range(3):
            ids.insert(0, (await lodge_notice(client, build_retained_notice(operation)))["id"])

        pages = await list_page_ids(client, "/me/submissions", limit=2)

    assert pages == [ids[:2], ids[2:]]


@pytest.mark.parametrize("path", ["/me/submissions", "/me/operations"])
@pytest.mark.parametrize(
    "cursor",
    [
        "not a cursor",
        "é",
        urlsafe_b64encode(b'["2027-01-01T00:00:00Z",99999999999999999999]').decode(),
    ],
)
async def test_bad_cursor_is_refused(fisher_client, path, cursor):
    response = await fisher_client.get(path, params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalid_cursor")


@pytest.mark.usefixtures("active_operation")
@pytest.mark.parametrize("path", ["/me/submissions", "/me/operations"])
async def test_lists_hold_nothing_of_another_fisher(other_fisher_client, path):
    assert await list_page_ids(other_fisher_client, path) == [[]]


async def test_first_page_holds_every_open_operation_and_five_closed(
    fisher, fisher_client, active_operation
):
    closed_ids = [(await create_closed_operation(fisher_client, fisher))["id"] for _ in range(7)]
    closed_ids.reverse()

    pages = await list_page_ids(fisher_client, "/me/operations")

    assert pages == [[*closed_ids[:5], active_operation["id"]], closed_ids[5:]]


async def test_new_phone_gets_a_whole_trip_in_receipt_order(
    create_client, fisher, fisher_client, active_operation
):
    amendment = build_amending_notice(active_operation, "Bowen")
    prior_notice = build_prior_notice(active_operation)
    weight_notice = build_weight_notice(active_operation)
    disposal_record = build_body(operationId=active_operation["id"], lines=[])
    receipts = [
        await lodge_submission(fisher_client, "/amending-notices", amendment),
        await lodge_notice(fisher_client, prior_notice),
        await lodge_notice(fisher_client, weight_notice),
        await lodge_submission(fisher_client, "/disposal-records", disposal_record),
    ]
    new_phone_client = await create_client(fisher.user)

    [operation] = (await new_phone_client.get("/me/operations")).json()["items"]

    assert operation["status"] == "closed"
    assert [item["receiptNo"] for item in operation["submissions"][1:]] == [
        receipt["receiptNo"] for receipt in receipts
    ]


async def test_fisher_on_the_same_licence_can_open_a_submission(
    session, create_client, fisher, active_operation
):
    colleague_client = await create_client((await create_colleague(session, fisher)).user)

    response = await colleague_client.get(f"/me/submissions/{active_operation['id']}")

    assert response.json()["fisherName"] == fisher.user.display_name


async def test_submission_of_another_licence_is_not_found(other_fisher_client, active_operation):
    response = await other_fisher_client.get(f"/me/submissions/{active_operation['id']}")

    assert get_refusal(response) == (404, "submission_not_found")


async def test_officer_sees_a_submission_with_its_vessel_and_operation(
    officer_client, fisher, active_operation
):
    detail = (await officer_client.get(f"/officer/submissions/{active_operation['id']}")).json()

    assert detail["vessel"]["mark"] == fisher.vessel.mark
    assert detail["operation"]["status"] == "active"
