"""Connections and transactions on SQLite and PostgreSQL."""

import sqlite3
import threading
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from typing import Any

from sqlalchemy import URL, Engine, QueuePool, create_engine, event, make_url
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from porchlight.models import Base

POOL_SIZE = 10
POOL_OVERFLOW = 10
SQLITE_BUSY_TIMEOUT_SECONDS = 15


def parse_database_url(database_url: str) -> URL:
    """Return the URL with the installed driver, so that a plain `postgresql://` URL works."""
    url = make_url(database_url)
    if url.drivername in {"postgres", "postgresql"}:
        return url.set(drivername="postgresql+psycopg")
    return url


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    # `Database` emits BEGIN itself. The driver would omit it before a SELECT.
    connection.isolation_level = None
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")


def _create_database_engine(url: URL) -> Engine:
    options: dict[str, Any] = {
        "poolclass": QueuePool,
        "pool_size": POOL_SIZE,
        "max_overflow": POOL_OVERFLOW,
        "pool_use_lifo": True,
        # Statement parameters are guide text and credentials, and exceptions reach the log.
        "hide_parameters": True,
    }
    if url.get_backend_name() != "sqlite":
        return create_engine(url, pool_pre_ping=True, **options)
    connect_args = {"check_same_thread": False, "timeout": SQLITE_BUSY_TIMEOUT_SECONDS}
    engine = create_engine(url, connect_args=connect_args, **options)
    event.listen(engine, "connect", _configure_sqlite_connection)
    return engine


class Database:
    """Opens transactions. Do not nest them or keep one open across a network call."""

    def __init__(self, database_url: str) -> None:
        self.engine = _create_database_engine(parse_database_url(database_url))
        self.is_sqlite = self.engine.dialect.name == "sqlite"
        # SQLite has one writer at a time and makes the others sleep and retry. A lock hands over
        # without that delay, so only writers in other processes are left to the busy timeout.
        self._write_lock: AbstractContextManager[object] = (
            threading.Lock() if self.is_sqlite else nullcontext()
        )

    @contextmanager
    def begin_read(self) -> Iterator[Session]:
        """Open a transaction in which all statements see the same snapshot."""
        with Session(self.engine) as session:
            if self.is_sqlite:
                session.connection().exec_driver_sql("BEGIN")
            else:
                session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            yield session

    @contextmanager
    def begin_write(self, *, is_durable: bool = True) -> Iterator[Session]:
        """Open a transaction that commits on exit and rolls back on an exception.

        With `is_durable=False` the commit does not wait for the disk. A power failure can then
        lose it, which suits heartbeats and counters but no content.
        """
        with self._write_lock, Session(self.engine, expire_on_commit=False) as session:
            connection = session.connection()
            if self.is_sqlite:
                synchronous = "FULL" if is_durable else "NORMAL"
                connection.exec_driver_sql(f"PRAGMA synchronous = {synchronous}")
                connection.exec_driver_sql("BEGIN IMMEDIATE")
            elif not is_durable:
                connection.exec_driver_sql("SET LOCAL synchronous_commit = off")
            yield session
            session.commit()

    def close(self) -> None:
        self.engine.dispose()


def build_upsert(session: Session, model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT that supports ON CONFLICT on the database of `session`."""
    is_sqlite = session.get_bind().dialect.name == "sqlite"
    return sqlite.insert(model) if is_sqlite else postgresql.insert(model)
