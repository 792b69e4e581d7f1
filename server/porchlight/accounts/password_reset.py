import hmac
import logging
import secrets
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from porchlight.accounts import schemas
from porchlight.accounts.mailer import MailerError
from porchlight.accounts.models import HostModel, ResetCodeModel
from porchlight.accounts.passwords import hash_password
from porchlight.accounts.service import list_property_ids, start_session, wake_streams
from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from porchlight.hashing import compute_keyed_hash
from porchlight.languages import Language
from porchlight.limits import RESET_CODE_LENGTH

logger = logging.getLogger(__name__)

RESET_CODE_TTL = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
# The remaining attempts are reserved for the network that requested the code, so that a stranger
# cannot exhaust it. A phone that changed network in between can still use these.
MAX_OTHER_NETWORK_ATTEMPT_COUNT = 3


def send_reset_code(
    context: AppContext, email: str, client_network: str, language: Language
) -> None:
    """Mail a new code if `email` has an account."""
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    with context.database.begin_write() as session:
        host = _lock_host(session, email)
        if host is None:
            return
        session.merge(
            ResetCodeModel(
                host_uid=host.uid,
                network_hash=_hash_network(context, client_network),
                code_hash=_hash_code(context, host, code),
                attempt_count=0,
                expires_at=get_current_time() + RESET_CODE_TTL,
            )
        )
    try:
        context.mailer.send_password_reset_code(email, code, language)
    except MailerError as error:
        logger.error("The password-reset mail for host %s was not sent: %s", host.uid, error)


def reset_password(
    context: AppContext, request: schemas.PasswordResetConfirmation, client_network: str
) -> schemas.Session:
    """Set the password, revoke the host's session tokens and return a new session."""
    password_hash = hash_password(request.password, context.settings.bcrypt_rounds)
    with context.database.begin_write() as session:
        host = _lock_host(session, request.email)
        if host is None or not _attempt_code(context, session, host, request.code, client_network):
            # The failed attempt has to outlive the error.
            session.commit()
            raise ApiError(
                ErrorCode.INVALID_RESET_CODE,
                "code is wrong, expired or has no attempts left",
                field_errors=[FieldError(field="code", code=FieldErrorCode.INVALID_RESET_CODE)],
            )
        host.password_hash = password_hash
        host.session_nonce = uuid4()
        session.execute(delete(ResetCodeModel).where(ResetCodeModel.host_uid == host.uid))
        property_ids = list_property_ids(session, host.uid)
    wake_streams(context, property_ids)
    return start_session(context, host)


def purge_expired_reset_codes(session: Session) -> None:
    session.execute(delete(ResetCodeModel).where(ResetCodeModel.expires_at <= get_current_time()))


def _lock_host(session: Session, email: str) -> HostModel | None:
    return session.scalar(
        select(HostModel).where(HostModel.email == email).with_for_update(key_share=True)
    )


def _attempt_code(
    context: AppContext, session: Session, host: HostModel, code: str, client_network: str
) -> bool:
    """Compare `code` with each of the host's open codes, which uses one attempt of each."""
    network_hash = _hash_network(context, client_network)
    code_hash = _hash_code(context, host, code)
    reset_codes = session.scalars(
        select(ResetCodeModel).where(
            ResetCodeModel.host_uid == host.uid, ResetCodeModel.expires_at > get_current_time()
        )
    )
    for reset_code in reset_codes.all():
        is_requester = reset_code.network_hash == network_hash
        max_attempt_count = MAX_ATTEMPT_COUNT if is_requester else MAX_OTHER_NETWORK_ATTEMPT_COUNT
        if reset_code.attempt_count < max_attempt_count:
            reset_code.attempt_count += 1
            if hmac.compare_digest(reset_code.code_hash, code_hash):
                return True
    return False


def _hash_code(context: AppContext, host: HostModel, code: str) -> str:
    return compute_keyed_hash(context.settings, "reset-code", str(host.uid), code)


def _hash_network(context: AppContext, client_network: str) -> str:
    return compute_keyed_hash(context.settings, "reset-network", client_network)
