from datetime import timedelta

import pytest

from porchlight.kiosks import pairing
from tests.support.api import (
    ApiUser,
    claim_device_token,
    create_pair_code,
    create_property,
    get_property_path,
    pair_kiosk,
    read_error,
    read_json,
)
from tests.support.concurrency import run_concurrently


def enter_code(host, property_path, code, **options):
    return host.put(f"{property_path}/kiosk", json={"pairCode": code}, **options)


@pytest.fixture
def pair_code(clock, client):
    return create_pair_code(client)


def test_generated_codes_have_six_characters_and_no_look_alikes():
    codes = [pairing.generate_pair_code() for _ in range(2000)]

    assert {len(code) for code in codes} == {6}
    assert not set("".join(codes)) & set("0O1IL")


def test_code_in_use_is_not_issued_again(client, monkeypatch):
    monkeypatch.setattr(
        pairing, "generate_pair_code", iter(["K7MP4X", "K7MP4X", "B2C3D4"]).__next__
    )

    codes = [create_pair_code(client)["pairCode"] for _ in range(2)]

    assert codes == ["K7MP4X", "B2C3D4"]


def test_pairing_shows_the_kiosk_online_and_not_yet_synced(host, property_path, pair_code):
    kiosk = read_json(enter_code(host, property_path, pair_code["pairCode"]))["kiosk"]

    assert kiosk["deviceName"] == "Living room TV"
    assert (kiosk["isOnline"], kiosk["isSynced"]) == (True, False)


@pytest.mark.parametrize("typed_code", ["k7mp4x", "K7M P4X", "K7M-P4X", " k7m\u2013p4x "])
def test_pairing_ignores_case_and_separators(client, host, property_path, monkeypatch, typed_code):
    monkeypatch.setattr(pairing, "generate_pair_code", lambda: "K7MP4X")
    create_pair_code(client)

    assert enter_code(host, property_path, typed_code).status_code == 200


def test_pairing_rejects_an_unknown_code(host, property_path):
    assert read_error(enter_code(host, property_path, "K7MP4X")) == (404, "pair_code_not_found")


@pytest.mark.parametrize(("age_seconds", "status"), [(599, 200), (600, 410)])
def test_code_is_valid_for_10_minutes(clock, host, property_path, pair_code, age_seconds, status):
    clock.shift(timedelta(seconds=age_seconds))

    assert enter_code(host, property_path, pair_code["pairCode"]).status_code == status


def test_old_code_is_expired_after_the_tv_has_shown_newer_ones(
    clock, client, host, property_path, pair_code
):
    for _ in range(6):
        clock.shift(timedelta(minutes=10))
        create_pair_code(client)

    response = enter_code(host, property_path, pair_code["pairCode"])

    assert read_error(response) == (410, "pair_code_expired")


def test_exactly_one_of_two_hosts_pairs_with_one_code(host, other_host, property_path, pair_code):
    other_path = get_property_path(create_property(other_host))

    responses = run_concurrently(
        lambda: enter_code(host, property_path, pair_code["pairCode"]),
        lambda: enter_code(other_host, other_path, pair_code["pairCode"]),
    )

    assert sorted(map(read_error, responses)) == [(200, None), (404, "pair_code_not_found")]


def test_code_stays_used_after_unpairing(host, property_path, pair_code):
    enter_code(host, property_path, pair_code["pairCode"])
    host.delete(f"{property_path}/kiosk")

    response = enter_code(host, property_path, pair_code["pairCode"])

    assert read_error(response) == (404, "pair_code_not_found")


def test_replayed_pairing_keeps_the_kiosk(host, property_path, pair_code):
    headers = {"Idempotency-Key": "pairing"}
    first = read_json(enter_code(host, property_path, pair_code["pairCode"], headers=headers))

    replay = read_json(enter_code(host, property_path, pair_code["pairCode"], headers=headers))

    assert replay["kiosk"] == first["kiosk"]


def test_token_request_is_pending_until_a_host_enters_the_code(client, pair_code):
    assert claim_device_token(client, pair_code).status_code == 202


def test_token_request_reports_an_expired_code(clock, client, pair_code):
    clock.shift(timedelta(minutes=10))

    assert read_error(claim_device_token(client, pair_code)) == (410, "pair_code_expired")


def test_pair_code_is_not_accepted_as_the_secret(client, host, property_path, pair_code):
    enter_code(host, property_path, pair_code["pairCode"])

    response = claim_device_token(client, {"pairingSecret": pair_code["pairCode"]})

    assert read_error(response) == (404, "pair_code_not_found")


def test_tv_gets_a_token_again_after_a_lost_response(clock, client, host, property_path, pair_code):
    enter_code(host, property_path, pair_code["pairCode"])
    claim_device_token(client, pair_code)
    clock.shift(timedelta(hours=1))

    token = read_json(claim_device_token(client, pair_code))["deviceToken"]

    assert ApiUser(client, token).get("/v1/kiosk/guide").status_code == 200


def test_device_token_does_not_expire(clock, kiosk):
    clock.shift(timedelta(days=3650))

    assert kiosk.get("/v1/kiosk/guide").status_code == 200


def test_pairing_a_new_kiosk_revokes_the_old_one(host, property_path, kiosk):
    new_kiosk = pair_kiosk(host, property_path)

    assert read_error(kiosk.get("/v1/kiosk/guide")) == (401, "invalid_token")
    assert new_kiosk.get("/v1/kiosk/guide").status_code == 200


def test_failed_pairing_keeps_the_old_kiosk(host, property_path, kiosk):
    enter_code(host, property_path, "K7MP4X")

    assert kiosk.get("/v1/kiosk/guide").status_code == 200


def test_unpairing_revokes_the_kiosk(host, property_path, kiosk):
    assert read_json(host.delete(f"{property_path}/kiosk"))["kiosk"] is None
    assert read_error(kiosk.get("/v1/kiosk/guide")) == (401, "invalid_token")
