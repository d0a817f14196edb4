import ssl
from unittest.mock import Mock

import pytest
from aiosmtplib import SMTPConnectError

from maydan.core.delivery import DeliveryError
from maydan.core.email import Email, send_email
from maydan.core.text import Language
from maydan.settings import SmtpSettings


async def test_connection_error_names_only_the_type_of_its_cause(monkeypatch):
    connect_error = SMTPConnectError("Error upgrading connection to TLS")
    connect_error.__cause__ = ssl.SSLCertVerificationError("self-signed certificate")
    monkeypatch.setattr("aiosmtplib.send", Mock(side_effect=connect_error))
    settings = SmtpSettings(host="127.0.0.1", sender="no-reply@maydan.example")
    with pytest.raises(DeliveryError, match=r"SMTPConnectError caused by SSLCertVerificationError$"):
        await send_email(settings, "user@example.com", Email("Subject", Language.ENGLISH, "Text", "Text"))
