"""Exposes loopback ports on another address: `python -m dev.port_forwarder HOST PORT...`."""

import asyncio
import sys
from contextlib import closing, suppress
from functools import partial


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with closing(writer), suppress(ConnectionError):
        while chunk := await reader.read(64 * 1024):
            writer.write(chunk)
            await writer.drain()


async def forward_connection(port: int, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with closing(writer), suppress(ConnectionError):
        upstream_reader, upstream_writer = await asyncio.open_connection("127.0.0.1", port)
        await asyncio.gather(copy_stream(reader, upstream_writer), copy_stream(upstream_reader, writer))


async def forward_ports(host: str, ports: list[int]) -> None:
    servers = [await asyncio.start_server(partial(forward_connection, port), host, port) for port in ports]
    await asyncio.gather(*(server.serve_forever() for server in servers))


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(forward_ports(sys.argv[1], [int(port) for port in sys.argv[2:]]))
