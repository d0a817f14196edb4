"""File storage at `STORAGE_URL`. This module is the typed boundary around fsspec."""

import shutil
from collections.abc import Iterator
from typing import BinaryIO
from uuid import uuid4

import fsspec
from anyio import to_thread

_CHUNK_BYTES = 256 * 1024


class FileStorage:
    def __init__(self, storage_url: str) -> None:
        self._storage_url = storage_url.rstrip("/")

    async def store_file(self, prefix: str, source: BinaryIO) -> str:
        """Copy `source` to a generated key under `prefix` and return that key."""
        storage_key = f"{prefix}/{uuid4()}"
        await to_thread.run_sync(self._write_file, storage_key, source)
        return storage_key

    def read_chunks(self, storage_key: str) -> Iterator[bytes]:
        """Yield the file's content. The iterator blocks; `StreamingResponse` runs it on a thread."""
        with fsspec.open(f"{self._storage_url}/{storage_key}", "rb") as source:
            while chunk := source.read(_CHUNK_BYTES):
                yield chunk

    async def delete_file(self, storage_key: str) -> None:
        file_system, path = fsspec.url_to_fs(f"{self._storage_url}/{storage_key}")
        await to_thread.run_sync(file_system.rm_file, path)

    def _write_file(self, storage_key: str, source: BinaryIO) -> None:
        source.seek(0)
        with fsspec.open(f"{self._storage_url}/{storage_key}", "wb") as destination:
            shutil.copyfileobj(source, destination, _CHUNK_BYTES)
