from contextlib import closing

import pytest
from alembic import command
from sqlalchemy import inspect

from porchlight.database import Database
from porchlight.migration import create_alembic_config
from tests.support.databases import create_migrated_database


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
