import hmac

from porchlight.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Hash with the secret key, so that a copy of the database cannot reveal a short input."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256").hex()
