"""The production entry point on real uvicorn."""

import http.client
from contextlib import closing
from uuid import uuid4

import pytest

from porchlight.limits import MAX_REQUEST_BODY_BYTES
from porchlight.rate_limits.rules import SIGN_IN_FAILURES_PER_EMAIL_AND_NETWORK
from tests.support.api import (
    PASSWORD,
    create_pair_code,
    create_property,
    get_property_path,
    get_section_path,
    pair_kiosk,
    sign_in,
    sign_up,
)
from tests.support.databases import create_migrated_database
from tests.support.password_reset import request_reset
from tests.support.production_process import ProductionProcess
from tests.support.streams import open_stream
from tests.support.waiting import wait_until


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with (
        create_migrated_database(tmp_path_factory.mktemp("production")) as url,
        ProductionProcess(url) as server,
    ):
        yield server


@pytest.fixture
def client(server):
    return server.client


@pytest.fixture
def host(client):
    return sign_up(client, f"{uuid4().hex}@example.com")


def exhaust_sign_in_limit(client, email, forwarded_for):
    for _ in range(SIGN_IN_FAILURES_PER_EMAIL_AND_NETWORK.max_request_count):
        sign_in(client, email, "not the password", headers={"X-Forwarded-For": forwarded_for})


@pytest.mark.parametrize(
    ("forwarded_for", "status"),
    [("203.0.113.7", 429), ("198.51.100.1, 203.0.113.7", 429), ("198.51.100.1", 200)],
    ids=["same_client", "forged_first_entry", "other_client"],
)
def test_rate_limit_uses_the_address_that_the_proxy_appended(client, host, forwarded_for, status):
    exhaust_sign_in_limit(client, host.email, "203.0.113.7")

    response = sign_in(client, host.email, headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == status


def test_rate_limit_holds_in_another_process(server, client, host):
    exhaust_sign_in_limit(client, host.email, "203.0.113.7")

    with ProductionProcess(server.database_url) as other_server:
        response = sign_in(
            other_server.client, host.email, headers={"X-Forwarded-For": "203.0.113.7"}
        )

    assert response.status_code == 429


def test_cors_is_closed(client):
    response = client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("path", ["/dev/mail?email=a", "/docs", "/openapi.json"])
def test_development_routes_do_not_exist(client, path):
    assert client.get(path).status_code == 404


def test_oversized_body_is_refused_before_it_is_sent(server):
    with closing(http.client.HTTPConnection("127.0.0.1", server.port, timeout=30)) as connection:
        connection.putrequest("POST", "/v1/auth/sign-in")
        connection.putheader("Content-Length", str(MAX_REQUEST_BODY_BYTES + 1))
        connection.endheaders()

        assert connection.getresponse().status == 413


def test_log_has_no_credential_or_guide_text(server, client, host, guide, kiosk, property_path):
    pair_code = create_pair_code(client)
    host.put(f"{property_path}/kiosk", json={"pairCode": pair_code["pairCode"]})
    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "sardinha"})
    host.patch(get_section_path(guide, "welcome"), json={"body": "Key under the flowerpot"})
    host.get("/v1/cities", params={"query": "Sagres"})
    request_reset(client, host.email)

    wait_until(lambda: "was not sent" in server.read_log() and "Translating" in server.read_log())

    log = server.read_log()
    assert "GET /v1/cities" in log
    secrets = [PASSWORD, host.email, host.token, kiosk.token, "sardinha", "flowerpot", "Sagres"]
    secrets += [pair_code["pairCode"], pair_code["pairingSecret"]]
    assert [secret for secret in secrets if secret in log] == []


def test_shutdown_completes_with_streams_open(database_url):
    with ProductionProcess(database_url) as server:
        host = sign_up(server.client, "mara@example.com")
        path = get_property_path(create_property(host))
        with (
            open_stream(pair_kiosk(host, path), "/v1/kiosk/changes") as kiosk_events,
            open_stream(host, f"{path}/changes") as host_events,
        ):
            next(kiosk_events)
            next(host_events)

            server.terminate()

        assert "Application shutdown complete" in server.read_log()
        assert "ERROR" not in server.read_log()
