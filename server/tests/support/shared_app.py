from contextlib import contextmanager

from fastapi.testclient import TestClient

from dev.main import create_dev_app
from tests.support.databases import create_migrated_database


@contextmanager
def create_shared_client(directory):
    """Yield a client of an API with its own database, for a module with hundreds of cases."""
    with create_migrated_database(directory) as url, TestClient(create_dev_app(url)) as client:
        yield client
