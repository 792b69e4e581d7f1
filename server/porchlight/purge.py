from porchlight.accounts.password_reset import purge_expired_reset_codes
from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.database import Database
from porchlight.kiosks.pairing import purge_expired_pair_codes
from porchlight.rate_limits.service import purge_expired_counters

PURGE_INTERVAL_MINUTES = 10


def purge_expired_rows(database: Database) -> None:
    for purge in (purge_expired_reset_codes, purge_expired_pair_codes, purge_expired_counters):
        with database.begin_write(is_durable=False) as session:
            purge(session)


def schedule_purge(context: AppContext) -> None:
    """Purge at start and then periodically. Every process does so; a repeat is harmless."""
    context.scheduler.add_job(
        purge_expired_rows,
        "interval",
        args=[context.database],
        minutes=PURGE_INTERVAL_MINUTES,
        next_run_time=get_current_time(),
        misfire_grace_time=None,
    )
