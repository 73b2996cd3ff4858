"""Values as messages, mails and documents show them."""

from datetime import date
from decimal import Decimal


def format_weight(weight_kg: Decimal) -> str:
    return f"{weight_kg.normalize():,f} kg"


def format_day(day: date) -> str:
    return f"{day.day} {day:%b %Y}"
