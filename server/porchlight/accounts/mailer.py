from typing import Protocol

from porchlight.languages import Language


class MailerError(Exception):
    """The message was not accepted for delivery."""


class Mailer(Protocol):
    def send_password_reset_code(self, email: str, code: str, language: Language) -> None:
        """Block until the message is accepted for delivery, or raise `MailerError`."""
