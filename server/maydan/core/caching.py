"""Conditional and cached responses for public data."""

import gzip
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from maydan.core.database import Base
from maydan.core.resources import Resources
from maydan.core.schemas import Schema


class DataRevision(Base):
    """Database triggers give `revision` a new value with each write to the tables of `name`."""

    __tablename__ = "data_revisions"

    name: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[UUID]


_SELECT_REVISION = select(DataRevision.revision).where(DataRevision.name == bindparam("name"))


@dataclass(frozen=True)
class _CacheEntry:
    revision: UUID | None
    etag: str
    json_body: bytes
    gzip_body: bytes


class ResponseCache:
    """Holds one serialized and compressed response per process. Each request checks its revision."""

    def __init__(self, revision_name: str, load_body: Callable[[AsyncSession], Awaitable[Schema]]) -> None:
        self._revision_name = revision_name
        self._load_body = load_body
        self._entry: _CacheEntry | None = None

    async def get_response(self, request: Request, resources: Resources) -> Response:
        entry = await self._get_entry(resources)
        if "gzip" not in request.headers.get("Accept-Encoding", ""):
            return _create_response(request, entry.etag, entry.json_body)
        return _create_response(request, entry.etag, entry.gzip_body, is_compressed=True)

    async def _get_entry(self, resources: Resources) -> _CacheEntry:
        async with resources.autocommit_engine.connect() as connection:
            revision = await connection.scalar(_SELECT_REVISION, {"name": self._revision_name})
        if self._entry is None or revision is None or self._entry.revision != revision:
            async with resources.session_factory() as session:
                body = (await self._load_body(session)).model_dump_json().encode()
            self._entry = _CacheEntry(revision, _create_etag(body), body, gzip.compress(body))
        return self._entry


def create_conditional_response(request: Request, body: Schema) -> Response:
    """Respond with 304 if `If-None-Match` equals the ETag of `body`."""
    json_body = body.model_dump_json().encode()
    return _create_response(request, _create_etag(json_body), json_body)


def _create_etag(json_body: bytes) -> str:
    return f'W/"{hashlib.sha256(json_body).hexdigest()[:32]}"'


def _create_response(request: Request, etag: str, body: bytes, *, is_compressed: bool = False) -> Response:
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    if request.headers.get("If-None-Match") == etag:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if is_compressed:
        headers |= {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(body, media_type="application/json", headers=headers)
