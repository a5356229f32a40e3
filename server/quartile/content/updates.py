"""Follows the content version across server processes, through PostgreSQL's LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator

import psycopg

from quartile.database import build_connection_parameters
from quartile.errors import summarize_error

logger = logging.getLogger(__name__)

NOTIFICATION_CHANNEL = "content_published"
LISTENER_APPLICATION_NAME = "quartile-content-listener"
RECONNECT_DELAY_SECONDS = 1
# The version is also read at this interval, which detects a connection that closed silently.
HEALTH_CHECK_INTERVAL_SECONDS = 30


class ContentVersionListener:
    """Serves any number of subscribers from one database connection."""

    def __init__(self, database_url: str) -> None:
        self._connection_parameters = {
            **build_connection_parameters(database_url),
            "application_name": LISTENER_APPLICATION_NAME,
        }
        self._version: int | None = None
        self._version_changed = asyncio.Event()

    async def iterate_versions(self) -> AsyncIterator[int]:
        """Yield the current version once it is known, and then each new one."""
        while True:
            version_changed = self._version_changed
            if self._version is not None:
                yield self._version
            await version_changed.wait()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                logger.warning("Content listener disconnected: %s", summarize_error(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            autocommit=True, **self._connection_parameters
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            while True:
                # Reading after LISTEN covers the publishes made while there was no connection.
                cursor = await connection.execute("SELECT content_version FROM content_meta")
                row = await cursor.fetchone()
                self._set_version(row[0] if row else 0)
                async for _ in connection.notifies(
                    timeout=HEALTH_CHECK_INTERVAL_SECONDS, stop_after=1
                ):
                    pass

    def _set_version(self, version: int) -> None:
        if version != self._version:
            self._version = version
            self._version_changed.set()
            self._version_changed = asyncio.Event()
