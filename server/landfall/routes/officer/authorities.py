from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.admin import LicenceCounts, LicenceDetail, LicenceQuery, LicenceSummary
from landfall.schemas.admin_bodies import (
    AssociationBody,
    LicenceBody,
    ReasonBody,
    RenewalBody,
    SymbolsBody,
    VesselBody,
)
from landfall.schemas.authorities import VesselReply
from landfall.schemas.base import Page
from landfall.services.admin import associations, licence_detail, licence_list, licences, vessels

router = APIRouter(prefix="/officer", tags=["admin"])


@router.get("/authority-counts")
async def count_licences(_officer: CurrentOfficer, session: DatabaseSession) -> LicenceCounts:
    return await licence_list.count_licences(session)


@router.get("/authorities")
async def search_licences(
    query: Annotated[LicenceQuery, Query()], _officer: CurrentOfficer, session: DatabaseSession
) -> Page[LicenceSummary]:
    return await licence_list.search_licences(session, query)


@router.post("/authorities", status_code=HTTPStatus.CREATED)
async def issue_licence(
    body: LicenceBody, officer: CurrentOfficer, session: DatabaseSession
) -> LicenceDetail:
    licence = await licences.issue_licence(session, officer.user_id, body)
    return await licence_detail.get_licence_detail(session, licence.id)


@router.get("/authorities/{licence_id}")
async def get_licence(
    licence_id: UUID, _officer: CurrentOfficer, session: DatabaseSession
) -> LicenceDetail:
    return await licence_detail.get_licence_detail(session, licence_id)


@router.post("/authorities/{licence_id}/renew", status_code=HTTPStatus.NO_CONTENT)
async def renew_licence(
    licence_id: UUID, body: RenewalBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await licences.renew_licence(session, officer.user_id, licence_id, body)


@router.post("/authorities/{licence_id}/suspend", status_code=HTTPStatus.NO_CONTENT)
async def suspend_licence(
    licence_id: UUID, body: ReasonBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await licences.suspend_licence(session, officer.user_id, licence_id, body.reason)


@router.post("/authorities/{licence_id}/reinstate", status_code=HTTPStatus.NO_CONTENT)
async def reinstate_licence(
    licence_id: UUID, body: ReasonBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await licences.reinstate_licence(session, officer.user_id, licence_id, body.reason)


@router.put("/authorities/{licence_id}/symbols", status_code=HTTPStatus.NO_CONTENT)
async def set_symbols(
    licence_id: UUID, body: SymbolsBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await licences.set_symbols(session, officer.user_id, licence_id, body)


@router.put("/authorities/{licence_id}/association", status_code=HTTPStatus.NO_CONTENT)
async def associate_licences(
    licence_id: UUID, body: AssociationBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await associations.associate_licences(
        session, officer.user_id, licence_id, body.primary_licence_id
    )


@router.delete("/authorities/{licence_id}/association", status_code=HTTPStatus.NO_CONTENT)
async def end_association(
    licence_id: UUID, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await associations.end_association(session, officer.user_id, licence_id)


@router.post("/authorities/{licence_id}/vessels", status_code=HTTPStatus.CREATED)
async def add_vessel(
    licence_id: UUID, body: VesselBody, officer: CurrentOfficer, session: DatabaseSession
) -> VesselReply:
    vessel = await vessels.add_vessel(session, officer.user_id, licence_id, body)
    return VesselReply.model_validate(vessel)


@router.put("/vessels/{vessel_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_vessel(
    vessel_id: UUID, body: VesselBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await vessels.update_vessel(session, officer.user_id, vessel_id, body)


@router.delete("/vessels/{vessel_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_vessel(vessel_id: UUID, officer: CurrentOfficer, session: DatabaseSession) -> None:
    await vessels.remove_vessel(session, officer.user_id, vessel_id)
