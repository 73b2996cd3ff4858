import pytest
from pydantic import ValidationError

from landfall.config import Settings


def test_invalid_secret_is_not_quoted_in_the_error(database_url):
    with pytest.raises(ValidationError, match="secret_key") as raised:
        Settings(secret_key="a-short-secret")

    assert "a-short-secret" not in str(raised.value)
