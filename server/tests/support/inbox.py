"""Stored submissions with any combination of the values that the inbox filters by."""

from uuid import uuid4

from landfall.domain.enums import EntityType, NoticeKind, SubmissionState
from landfall.domain.time import get_now
from landfall.models.submissions import Submission
from tests.support.factories import save_records
from tests.support.notices import CORAL_TROUT

WEIGHT_NOTICE_CONTENT = {
    "kind": "weight",
    "lines": [{"species": CORAL_TROUT, "weightKg": 250}],
    "landingPlace": "Bowen",
}


async def store_submission(session, fisher, **fields):
    """Insert a weight notice, unless `fields` says otherwise, without applying any rule."""
    defaults = {
        "id": uuid4(),
        "entity_type": EntityType.QUOTA_NOTICE,
        "notice_kind": NoticeKind.WEIGHT,
        "user_id": fisher.user.id,
        "licence_id": fisher.primary_licence.id,
        "vessel_id": fisher.vessel.id,
        "fishery": "east_coast_line",
        "submitted_at": get_now(),
        "received_at": get_now(),
        "content": WEIGHT_NOTICE_CONTENT,
        "derived_content": {},
        "flags": [],
        "state": SubmissionState.RECEIVED,
    }
    submission = Submission(**(defaults | fields))
    await save_records(session, submission)
    return submission


async def get_inbox_page(officer_client, **params):
    response = await officer_client.get("/officer/submissions", params=params)
    return response.raise_for_status().json()


async def list_inbox_ids(officer_client, **params):
    return [item["id"] for item in (await get_inbox_page(officer_client, **params))["items"]]


def list_ids(*submissions):
    return [str(submission.id) for submission in submissions]
