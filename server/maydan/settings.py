"""Settings, read from environment variables. A missing required setting stops start-up and is named."""

import inspect
import json
from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

import asyncpg
from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict, SettingsError
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

_MAX_PORT = 65535
# SQLAlchemy consumes the last one, and passes the rest of the query to `asyncpg.connect`.
_DATABASE_URL_PARAMETERS = {
    *inspect.signature(asyncpg.connect).parameters,
    "sslmode",
    "prepared_statement_cache_size",
}


def _parse_json_list(value: object) -> object:
    with suppress(json.JSONDecodeError):
        value = json.loads(value) if isinstance(value, str) else value
    if not isinstance(value, list):
        raise ValueError('must be a JSON list, such as ["a","b"] or [1,2]')
    return value


def _describe_error(error: ErrorDetails) -> str:
    variable_name = "__".join(map(str, error["loc"])).upper()
    message = "unknown variable" if error["type"] == "extra_forbidden" else error["msg"]
    return f"  {variable_name}: {message.removeprefix('Value error, ')}"


Item = TypeVar("Item")
# The decoder of pydantic-settings would name only the group in its error.
JsonList = Annotated[list[Item], NoDecode, BeforeValidator(_parse_json_list)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class SettingsGroup(BaseModel):
    """The variables that share a prefix, such as `SMTP__`."""

    model_config = ConfigDict(extra="forbid")


class IdentityProviderSettings(SettingsGroup):
    client_ids: JsonList[str] = Field(min_length=1)
    issuers: JsonList[str]
    jwks_url: str


class GoogleSettings(IdentityProviderSettings):
    issuers: JsonList[str] = ["https://accounts.google.com", "accounts.google.com"]
    jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class AppleSettings(IdentityProviderSettings):
    issuers: JsonList[str] = ["https://appleid.apple.com"]
    jwks_url: str = "https://appleid.apple.com/auth/keys"
    auth_url: BaseUrl = "https://appleid.apple.com/auth"
    team_id: str
    key_id: str
    private_key: SecretStr = Field(description="The content of the .p8 file.")
    app_redirect_urls: JsonList[str] = ["qa.maydan.app:/oauth2redirect"]

    @field_validator("private_key")
    @classmethod
    def validate_private_key(cls, private_key: SecretStr) -> SecretStr:
        with suppress(JoseError, TypeError, ValueError):
            key = ECKey.import_key(private_key.get_secret_value())
            if key.is_private and key.curve_name == "P-256":
                return private_key
        raise ValueError("must be the content of the .p8 file (a P-256 private key in PEM), not its path")

    @property
    def services_id(self) -> str:
        return self.client_ids[0]


class SmtpSettings(SettingsGroup):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class SmsSettings(SettingsGroup):
    url: BaseUrl
    username: str
    password: SecretStr
    sender: str = "Maydan"
    country_codes: JsonList[int] = [974]


class GatewaySettings(SettingsGroup):
    url: BaseUrl
    secret: SecretStr = Field(min_length=32)


class MinistrySettings(SettingsGroup):
    texts_file: Path | None = None
    phone: str | None = None
    email: str | None = None
    website: BaseUrl | None = None
    address_ar: str | None = None
    address_en: str | None = None
    hours_ar: str | None = None
    hours_en: str | None = None


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError:  # Its message can quote a part of the password.
            raise ValueError("must have the form postgresql://user:password@host:port/name") from None
        if not 0 <= (url.port or 0) <= _MAX_PORT:
            raise ValueError(f"port must be between 0 and {_MAX_PORT}")
        if unsupported_names := sorted(url.query.keys() - _DATABASE_URL_PARAMETERS):
            raise ValueError(
                f"unsupported parameters: {', '.join(unsupported_names)}; "
                "name certificate files with PGSSLROOTCERT, PGSSLCERT and PGSSLKEY"
            )
        return database_url

    @classmethod
    def load(cls) -> Self:
        """Read the environment, or exit with a message that names each missing or invalid variable."""
        try:
            return cls()
        except SettingsError as error:
            raise SystemExit(f"Invalid settings: {error}") from None
        except ValidationError as error:
            lines = map(_describe_error, error.errors())
            raise SystemExit("\n".join(["Missing or invalid environment variables:", *lines])) from None

    @property
    def async_database_url(self) -> URL:
        url = make_url(self.database_url)
        # asyncpg's name for libpq's `sslmode` is `ssl`.
        query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
        return url.set(drivername="postgresql+asyncpg", query=query)


class Settings(DatabaseSettings):
    public_url: BaseUrl
    secret_key: SecretStr = Field(min_length=32)
    celery_broker_url: str
    storage_url: str
    database_pool_size: int = Field(default=10, ge=1)
    google: GoogleSettings
    apple: AppleSettings
    smtp: SmtpSettings
    sms: SmsSettings
    payment_gateway: GatewaySettings
    push_gateway: GatewaySettings | None = None
    ministry: MinistrySettings = MinistrySettings()

    @field_validator("storage_url")
    @classmethod
    def validate_storage_url(cls, storage_url: str) -> str:
        """A relative path would name another directory in each process's working directory."""
        if "://" not in storage_url and not Path(storage_url).is_absolute():
            raise ValueError("must be an absolute directory or s3://bucket/prefix")
        return storage_url

    @model_validator(mode="before")
    @classmethod
    def add_absent_groups(cls, values: dict[str, object]) -> dict[str, object]:
        """Validate an absent group as an empty one, so that the error names each required variable."""
        return {name: {} for name in ("google", "apple", "smtp", "sms", "payment_gateway")} | values
