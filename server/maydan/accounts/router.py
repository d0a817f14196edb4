from http import HTTPStatus

from fastapi import APIRouter

from maydan.accounts import mobile_verification, profile, sessions, sign_in
from maydan.accounts.dependencies import AuthSessionId, CurrentApplicant, CurrentUser
from maydan.accounts.rate_limits import LIMIT_REFRESHES, LIMIT_SIGN_INS, LIMIT_WRITES
from maydan.accounts.schemas import (
    LanguageRequest,
    MobileCodeRequest,
    NonceResponse,
    ProfileRequest,
    RefreshRequest,
    SignInRequest,
    SignInResponse,
    TokenPair,
    UserResponse,
)
from maydan.core.dependencies import AppResources, ClientAddress, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/nonce", dependencies=[LIMIT_SIGN_INS])
async def create_nonce(session: DatabaseSession) -> NonceResponse:
    return NonceResponse(nonce=sign_in.create_nonce(session))


@router.post("/auth/session")
async def create_session(
    session: DatabaseSession, resources: AppResources, body: SignInRequest
) -> SignInResponse:
    return await sign_in.sign_in_user(session, resources, body)


@router.post("/auth/refresh", dependencies=[LIMIT_REFRESHES])
async def refresh_session(
    session: DatabaseSession, resources: AppResources, body: RefreshRequest
) -> TokenPair:
    return await sessions.rotate_refresh_token(session, resources.settings, body.refresh_token)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(session: DatabaseSession, auth_session_id: AuthSessionId) -> None:
    await sessions.revoke_auth_session(session, auth_session_id)


@router.get("/me")
async def get_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.put("/me/profile", dependencies=[LIMIT_WRITES])
async def update_profile(
    session: DatabaseSession, resources: AppResources, user: CurrentApplicant, body: ProfileRequest
) -> UserResponse:
    return UserResponse.model_validate(await profile.update_profile(session, resources.settings, user, body))


@router.put("/me/language", dependencies=[LIMIT_WRITES])
async def update_language(user: CurrentUser, body: LanguageRequest) -> UserResponse:
    user.language = body.language
    return UserResponse.model_validate(user)


@router.post("/me/mobile/code", status_code=HTTPStatus.NO_CONTENT, dependencies=[LIMIT_WRITES])
async def send_mobile_code(
    session: DatabaseSession, resources: AppResources, user: CurrentApplicant, client_address: ClientAddress
) -> None:
    await mobile_verification.send_mobile_code(session, resources, user, client_address)


@router.post("/me/mobile/verify", dependencies=[LIMIT_WRITES])
async def verify_mobile_code(
    session: DatabaseSession, resources: AppResources, user: CurrentApplicant, body: MobileCodeRequest
) -> UserResponse:
    verified_user = await mobile_verification.verify_mobile_code(session, resources.settings, user, body.code)
    return UserResponse.model_validate(verified_user)
