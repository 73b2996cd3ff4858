"""Reading a licence's symbols as they were when a notice was submitted."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.models.licences import Licence, SymbolWithdrawal


async def is_symbol_held_since(
    session: AsyncSession, licence: Licence, symbol: str, instant: datetime
) -> bool:
    """Return whether `licence` held `symbol` at `instant` or at any later time."""
    if symbol in licence.symbols:
        return True
    withdrawal = await session.get(SymbolWithdrawal, (licence.id, symbol))
    return withdrawal is not None and withdrawal.withdrawn_at > instant
