from contextlib import closing

import pytest
from alembic import command
from sqlalchemy import MetaData, inspect

from porchlight.database import Database
from porchlight.migration import create_alembic_config
from tests.support.api import get_property_path, pair_kiosk, read_json
from tests.support.databases import create_migrated_database
from tests.support.full_guide import create_full_guide


@pytest.fixture
def database_url(tmp_path):
    with create_migrated_database(tmp_path) as url:
        yield url


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_downgrade_removes_every_table(database_url):
    command.downgrade(create_alembic_config(database_url), "base")

    with closing(Database(database_url)) as database:
        assert inspect(database.engine).get_table_names() == ["alembic_version"]


def read_all_rows(database_url):
    """Read the tables as they are, which the models cannot do for an earlier schema."""
    with closing(Database(database_url)) as database, database.engine.connect() as connection:
        metadata = MetaData()
        metadata.reflect(connection)
        return {
            name: sorted((row._asdict() for row in connection.execute(table.select())), key=str)
            for name, table in metadata.tables.items()
            if name != "alembic_version"
        }


def test_upgrade_from_the_first_schema_keeps_every_value(database_url, host):
    guide = create_full_guide(host)
    pair_kiosk(host, get_property_path(guide))
    config = create_alembic_config(database_url)
    command.downgrade(config, "0001")
    old_rows = read_all_rows(database_url)

    command.upgrade(config, "head")

    new_rows = read_all_rows(database_url)
    for name in ("places", "photos", "occasions"):
        [row] = new_rows[name]
        assert row.pop("updated_at") is not None
    assert new_rows == old_rows


def test_upgraded_database_serves_the_same_guide(database_url, host):
    guide = create_full_guide(host)
    config = create_alembic_config(database_url)
    command.downgrade(config, "0001")

    command.upgrade(config, "head")

    assert read_json(host.get(get_property_path(guide))) == guide
