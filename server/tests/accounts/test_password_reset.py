from datetime import timedelta

import pytest
from sqlalchemy import select

from porchlight.accounts.mailer import MailerError
from porchlight.accounts.models import ResetCodeModel
from tests.support.api import ApiUser, read_error, read_json, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.password_reset import NEW_PASSWORD, confirm_reset, request_reset

WRONG_CODE = "--------"
INVALID_CODE_ERROR = (422, "invalid_reset_code")


@pytest.fixture
def code(client, host, mailer):
    request_reset(client, host.email)
    return mailer.sent_mail[-1].code


def test_reset_code_has_eight_digits(code):
    assert len(code) == 8
    assert code.isdigit()


def test_reset_replaces_the_password(client, host, code):
    confirm_reset(client, host.email, code)

    assert sign_in(client, host.email, NEW_PASSWORD).status_code == 200
    assert sign_in(client, host.email).status_code == 401


def test_reset_returns_a_working_session(client, host, code):
    token = read_json(confirm_reset(client, host.email, code))["token"]

    assert ApiUser(client, token).get("/v1/account").status_code == 200


def test_reset_ignores_case_and_surrounding_spaces_in_email(client, host, mailer):
    request_reset(client, " Mara@Example.com ")

    assert confirm_reset(client, "MARA@example.com", mailer.sent_mail[0].code).status_code == 200


def test_reset_revokes_other_sessions(client, host, code):
    confirm_reset(client, host.email, code)

    assert read_error(host.get("/v1/account")) == (401, "invalid_token")


def test_reset_keeps_kiosks_paired(client, host, kiosk, code):
    read_json(confirm_reset(client, host.email, code))

    assert kiosk.get("/v1/kiosk/guide").status_code == 200


def test_request_for_an_unknown_email_is_answered_alike_and_sends_nothing(client, host, mailer):
    known = request_reset(client, host.email)
    unknown = request_reset(client, "nobody@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert [mail.email for mail in mailer.sent_mail] == [host.email]


def test_mail_failure_is_logged_and_not_revealed(client, host, mailer, monkeypatch, caplog):
    def refuse_mail(*_arguments):
        raise MailerError("SMTP delivery failed")

    monkeypatch.setattr(mailer, "send_password_reset_code", refuse_mail)

    assert request_reset(client, host.email).status_code == 202
    assert "SMTP delivery failed" in caplog.text


def test_code_is_stored_hashed(context, code):
    with context.database.begin_read() as session:
        row = session.execute(select(ResetCodeModel.__table__)).one()

    assert code not in str(row)


def test_code_works_once_even_when_sent_twice_at_the_same_moment(client, host, code):
    responses = run_concurrently(*[lambda: confirm_reset(client, host.email, code)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize(("age_seconds", "status"), [(15 * 60 - 1, 200), (15 * 60, 422)])
def test_code_is_valid_for_15_minutes(clock, client, host, code, age_seconds, status):
    clock.shift(timedelta(seconds=age_seconds))

    assert confirm_reset(client, host.email, code).status_code == status


@pytest.mark.parametrize(("wrong_attempt_count", "status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, host, code, wrong_attempt_count, status):
    for _ in range(wrong_attempt_count):
        confirm_reset(client, host.email, WRONG_CODE)

    assert confirm_reset(client, host.email, code).status_code == status


def test_new_code_replaces_the_previous_one(client, host, code):
    request_reset(client, host.email)

    assert read_error(confirm_reset(client, host.email, code)) == INVALID_CODE_ERROR


def test_code_does_not_reset_another_account(client, other_host, code):
    assert read_error(confirm_reset(client, other_host.email, code)) == INVALID_CODE_ERROR


def test_code_works_after_the_phone_changed_network(connect_from, host, code):
    assert confirm_reset(connect_from("203.0.113.7"), host.email, code).status_code == 200


def test_stranger_cannot_exhaust_the_code(connect_from, client, host, code):
    for _ in range(10):
        confirm_reset(connect_from("203.0.113.7"), host.email, WRONG_CODE)

    assert confirm_reset(client, host.email, code).status_code == 200


def test_stranger_cannot_replace_the_code(connect_from, client, host, code):
    request_reset(connect_from("203.0.113.7"), host.email)

    assert confirm_reset(client, host.email, code).status_code == 200


@pytest.mark.parametrize(
    ("accept_language", "language"),
    [
        ("pt-BR", "pt"),
        ("sv, NL;q=0.8, en;q=0.5", "nl"),
        ("de;q=0.2, fr;q=0.9", "fr"),
        ("de;q=0", "en"),
        ("de;q=nan, *", "en"),
        ("", "en"),
    ],
)
def test_mail_follows_accept_language(client, host, mailer, accept_language, language):
    request_reset(client, host.email, headers={"Accept-Language": accept_language})

    assert mailer.sent_mail[0].language == language
