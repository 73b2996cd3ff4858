import pytest

from landfall.domain.receipt_number import format_receipt_number
from landfall.domain.search_text import parse_receipt_number
from landfall.services.inbox import pages
from tests.support.factories import generate_code, save_records
from tests.support.inbox import get_inbox_page, list_ids, list_inbox_ids, store_submission


@pytest.fixture(params=[0, 100_000], ids=["read by id", "scan"], autouse=True)
def use_each_search_strategy(request, monkeypatch):
    monkeypatch.setattr(pages, "SCANNED_PAGE_COUNT", request.param)


@pytest.fixture
async def submission(session, fisher, other_fisher):
    await store_submission(session, other_fisher)
    return await store_submission(session, fisher)


async def test_search_finds_a_boat_by_words_of_its_name(
    session, fisher, submission, officer_client
):
    word = generate_code("Wren")
    fisher.vessel.name = f"Sea {word} II"
    await save_records(session, fisher.vessel)

    found_ids = await list_inbox_ids(officer_client, search=f" {word.lower()}  SEA ")

    assert found_ids == list_ids(submission)


async def test_search_finds_a_boat_by_mark(fisher, submission, officer_client):
    assert await list_inbox_ids(officer_client, search=fisher.vessel.mark) == list_ids(submission)


@pytest.mark.parametrize("licence_name", ["primary_licence", "fisher_licence"])
async def test_search_finds_a_licence_number(fisher, submission, officer_client, licence_name):
    number = getattr(fisher, licence_name).number

    assert await list_inbox_ids(officer_client, search=number) == list_ids(submission)


async def test_search_finds_a_fisher_typed_with_a_curly_apostrophe(
    session, fisher, submission, officer_client
):
    first_name = generate_code("Pat")
    fisher.user.display_name = f"{first_name} O'Brien"
    await save_records(session, fisher.user)

    search = f"{first_name} O\N{RIGHT SINGLE QUOTATION MARK}Brien"

    assert await list_inbox_ids(officer_client, search=search) == list_ids(submission)


async def test_search_finds_a_receipt_number(submission, officer_client):
    receipt_number = format_receipt_number(submission.sequence_number)

    assert await list_inbox_ids(officer_client, search=receipt_number) == list_ids(submission)


async def test_submission_that_matches_twice_is_listed_once(
    session, fisher, submission, officer_client
):
    fisher.vessel.name = fisher.user.display_name = generate_code("Kim")
    await save_records(session, fisher.vessel, fisher.user)

    assert await list_inbox_ids(officer_client, search=fisher.vessel.name) == list_ids(submission)


async def test_search_results_are_paged(session, fisher, submission, officer_client):
    await store_submission(session, fisher)
    params = {"search": fisher.vessel.mark, "limit": 1}
    cursor = (await get_inbox_page(officer_client, **params))["nextCursor"]

    assert await list_inbox_ids(officer_client, cursor=cursor, **params) == list_ids(submission)


@pytest.mark.parametrize("search", ["%%", "______", "' OR 1=1 --", "-", "9" * 30])
async def test_search_text_is_not_a_pattern(submission, officer_client, search):
    assert await list_inbox_ids(officer_client, search=search) == []


@pytest.mark.parametrize("search", ["LF-0004-8213", "lf 0004 8213", "0004-8213", "48213"])
def test_receipt_number_is_read_as_people_type_it(search):
    assert parse_receipt_number(search) == 48213
