"""The report of an interaction with a threatened, endangered or protected (TEP) animal."""

from sqlalchemy import exists, select

from landfall.domain.enums import EntityType, Flag, OperationStatus
from landfall.domain.operation_history import derive_state_at
from landfall.domain.time import MAX_CLOCK_SKEW
from landfall.errors import ConflictError, RuleError
from landfall.models.reference import TepSpecies
from landfall.schemas.submission_bodies import TepReportBody
from landfall.services.submissions.notice_history import get_notice_history
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


async def check_tep_report(context: SubmissionContext, body: TepReportBody) -> Acceptance:
    # Both times are from the phone, so a fast clock is flagged and not refused.
    if body.at - body.submitted_at > MAX_CLOCK_SKEW:
        raise RuleError("time_in_future", "The time cannot be in the future.", "at")
    derived_content = {"group": await get_animal_group(context, body), "locked": True}
    if body.operation_id is None:
        return Acceptance(derived_content=derived_content)

    history = await get_notice_history(context, body.operation_id)
    if derive_state_at(history.notices, context.submitted_at).status is OperationStatus.CLOSED:
        message = "That trip is closed. Send this report without a trip."
        raise ConflictError("operation_closed", message, "operationId")
    return Acceptance(
        flags=[Flag.RECEIVED_LATE] if history.state.status is OperationStatus.CLOSED else [],
        operation_id=history.operation_id,
        vessel_id=history.vessel_id,
        fishery=history.fishery,
        derived_content=derived_content,
    )


async def get_animal_group(context: SubmissionContext, body: TepReportBody) -> str:
    if body.species_id is not None:
        species = await context.session.get(TepSpecies, body.species_id)
        if species is None:
            message = "That animal is not in the species guide."
            raise RuleError("unknown_species", message, "speciesId")
        return species.group

    is_known_group = exists().where(TepSpecies.group == body.group)
    if body.group is None or not await context.session.scalar(select(is_known_group)):
        message = "Choose the species, or the kind of animal if you are not sure."
        raise RuleError("species_required", message, "speciesId")
    return body.group


TEP_REPORT = SubmissionType(EntityType.TEP_REPORT, check_tep_report)
