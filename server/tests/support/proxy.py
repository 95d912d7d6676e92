"""A TCP proxy to PostgreSQL that a test can break, so that the database itself is left alone."""

import asyncio
import contextlib

import psycopg
from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._host, self._port = connection.info.host, connection.info.port
        self._database_url = database_url
        self._writers = set()
        self.is_refusing = False
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()

    @contextlib.asynccontextmanager
    async def serve(self):
        """Yield the database's URL through the proxy."""
        async with await asyncio.start_server(self._handle_client, "127.0.0.1", 0) as server:
            url = make_url(self._database_url).difference_update_query(["host", "port"])
            url = url.set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
            yield url.render_as_string(hide_password=False)
            self.drop_connections()

    def drop_connections(self):
        for writer in self._writers:
            writer.transport.abort()
        self._writers.clear()

    async def _handle_client(self, client_reader, client_writer):
        if self.is_refusing:
            client_writer.close()
            return
        if self._host.startswith("/"):
            connecting = asyncio.open_unix_connection(f"{self._host}/.s.PGSQL.{self._port}")
        else:
            connecting = asyncio.open_connection(self._host, self._port)
        database_reader, database_writer = await connecting
        self._writers |= {client_writer, database_writer}
        await asyncio.gather(
            self._forward_bytes(client_reader, database_writer),
            self._forward_bytes(database_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with contextlib.suppress(ConnectionError), contextlib.closing(writer):
            while chunk := await reader.read(65_536):
                await self.is_forwarding.wait()
                writer.write(chunk)
