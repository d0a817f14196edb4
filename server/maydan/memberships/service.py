from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.catalogue.definitions import OptionDef
from maydan.core.clock import get_today
from maydan.core.errors import ConflictError
from maydan.licences.models import Licence
from maydan.licences.validity import get_renewal_opening_date, require_renewal_window
from maydan.memberships.models import ClubMembership, MembershipType
from maydan.memberships.schemas import MembershipForm, MembershipPeriod, MembershipResponse


async def list_memberships(session: AsyncSession, user: User) -> list[MembershipResponse]:
    """Return the latest unrevoked period of each club and member, soonest expiry first."""
    memberships = await session.scalars(
        select(ClubMembership)
        .where(ClubMembership.owner_id == user.id, ~ClubMembership.revoked)
        .order_by(ClubMembership.valid_to)
    )
    latest_memberships = {(item.club_key, item.member_id_number): item for item in memberships}
    return [
        MembershipResponse.model_validate(membership)
        for membership in sorted(latest_memberships.values(), key=lambda item: item.valid_to)
    ]


async def lock_latest_membership(
    session: AsyncSession, owner_id: UUID, form: MembershipForm
) -> ClubMembership | None:
    """Return the owner's last period for the club and member, and serialize transactions that add one."""
    lock_name = f"membership:{owner_id}:{form.club}:{form.member_id_number}"
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))
    return await session.scalar(
        select(ClubMembership)
        .where(ClubMembership.owner_id == owner_id, _has_club_and_member(form))
        .order_by(ClubMembership.valid_to.desc())
        .limit(1)
    )


def require_eligibility(form: MembershipForm, latest_membership: ClubMembership | None) -> None:
    if form.membership_type is MembershipType.RENEWAL:
        if latest_membership is None:
            raise ConflictError(
                "no_membership_to_renew", f"the account has no membership of this member in club={form.club}"
            )
        require_renewal_window(latest_membership.valid_to, get_today())
    elif latest_membership is not None and latest_membership.valid_to >= get_today():
        raise ConflictError(
            "membership_exists",
            f"membership_id={latest_membership.id} is valid until {latest_membership.valid_to}",
            details={
                "licenceId": str(latest_membership.licence_id),
                "validTo": latest_membership.valid_to.isoformat(),
                "opensOn": get_renewal_opening_date(latest_membership.valid_to).isoformat(),
            },
        )


def add_membership(session: AsyncSession, licence: Licence, form: MembershipForm, club: OptionDef) -> None:
    session.add(
        ClubMembership(
            application_id=licence.application_id,
            licence_id=licence.id,
            owner_id=licence.owner_id,
            club_key=club.key,
            club_name_ar=club.label_ar,
            club_name_en=club.label_en,
            member_name=form.member_name,
            member_id_number=form.member_id_number,
            membership_type=form.membership_type,
            address=form.address,
            valid_from=licence.valid_from,
            valid_to=licence.valid_to,
        )
    )


async def revoke_membership(session: AsyncSession, licence_id: UUID) -> None:
    await session.execute(
        update(ClubMembership).where(ClubMembership.licence_id == licence_id).values(revoked=True)
    )


async def list_other_account_periods(
    session: AsyncSession, owner_id: UUID, form: MembershipForm
) -> list[MembershipPeriod]:
    """Return the unexpired periods that other accounts hold for the club and member. For reviewers only."""
    memberships = await session.scalars(
        select(ClubMembership)
        .where(
            ClubMembership.owner_id != owner_id,
            _has_club_and_member(form),
            ClubMembership.valid_to >= get_today(),
        )
        .order_by(ClubMembership.valid_from)
    )
    return [MembershipPeriod.model_validate(membership) for membership in memberships]


def _has_club_and_member(form: MembershipForm) -> ColumnElement[bool]:
    return and_(
        ClubMembership.club_key == form.club,
        ClubMembership.member_id_number == form.member_id_number,
        ~ClubMembership.revoked,
    )
