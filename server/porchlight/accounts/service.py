from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from porchlight.accounts import schemas
from porchlight.accounts.models import HostModel
from porchlight.accounts.passwords import hash_password, verify_password
from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.errors import (
    ApiError,
    ErrorCode,
    FieldError,
    FieldErrorCode,
    InvalidFieldError,
    InvalidTokenError,
)
from porchlight.properties.models import PropertyModel
from porchlight.tokens import SessionClaims, create_session_token

_SELECT_HOST = select(HostModel).filter_by(uid=bindparam("host_uid"))


def sign_up(context: AppContext, request: schemas.SignUpRequest) -> schemas.Session:
    password_hash = hash_password(request.password, context.settings.bcrypt_rounds)
    host = HostModel(email=request.email, password_hash=password_hash)
    try:
        with context.database.begin_write() as session:
            session.add(host)
    except IntegrityError:
        raise ApiError(
            ErrorCode.EMAIL_TAKEN,
            "An account with this email already exists",
            field_errors=[FieldError(field="email", code=FieldErrorCode.EMAIL_TAKEN)],
        ) from None
    return start_session(context, host)


def sign_in(context: AppContext, request: schemas.SignInRequest) -> schemas.Session:
    with context.database.begin_read() as session:
        host = find_host(session, request.email)
    if host is None:
        # Takes as long as a verification, so the response time does not reveal an account.
        hash_password(request.password, context.settings.bcrypt_rounds)
    elif verify_password(request.password, host.password_hash):
        return start_session(context, host)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")


def start_session(context: AppContext, host: HostModel) -> schemas.Session:
    token = create_session_token(context.settings, host.uid, host.session_nonce)
    return schemas.Session(token=token, host=schemas.Host.model_validate(host))


def find_host(session: Session, email: str) -> HostModel | None:
    return session.scalar(select(HostModel).where(HostModel.email == email))


def authenticate_host(session: Session, claims: SessionClaims) -> HostModel:
    """Return the token's host, unless the token has expired or been revoked since decoding."""
    host = session.scalar(_SELECT_HOST, {"host_uid": claims.host_uid})
    is_expired = claims.expires_at <= get_current_time()
    if host is None or host.session_nonce != claims.session_nonce or is_expired:
        raise InvalidTokenError
    return host


def load_host(context: AppContext, claims: SessionClaims) -> HostModel:
    with context.database.begin_read() as session:
        return authenticate_host(session, claims)


def delete_account(context: AppContext, host: HostModel, password: str) -> None:
    if not verify_password(password, host.password_hash):
        raise InvalidFieldError("password", FieldErrorCode.INVALID_CREDENTIALS, "password is wrong")
    with context.database.begin_write() as session:
        property_ids = list_property_ids(session, host.uid)
        session.execute(delete(HostModel).where(HostModel.uid == host.uid))
    wake_streams(context, property_ids)


def list_property_ids(session: Session, host_uid: UUID) -> list[UUID]:
    return list(
        session.scalars(select(PropertyModel.id).where(PropertyModel.owner_uid == host_uid))
    )


def wake_streams(context: AppContext, property_ids: list[UUID]) -> None:
    """A stream checks its token whenever it wakes, so this ends those of revoked tokens."""
    for property_id in property_ids:
        context.kiosk_notifier.notify_kiosk(property_id)
