"""Request bodies and reads for the tests of the officers' administration."""

from tests.support.factories import generate_code


def build_licence(holder, **fields):
    defaults = {
        "type": "primary",
        "number": generate_code("P"),
        "holderUserId": str(holder.id),
        "expiry": "2099-06-30",
    }
    return defaults | fields


def build_vessel(**fields):
    return {"name": "Kestrel", "mark": generate_code("FQ"), "isPrimary": False} | fields


def build_allocation(licence, **fields):
    return {"licenceId": str(licence.id), "category": "CT", "allocationKg": 1000} | fields


def build_receiver(**fields):
    defaults = {"buyerNumber": generate_code("B"), "name": "Reef Fresh", "email": "b@example.com"}
    return defaults | fields


def get_licence_path(licence):
    return f"/officer/authorities/{licence.id}"


async def get_json(client, path, **params):
    response = await client.get(path, params=params)
    return response.raise_for_status().json()


async def list_audit_entries(officer_client, licence):
    page = await get_json(officer_client, "/officer/audit-log", licenceId=str(licence.id))
    return page["items"]
