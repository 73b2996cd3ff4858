"""The receipt number that a fisher quotes to Fisheries."""


def format_receipt_number(sequence_number: int) -> str:
    """Return `sequence_number` 48213 as `LF-0004-8213`."""
    digits = f"{sequence_number:08d}"
    return f"LF-{digits[:-4]}-{digits[-4:]}"
