from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from maydan.accounts.dependencies import CurrentApplicant, CurrentUser
from maydan.accounts.rate_limits import LIMIT_WRITES
from maydan.applications import licence_listing, prefilled_drafts
from maydan.applications.licence_schemas import LicenceFilter, LicenceItem, LicenceResponse
from maydan.applications.schemas import ApplicationResponse, NewDraftRequest
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.pagination import Page, PageParameters

router = APIRouter(prefix="/licences", tags=["licences"])


@router.get("")
async def list_licences(
    session: DatabaseSession,
    user: CurrentUser,
    page_request: PageParameters,
    licence_filter: Annotated[LicenceFilter, Query(alias="filter")] = LicenceFilter.ALL,
) -> Page[LicenceItem]:
    """Licences and memberships, soonest expiry first.

    `filter=ended` selects the expired and the revoked. `filter=renewalDue` selects those that can be renewed
    now and ended at most 60 days ago.
    """
    return await licence_listing.list_licences(session, user, licence_filter, page_request)


@router.get("/{licence_id}")
async def get_licence(
    session: DatabaseSession, resources: AppResources, user: CurrentUser, licence_id: UUID
) -> LicenceResponse:
    return await licence_listing.get_licence(session, resources.settings, user, licence_id)


@router.post("/{licence_id}/renewal", dependencies=[LIMIT_WRITES])
async def start_renewal(
    session: DatabaseSession, user: CurrentApplicant, licence_id: UUID, body: NewDraftRequest
) -> ApplicationResponse:
    """Return the open renewal, or a new prefilled draft. `renewal_too_early` has `details.opensOn`."""
    return await prefilled_drafts.start_renewal(session, user, licence_id, body.id)
