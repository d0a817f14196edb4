"""Staff invitations. An invitation binds once, to a sign-in with that verified e-mail address."""

from datetime import timedelta

from sqlalchemy import column, select, table, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import Role, StaffInvitation, User
from maydan.accounts.profile import parse_email
from maydan.catalogue.models import Department
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.clock import get_now
from maydan.core.errors import ConflictError, NotFoundError, UnprocessableError
from maydan.core.text import normalize_text

INVITATION_LIFETIME = timedelta(days=7)

# The applications package imports this one, so its model is not available here.
_applications = table(
    "applications", *(column(name) for name in ("id", "department_id", "status", "reviewer_id", "version"))
)


async def invite_staff(
    session: AsyncSession, email: str, full_name: str, role: Role, department_code: str | None
) -> StaffInvitation:
    """Create an invitation, or replace one that has not bound yet."""
    normalized_email = parse_email(email.strip()).lower()
    if not normalized_email:
        raise UnprocessableError("invalid_invitation", f"email={email} is not an e-mail address")
    if not normalize_text(full_name):
        raise UnprocessableError("invalid_invitation", "name must not be blank")
    if role is Role.APPLICANT:
        raise UnprocessableError("invalid_invitation", "role must be reviewer or editor")
    if (role is Role.REVIEWER) != (department_code is not None):
        raise UnprocessableError(
            "invalid_invitation", "role=reviewer requires a department; role=editor takes none"
        )
    existing_invitation = await session.get(StaffInvitation, normalized_email, with_for_update=True)
    if existing_invitation is not None and existing_invitation.user_id is not None:
        raise ConflictError("already_staff", f"email={email} is bound to a staff account; remove it first")
    department = await _get_department(session, department_code) if department_code is not None else None
    return await session.merge(
        StaffInvitation(
            email=normalized_email,
            full_name=normalize_text(full_name),
            role=role,
            department_id=department.id if department else None,
            expires_at=get_now() + INVITATION_LIFETIME,
        )
    )


async def bind_invitation(session: AsyncSession, user: User, verified_email: str) -> None:
    """An account holds one staff role, so that removing a member's invitation removes all access."""
    if user.role is not Role.APPLICANT:
        return
    invitation = await session.get(StaffInvitation, verified_email.lower(), with_for_update=True)
    if invitation is None or invitation.user_id is not None or invitation.expires_at <= get_now():
        return
    invitation.user_id = user.id
    user.role = invitation.role
    user.department_id = invitation.department_id
    user.full_name = invitation.full_name
    await publish_change(session, ChangeKind.ACCESS, user.id, user.id)


async def list_staff(session: AsyncSession) -> list[tuple[StaffInvitation, str | None]]:
    """Return each invitation with its department's code."""
    statement = select(StaffInvitation, Department.code).outerjoin(Department).order_by(StaffInvitation.email)
    return [(invitation, department_code) for invitation, department_code in await session.execute(statement)]


async def remove_staff(session: AsyncSession, email: str) -> None:
    """Delete the invitation. An account that it bound to becomes an applicant."""
    invitation = await session.get(StaffInvitation, email.strip().lower(), with_for_update=True)
    if invitation is None:
        raise NotFoundError("staff member", email)
    if invitation.user_id is not None:
        await revoke_role(session, await session.get_one(User, invitation.user_id))
    await session.delete(invitation)


async def revoke_role(session: AsyncSession, user: User) -> None:
    """Make `user` an applicant. Applications under their review become unassigned, for a colleague."""
    await lock_account(session, user)
    if user.role is Role.REVIEWER:
        released_ids = await session.scalars(
            update(_applications)
            .where(
                _applications.c.department_id == user.department_id,
                _applications.c.status == "underReview",
                _applications.c.reviewer_id == user.id,
            )
            .values(reviewer_id=None, version=_applications.c.version + 1)
            .returning(_applications.c.id)
        )
        for application_id in released_ids.all():
            await publish_change(session, ChangeKind.APPLICATION, application_id, user.department_id)
    user.role = Role.APPLICANT
    user.department_id = None
    await publish_change(session, ChangeKind.ACCESS, user.id, user.id)


async def _get_department(session: AsyncSession, department_code: str) -> Department:
    department = await session.scalar(select(Department).where(Department.code == department_code.upper()))
    if department is None:
        valid_codes = await session.scalars(select(Department.code).order_by(Department.code))
        raise UnprocessableError(
            "invalid_invitation",
            f"department={department_code} is not in the imported catalogue, "
            f"whose codes are: {', '.join(valid_codes) or 'none'}",
        )
    return department
