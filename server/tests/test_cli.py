import subprocess
import sys
from pathlib import Path

from tests.support.accounts import PASSWORD, generate_email, post_login


def run_create_officer(email, password=PASSWORD):
    return subprocess.run(
        [sys.executable, "-m", "landfall.cli", "create-officer", "--email", email, "--name", "Jo"],
        input=f"{password}\n",
        cwd=Path(__file__).parents[1],
        capture_output=True,
        text=True,
    )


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
