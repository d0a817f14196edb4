"""One HTTP application that hosts every fake. It also runs the SMTP server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.controller import Controller
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import apple, google, identity_provider, mailbox, payment_gateway, push_gateway
from maydan.settings import Settings


@asynccontextmanager
async def run_smtp_server(_app: FastAPI) -> AsyncIterator[None]:
    settings = Settings().smtp
    controller = Controller(mailbox.SmtpHandler(), hostname=settings.host, port=settings.port)
    controller.start()
    yield
    controller.stop()


def create_app() -> FastAPI:
    app = FastAPI(lifespan=run_smtp_server, openapi_url=None)
    # The browser preview calls the identity provider's token endpoint.
    app.add_middleware(CORSMiddleware, allow_origin_regex=r"http://(localhost|127\.0\.0\.1):[0-9]+")
    app.add_exception_handler(identity_provider.OAuthError, identity_provider.handle_oauth_error)
    for module in (identity_provider, apple, google, mailbox, payment_gateway, push_gateway):
        app.include_router(module.router)
    return app
