"""Session and device tokens. Their audiences differ, so neither is valid as the other."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import jwt

from porchlight.clock import get_current_time
from porchlight.errors import InvalidTokenError
from porchlight.settings import Settings

ALGORITHM = "HS256"
SESSION_AUDIENCE = "porchlight:host"
DEVICE_AUDIENCE = "porchlight:kiosk"
SESSION_TTL = timedelta(days=30)


@dataclass(frozen=True, slots=True)
class SessionClaims:
    host_uid: UUID
    session_nonce: UUID
    expires_at: datetime


def create_session_token(settings: Settings, host_uid: UUID, session_nonce: UUID) -> str:
    claims = {
        "aud": SESSION_AUDIENCE,
        "sub": str(host_uid),
        "nonce": str(session_nonce),
        "exp": get_current_time() + SESSION_TTL,
    }
    return _encode_token(settings, claims)


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    claims = _decode_token(settings, token, SESSION_AUDIENCE)
    return SessionClaims(
        host_uid=UUID(claims["sub"]),
        session_nonce=UUID(claims["nonce"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def create_device_token(settings: Settings, kiosk_id: UUID) -> str:
    """The token has no expiry, because nobody is at the property to pair the TV again."""
    return _encode_token(settings, {"aud": DEVICE_AUDIENCE, "sub": str(kiosk_id)})


def decode_device_token(settings: Settings, token: str) -> UUID:
    """Return the id of the kiosk."""
    return UUID(_decode_token(settings, token, DEVICE_AUDIENCE)["sub"])


def _encode_token(settings: Settings, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def _decode_token(settings: Settings, token: str, audience: str) -> dict[str, Any]:
    key = settings.secret_key.get_secret_value()
    try:
        return jwt.decode(token, key, algorithms=[ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
