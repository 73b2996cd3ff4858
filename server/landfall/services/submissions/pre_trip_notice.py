"""The pre-trip notice, which starts an operation."""

from datetime import timedelta

from sqlalchemy import exists, select

from landfall.domain.enums import EntityType, Flag, OperationStatus
from landfall.errors import RuleError
from landfall.models.licences import Licence, SymbolWithdrawal
from landfall.models.operations import Operation
from landfall.models.reference import Symbol
from landfall.schemas.submission_bodies import PreTripNoticeBody
from landfall.services.submissions.lookups import get_own_vessel
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType

LATE_AFTER_DEPARTURE = timedelta(minutes=15)
LINE_FISHERY = "east_coast_line"


async def check_pre_trip_notice(context: SubmissionContext, body: PreTripNoticeBody) -> Acceptance:
    vessel = await get_own_vessel(context, body.vessel_id)
    fishery = await get_supported_fishery(context, body.symbol)
    check_trip_plan(body, fishery)

    async def start_operation() -> None:
        context.session.add(
            Operation(
                id=body.id,
                licence_id=context.licence_id,
                user_id=context.user_id,
                vessel_id=vessel.id,
                symbol=body.symbol,
                fishery=fishery,
                crew=body.crew,
                status=OperationStatus.ACTIVE,
                landing_place=body.landing_place,
                created_at=context.submitted_at,
                depart_at=body.depart_at,
                expected_land_at=body.expected_land_at,
            )
        )

    return Acceptance(
        apply_effect=start_operation,
        flags=await list_flags(context, body),
        operation_id=body.id,
        vessel_id=vessel.id,
        fishery=fishery,
    )


async def get_supported_fishery(context: SubmissionContext, symbol_code: str) -> str:
    symbol = await context.session.get(Symbol, symbol_code)
    if symbol is None or not symbol.supported or symbol.fishery is None:
        message = f"Fishing under {symbol_code} is not supported in the app."
        raise RuleError("symbol_not_supported", message, "symbol")
    if not await is_symbol_held(context, symbol_code):
        raise RuleError("symbol_not_held", f"{symbol_code} is not on your licence.", "symbol")
    return symbol.fishery


async def is_symbol_held(context: SubmissionContext, symbol_code: str) -> bool:
    """Return whether the licence held `symbol_code` at the submission time or at any later time."""
    licence = await context.session.get_one(Licence, context.licence_id)
    if symbol_code in licence.symbols:
        return True
    withdrawal = await context.session.get(SymbolWithdrawal, (licence.id, symbol_code))
    return withdrawal is not None and withdrawal.withdrawn_at > context.submitted_at


def check_trip_plan(body: PreTripNoticeBody, fishery: str) -> None:
    if body.transhipping:
        message = "Trips that tranship fish cannot be reported in the app."
        raise RuleError("transhipping_not_supported", message, "transhipping")
    if body.filleting and fishery == LINE_FISHERY:
        message = "Line trips that fillet on board cannot be reported in the app."
        raise RuleError("filleting_not_supported", message, "filleting")
    if body.expected_land_at is not None and body.expected_land_at <= body.depart_at:
        message = "The landing time must be after you leave."
        raise RuleError("landing_before_departure", message, "expectedLandAt")


async def list_flags(context: SubmissionContext, body: PreTripNoticeBody) -> list[Flag]:
    flags = []
    if context.received_at - body.depart_at > LATE_AFTER_DEPARTURE:
        flags.append(Flag.RECEIVED_LATE)
    has_active_operation = exists().where(
        Operation.vessel_id == body.vessel_id, Operation.status == OperationStatus.ACTIVE
    )
    if await context.session.scalar(select(has_active_operation)):
        flags.append(Flag.OVERLAPPING_OPERATION)
    return flags


PRE_TRIP_NOTICE = SubmissionType(EntityType.PRE_TRIP_NOTICE, check_pre_trip_notice)
