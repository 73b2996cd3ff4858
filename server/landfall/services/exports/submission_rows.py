"""One spreadsheet row for a submission of any type."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from landfall.domain.csv_output import Cell, format_cell
from landfall.domain.enums import EntityType
from landfall.domain.operation_history import parse_instant, parse_lines
from landfall.schemas.submissions import SubmissionReply

HEADINGS = [
    *("Receipt", "Received (Brisbane)", "Submitted (Brisbane)", "Type", "State", "Flags"),
    *("Replaced by a later version", "Boat", "Mark", "Licence", "Fisher", "Fishery"),
    *("Landing place", "Landing time (Brisbane)", "Catch", "Total kg", "Latitude", "Longitude"),
    *("Other details", "Fisher's reason or note", "Officer's query"),
]
TYPE_LABELS = {
    EntityType.PRE_TRIP_NOTICE: "Pre-trip notice",
    EntityType.AMENDING_NOTICE: "Amending notice",
    EntityType.EFFORT_DAY: "Catch and effort day",
    EntityType.DISPOSAL_RECORD: "Disposal record",
    EntityType.MANUAL_POSITION_REPORT: "Manual position",
    EntityType.TEP_REPORT: "TEP report",
}
DETAIL_LABELS = {
    "symbol": "Symbol",
    "departAt": "Departure",
    "crew": "Crew",
    "oldPlace": "Previous landing place",
    "date": "Date",
    "gear": "Gear",
    "effortValue": "Effort",
    "effortUnit": "Effort unit",
    "at": "Time",
    "speciesId": "Species",
    "group": "Group",
    "count": "Count",
    "interaction": "Interaction",
    "condition": "Condition",
}


@dataclass(frozen=True)
class ReferenceNames:
    species: dict[str, str]
    fisheries: dict[str, str]


def build_submission_row(submission: SubmissionReply, names: ReferenceNames) -> list[Cell]:
    content = submission.content
    lines = get_first_value(content, "lines", "catch") or []
    landing_time = get_first_value(content, "landedAt", "newExpectedAt", "expectedLandAt")
    return [
        submission.receipt_no,
        submission.received_at,
        submission.submitted_at,
        get_type_label(submission),
        format_identifier(submission.state),
        "; ".join(format_identifier(flag) for flag in submission.flags),
        "Yes" if submission.superseded_by_id else "No",
        submission.vessel.name if submission.vessel else None,
        submission.vessel.mark if submission.vessel else None,
        submission.licence_number,
        submission.fisher_name,
        names.fisheries.get(submission.fishery or "", submission.fishery),
        get_first_value(content, "newPlace", "landingPlace"),
        parse_instant(landing_time),
        "; ".join(describe_line(line, names) for line in lines),
        sum(weight_kg for _, weight_kg in parse_lines(lines)) if lines else None,
        content.get("lat"),
        content.get("lon"),
        "; ".join(
            f"{label}: {describe_detail(key, content[key], names)}"
            for key, label in DETAIL_LABELS.items()
            if content.get(key) is not None
        ),
        get_first_value(content, "reason", "noFishingReason", "note"),
        submission.officer_note,
    ]


def get_first_value(content: dict[str, Any], *keys: str) -> Any:  # noqa: ANN401
    return next((content[key] for key in keys if content.get(key)), None)


def format_identifier(identifier: str) -> str:
    """Return `over_quota` as `Over quota`."""
    return identifier.replace("_", " ").capitalize()


def get_type_label(submission: SubmissionReply) -> str:
    if submission.entity_type is EntityType.QUOTA_NOTICE:
        return f"{format_identifier(submission.content['kind'])} notice"
    return TYPE_LABELS[submission.entity_type]


def describe_line(line: dict[str, Any], names: ReferenceNames) -> str:
    text = f"{names.species.get(line['species'], line['species'])} {line['weightKg']:.2f} kg"
    if line.get("count") is not None:
        text += f" (count {line['count']})"
    if line.get("receiverId") is not None:
        text += f" to {line['receiverId'].replace('_', ' ')}"
    if line.get("priceAud") is not None:
        text += f" for ${line['priceAud']:.2f}"
    return text


def describe_detail(key: str, value: Any, names: ReferenceNames) -> Cell:  # noqa: ANN401
    if key in ("departAt", "at"):
        return format_cell(datetime.fromisoformat(value))
    if key == "speciesId":
        return names.species.get(value, value)
    if key in ("gear", "effortUnit", "group", "interaction", "condition"):
        return format_identifier(value)
    return str(value)
