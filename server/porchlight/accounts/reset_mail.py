"""The text of the password-reset mail in each language."""

from dataclasses import dataclass
from datetime import timedelta

from porchlight.accounts.password_reset import RESET_CODE_TTL
from porchlight.languages import Language


@dataclass(frozen=True)
class ResetMail:
    subject: str
    body: str


TEMPLATES = {
    Language.EN: ResetMail(
        "Reset your Porchlight password",
        "Enter this code in the Porchlight app to choose a new password:\n\n{code}\n\n"
        "The code is valid for {minutes} minutes. "
        "If you didn't ask for it, ignore this e-mail. Your password stays the same.\n",
    ),
    Language.DE: ResetMail(
        "Setze dein Porchlight-Passwort zurück",
        "Gib diesen Code in der Porchlight-App ein, um ein neues Passwort festzulegen:\n\n"
        "{code}\n\nDer Code ist {minutes} Minuten gültig. "
        "Falls du ihn nicht angefordert hast, ignoriere diese E-Mail. "
        "Dein Passwort bleibt unverändert.\n",
    ),
    Language.FR: ResetMail(
        "Réinitialisez votre mot de passe Porchlight",
        "Saisissez ce code dans l’application Porchlight pour choisir un nouveau mot de passe :"
        "\n\n{code}\n\nLe code est valable {minutes} minutes. "
        "Si vous ne l’avez pas demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.\n",
    ),
    Language.ES: ResetMail(
        "Restablece tu contraseña de Porchlight",
        "Introduce este código en la app de Porchlight para elegir una contraseña nueva:\n\n"
        "{code}\n\nEl código es válido durante {minutes} minutos. "
        "Si no lo has solicitado, ignora este correo. Tu contraseña no cambiará.\n",
    ),
    Language.IT: ResetMail(
        "Reimposta la tua password di Porchlight",
        "Inserisci questo codice nell’app Porchlight per scegliere una nuova password:\n\n"
        "{code}\n\nIl codice è valido per {minutes} minuti. "
        "Se non l’hai richiesto, ignora questa e-mail. La tua password resterà invariata.\n",
    ),
    Language.NL: ResetMail(
        "Stel je Porchlight-wachtwoord opnieuw in",
        "Voer deze code in de Porchlight-app in om een nieuw wachtwoord te kiezen:\n\n"
        "{code}\n\nDe code is {minutes} minuten geldig. "
        "Heb je er niet om gevraagd? Negeer deze e-mail dan. Je wachtwoord blijft hetzelfde.\n",
    ),
    Language.PT: ResetMail(
        "Reponha a sua palavra-passe do Porchlight",
        "Introduza este código na aplicação Porchlight para escolher uma nova palavra-passe:\n\n"
        "{code}\n\nO código é válido durante {minutes} minutos. "
        "Se não o pediu, ignore este e-mail. A sua palavra-passe mantém-se.\n",
    ),
}


def render_reset_mail(code: str, language: Language) -> ResetMail:
    template = TEMPLATES[language]
    minutes = RESET_CODE_TTL // timedelta(minutes=1)
    return ResetMail(template.subject, template.body.format(code=code, minutes=minutes))
