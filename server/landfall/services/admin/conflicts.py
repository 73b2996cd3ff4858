"""Reporting a duplicate as a 409. Unique constraints detect it, so concurrent requests are safe."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.errors import ConflictError


@asynccontextmanager
async def refuse_duplicates(
    session: AsyncSession, errors_by_constraint: dict[str, ConflictError]
) -> AsyncIterator[None]:
    """Flush the block's changes in a savepoint, so that `session` is usable after a refusal."""
    try:
        async with session.begin_nested():
            yield
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            conflict = errors_by_constraint.get(error.orig.diag.constraint_name or "")
            if conflict:
                raise conflict from error
        raise
