from contextlib import closing

import hypothesis
import pytest
from fastapi.testclient import TestClient

from dev.fake_place_provider import FakePlaceProvider
from dev.fake_translator import FakeTranslator
from dev.printing_mailer import PrintingMailer
from dev.recording_notifier import RecordingKioskNotifier
from porchlight.changes.notifier import InProcessKioskNotifier
from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.main import create_app
from tests.support.api import create_property, get_property_path, pair_kiosk, sign_up
from tests.support.databases import create_migrated_database, delete_all_rows
from tests.support.settings import build_settings

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url(tmp_path_factory):
    with create_migrated_database(tmp_path_factory.mktemp("database")) as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    with closing(Database(migrated_database_url)) as database:
        delete_all_rows(database)
    return migrated_database_url


@pytest.fixture
def settings(database_url):
    return build_settings(database_url)


@pytest.fixture
def translator():
    return FakeTranslator()


@pytest.fixture
def place_provider():
    return FakePlaceProvider()


@pytest.fixture
def mailer():
    return PrintingMailer()


@pytest.fixture
def kiosk_notifier():
    return RecordingKioskNotifier(InProcessKioskNotifier())


@pytest.fixture
def app(settings, translator, place_provider, mailer, kiosk_notifier):
    app = create_app(settings, translator, place_provider, mailer, kiosk_notifier)
    with closing(app.state.context.database):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def host(client):
    return sign_up(client, "mara@example.com")


@pytest.fixture
def other_host(client):
    return sign_up(client, "jonas@example.com")


@pytest.fixture
def guide(host):
    return create_property(host)


@pytest.fixture
def property_path(guide):
    return get_property_path(guide)


@pytest.fixture
def kiosk(host, property_path):
    return pair_kiosk(host, property_path)


@pytest.fixture
def clock(time_machine):
    """A frozen clock that `clock.shift(timedelta)` advances."""
    time_machine.move_to(get_current_time(), tick=False)
    return time_machine


@pytest.fixture
def connect_from(app, client):
    """Return a function that creates a client with the given IP address."""
    return lambda address: TestClient(app, client=(address, 50000))


@pytest.fixture
def anyio_backend():
    return "asyncio"
