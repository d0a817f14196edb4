from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from maydan.accounts.models import IdType, Role
from maydan.core.schemas import NormalizedText, Schema
from maydan.core.text import Language

ProviderName = Literal["apple", "google"]
Token = Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]+$", max_length=8192)]


class NonceResponse(Schema):
    nonce: str


class SignInRequest(Schema):
    provider: ProviderName
    id_token: Token
    nonce: Token
    language: Language


class RefreshRequest(Schema):
    refresh_token: Token


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class UserResponse(Schema):
    id: UUID
    role: Role
    department_id: UUID | None
    full_name: str
    id_type: IdType
    id_number: str
    mobile: str
    mobile_verified: bool
    email: str
    language: Language
    profile_complete: bool
    created_at: datetime


class SignInResponse(TokenPair):
    user: UserResponse


class ProfileRequest(Schema):
    full_name: NormalizedText = Field(max_length=120)
    id_type: IdType
    id_number: NormalizedText = Field(max_length=40)
    mobile: NormalizedText = Field(max_length=40)
    email: NormalizedText = Field(max_length=254)


class LanguageRequest(Schema):
    language: Language


class MobileCodeRequest(Schema):
    code: NormalizedText = Field(max_length=40)
