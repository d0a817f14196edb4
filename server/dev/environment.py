"""The settings that point the server at the local fakes."""

import json
import os
from dataclasses import dataclass
from pathlib import Path

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import make_url

STATE_DIRECTORY = Path(__file__).parent.parent / ".state"
DEFAULT_DATABASE_URL = "postgresql://localhost/maydan"
GATEWAY_SECRET = "development-gateway-secret-0123456789"
CLIENT_ID = "maydan-development"
DEFAULT_PREVIEW_PORT = 5173
APPLE_TEAM_ID = "DEVTEAM000"
APPLE_KEY_ID = "DEVKEY0000"
# Derived from a constant, so that the API's process and the fakes' process hold the same key.
APPLE_PRIVATE_KEY = (
    ec.derive_private_key(int.from_bytes(CLIENT_ID.encode()), ec.SECP256R1())
    .private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    .decode()
)


@dataclass(frozen=True)
class Ports:
    api: int
    fakes: int
    smtp: int


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL`, or the local default, with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def get_public_host() -> str:
    """Return `DEV_HOST`, the address at which a physical phone reaches this computer, or localhost."""
    return os.environ.get("DEV_HOST") or "localhost"


def create_environment(database_url: str, ports: Ports, storage_directory: Path) -> dict[str, str]:
    fakes_url = f"http://{get_public_host()}:{ports.fakes}"
    broker_url = make_url(database_url).set(drivername="sqla+postgresql+psycopg")
    preview_port = os.environ.get("PREVIEW_PORT", DEFAULT_PREVIEW_PORT)
    redirect_urls = ["qa.maydan.app:/oauth2redirect", f"http://localhost:{preview_port}/redirect.html"]
    environment = {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": f"http://{get_public_host()}:{ports.api}",
        "SECRET_KEY": "development-secret-key-0123456789abcdef",
        "CELERY_BROKER_URL": broker_url.render_as_string(hide_password=False),
        "STORAGE_URL": str(storage_directory),
        "SMTP__HOST": "127.0.0.1",
        "SMTP__PORT": str(ports.smtp),
        "SMTP__SECURITY": "none",
        "SMTP__SENDER": "Maydan <no-reply@maydan.example>",
        "SMS__URL": f"{fakes_url}/cgi-bin/sendsms",
        "SMS__USERNAME": "maydan",
        "SMS__PASSWORD": "development",
        "PAYMENT_GATEWAY__URL": f"{fakes_url}/gateway",
        "PAYMENT_GATEWAY__SECRET": GATEWAY_SECRET,
        "PUSH_GATEWAY__URL": f"{fakes_url}/push",
        "PUSH_GATEWAY__SECRET": GATEWAY_SECRET,
        "APPLE__AUTH_URL": f"{fakes_url}/identity/apple",
        "APPLE__TEAM_ID": APPLE_TEAM_ID,
        "APPLE__KEY_ID": APPLE_KEY_ID,
        "APPLE__PRIVATE_KEY": APPLE_PRIVATE_KEY,
        "APPLE__APP_REDIRECT_URLS": json.dumps(redirect_urls),
        "MINISTRY__PHONE": "+974 0000 0000",
        "MINISTRY__EMAIL": "info@maydan.example",
        "MINISTRY__WEBSITE": "https://maydan.example",
        "MINISTRY__ADDRESS_AR": "الخليج الغربي، الدوحة، قطر",
        "MINISTRY__ADDRESS_EN": "West Bay, Doha, Qatar",
        "MINISTRY__HOURS_AR": "من الأحد إلى الخميس، من 7 صباحًا إلى 2 ظهرًا",
        "MINISTRY__HOURS_EN": "Sunday to Thursday, 7 am to 2 pm",
    }
    for provider in ("apple", "google"):
        issuer = f"{fakes_url}/identity/{provider}"
        environment |= {
            f"{provider.upper()}__CLIENT_IDS": f'["{CLIENT_ID}"]',
            f"{provider.upper()}__ISSUERS": f'["{issuer}"]',
            f"{provider.upper()}__JWKS_URL": f"{issuer}/jwks",
        }
    return environment
