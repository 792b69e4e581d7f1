"""Broadcast channels between the server processes that share a database."""

import threading
from collections.abc import Iterator, Sequence
from typing import Protocol

import psycopg
from sqlalchemy import URL, text
from sqlalchemy.orm import Session

from porchlight.database import Database

POLL_INTERVAL_SECONDS = 0.2
POSTGRES_CHANNEL_NAME = "porchlight_changes"
SQLITE_MESSAGE_TTL_SECONDS = 60


class Channel(Protocol):
    # How long the publisher collects messages before it sends them together.
    batch_delay_seconds: float

    def publish_messages(self, messages: Sequence[str]) -> None:
        """Send the messages to every listener, the sender's included."""

    def receive_messages(self, stop_event: threading.Event) -> Iterator[str | None]:
        """Yield None once listening has started, then each message until `stop_event` is set."""

    def close(self) -> None: ...


class PostgresChannel:
    """LISTEN and NOTIFY."""

    batch_delay_seconds = 0.0

    def __init__(self, url: URL) -> None:
        self._libpq_url = url.set(drivername="postgresql").render_as_string(hide_password=False)
        self._database = Database(self._libpq_url)

    def publish_messages(self, messages: Sequence[str]) -> None:
        with self._database.begin_write(is_durable=False) as session:
            session.execute(
                text("SELECT pg_notify(:channel, :message)"),
                [{"channel": POSTGRES_CHANNEL_NAME, "message": message} for message in messages],
            )

    def receive_messages(self, stop_event: threading.Event) -> Iterator[str | None]:
        # The connection sends nothing after LISTEN, so only TCP keepalives detect that it is dead.
        with psycopg.connect(
            self._libpq_url,
            autocommit=True,
            connect_timeout=5,
            keepalives_idle=15,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            connection.execute(f"LISTEN {POSTGRES_CHANNEL_NAME}")
            yield None
            while not stop_event.is_set():
                for notification in connection.notifies(timeout=POLL_INTERVAL_SECONDS):
                    yield notification.payload

    def close(self) -> None:
        self._database.close()


class SqliteChannel:
    """A polled table in a file beside the database, where it does not compete with saves."""

    batch_delay_seconds = POLL_INTERVAL_SECONDS

    def __init__(self, url: URL) -> None:
        channel_url = url.set(database=f"{url.database}-changes")
        self._database = Database(channel_url.render_as_string())

    def publish_messages(self, messages: Sequence[str]) -> None:
        with self._database.begin_write(is_durable=False) as session:
            self._create_table(session)
            session.execute(
                text("DELETE FROM messages WHERE sent_at < strftime('%s') - :ttl"),
                {"ttl": SQLITE_MESSAGE_TTL_SECONDS},
            )
            session.execute(
                text("INSERT INTO messages (message, sent_at) VALUES (:message, strftime('%s'))"),
                [{"message": message} for message in messages],
            )

    def receive_messages(self, stop_event: threading.Event) -> Iterator[str | None]:
        with self._database.begin_write(is_durable=False) as session:
            self._create_table(session)
            last_id = session.scalar(text("SELECT coalesce(max(id), 0) FROM messages"))
        yield None
        while not stop_event.wait(POLL_INTERVAL_SECONDS):
            with self._database.begin_read() as session:
                rows = session.execute(
                    text("SELECT id, message FROM messages WHERE id > :last_id ORDER BY id"),
                    {"last_id": last_id},
                ).all()
            for row in rows:
                last_id = row.id
                yield row.message

    def close(self) -> None:
        self._database.close()

    @staticmethod
    def _create_table(session: Session) -> None:
        session.execute(
            text(
                "CREATE TABLE IF NOT EXISTS messages"
                " (id INTEGER PRIMARY KEY AUTOINCREMENT, message TEXT, sent_at INTEGER)"
            )
        )
