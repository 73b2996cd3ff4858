from sqlalchemy import select

from landfall.domain.enums import Role
from landfall.models.audit import AuditEntry
from tests.support.accounts import generate_email
from tests.support.factories import create_user, generate_code


async def post_user(officer_client, **fields):
    body = {"email": generate_email(), "displayName": "Mia Nguyen", "role": "fisher"} | fields
    return await officer_client.post("/officer/users", json=body)


async def list_users(officer_client, **params):
    return (await officer_client.get("/officer/users", params=params)).json()


def list_page_ids(page):
    return [item["id"] for item in page["items"]]


async def test_new_user_is_invited(officer_client):
    response = await post_user(officer_client)

    assert (response.status_code, response.json()["status"]) == (201, "invited")


async def test_taken_email_is_refused_whatever_its_case_and_spaces(officer_client, officer):
    response = await post_user(officer_client, email=f" {officer.email.upper()} ")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (409, ["email"])


async def test_creation_is_audited(officer_client, officer, session):
    await post_user(officer_client)

    actions = await session.scalars(select(AuditEntry.action).filter_by(actor_user_id=officer.id))

    assert actions.all() == ["user_created"]


async def test_search_matches_the_words_of_a_name_in_any_order(officer_client, session):
    surname = generate_code("N")
    user = await create_user(session, display_name=f"Mia {surname}")

    page = await list_users(officer_client, search=f"{surname.lower()} mia")

    assert list_page_ids(page) == [str(user.id)]


async def test_search_matches_a_name_typed_with_a_curly_apostrophe(officer_client, session):
    given_name = generate_code("N")
    user = await create_user(session, display_name=f"{given_name} O'Brien")

    page = await list_users(officer_client, search=f"{given_name} O’Brien")

    assert list_page_ids(page) == [str(user.id)]


async def test_search_matches_a_licence_number(officer_client, fisher):
    page = await list_users(officer_client, search=fisher.primary_licence.number)

    assert list_page_ids(page) == [str(fisher.user.id)]


async def test_search_takes_a_percent_sign_literally(officer_client, officer):
    page = await list_users(officer_client, search=f"{officer.email[:10]}%")

    assert page["items"] == []


async def test_role_filter_leaves_out_the_other_role(officer_client, session):
    name = generate_code("N")
    await create_user(session, Role.FISHER, display_name=name)
    officer = await create_user(session, Role.OFFICER, display_name=name)

    page = await list_users(officer_client, search=name, role="officer")

    assert list_page_ids(page) == [str(officer.id)]


async def test_pages_list_each_user_of_one_name_once(officer_client, session):
    name = generate_code("N")
    expected_ids = [str((await create_user(session, display_name=name)).id) for _ in range(3)]

    first_page = await list_users(officer_client, search=name, limit=2)
    last_page = await list_users(officer_client, search=name, cursor=first_page["nextCursor"])

    assert list_page_ids(first_page) + list_page_ids(last_page) == sorted(expected_ids)
    assert last_page["nextCursor"] is None
