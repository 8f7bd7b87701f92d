"""A loopback proxy that makes PostgreSQL look stopped, without stopping the developer's server."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url


class PostgresProxy:
    def __init__(self, engine, database_url):
        with engine.connect() as connection:
            info = connection.connection.driver_connection.info
            self._target_host, self._target_port = info.host, info.port
        self._database_url = database_url
        self._port = 0
        self._connections = []

    @property
    def url(self):
        url = make_url(self._database_url).set(host="127.0.0.1", port=self._port, query={})
        return url.render_as_string(hide_password=False)

    async def start(self):
        self._listener = await asyncio.start_server(self._serve_connection, "127.0.0.1", self._port)
        self._port = self._listener.sockets[0].getsockname()[1]

    async def stop(self):
        """Refuses new connections and cuts the open ones."""
        self._listener.close()
        for writer, _ in self._connections:
            writer.transport.abort()
        await asyncio.gather(*(task for _, task in self._connections))

    async def _serve_connection(self, reader, writer):
        self._connections.append((writer, asyncio.current_task()))
        upstream_reader, upstream_writer = await self._connect_to_target()
        await asyncio.gather(
            forward_bytes(reader, upstream_writer), forward_bytes(upstream_reader, writer)
        )

    def _connect_to_target(self):
        if self._target_host.startswith("/"):
            return asyncio.open_unix_connection(f"{self._target_host}/.s.PGSQL.{self._target_port}")
        return asyncio.open_connection(self._target_host, self._target_port)


async def forward_bytes(reader, writer):
    with suppress(ConnectionError):  # `stop` aborts connections.
        while data := await reader.read(2**16):
            writer.write(data)
    writer.close()
