"""Settings, read from environment variables. A missing required setting stops start-up and is named."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, BaseModel, Field, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError
from sqlalchemy import URL, make_url

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class IdentityProviderSettings(BaseModel):
    client_ids: list[str] = Field(min_length=1)
    issuers: list[str]
    jwks_url: str


class GoogleSettings(IdentityProviderSettings):
    issuers: list[str] = ["https://accounts.google.com", "accounts.google.com"]
    jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class AppleSettings(IdentityProviderSettings):
    issuers: list[str] = ["https://appleid.apple.com"]
    jwks_url: str = "https://appleid.apple.com/auth/keys"
    auth_url: BaseUrl = "https://appleid.apple.com/auth"
    team_id: str
    key_id: str
    private_key: SecretStr = Field(description="The content of the .p8 file.")
    app_redirect_urls: list[str] = ["qa.maydan.app:/oauth2redirect"]

    @property
    def services_id(self) -> str:
        return self.client_ids[0]


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class SmsSettings(BaseModel):
    url: BaseUrl
    username: str
    password: SecretStr
    sender: str = "Maydan"
    country_codes: list[int] = [974]


class GatewaySettings(BaseModel):
    url: BaseUrl
    secret: SecretStr = Field(min_length=32)


class MinistrySettings(BaseModel):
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

    @classmethod
    def load(cls) -> Self:
        """Read the environment, or exit with a message that names each missing or invalid variable."""
        try:
            return cls()
        except SettingsError as error:
            raise SystemExit(f"Invalid settings: {error}") from None
        except ValidationError as error:
            lines = [
                f"  {'__'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()
            ]
            raise SystemExit("\n".join(["Missing or invalid environment variables:", *lines])) from None

    @property
    def async_database_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+asyncpg")


class Settings(DatabaseSettings):
    public_url: BaseUrl
    secret_key: SecretStr = Field(min_length=32)
    celery_broker_url: str
    storage_url: str = Field(min_length=1)
    database_pool_size: int = Field(default=10, ge=1)
    google: GoogleSettings
    apple: AppleSettings
    smtp: SmtpSettings
    sms: SmsSettings
    payment_gateway: GatewaySettings
    push_gateway: GatewaySettings | None = None
    ministry: MinistrySettings = MinistrySettings()

    @model_validator(mode="before")
    @classmethod
    def add_absent_groups(cls, values: dict[str, object]) -> dict[str, object]:
        """Validate an absent group as an empty one, so that the error names each required variable."""
        return {name: {} for name in ("google", "apple", "smtp", "sms", "payment_gateway")} | values
