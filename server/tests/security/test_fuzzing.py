"""No input gives a 500. Each example is a valid request with a few fields replaced."""

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from tests.support.api import (
    find_section,
    get_property_path,
    get_section_path,
    pair_kiosk,
    read_json,
    sign_up,
)
from tests.support.full_guide import create_full_guide
from tests.support.operations import OPERATIONS, build_example, resolve_schema
from tests.support.shared_app import create_shared_client

INPUT_OPERATIONS = [operation for operation in OPERATIONS if operation.input_schema["properties"]]
OPERATION_BY_ID = {str(operation): operation for operation in OPERATIONS}

UNUSUAL_TEXTS = [
    "",
    " ",
    "\x00",
    "\x1b[2J",
    "\r\n",
    "\ud800",
    "\ufeff",
    "\uffff",
    "\u2028",
    "\u202eabc",
    "İß\ufdfa",
    "e" + "\u0301" * 70,
    "👨‍👩‍👧",
    "٣²Ⅷ",
    "%s {0} \\",
    "../../etc",
    "x" * 10_000,
]
UNUSUAL_TIMESTAMPS = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "1970-01-01T00:00:00Z",
    "2027-03-28T02:30:00",
    "2027-06-30T23:59:60Z",
]
UNUSUAL_NUMBERS = [float("nan"), float("inf"), float("-inf"), -0.0, 5e-324, 2**31, 2**63, 10**400]

texts = st.one_of(
    st.sampled_from(UNUSUAL_TEXTS),
    st.text(st.characters(), max_size=40),
    st.text(st.characters(exclude_categories=["C"]), min_size=1, max_size=40),
)
numbers = st.sampled_from(UNUSUAL_NUMBERS) | st.integers(-200, 200) | st.floats()
wrong_types = st.sampled_from([None, True, 0, "text", [], [None], {}, {"": {}}])


def build_strategy(schema):
    match resolve_schema(schema):
        case {"enum": values}:
            return st.sampled_from(values) | texts
        case {"format": "uuid"}:
            return st.uuids().map(str) | texts
        case {"format": "date-time"}:
            timestamps = st.datetimes().map(lambda value: f"{value.isoformat()}Z")
            return st.sampled_from(UNUSUAL_TIMESTAMPS) | timestamps | numbers
        case {"type": "string"}:
            return texts
        case {"type": "integer" | "number"}:
            return numbers
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "array", "items": item_schema}:
            return st.lists(build_strategy(item_schema), max_size=3)
        case object_schema:
            example = build_example(object_schema)
            return build_replacements(object_schema).map(lambda fields: example | fields)


def build_replacements(object_schema):
    """Replace one or two fields. With more, nearly every request would fail validation."""
    entries = [
        st.tuples(st.just(name), build_strategy(schema) | wrong_types)
        for name, schema in object_schema["properties"].items()
    ]
    return st.lists(st.one_of(entries), min_size=1, max_size=2).map(dict)


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    with create_shared_client(tmp_path_factory.mktemp("fuzzing")) as client:
        yield client


@pytest.fixture(scope="module")
def host(client):
    return sign_up(client, "someone@example.com")


@pytest.mark.parametrize("operation", INPUT_OPERATIONS, ids=str)
def test_no_field_value_gives_a_server_error(client, host, operation):
    guide = create_full_guide(host)
    is_kiosk_route = operation.security_scheme == "DeviceToken"
    user = pair_kiosk(host, get_property_path(guide)) if is_kiosk_route else host

    @settings(max_examples=60)
    @given(build_replacements(operation.input_schema))
    def send_request(fields):
        response = operation.send_request(client, operation.build_path(guide), user.headers, fields)
        assert response.status_code < 500

    send_request()


@pytest.mark.parametrize(
    ("kind", "field"),
    [("wifi", "wifiSsid"), ("wifi", "wifiPassword"), ("wifi", "showQr"), ("rules", "items")],
)
def test_field_of_a_built_in_section_is_stored_or_refused(client, host, kind, field):
    operation = OPERATION_BY_ID["updateSection"]
    path = get_section_path(create_full_guide(host), kind)
    status_codes = set()

    @settings(max_examples=60)
    @given(build_strategy(operation.input_schema["properties"][field]) | wrong_types)
    def send_request(value):
        response = operation.send_request(client, path, host.headers, {field: value})
        status_codes.add(response.status_code)

    send_request()

    assert status_codes == {200, 422}


def test_any_copy_request_is_applied_or_refused(client, host):
    operation = OPERATION_BY_ID["copyContent"]
    origin = create_full_guide(host)
    path = operation.build_path(create_full_guide(host))
    request = {
        "sourcePropertyId": origin["property"]["id"],
        "sectionIds": [section["id"] for section in origin["sections"]],
        "placeIds": [place["id"] for place in origin["places"]],
        "replaceExisting": True,
    }
    status_codes = set()

    @settings(max_examples=60)
    @given(build_replacements(operation.input_schema))
    def send_request(fields):
        status_codes.add(
            operation.send_request(client, path, host.headers, request | fields).status_code
        )

    send_request()

    assert 200 in status_codes
    assert max(status_codes) < 500


def test_any_stored_wifi_password_can_be_redacted(client, host):
    operation = OPERATION_BY_ID["updateSection"]
    origin = create_full_guide(host)
    copy_path = f"{get_property_path(create_full_guide(host))}/copy"
    request = {
        "sourcePropertyId": origin["property"]["id"],
        "sectionIds": [find_section(origin, "wifi")["id"]],
        "replaceExisting": True,
    }

    @settings(max_examples=30)
    @given(texts)
    def copy_wifi_note(password):
        fields = {"wifiPassword": password, "body": f"Password: {password}"}
        response = operation.send_request(
            client, get_section_path(origin, "wifi"), host.headers, fields
        )
        assume(response.is_success and password.strip())

        guide = read_json(host.post(copy_path, json=request))

        assert "…" in find_section(guide, "wifi")["body"]

    copy_wifi_note()


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 5000, b'{"\\ud800": 1}'],
    ids=["empty", "cut", "null", "array", "binary", "nested", "long_integer", "surrogate_key"],
)
@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data; boundary=x", "text/plain"]
)
@pytest.mark.parametrize("collection", ["sections", "photos"])
def test_malformed_body_gets_a_json_error(host, property_path, collection, content_type, content):
    response = host.post(
        f"{property_path}/{collection}", content=content, headers={"Content-Type": content_type}
    )

    assert response.json()["code"] in {"bad_request", "validation_failed"}


@pytest.mark.parametrize("header", ["Authorization", "Idempotency-Key", "Accept-Encoding"])
@pytest.mark.parametrize(
    "value",
    [b"", b"Bearer \xff.\xfe.\xfd", b"Bearer e30.e30.", b"x" * 5000],
    ids=["empty", "binary", "unsigned_token", "long"],
)
def test_no_header_value_gives_a_server_error(host, property_path, header, value):
    response = host.patch(property_path, json={}, headers={header: value})

    assert response.status_code < 500
