from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column

from maydan.catalogue.models import Department
from maydan.core.clock import get_now
from maydan.core.database import Base, Entity
from maydan.core.text import Language


class Role(StrEnum):
    APPLICANT = "applicant"
    REVIEWER = "reviewer"
    EDITOR = "editor"


class IdType(StrEnum):
    PERSONAL = "personal"
    COMPANY = "company"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(role = 'reviewer') = (department_id IS NOT NULL)", name="reviewer_has_department"),
    )

    role: Mapped[Role] = mapped_column(default=Role.APPLICANT)
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey(Department.id))
    full_name: Mapped[str] = mapped_column(default="")
    id_type: Mapped[IdType] = mapped_column(default=IdType.PERSONAL)
    id_number: Mapped[str] = mapped_column(default="")
    mobile: Mapped[str] = mapped_column(default="")
    mobile_verified: Mapped[bool] = mapped_column(default=False)
    email: Mapped[str] = mapped_column(default="")
    language: Mapped[Language]
    push_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    expiry_reminders_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]

    @property
    def profile_complete(self) -> bool:
        return all((self.full_name, self.id_number, self.mobile, self.email))


class Identity(Base):
    __tablename__ = "identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)


class SignInNonce(Base):
    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AppleAuthorization(Base):
    """One sign-in in progress through the relay. Apple's callback sets the last two columns."""

    __tablename__ = "apple_authorizations"

    relay_state: Mapped[str] = mapped_column(primary_key=True)
    app_state: Mapped[str]
    redirect_uri: Mapped[str]
    nonce: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    apple_code: Mapped[str | None]


class AppleAccount(Base):
    """What Apple's ID token lacks: the name, and the refresh token that account deletion revokes."""

    __tablename__ = "apple_accounts"

    subject: Mapped[str] = mapped_column(primary_key=True)
    full_name: Mapped[str] = mapped_column(default="")
    refresh_token: Mapped[str | None]


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True)
    used_at: Mapped[datetime | None]


class MobileCode(Base):
    __tablename__ = "mobile_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    code_signature: Mapped[str]
    expires_at: Mapped[datetime]


class MobileAttemptCounter(Base):
    """Wrong codes per number. It outlives a resend and an account deletion, so it holds no plain number."""

    __tablename__ = "mobile_attempt_counters"

    mobile_signature: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class StaffInvitation(Base):
    __tablename__ = "staff_invitations"

    email: Mapped[str] = mapped_column(primary_key=True)
    full_name: Mapped[str]
    role: Mapped[Role]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey(Department.id))
    expires_at: Mapped[datetime]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id), doc="Set when the invitation binds.")
