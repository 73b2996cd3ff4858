"""Field types with their limits."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
)

MAX_LINE_WEIGHT_KG = 100_000
MAX_LINE_COUNT = 100
MAX_NAME_LENGTH = 100
MAX_NOTE_LENGTH = 1_000
EARLIEST_INSTANT = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)
# PostgreSQL cannot store U+0000 in text or JSON.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


Instant = Annotated[
    AwareDatetime, Field(ge=EARLIEST_INSTANT, le=LATEST_INSTANT), AfterValidator(convert_to_utc)
]

# Exact in Python and PostgreSQL, and a number in JSON.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]
LineWeightKg = Annotated[DecimalNumber, Field(gt=0, le=MAX_LINE_WEIGHT_KG, decimal_places=2)]
PriceAud = Annotated[DecimalNumber, Field(ge=0, le=10_000_000, decimal_places=2)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

Code = Annotated[str, StringConstraints(min_length=1, max_length=40, pattern=STORABLE_TEXT_PATTERN)]
Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=STORABLE_TEXT_PATTERN)
]
Note = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NOTE_LENGTH, pattern=STORABLE_TEXT_PATTERN)
]
# As long as an email address can be.
SearchText = Annotated[str, StringConstraints(max_length=254, pattern=STORABLE_TEXT_PATTERN)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
BigSerial = Annotated[int, Field(ge=0, lt=2**63)]
