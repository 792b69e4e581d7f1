"""Fixed-window counters in the database, so that a limit holds across processes."""

import math
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime

from sqlalchemy import case, delete, update
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.database import build_upsert
from porchlight.errors import ApiError, ErrorCode
from porchlight.hashing import compute_keyed_hash
from porchlight.rate_limits.models import RateLimitCounterModel
from porchlight.rate_limits.rules import RateLimit


def count_request(context: AppContext, subjects: Mapping[RateLimit, str]) -> None:
    """Count one request for each limit's subject, or raise 429 and count it for none."""
    now = get_current_time()
    with context.database.begin_write(is_durable=False) as session:
        for limit, subject in subjects.items():
            key = compute_keyed_hash(context.settings, limit.name, subject)
            request_count, expires_at = _increment_counter(session, key, limit, now)
            if request_count > limit.max_request_count * context.settings.rate_limit_multiplier:
                retry_after_seconds = math.ceil((expires_at - now).total_seconds())
                raise ApiError(
                    ErrorCode.RATE_LIMITED,
                    f"Too many requests; retry in {retry_after_seconds} s",
                    headers={"Retry-After": str(retry_after_seconds)},
                )


@contextmanager
def count_failure(context: AppContext, subjects: Mapping[RateLimit, str]) -> Iterator[None]:
    """Count the request only if the block raises.

    It is counted first and refunded on success, so parallel guesses cannot exceed the limit.
    """
    count_request(context, subjects)
    yield
    with context.database.begin_write(is_durable=False) as session:
        for limit, subject in subjects.items():
            key = compute_keyed_hash(context.settings, limit.name, subject)
            session.execute(
                update(RateLimitCounterModel)
                .where(RateLimitCounterModel.key == key, RateLimitCounterModel.request_count > 0)
                .values(request_count=RateLimitCounterModel.request_count - 1)
            )


def purge_expired_counters(session: Session) -> None:
    session.execute(
        delete(RateLimitCounterModel).where(RateLimitCounterModel.expires_at <= get_current_time())
    )


def _increment_counter(
    session: Session, key: str, limit: RateLimit, now: datetime
) -> tuple[int, datetime]:
    counter = RateLimitCounterModel
    is_expired = counter.expires_at <= now
    insert = build_upsert(session, counter).values(
        key=key, request_count=1, expires_at=now + limit.window
    )
    upsert = insert.on_conflict_do_update(
        index_elements=[counter.key],
        set_={
            "request_count": case((is_expired, 1), else_=counter.request_count + 1),
            "expires_at": case((is_expired, insert.excluded.expires_at), else_=counter.expires_at),
        },
    )
    row = session.execute(upsert.returning(counter.request_count, counter.expires_at)).one()
    return row.request_count, row.expires_at
