"""The settings that point the server at the local fakes."""

import os
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/maydan"
GATEWAY_SECRET = "development-gateway-secret-0123456789"
CLIENT_ID = "maydan-development"


@dataclass(frozen=True)
class Ports:
    api: int
    fakes: int
    smtp: int


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL`, or the local default, with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def create_environment(database_url: str, ports: Ports, storage_directory: Path) -> dict[str, str]:
    fakes_url = f"http://localhost:{ports.fakes}"
    broker_url = make_url(database_url).set(drivername="sqla+postgresql+psycopg")
    environment = {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": f"http://localhost:{ports.api}",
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
    }
    for provider in ("apple", "google"):
        issuer = f"{fakes_url}/identity/{provider}"
        environment |= {
            f"{provider.upper()}__CLIENT_IDS": f'["{CLIENT_ID}"]',
            f"{provider.upper()}__ISSUERS": f'["{issuer}"]',
            f"{provider.upper()}__JWKS_URL": f"{issuer}/jwks",
        }
    return environment
