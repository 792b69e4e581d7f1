"""Test databases: SQLite files, or PostgreSQL if PORCHLIGHT_TEST_DATABASE_URL is set."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, delete, func, select

from porchlight.database import parse_database_url
from porchlight.migration import upgrade_database
from porchlight.models import Base

POSTGRES_URL = os.environ.get("PORCHLIGHT_TEST_DATABASE_URL")


@contextmanager
def create_empty_database(directory):
    """Yield the URL of a new database. The one named in the variable is never written to."""
    if not POSTGRES_URL:
        yield f"sqlite:///{directory / 'porchlight.sqlite3'}"
        return
    url = parse_database_url(POSTGRES_URL)
    name = f"porchlight_test_{uuid4().hex}"
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        try:
            yield url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_migrated_database(directory):
    with create_empty_database(directory) as url:
        upgrade_database(url)
        yield url


def delete_all_rows(database):
    with database.begin_write(is_durable=False) as session:
        for table in Base.metadata.tables.values():
            session.execute(delete(table))


def count_rows_by_table(database):
    with database.begin_read() as session:
        return {
            name: session.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }
