import smtplib
import ssl
from unittest.mock import create_autospec

import pytest

from porchlight.accounts.mailer import MailerError
from porchlight.accounts.reset_mail import render_reset_mail
from porchlight.accounts.smtp_mailer import SmtpMailer
from porchlight.languages import Language

CODE = "01234567"
SENDER = "Porchlight <porchlight@example.com>"


def replace_smtp_class(monkeypatch, class_name):
    smtp_class = create_autospec(getattr(smtplib, class_name))
    smtp_class.return_value.__enter__.return_value = smtp_class.return_value
    smtp_class.return_value.__exit__.return_value = None
    monkeypatch.setattr(smtplib, class_name, smtp_class)
    return smtp_class


@pytest.fixture
def connection(monkeypatch):
    return replace_smtp_class(monkeypatch, "SMTP").return_value


def send_code(smtp_url, language=Language.EN):
    SmtpMailer(smtp_url, SENDER).send_password_reset_code("mara@example.com", CODE, language)


@pytest.mark.parametrize("language", Language)
def test_message_has_the_code_and_its_lifetime(connection, language):
    send_code("smtp://mail.example.com", language)

    message = connection.send_message.call_args.args[0]
    assert (message["From"], message["To"]) == (SENDER, "mara@example.com")
    assert f"\n{CODE}\n" in message.get_content()
    assert " 15 " in message.get_content()


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("mara@müller.de", "mara@xn--mller-kva.de"),
        ("mara@straße.de", "mara@xn--strae-oqa.de"),
        ("inês@müller.de", "inês@müller.de"),
    ],
)
def test_recipient_needs_smtputf8_only_for_its_local_part(connection, email, expected_recipient):
    mailer = SmtpMailer("smtp://mail.example.com", SENDER)

    mailer.send_password_reset_code(email, CODE, Language.EN)

    assert connection.send_message.call_args.args[0]["To"] == expected_recipient


def test_each_language_has_its_own_text():
    assert len({render_reset_mail(CODE, language).body for language in Language}) == len(Language)


def test_starttls_precedes_the_login(connection):
    send_code("smtp+starttls://user:secret@mail.example.com")

    assert [call[0] for call in connection.method_calls] == ["starttls", "login", "send_message"]


def test_starttls_verifies_the_certificate(connection):
    send_code("smtp+starttls://mail.example.com")

    assert connection.starttls.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED


def test_smtps_connects_to_port_465_and_verifies_the_certificate(monkeypatch):
    smtp_class = replace_smtp_class(monkeypatch, "SMTP_SSL")

    send_code("smtps://mail.example.com")

    assert smtp_class.call_args.args == ("mail.example.com", 465)
    assert smtp_class.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED


def test_credentials_are_percent_decoded(connection):
    send_code("smtp+starttls://user%40example.com:p%2Fss@mail.example.com")

    connection.login.assert_called_once_with("user@example.com", "p/ss")


def test_refusal_raises_an_error_without_the_recipient(connection):
    refusal = smtplib.SMTPRecipientsRefused({"mara@example.com": (550, b"No such user")})
    connection.send_message.side_effect = refusal

    with pytest.raises(MailerError, match=r"^SMTP delivery failed with SMTPRecipientsRefused$"):
        send_code("smtp://mail.example.com")
