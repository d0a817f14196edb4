"""The HTTP API. Serve it with `uvicorn --factory maydan.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from maydan.accounts.router import router as accounts_router
from maydan.applications.documents_router import router as documents_router
from maydan.applications.router import router as applications_router
from maydan.catalogue.router import router as catalogue_router
from maydan.core.error_responses import ErrorResponse, register_error_handlers
from maydan.core.middleware import BodyLimitMiddleware, CorrelationIdMiddleware
from maydan.core.resources import open_resources
from maydan.licences.router import router as licences_router
from maydan.licences.verification_router import router as verification_router
from maydan.memberships.router import router as memberships_router
from maydan.notifications.router import router as notifications_router
from maydan.payments.router import router as payments_router
from maydan.review.router import router as review_router
from maydan.settings import Settings

ROUTERS = (
    catalogue_router,
    accounts_router,
    notifications_router,
    licences_router,
    verification_router,
    memberships_router,
    applications_router,
    documents_router,
    payments_router,
    review_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with open_resources(Settings()) as resources:
        app.state.resources = resources
        yield


def create_app() -> FastAPI:
    error_content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}
    app = FastAPI(
        title="Maydan API",
        version=version("maydan"),
        lifespan=manage_resources,
        responses={
            "4XX": {"model": ErrorResponse, "content": error_content, "description": "Request refused"},
            "5XX": {"model": ErrorResponse, "content": error_content, "description": "Server error"},
        },
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
