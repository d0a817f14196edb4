"""The HTTP API. Serve it with `maydan serve`."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from maydan.account_deletion.router import router as account_deletion_router
from maydan.accounts.apple_router import router as apple_router
from maydan.accounts.router import router as accounts_router
from maydan.applications.documents_router import router as documents_router
from maydan.applications.licences_router import router as licences_router
from maydan.applications.router import router as applications_router
from maydan.catalogue.router import router as catalogue_router
from maydan.content.editor_router import router as editor_router
from maydan.content.ministry import load_ministry
from maydan.content.router import router as content_router
from maydan.core.body_limits import BodyLimitMiddleware
from maydan.core.changes import open_change_listener
from maydan.core.correlation import CorrelationIdMiddleware
from maydan.core.downloads import PDF_MEDIA_TYPE
from maydan.core.error_responses import ErrorResponse, register_error_handlers
from maydan.core.logs import AccessLogMiddleware
from maydan.core.resources import open_resources
from maydan.licences.router import router as licence_pdf_router
from maydan.licences.verification_router import router as verification_router
from maydan.memberships.router import router as memberships_router
from maydan.notifications.live_router import router as live_router
from maydan.notifications.router import router as notifications_router
from maydan.operations.router import router as operations_router
from maydan.payments.router import router as payments_router
from maydan.review.router import router as review_router
from maydan.settings import Settings

# How long the event loop waits for the GIL while a thread inspects an uploaded PDF. The default is 5 ms.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005
# Routers are matched in this order, so the most frequently used come first.
ROUTERS = (
    applications_router,
    review_router,
    catalogue_router,
    content_router,
    accounts_router,
    apple_router,
    editor_router,
    notifications_router,
    live_router,
    licences_router,
    licence_pdf_router,
    verification_router,
    memberships_router,
    documents_router,
    payments_router,
    account_deletion_router,
    operations_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings = Settings()
    app.state.ministry = load_ministry(settings.ministry)
    async with open_resources(settings) as resources, open_change_listener(settings) as change_listener:
        app.state.change_listener = change_listener
        app.state.resources = resources
        sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
        gc.freeze()  # Full collections then skip the imported modules, and no longer pause requests.
        yield


def create_app() -> FastAPI:
    app = FastAPI(
        title="Maydan API",
        version=version("maydan"),
        lifespan=manage_resources,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Request refused"},
            "5XX": {"model": ErrorResponse, "description": "Server error"},
        },
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    compressed_types = (*DEFAULT_EXCLUDED_CONTENT_TYPES, PDF_MEDIA_TYPE)
    app.add_middleware(
        GZipMiddleware, minimum_size=4096, compresslevel=4, exclude_content_types=compressed_types
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
