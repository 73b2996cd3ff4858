"""Records that a later version can supersede."""

from collections.abc import Sequence
from typing import Protocol, TypeVar
from uuid import UUID


class Versioned(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def supersedes_id(self) -> UUID | None: ...


Record = TypeVar("Record", bound=Versioned)


def list_current_versions(records: Sequence[Record]) -> list[Record]:
    """Return the records that none of `records` supersedes, in the same order."""
    superseded_ids = {record.supersedes_id for record in records}
    return [record for record in records if record.id not in superseded_ids]
