import shutil

import pytest
from pydantic import ValidationError

from landfall.schemas.reference import QuotaCategoryRow
from landfall.services.reference import BUNDLED_DATA_DIRECTORY, read_reference_files


async def test_reference_data_is_served_with_the_contact_phone(app, fisher_client):
    reference = (await fisher_client.get("/reference")).json()

    assert reference["contactPhone"] == app.state.settings.contact_phone
    assert len(reference["species"]) == len(read_reference_files().species)


def test_supported_symbols_cover_exactly_the_listed_fisheries():
    data = read_reference_files()

    supported_fisheries = {symbol.fishery for symbol in data.symbols if symbol.supported}

    assert supported_fisheries == {fishery.code for fishery in data.fisheries}


def test_every_species_category_exists():
    data = read_reference_files()

    categories = {species.quota_category for species in data.species} - {None}

    assert categories <= {category.code for category in data.quota_categories}


def test_files_saved_by_a_spreadsheet_read_the_same(tmp_path):
    shutil.copytree(BUNDLED_DATA_DIRECTORY, tmp_path, dirs_exist_ok=True)
    for path in tmp_path.glob("*.csv"):
        path.write_text(path.read_text(encoding="utf-8"), encoding="utf-8-sig", newline="\r\n")

    assert read_reference_files(tmp_path) == read_reference_files()


@pytest.mark.parametrize("season_start", ["1-Jul", "13-01", "02-29"])
def test_season_start_that_is_not_a_day_of_every_year_is_refused(season_start):
    with pytest.raises(ValidationError, match="season_start"):
        QuotaCategoryRow(code="CT", name="Coral trout", fisheries=[], season_start=season_start)
