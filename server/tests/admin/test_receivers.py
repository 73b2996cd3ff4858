import pytest

from tests.support.admin import build_receiver, get_json
from tests.support.notices import get_refusal


@pytest.fixture
async def receiver(officer_client):
    response = await officer_client.post("/officer/receivers", json=build_receiver())
    return response.json()


async def test_search_finds_a_receiver_by_buyer_number(officer_client, receiver):
    search = receiver["buyerNumber"].lower()

    page = await get_json(officer_client, "/officer/receivers", search=search)

    assert page["items"] == [receiver]


async def test_buyer_number_is_a_duplicate_in_any_case_and_spacing(officer_client, receiver):
    duplicate = build_receiver(buyerNumber=f" {receiver['buyerNumber'].lower()} ")

    response = await officer_client.post("/officer/receivers", json=duplicate)

    assert get_refusal(response) == (409, "duplicate_buyer_number")


async def test_update_is_stored(officer_client, receiver):
    updated = receiver | {"email": "office@example.com", "isActive": False}

    await officer_client.put("/officer/receivers", json=updated)

    page = await get_json(officer_client, "/officer/receivers", search=receiver["buyerNumber"])
    assert page["items"] == [updated]


async def test_unknown_receiver_cannot_be_updated(officer_client):
    response = await officer_client.put("/officer/receivers", json=build_receiver())

    assert get_refusal(response) == (404, "unknown_receiver")
