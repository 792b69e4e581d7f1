from dataclasses import dataclass

from porchlight.accounts.reset_mail import render_reset_mail
from porchlight.languages import Language


@dataclass(frozen=True)
class SentMail:
    email: str
    code: str
    language: Language


class PrintingMailer:
    """Prints each message instead of sending it, and keeps it for tests."""

    def __init__(self) -> None:
        self.sent_mail: list[SentMail] = []

    def send_password_reset_code(self, email: str, code: str, language: Language) -> None:
        self.sent_mail.append(SentMail(email, code, language))
        mail = render_reset_mail(code, language)
        print(f"To: {email}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
