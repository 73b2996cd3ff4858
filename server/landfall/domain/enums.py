"""Enumerations shared by the database and the API."""

from enum import StrEnum, auto


class Role(StrEnum):
    FISHER = auto()
    OFFICER = auto()


class LicenceType(StrEnum):
    FISHER = auto()
    PRIMARY = auto()


class LicenceStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    EXPIRED = auto()


class IneligibilityCause(StrEnum):
    NO_FISHER_LICENCE = auto()
    FISHER_LICENCE_SUSPENDED = auto()
    FISHER_LICENCE_EXPIRED = auto()
    NO_PRIMARY_LICENCE = auto()
    PRIMARY_LICENCE_SUSPENDED = auto()
    PRIMARY_LICENCE_EXPIRED = auto()


class OperationStatus(StrEnum):
    """A draft operation exists only on the phone, as a pre-trip notice that is not yet sent."""

    ACTIVE = auto()
    LANDED = auto()
    CLOSED = auto()


class EntityType(StrEnum):
    PRE_TRIP_NOTICE = auto()
    QUOTA_NOTICE = auto()
    AMENDING_NOTICE = auto()
    EFFORT_DAY = auto()
    DISPOSAL_RECORD = auto()
    MANUAL_POSITION_REPORT = auto()
    TEP_REPORT = auto()
    QUERY_REPLY = auto()


class NoticeKind(StrEnum):
    PRIOR = auto()
    EMERGENCY = auto()
    WEIGHT = auto()
    RETAINED = auto()


class SubmissionState(StrEnum):
    RECEIVED = auto()
    ACKNOWLEDGED = auto()
    QUERIED = auto()


class EventKind(StrEnum):
    ACKNOWLEDGED = auto()
    QUERIED = auto()
    REPLIED = auto()


class EffortUnit(StrEnum):
    NET_HOURS = auto()
    HOOKS = auto()
    POTS = auto()
    SHOTS = auto()
    DIVER_HOURS = auto()


class TepInteraction(StrEnum):
    CAUGHT = auto()
    ENTANGLED = auto()
    STRUCK = auto()
    OBSERVED = auto()


class TepCondition(StrEnum):
    ALIVE = auto()
    INJURED = auto()
    DEAD = auto()


class Flag(StrEnum):
    RECEIVED_LATE = auto()
    CLOCK_SKEW = auto()
    INSUFFICIENT_LEAD_TIME = auto()
    LANDING_PLACE_MISMATCH = auto()
    NO_PRIOR_NOTICE = auto()
    PRIOR_WEIGHT_MISMATCH = auto()
    OVER_QUOTA = auto()
    NO_ALLOCATION = auto()
    CORRECTION = auto()
    OVERLAPPING_OPERATION = auto()
    LICENCE_LAPSED = auto()
    TRACKER_REPORTING = auto()
    UNREPORTED_QUOTA_SPECIES = auto()
    UNKNOWN_RECEIVER = auto()


class Topic(StrEnum):
    """What a live update tells the app to refetch."""

    SUBMISSIONS = auto()
    QUOTA = auto()
    AUTHORITIES = auto()
    TRACKER = auto()
    REFERENCE = auto()
