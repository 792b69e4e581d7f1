"""Walks every operation of the OpenAPI document, so a new route is covered without an edit."""

from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from porchlight.clock import get_current_time
from porchlight.tokens import SESSION_TTL
from tests.support.api import (
    PASSWORD,
    create_property,
    get_property_path,
    pair_kiosk,
    read_error,
    read_json,
    sign_in,
    sign_up,
)
from tests.support.content import COLLECTIONS
from tests.support.full_guide import create_full_guide
from tests.support.operations import OPERATIONS, resolve_schema
from tests.support.shared_app import create_shared_client

PUBLIC_OPERATION_IDS = {
    "claimDeviceToken",
    "confirmPasswordReset",
    "createPairCode",
    "getHealth",
    "requestPasswordReset",
    "signIn",
    "signUp",
}
VICTIM_TEXT = "Door code 7391"

PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.security_scheme]
PROPERTY_OPERATIONS = [
    operation for operation in OPERATIONS if "propertyId" in operation.path_parameters
]
ITEM_OPERATIONS = [
    operation for operation in OPERATIONS if set(operation.path_parameters) - {"propertyId"}
]


def list_id_fields():
    """Yield each operation with each of its fields that takes an id or a list of ids."""
    for operation in OPERATIONS:
        for field, field_schema in operation.input_schema["properties"].items():
            schema = resolve_schema(field_schema)
            if schema.get("items", schema).get("format") == "uuid":
                yield pytest.param(operation, field, "items" in schema, id=f"{operation}-{field}")


def list_ids(guide):
    """Return the id of the property and of one item of each kind."""
    return [guide["property"]["id"], *(guide[collection][-1]["id"] for collection in COLLECTIONS)]


@pytest.fixture(scope="module")
def client(tmp_path_factory):
    with create_shared_client(tmp_path_factory.mktemp("isolation")) as client:
        yield client


@pytest.fixture(scope="module")
def victim(client):
    return sign_up(client, "victim@example.com")


@pytest.fixture(scope="module")
def victim_path(victim):
    return get_property_path(create_full_guide(victim, VICTIM_TEXT))


@pytest.fixture(scope="module")
def victim_kiosk(victim, victim_path):
    return pair_kiosk(victim, victim_path)


@pytest.fixture
def victim_guide(victim, victim_path, victim_kiosk):
    """Fails the test if the guide has changed afterwards."""
    guide = read_json(victim.get(victim_path))
    yield guide
    assert remove_online_state(read_json(victim.get(victim_path))) == remove_online_state(guide)


def remove_online_state(guide):
    return guide | {"kiosk": guide["kiosk"] | {"isOnline": None}}


@pytest.fixture(scope="module")
def stranger(client):
    return sign_up(client, "stranger@example.com")


@pytest.fixture(scope="module")
def stranger_guide(stranger):
    return create_full_guide(stranger)


@pytest.fixture(scope="module")
def stranger_kiosk(stranger, stranger_guide):
    return pair_kiosk(stranger, get_property_path(stranger_guide))


@pytest.fixture(scope="module")
def invalid_tokens(client, victim, victim_kiosk):
    """The tokens that each security scheme has to refuse, by case."""
    with time_machine.travel(get_current_time() - SESSION_TTL - timedelta(seconds=1)):
        expired_token = read_json(sign_in(client, victim.email))["token"]
    deleted_host = sign_up(client, "deleted@example.com")
    deleted_kiosk = pair_kiosk(deleted_host, get_property_path(create_full_guide(deleted_host)))
    deleted_host.post("/v1/account/delete", json={"password": PASSWORD})

    def build_cases(valid_user, revoked_user, other_audience_user):
        content, _, _ = valid_user.token.rpartition(".")
        return {
            "missing": None,
            "malformed": "not-a-token",
            "expired": expired_token,
            "revoked": revoked_user.token,
            "other_audience": other_audience_user.token,
            "wrong_signature": f"{content}.{revoked_user.token.rpartition('.')[2]}",
        }

    return {
        "SessionToken": build_cases(victim, deleted_host, victim_kiosk),
        "DeviceToken": build_cases(victim_kiosk, deleted_kiosk, victim),
    }


def test_only_the_listed_operations_are_public():
    public_ids = {str(operation) for operation in OPERATIONS if not operation.security_scheme}

    assert public_ids == PUBLIC_OPERATION_IDS


@pytest.mark.parametrize(
    "case", ["missing", "malformed", "expired", "revoked", "other_audience", "wrong_signature"]
)
@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_invalid_token_gets_401(client, victim_guide, invalid_tokens, operation, case):
    token = invalid_tokens[operation.security_scheme][case]
    headers = {"Authorization": f"Bearer {token}"} if token else {}

    response = operation.send_request(client, operation.build_path(victim_guide), headers)

    assert read_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("operation", PROPERTY_OPERATIONS, ids=str)
def test_another_hosts_property_gets_404(client, victim_guide, stranger, operation):
    response = operation.send_request(client, operation.build_path(victim_guide), stranger.headers)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("operation", ITEM_OPERATIONS, ids=str)
def test_another_hosts_item_in_the_path_gets_404(
    client, victim_guide, stranger, stranger_guide, stranger_kiosk, operation
):
    user = stranger_kiosk if operation.security_scheme == "DeviceToken" else stranger
    path = operation.build_path(stranger_guide, item_guide=victim_guide)

    response = operation.send_request(client, path, user.headers)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(("operation", "field", "is_list"), list(list_id_fields()))
def test_another_hosts_id_in_the_body_reveals_and_links_nothing(
    client, victim_guide, stranger, stranger_guide, operation, field, is_list
):
    own_source = {"sourcePropertyId": create_full_guide(stranger)["property"]["id"]}
    other_fields = own_source if "sourcePropertyId" in operation.input_schema["properties"] else {}
    path = operation.build_path(stranger_guide)

    for victim_id in list_ids(victim_guide):
        fields = other_fields | {field: [victim_id] if is_list else victim_id}
        response = operation.send_request(client, path, stranger.headers, fields)

        assert response.status_code < 500
        assert VICTIM_TEXT not in response.text
        assert response.is_error or victim_id not in response.text


def test_another_hosts_idempotency_key_does_not_suppress_an_edit(victim, stranger):
    headers = {"Idempotency-Key": "shared-key"}
    first_path, second_path = (
        get_property_path(create_property(host)) for host in (victim, stranger)
    )
    read_json(victim.patch(first_path, json={"name": "First"}, headers=headers))

    guide = read_json(stranger.patch(second_path, json={"name": "Second"}, headers=headers))

    assert guide["property"]["name"] == "Second"


@pytest.mark.parametrize(
    "operation",
    [operation for operation in PROPERTY_OPERATIONS if not operation.is_stream],
    ids=str,
)
def test_owners_request_passes_the_checks_that_refuse_a_stranger(client, operation):
    """Without this, a 404 above could come from a wrongly built request."""
    owner = sign_up(client, f"{uuid4().hex}@example.com")
    path = operation.build_path(create_full_guide(owner))

    response = operation.send_request(client, path, owner.headers)

    assert response.is_success or response.json()["code"] != "validation_failed"
    assert response.is_success or path.split("/")[3] not in response.json()["message"]
