from datetime import timedelta

import pytest

from porchlight.rate_limits import rules
from tests.support.api import (
    PASSWORD,
    ApiUser,
    pair_kiosk,
    read_error,
    sign_in,
)
from tests.support.concurrency import run_concurrently
from tests.support.password_reset import confirm_reset, request_reset

pytestmark = pytest.mark.usefixtures("clock")

SIGN_IN_LIMIT = rules.SIGN_IN_FAILURES_PER_EMAIL_AND_NETWORK
RATE_LIMITED = (429, "rate_limited")


def count_requests_until_refusal(send_request):
    """`send_request` gets the index of the request."""
    for index in range(1000):
        if send_request(index).status_code == 429:
            return index
    return None


def exhaust_sign_in_limit(client, email):
    for _ in range(SIGN_IN_LIMIT.max_request_count):
        sign_in(client, email, "not the password")


def test_limited_sign_in_refuses_the_right_password_too(client, host):
    exhaust_sign_in_limit(client, host.email)

    assert read_error(sign_in(client, host.email)) == RATE_LIMITED


def test_retry_after_is_the_rest_of_the_window(clock, client, host):
    exhaust_sign_in_limit(client, host.email)
    clock.shift(SIGN_IN_LIMIT.window - timedelta(seconds=90))

    assert sign_in(client, host.email).headers["Retry-After"] == "90"


def test_limit_ends_with_its_window(clock, client, host):
    exhaust_sign_in_limit(client, host.email)
    clock.shift(SIGN_IN_LIMIT.window)

    assert sign_in(client, host.email).status_code == 200


def test_successful_sign_ins_are_not_limited(client, host):
    responses = [sign_in(client, host.email) for _ in range(SIGN_IN_LIMIT.max_request_count + 1)]

    assert {response.status_code for response in responses} == {200}


def test_parallel_guesses_do_not_exceed_the_limit(client, host):
    responses = run_concurrently(*[lambda: sign_in(client, host.email, "not the password")] * 15)

    statuses = [response.status_code for response in responses]
    assert statuses.count(401) == SIGN_IN_LIMIT.max_request_count


def test_stranger_cannot_lock_a_host_out_of_sign_in(connect_from, client, host):
    exhaust_sign_in_limit(connect_from("203.0.113.7"), host.email)

    assert sign_in(client, host.email).status_code == 200


def test_stranger_cannot_lock_a_host_out_of_password_reset(connect_from, client, host):
    stranger_client = connect_from("203.0.113.7")
    for _ in range(rules.RESET_REQUESTS_PER_EMAIL.max_request_count):
        request_reset(stranger_client, host.email)

    assert request_reset(client, host.email).status_code == 202


@pytest.mark.parametrize(
    ("first_address", "second_address", "status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:203.0.113.7", "203.0.113.7", 429),
        ("::ffff:203.0.113.7", "::ffff:203.0.113.8", 200),
    ],
)
def test_addresses_of_one_subscriber_share_a_limit(
    connect_from, host, first_address, second_address, status
):
    exhaust_sign_in_limit(connect_from(first_address), host.email)

    assert sign_in(connect_from(second_address), host.email).status_code == status


def test_sign_in_is_limited_across_emails(client):
    request_count = count_requests_until_refusal(
        lambda index: sign_in(client, f"host{index}@example.com")
    )

    assert request_count == rules.SIGN_IN_FAILURES_PER_NETWORK.max_request_count


def test_sign_up_is_limited(client):
    request_count = count_requests_until_refusal(
        lambda index: client.post(
            "/v1/auth/sign-up", json={"email": f"host{index}@example.com", "password": PASSWORD}
        )
    )

    assert request_count == rules.SIGN_UPS_PER_NETWORK.max_request_count


def test_reset_requests_are_limited_across_emails(client):
    request_count = count_requests_until_refusal(
        lambda index: request_reset(client, f"host{index}@example.com")
    )

    assert request_count == rules.RESET_REQUESTS_PER_NETWORK.max_request_count


def test_reset_requests_are_limited_across_networks(connect_from, host):
    request_count = count_requests_until_refusal(
        lambda index: request_reset(connect_from(f"203.0.113.{index}"), host.email)
    )

    assert request_count == rules.RESET_REQUESTS_PER_EMAIL.max_request_count


def test_reset_code_guesses_are_limited(client, host):
    request_count = count_requests_until_refusal(
        lambda _: confirm_reset(client, host.email, "00000000")
    )

    assert request_count == rules.RESET_FAILURES_PER_NETWORK.max_request_count


def test_password_guesses_at_account_deletion_are_limited(host):
    request_count = count_requests_until_refusal(
        lambda _: host.post("/v1/account/delete", json={"password": "not the password"})
    )

    assert request_count == rules.ACCOUNT_DELETION_FAILURES_PER_HOST.max_request_count


def test_pair_code_guesses_of_a_host_are_limited_across_networks(connect_from, host, property_path):
    def guess_code(index):
        user = ApiUser(connect_from(f"203.0.113.{index}"), host.token)
        return user.put(f"{property_path}/kiosk", json={"pairCode": "K7MP4X"})

    assert (
        count_requests_until_refusal(guess_code) == rules.PAIR_FAILURES_PER_HOST.max_request_count
    )


def test_successful_pairings_are_not_limited(host, property_path):
    for _ in range(rules.PAIR_FAILURES_PER_HOST.max_request_count + 1):
        kiosk = pair_kiosk(host, property_path)

    assert kiosk.get("/v1/kiosk/guide").status_code == 200


def test_pair_code_issue_is_limited(client):
    request_count = count_requests_until_refusal(
        lambda _: client.post("/v1/kiosk/pair-codes", json={"deviceName": "TV"})
    )

    assert request_count == rules.PAIR_CODES_PER_NETWORK.max_request_count


def test_city_and_place_search_share_a_limit(host, property_path):
    paths = ["/v1/cities", f"{property_path}/place-suggestions"]

    request_count = count_requests_until_refusal(
        lambda index: host.get(paths[index % 2], params={"query": "cafe"})
    )

    assert request_count == rules.PLACE_SEARCHES_PER_HOST.max_request_count
