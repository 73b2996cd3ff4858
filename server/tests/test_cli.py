import shutil
import subprocess
import sys

import pytest

from landfall.services.reference import BUNDLED_DATA_DIRECTORY
from tests.support.accounts import PASSWORD, generate_email, post_login
from tests.support.jobs import SERVER_DIRECTORY

FISHERY_HEADER = "code,name,manual_report_interval_minutes\n"


def run_command(*arguments, standard_input=""):
    return subprocess.run(
        [sys.executable, "-m", "landfall.cli", *arguments],
        input=standard_input,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
    )


def run_create_officer(email, password=PASSWORD):
    arguments = ["create-officer", "--email", email, "--name", "Jo"]
    return run_command(*arguments, standard_input=f"{password}\n")


async def test_created_officer_signs_in_with_the_piped_password(anonymous_client):
    email = generate_email()
    run_create_officer(email)

    response = await post_login(anonymous_client, email)

    assert response.json()["user"]["role"] == "officer"


def test_taken_email_is_refused_in_one_line(officer):
    result = run_create_officer(officer.email)

    assert result.returncode == 1
    assert result.stderr == "error: Someone already has an account with this email.\n"


def test_short_password_is_refused_without_being_printed(database_url):
    result = run_create_officer(generate_email(), "mackerel")

    assert result.returncode == 1
    assert result.stderr == "error: password: String should have at least 10 characters\n"


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(
    ("fishery_rows", "expected_cause"),
    [
        ("", "fisheries.csv has no rows"),
        ("crab,Crab,240\ncrab,Crab,60\n", "Key (code)=(crab) already exists"),
    ],
    ids=["no rows", "repeated code"],
)
def test_invalid_reference_file_is_refused_with_its_cause(tmp_path, fishery_rows, expected_cause):
    shutil.copytree(BUNDLED_DATA_DIRECTORY, tmp_path, dirs_exist_ok=True)
    (tmp_path / "fisheries.csv").write_text(FISHERY_HEADER + fishery_rows)

    result = run_command("load-reference", tmp_path)

    assert result.stderr.startswith("error: ")
    assert expected_cause in result.stderr


def test_missing_reference_file_is_named(tmp_path):
    result = run_command("load-reference", tmp_path)

    assert result.stderr.startswith("error: ")
    assert "fisheries.csv" in result.stderr
