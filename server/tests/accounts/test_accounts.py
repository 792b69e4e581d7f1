from datetime import timedelta

import pytest

from porchlight.accounts.models import HostModel
from tests.support.api import (
    PASSWORD,
    ApiUser,
    read_error,
    read_json,
    sign_in,
    sign_up,
)
from tests.support.concurrency import run_concurrently


def post_sign_up(client, email="mara@example.com", password=PASSWORD):
    return client.post("/v1/auth/sign-up", json={"email": email, "password": password})


def test_sign_up_returns_a_session_for_the_new_account(client):
    session = read_json(post_sign_up(client))

    assert read_json(ApiUser(client, session["token"]).get("/v1/account")) == session["host"]


def test_sign_in_ignores_case_and_surrounding_spaces_in_email(client):
    host = read_json(post_sign_up(client, "Mara@Example.com"))["host"]

    assert read_json(sign_in(client, " mara@example.com "))["host"] == host


def test_sign_up_rejects_a_taken_email_in_another_case(client, host):
    response = post_sign_up(client, host.email.upper())

    assert read_error(response) == (409, "email_taken")
    assert response.json()["fieldErrors"] == [{"field": "email", "code": "email_taken"}]


def test_concurrent_sign_ups_create_one_account(client):
    responses = run_concurrently(lambda: post_sign_up(client), lambda: post_sign_up(client))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("fields", "field", "code"),
    [
        ({"email": " "}, "email", "required"),
        ({"email": "mara"}, "email", "invalid_email"),
        ({"email": "mara@example.com\r\nBcc: x@example.com"}, "email", "invalid_email"),
        ({"password": "x" * 7}, "password", "too_short"),
        ({"password": "x" * 129}, "password", "too_long"),
    ],
)
def test_sign_up_names_the_invalid_field(client, fields, field, code):
    response = post_sign_up(client, **fields)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == [{"field": field, "code": code}]


def test_password_longer_than_72_bytes_works(client):
    sign_up(client, "mara@example.com", "🏊" * 128)

    assert sign_in(client, "mara@example.com", "🏊" * 128).status_code == 200


def test_bytes_after_the_72nd_are_part_of_the_password(client):
    sign_up(client, "mara@example.com", "x" * 100 + "a")

    assert sign_in(client, "mara@example.com", "x" * 100 + "b").status_code == 401


def test_password_matches_with_composed_or_decomposed_accents(client):
    sign_up(client, "mara@example.com", "caf\u00e9 da mar\u00e9")

    assert sign_in(client, "mara@example.com", "cafe\u0301 da mare\u0301").status_code == 200


def test_password_is_stored_as_a_bcrypt_hash(context, host):
    with context.database.begin_read() as session:
        password_hash = session.query(HostModel).one().password_hash

    assert password_hash.startswith("$2b$")


def test_sign_in_answers_a_wrong_password_and_an_unknown_email_alike(client, host):
    wrong_password = sign_in(client, host.email, "not the password")
    unknown_email = sign_in(client, "nobody@example.com")

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.json()) == (401, wrong_password.json())


def test_session_expires_after_30_days(host, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert read_error(host.get("/v1/account")) == (401, "invalid_token")


def test_delete_account_revokes_the_session(host):
    assert host.post("/v1/account/delete", json={"password": PASSWORD}).status_code == 204

    assert read_error(host.get("/v1/account")) == (401, "invalid_token")


def test_delete_account_revokes_its_kiosks(host, kiosk):
    host.post("/v1/account/delete", json={"password": PASSWORD})

    assert read_error(kiosk.get("/v1/kiosk/guide")) == (401, "invalid_token")


def test_delete_account_with_a_wrong_password_keeps_the_account(host):
    response = host.post("/v1/account/delete", json={"password": "not the password"})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == [{"field": "password", "code": "invalid_credentials"}]
    assert host.get("/v1/account").status_code == 200


def test_token_of_a_deleted_account_does_not_open_a_new_one_with_its_email(client, host):
    host.post("/v1/account/delete", json={"password": PASSWORD})
    sign_up(client, host.email)

    assert host.get("/v1/account").status_code == 401
