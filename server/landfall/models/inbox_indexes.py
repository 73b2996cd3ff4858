"""Indexes of the officers' inbox and arrivals.

Each inbox index ends in the receipt order, so that a page is one short range scan however rare
the filtered value is.
"""

from sqlalchemy import Index, text

from landfall.models.operations import Operation
from landfall.models.submissions import Submission

RECEIPT_ORDER = (Submission.received_at, Submission.sequence_number)

Index("ix_submissions_by_type", Submission.entity_type, *RECEIPT_ORDER)
Index("ix_submissions_by_state", Submission.state, *RECEIPT_ORDER)
Index("ix_submissions_by_fishery", Submission.fishery, *RECEIPT_ORDER)
Index("ix_submissions_by_vessel", Submission.vessel_id, *RECEIPT_ORDER)
Index("ix_submissions_by_licence", Submission.licence_id, *RECEIPT_ORDER)
Index(
    "ix_submissions_by_notice_kind",
    Submission.notice_kind,
    *RECEIPT_ORDER,
    postgresql_where=text("notice_kind IS NOT NULL"),
)
# The included columns let a flag be combined with other filters without reading the table.
Index(
    "ix_submissions_flagged",
    *RECEIPT_ORDER,
    postgresql_include=["flags", "entity_type", "notice_kind", "state", "fishery"],
    postgresql_where=text("flags <> '{}'"),
)
# For a rare flag, which ix_submissions_flagged would be scanned to its end for.
Index(
    "ix_submissions_by_flag",
    Submission.flags,
    postgresql_using="gin",
    postgresql_with={"fastupdate": "off"},
    postgresql_where=text("flags <> '{}'"),
)
Index(
    "ix_submissions_flagged_to_review",
    *RECEIPT_ORDER,
    postgresql_where=text("state = 'received' AND flags <> '{}'"),
)
Index(
    "ix_submissions_emergencies_to_review",
    *RECEIPT_ORDER,
    postgresql_where=text("state = 'received' AND notice_kind = 'emergency'"),
)
Index(
    "ix_submissions_emergency_operation",
    Submission.operation_id,
    postgresql_where=text("notice_kind = 'emergency'"),
)
Index(
    "ix_operations_arriving", Operation.expected_land_at, postgresql_where=text("status = 'active'")
)
