import json

import pytest
from fastapi.testclient import TestClient

from porchlight.errors import STATUS_BY_ERROR_CODE, ErrorCode
from porchlight.guides import router as guides_router
from porchlight.limits import MAX_REQUEST_BODY_BYTES
from tests.support.api import get_section_path, read_error
from tests.support.content import post_occasion

JSON_HEADERS = {"Content-Type": "application/json"}


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)


@pytest.mark.parametrize(
    ("size", "status"), [(MAX_REQUEST_BODY_BYTES, 200), (MAX_REQUEST_BODY_BYTES + 1, 413)]
)
def test_body_is_limited_to_one_megabyte(host, property_path, size, status):
    response = host.patch(property_path, content="{}".ljust(size), headers=JSON_HEADERS)

    assert response.status_code == status


def test_body_without_content_length_is_limited(host, property_path):
    chunks = iter([b" " * MAX_REQUEST_BODY_BYTES, b"{}"])

    response = host.patch(property_path, content=chunks, headers=JSON_HEADERS)

    assert read_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(
    "body",
    [
        {"wifiPassword": "sardinha" * 10},
        {"wifiPassword": ["sardinha"]},
        {"visible": "sardinha"},
        {"typo": "sardinha"},
        "sardinha",
    ],
)
def test_validation_error_does_not_repeat_the_input(host, guide, body):
    response = host.patch(
        get_section_path(guide, "wifi"), content=json.dumps(body), headers=JSON_HEADERS
    )

    assert response.status_code == 422
    assert "sardinha" not in response.text


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": "x" * 81}, "title: String should have at most 80 characters"),
        ({"startAt": "2099-05-01T10:00:00"}, "startAt: Input should have timezone info"),
        ({"type": "wedding"}, "type: Input should be 'birthday', 'anniversary' or 'other'"),
        ({"photoId": "sardinha"}, "photoId: Input should be a UUID"),
        ({"guestName": "Mara"}, "guestName: This request has no such field"),
    ],
)
def test_validation_message_names_the_cause(host, property_path, fields, expected_message):
    assert post_occasion(host, property_path, **fields).json()["message"] == expected_message


def test_body_without_the_json_content_type_names_the_cause(host, property_path):
    response = host.patch(property_path, content='{"name": "Casa Verde"}')

    assert "application/json" in response.json()["message"]


def test_unexpected_error_does_not_reveal_its_message(app, host, property_path, monkeypatch):
    def raise_error(*_arguments):
        raise ValueError("sardinha")

    monkeypatch.setattr(guides_router, "load_host_guide", raise_error)

    response = TestClient(app, raise_server_exceptions=False).get(
        property_path, headers=host.headers
    )

    assert read_error(response) == (500, "internal_error")
    assert "sardinha" not in response.text


def test_unknown_route_gets_the_json_error_body(client):
    assert read_error(client.get("/v1/unknown")) == (404, "not_found")


def test_token_in_the_query_string_is_not_accepted(client, host):
    assert client.get("/v1/account", params={"access_token": host.token}).status_code == 401


def test_guide_must_not_be_cached(host, property_path):
    assert host.get(property_path).headers["Cache-Control"] == "no-store"


def test_guide_is_compressed(host, property_path):
    assert host.get(property_path).headers["Content-Encoding"] == "gzip"
