"""Reading what an officer types into a search field."""

import re

RECEIPT_NUMBER_PATTERN = re.compile(r"(?:lf)?([0-9]{1,15})", re.IGNORECASE)
# Ignored in the search text and in the searched names, so that "obrien" finds "O'Brien".
IGNORED_CHARACTERS = "-.,'\N{RIGHT SINGLE QUOTATION MARK}"


def split_search_words(search: str) -> list[str]:
    return search.translate(str.maketrans("", "", IGNORED_CHARACTERS)).split()


def parse_receipt_number(search: str) -> int | None:
    """Return the sequence number 48213 for `LF-0004-8213`, `lf 0004 8213` or `48213`."""
    match = RECEIPT_NUMBER_PATTERN.fullmatch("".join(split_search_words(search)))
    return int(match[1]) if match else None
