from typing import Any, Literal

from alembic import context

# Importing the API registers every model.
import porchlight.api  # noqa: F401
from porchlight.database import Database
from porchlight.models import Base, UtcDateTime
from porchlight.settings import DatabaseSettings


def render_item(kind: str, item: Any, _autogenerate_context: object) -> str | Literal[False]:
    """Keep generated revisions independent of application code."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations(database: Database) -> None:
    with database.engine.begin() as connection:
        if database.is_sqlite:
            # Batch mode drops and recreates a table, which would otherwise cascade to its children.
            connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
            connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
            transactional_ddl=True,
        )
        context.run_migrations()


database = Database(
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)
try:
    run_migrations(database)
finally:
    database.close()
