"""Whether a fisher may lodge at an instant."""

from datetime import date, datetime

from landfall.domain.enums import IneligibilityCause, LicenceStatus
from landfall.domain.time import to_brisbane_date

FISHER_LICENCE_CAUSES = {
    None: IneligibilityCause.NO_FISHER_LICENCE,
    LicenceStatus.SUSPENDED: IneligibilityCause.FISHER_LICENCE_SUSPENDED,
    LicenceStatus.EXPIRED: IneligibilityCause.FISHER_LICENCE_EXPIRED,
}
PRIMARY_LICENCE_CAUSES = {
    None: IneligibilityCause.NO_PRIMARY_LICENCE,
    LicenceStatus.SUSPENDED: IneligibilityCause.PRIMARY_LICENCE_SUSPENDED,
    LicenceStatus.EXPIRED: IneligibilityCause.PRIMARY_LICENCE_EXPIRED,
}


def get_licence_status(expiry: date, is_suspended: bool, instant: datetime) -> LicenceStatus:
    """Return the status at `instant`. A licence is valid through its `expiry` date in Brisbane."""
    if is_suspended:
        return LicenceStatus.SUSPENDED
    return LicenceStatus.EXPIRED if to_brisbane_date(instant) > expiry else LicenceStatus.ACTIVE


def get_ineligibility_cause(
    fisher_status: LicenceStatus | None, primary_status: LicenceStatus | None
) -> IneligibilityCause | None:
    """Return None for an eligible fisher. A status of None stands for a missing licence."""
    return FISHER_LICENCE_CAUSES.get(fisher_status) or PRIMARY_LICENCE_CAUSES.get(primary_status)
