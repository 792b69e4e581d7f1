"""Pairing: a TV shows a code, a host enters it, and the TV exchanges its secret for a token."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.database import build_upsert
from porchlight.errors import ApiError, ErrorCode
from porchlight.hashing import compute_keyed_hash
from porchlight.kiosks.models import KioskModel, PairCodeModel
from porchlight.kiosks.schemas import PairCode
from porchlight.limits import PAIR_CODE_LENGTH
from porchlight.properties.models import PropertyModel
from porchlight.tokens import create_device_token

PAIR_CODE_TTL = timedelta(minutes=10)
# Kept this long after expiry, so that an old code is reported as expired rather than unknown.
PAIR_CODE_RETENTION = timedelta(hours=24)
# Without 0, O, 1, I and L, which look alike on a TV.
PAIR_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_pair_code() -> str:
    return "".join(secrets.choice(PAIR_CODE_ALPHABET) for _ in range(PAIR_CODE_LENGTH))


def issue_pair_code(context: AppContext, device_name: str) -> PairCode:
    pairing_secret = secrets.token_urlsafe()
    expires_at = get_current_time() + PAIR_CODE_TTL
    with context.database.begin_write() as session:
        insert_unless_code_exists = (
            build_upsert(session, PairCodeModel)
            .values(
                secret_hash=_hash_secret(context, pairing_secret),
                device_name=device_name,
                expires_at=expires_at,
            )
            .on_conflict_do_nothing(index_elements=[PairCodeModel.code])
            .returning(PairCodeModel.code)
        )
        code = None
        while code is None:
            code = session.scalar(insert_unless_code_exists.values(code=generate_pair_code()))
    return PairCode(pair_code=code, pair_code_expires_at=expires_at, pairing_secret=pairing_secret)


def pair_kiosk(session: Session, property: PropertyModel, code: str) -> None:
    """Link the TV that shows `code` to the property, in place of any other."""
    pair_code = session.get(PairCodeModel, code, with_for_update=True)
    if pair_code is None or pair_code.kiosk_id is not None:
        raise ApiError(ErrorCode.PAIR_CODE_NOT_FOUND, "pairCode is unknown or already used")
    _require_unexpired(pair_code)
    unpair_kiosk(session, property)
    kiosk = KioskModel(
        property_id=property.id, device_name=pair_code.device_name, last_seen_at=get_current_time()
    )
    session.add(kiosk)
    session.flush()
    pair_code.kiosk_id = kiosk.id


def unpair_kiosk(session: Session, property: PropertyModel) -> None:
    session.execute(delete(KioskModel).where(KioskModel.property_id == property.id))


def claim_device_token(context: AppContext, pairing_secret: str) -> str | None:
    """Return None until a host enters the code. A TV that lost the response may ask again."""
    secret_hash = _hash_secret(context, pairing_secret)
    with context.database.begin_read() as session:
        pair_code = session.scalar(
            select(PairCodeModel).where(PairCodeModel.secret_hash == secret_hash)
        )
    if pair_code is None:
        raise ApiError(ErrorCode.PAIR_CODE_NOT_FOUND, "pairingSecret is unknown")
    if pair_code.kiosk_id is None:
        _require_unexpired(pair_code)
        return None
    return create_device_token(context.settings, pair_code.kiosk_id)


def purge_expired_pair_codes(session: Session) -> None:
    cutoff = get_current_time() - PAIR_CODE_RETENTION
    session.execute(delete(PairCodeModel).where(PairCodeModel.expires_at <= cutoff))


def _require_unexpired(pair_code: PairCodeModel) -> None:
    if pair_code.expires_at <= get_current_time():
        message = f"The pair code expired at {pair_code.expires_at.isoformat()}"
        raise ApiError(ErrorCode.PAIR_CODE_EXPIRED, message)


def _hash_secret(context: AppContext, pairing_secret: str) -> str:
    return compute_keyed_hash(context.settings, "pairing-secret", pairing_secret)
