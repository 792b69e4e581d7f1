"""A notifier that also wakes the streams of other server processes."""

import logging
import queue
import threading
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

from anyio import to_thread

from porchlight.changes.channels import Channel, PostgresChannel, SqliteChannel
from porchlight.changes.notifier import InProcessKioskNotifier, KioskNotifier
from porchlight.database import parse_database_url

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 1
THREAD_JOIN_TIMEOUT_SECONDS = 2


def create_kiosk_notifier(database_url: str) -> KioskNotifier:
    url = parse_database_url(database_url)
    is_sqlite = url.get_backend_name() == "sqlite"
    return RelayKioskNotifier(SqliteChannel(url) if is_sqlite else PostgresChannel(url))


class RelayKioskNotifier:
    """Wakes local streams at once and uses `channel` from background threads.

    A save therefore neither waits for the channel nor fails with it.
    """

    def __init__(self, channel: Channel) -> None:
        self._channel = channel
        self._local_notifier = InProcessKioskNotifier()
        self._sender_id = uuid4().hex
        # None ends the publisher thread.
        self._outgoing_ids: queue.SimpleQueue[UUID | None] = queue.SimpleQueue()
        self._stop_event = threading.Event()
        self.subscribe = self._local_notifier.subscribe
        self.has_subscribers = self._local_notifier.has_subscribers

    def notify_kiosk(self, property_id: UUID) -> None:
        self._local_notifier.notify_kiosk(property_id)
        self._outgoing_ids.put(property_id)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        self._stop_event.clear()
        threads = [
            threading.Thread(target=self._publish_changes, name="change-publisher", daemon=True),
            threading.Thread(target=self._receive_changes, name="change-listener", daemon=True),
        ]
        async with self._local_notifier.run():
            for thread in threads:
                thread.start()
            try:
                yield
            finally:
                self._stop_event.set()
                self._outgoing_ids.put(None)
                for thread in threads:
                    await to_thread.run_sync(thread.join, THREAD_JOIN_TIMEOUT_SECONDS)
                self._channel.close()

    def _publish_changes(self) -> None:
        while True:
            batch = {self._outgoing_ids.get()}
            self._stop_event.wait(self._channel.batch_delay_seconds)
            while not self._outgoing_ids.empty():
                batch.add(self._outgoing_ids.get())
            messages = [f"{self._sender_id} {property_id}" for property_id in batch - {None}]
            if messages:
                self._publish_with_retry(messages)
            if None in batch:
                return

    def _publish_with_retry(self, messages: list[str]) -> None:
        while True:
            try:
                self._channel.publish_messages(messages)
                return
            except Exception:
                logger.exception("Publishing %d changes failed", len(messages))
                if self._stop_event.wait(RETRY_DELAY_SECONDS):
                    return

    def _receive_changes(self) -> None:
        while not self._stop_event.is_set():
            try:
                for message in self._channel.receive_messages(self._stop_event):
                    self._handle_message(message)
            except Exception:
                logger.exception("Listening for changes failed")
                self._stop_event.wait(RETRY_DELAY_SECONDS)

    def _handle_message(self, message: str | None) -> None:
        if message is None:
            # Any property may have changed while this process was not listening.
            self._local_notifier.notify_all_kiosks()
            return
        sender_id, property_id = message.split()
        if sender_id != self._sender_id:
            self._local_notifier.notify_kiosk(UUID(property_id))
