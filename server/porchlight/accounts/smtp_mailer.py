import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

from email_validator import validate_email

from porchlight.accounts.mailer import MailerError
from porchlight.accounts.reset_mail import render_reset_mail
from porchlight.languages import Language

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORT_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class SmtpMailer:
    """Sends through the server at `smtp_url`. TLS certificates are always verified."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender

    def send_password_reset_code(self, email: str, code: str, language: Language) -> None:
        message = self._build_message(email, code, language)
        try:
            with self._open_connection() as connection:
                if self._url.scheme == "smtp+starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self._url.username:
                    connection.login(unquote(self._url.username), unquote(self._url.password or ""))
                connection.send_message(message)
        except OSError as error:
            # The server's reply can quote the recipient, so only the kind of failure is kept.
            raise MailerError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host = self._url.hostname or ""
        port = self._url.port or DEFAULT_PORT_BY_SCHEME[self._url.scheme]
        if self._url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, email: str, code: str, language: Language) -> EmailMessage:
        mail = render_reset_mail(code, language)
        _, sender_address = parseaddr(self._sender)
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = _encode_recipient(email)
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        message["Content-Language"] = language.value
        return message


def _encode_recipient(email: str) -> str:
    """Encode the domain as IDNA, so that only a non-ASCII local part needs SMTPUTF8."""
    return validate_email(email, check_deliverability=False).ascii_email or email
