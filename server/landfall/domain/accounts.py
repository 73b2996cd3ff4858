"""The states of an account."""

from enum import StrEnum, auto


class AccountStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()
