"""Streams on real uvicorn, with the writer in the same process and in another one."""

from contextlib import ExitStack
from uuid import uuid4

import pytest

from porchlight.database import POOL_OVERFLOW, POOL_SIZE
from tests.support.api import PASSWORD, ApiUser, get_section_path, pair_kiosk, read_json, sign_up
from tests.support.databases import create_migrated_database
from tests.support.password_reset import confirm_reset, request_reset
from tests.support.server_process import ServerProcess
from tests.support.streams import open_stream
from tests.support.waiting import wait_until

KIOSK_STREAM_PATH = "/v1/kiosk/changes"


@pytest.fixture(scope="module")
def servers(tmp_path_factory):
    with (
        create_migrated_database(tmp_path_factory.mktemp("streams")) as url,
        ServerProcess(url) as first_server,
        ServerProcess(url) as second_server,
    ):
        yield first_server, second_server


@pytest.fixture
def client(servers):
    return servers[0].client


@pytest.fixture(params=[0, 1], ids=["same_process", "other_process"])
def stream_client(request, servers):
    return servers[request.param].client


@pytest.fixture
def host(client):
    return sign_up(client, f"{uuid4().hex}@example.com")


@pytest.fixture
def kiosk_events(kiosk, stream_client):
    """The events after the first."""
    with open_stream(kiosk, KIOSK_STREAM_PATH, stream_client) as events:
        next(events)
        yield events


@pytest.fixture
def host_events(host, property_path, kiosk, stream_client):
    """The events after the first."""
    with open_stream(host, f"{property_path}/changes", stream_client) as events:
        next(events)
        yield events


def test_kiosk_stream_sends_the_version_on_connect(kiosk):
    with open_stream(kiosk, KIOSK_STREAM_PATH) as events:
        assert next(events) == {"contentVersion": 1}


def test_host_stream_sends_version_and_kiosk_status_on_connect(host, property_path):
    with open_stream(host, f"{property_path}/changes") as events:
        assert next(events) == {"contentVersion": 1, "kiosk": None}


def test_stream_is_neither_compressed_nor_buffered(client, kiosk):
    headers = kiosk.headers | {"Accept-Encoding": "gzip"}

    with client.stream("GET", KIOSK_STREAM_PATH, headers=headers) as response:
        assert "Content-Encoding" not in response.headers
        assert response.headers["X-Accel-Buffering"] == "no"


def test_save_reaches_the_kiosk(host, guide, kiosk_events):
    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "sardinha"})

    assert next(kiosk_events) == {"contentVersion": 2}


def test_heartbeat_sends_no_event_to_the_kiosk(host, property_path, kiosk, kiosk_events):
    kiosk.post("/v1/kiosk/heartbeat", json={"appliedVersion": 1})
    host.patch(property_path, json={"name": "Casa Verde"})

    assert next(kiosk_events) == {"contentVersion": 2}


def test_applied_version_reaches_the_host(kiosk, host_events):
    kiosk.post("/v1/kiosk/heartbeat", json={"appliedVersion": 1})

    assert next(host_events)["kiosk"]["isSynced"] is True


def test_unpairing_reaches_the_host(host, property_path, host_events):
    host.delete(f"{property_path}/kiosk")

    assert next(host_events)["kiosk"] is None


def test_unpairing_ends_the_kiosk_stream(host, property_path, kiosk_events):
    host.delete(f"{property_path}/kiosk")

    assert list(kiosk_events) == []


def test_pairing_another_kiosk_ends_the_old_stream(host, property_path, kiosk_events):
    pair_kiosk(host, property_path)

    assert list(kiosk_events) == []


def test_deleting_the_property_ends_its_streams(host, property_path, kiosk_events, host_events):
    host.delete(property_path)

    assert (list(kiosk_events), list(host_events)) == ([], [])


def test_deleting_the_account_ends_its_streams(host, kiosk_events, host_events):
    host.post("/v1/account/delete", json={"password": PASSWORD})

    assert (list(kiosk_events), list(host_events)) == ([], [])


def reset_password(client, email):
    request_reset(client, email)
    mail = wait_until(lambda: client.get("/dev/mail", params={"email": email}).json())
    return ApiUser(client, read_json(confirm_reset(client, email, mail[0]["code"]))["token"])


def test_password_reset_ends_the_host_stream(client, host, host_events):
    reset_password(client, host.email)

    assert list(host_events) == []


def test_password_reset_keeps_the_kiosk_stream(client, host, property_path, kiosk_events):
    reset_password(client, host.email).patch(property_path, json={"name": "Casa Verde"})

    assert next(kiosk_events) == {"contentVersion": 2}


def test_open_streams_hold_no_database_connection(host, property_path, kiosk):
    with ExitStack() as stack:
        streams = [
            stack.enter_context(open_stream(kiosk, KIOSK_STREAM_PATH))
            for _ in range(POOL_SIZE + POOL_OVERFLOW + 1)
        ]
        for events in streams:
            next(events)

        assert host.patch(property_path, json={"name": "Casa Verde"}).status_code == 200
