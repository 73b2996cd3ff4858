"""The states of an account, emailed codes, and what rate limits tell apart."""

import re
import secrets
from enum import StrEnum, auto
from hashlib import sha256
from ipaddress import IPv6Address, IPv6Network, ip_address

# Crockford's base 32, which has no I, L, O or U. Twelve characters carry 60 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_COUNT = 3
CODE_GROUP_LENGTH = 4
LOOKALIKE_CHARACTERS = str.maketrans("OIL", "011")


class AccountStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class LimitedAction(StrEnum):
    LOGIN = auto()
    PASSWORD_CHANGE = auto()
    RESET_REQUEST = auto()
    CODE_REDEMPTION = auto()


def generate_account_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )


def hash_account_code(code: str) -> str:
    """Hash `code`, ignoring case, spaces and dashes, and reading O as 0, and I and L as 1."""
    characters = re.sub(r"[^0-9A-Z]", "", code.upper()).translate(LOOKALIKE_CHARACTERS)
    return sha256(characters.encode()).hexdigest()


def get_network_source(host: str) -> str:
    """Return the rate-limit source of `host`. An IPv6 subscriber holds a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        # A proxy can forward text that is not an IP address, such as "unknown".
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host
