"""File storage at `STORAGE_URL`. This module is the typed boundary around fsspec."""

import shutil
from collections.abc import AsyncIterator, Iterator
from typing import BinaryIO
from uuid import uuid4

import fsspec
from anyio import to_thread

_CHUNK_BYTES = 256 * 1024


class FileStorage:
    def __init__(self, storage_url: str) -> None:
        self._storage_url = storage_url.rstrip("/")
        # Other processes write to the store, so a cached listing would be stale.
        self._file_system, self._root = fsspec.url_to_fs(self._storage_url, use_listings_cache=False)

    async def store_file(self, prefix: str, source: BinaryIO) -> str:
        """Copy `source` to a generated key in one of 256 directories under `prefix`, and return that key."""
        file_name = str(uuid4())
        storage_key = f"{prefix}/{file_name[:2]}/{file_name}"
        await to_thread.run_sync(self._write_file, storage_key, source)
        return storage_key

    def read_chunks(self, storage_key: str) -> Iterator[bytes]:
        """Yield the file's content. The iterator blocks; `StreamingResponse` runs it on a thread."""
        with self._file_system.open(f"{self._root}/{storage_key}", "rb") as source:
            while chunk := source.read(_CHUNK_BYTES):
                yield chunk

    async def delete_file(self, storage_key: str) -> None:
        await to_thread.run_sync(self._file_system.rm_file, f"{self._root}/{storage_key}")

    async def list_key_batches(self, prefix: str) -> AsyncIterator[list[str]]:
        """Yield the keys under `prefix`, one directory at a time."""
        directories = self._file_system.walk(f"{self._root}/{prefix}", on_error="omit")
        while entry := await to_thread.run_sync(lambda: next(directories, None)):
            path, _, file_names = entry
            yield [f"{path.removeprefix(f'{self._root}/')}/{file_name}" for file_name in file_names]

    def _write_file(self, storage_key: str, source: BinaryIO) -> None:
        source.seek(0)
        with fsspec.open(f"{self._storage_url}/{storage_key}", "wb") as destination:
            shutil.copyfileobj(source, destination, _CHUNK_BYTES)
