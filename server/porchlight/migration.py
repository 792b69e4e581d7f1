from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.exc import OperationalError

from porchlight.database import Database
from porchlight.settings import StartupError

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def require_current_schema(database_url: str) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    expected_revision = scripts.get_current_head()
    database = Database(database_url)
    try:
        with database.engine.connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except OperationalError as error:
        raise StartupError(f"Cannot connect to the database: {error.orig}") from None
    finally:
        database.close()
    if revision != expected_revision:
        raise StartupError(
            f"The database schema is at revision {revision or 'none'}, but this server needs"
            f" {expected_revision}. Run `alembic upgrade head` first."
        )
