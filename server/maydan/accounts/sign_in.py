"""Exchanges a provider's ID token for a session."""

import secrets
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.id_tokens import VerifiedIdentity, verify_id_token
from maydan.accounts.locking import lock_account
from maydan.accounts.models import AppleAccount, Identity, SignInNonce, User
from maydan.accounts.schemas import SignInRequest, SignInResponse, UserResponse
from maydan.accounts.sessions import create_auth_session
from maydan.accounts.staff import bind_invitation
from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError
from maydan.core.resources import Resources
from maydan.core.text import Language

NONCE_LIFETIME = timedelta(minutes=15)


def create_nonce(session: AsyncSession) -> str:
    nonce = SignInNonce(value=secrets.token_urlsafe(32), expires_at=get_now() + NONCE_LIFETIME)
    session.add(nonce)
    return nonce.value


async def sign_in_user(session: AsyncSession, resources: Resources, request: SignInRequest) -> SignInResponse:
    settings = resources.settings
    provider = settings.apple if request.provider == "apple" else settings.google
    identity = await verify_id_token(resources.http_client, provider, request.id_token, request.nonce)
    await _consume_nonce(session, request.nonce)
    if request.provider == "apple" and (apple_account := await session.get(AppleAccount, identity.subject)):
        identity = replace(identity, full_name=apple_account.full_name)
    user = await _get_or_create_user(session, identity, request.language)
    await lock_account(session, user)
    user.language = request.language
    if identity.verified_email is not None:
        await bind_invitation(session, user, identity.verified_email)
    tokens = await create_auth_session(session, settings, user)
    return SignInResponse(**dict(tokens), user=UserResponse.model_validate(user))


async def _consume_nonce(session: AsyncSession, nonce: str) -> None:
    expires_at = await session.scalar(
        delete(SignInNonce).where(SignInNonce.value == nonce).returning(SignInNonce.expires_at)
    )
    if expires_at is None or expires_at <= get_now():
        raise UnauthorizedError("invalid_id_token", "nonce is unknown, used or expired")


async def _get_or_create_user(session: AsyncSession, identity: VerifiedIdentity, language: Language) -> User:
    # The advisory lock makes two concurrent first sign-ins create one account.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(identity.subject))))
    stored_identity = await session.get(Identity, (identity.issuer, identity.subject))
    if stored_identity is not None:
        return await session.get_one(User, stored_identity.user_id)
    user = User(full_name=identity.full_name, email=identity.verified_email or "", language=language)
    session.add(user)
    await session.flush()
    session.add(Identity(issuer=identity.issuer, subject=identity.subject, user_id=user.id))
    return user
