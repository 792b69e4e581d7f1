"""The durable work queue: pending translation rows, claimed with renewable leases."""

from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import case, func, or_, select, tuple_, update
from sqlalchemy.orm import Session

from porchlight.changes.service import ChangeDiscardedError, commit_content_change
from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.database import Database
from porchlight.errors import NotFoundError
from porchlight.languages import Language
from porchlight.properties.models import PropertyModel
from porchlight.translations.engine import TranslationResult
from porchlight.translations.models import TranslationModel
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.schemas import TranslationState
from porchlight.translations.source_text import GuideText
from porchlight.translations.sources import load_protection_context, load_source_texts

LEASE_DURATION = timedelta(seconds=12)
# One save has six target languages, which all start at once.
MAX_JOBS_PER_HOST = 6

_ROW_KEY = tuple_(TranslationModel.entity_id, TranslationModel.lang)


@dataclass(frozen=True)
class TranslationJob:
    property_id: UUID
    entity_id: UUID
    lang: Language
    lease_id: UUID
    failure_count: int
    source: GuideText
    protection: ProtectionContext
    line_cache: dict[str, str]


def claim_pending_translations(database: Database, max_job_count: int) -> list[TranslationJob]:
    """Lease up to `max_job_count` rows that are due, shared evenly between hosts."""
    now = get_current_time()
    with database.begin_read() as session:
        keys = _select_due_keys(session, now, max_job_count)
    if not keys:
        return []
    with database.begin_write(is_durable=False) as session:
        # A locked row is being claimed by another process or changed by a save.
        rows = session.scalars(
            select(TranslationModel)
            .where(
                _ROW_KEY.in_(keys),
                TranslationModel.state == TranslationState.PENDING,
                TranslationModel.available_at <= now,
            )
            .with_for_update(skip_locked=True)
        ).all()
        protections = {
            property_id: load_protection_context(session, property_id)
            for property_id in {row.property_id for row in rows}
        }
        sources = {
            entity_id: load_source_texts(session, property_id, entity_id)[entity_id]
            for property_id, entity_id in {(row.property_id, row.entity_id) for row in rows}
        }
        return [
            _lease_row(row, sources[row.entity_id], protections[row.property_id]) for row in rows
        ]


def renew_leases(database: Database, lease_ids: Collection[UUID]) -> None:
    with database.begin_write(is_durable=False) as session:
        rows = session.scalars(
            select(TranslationModel)
            .where(
                TranslationModel.state == TranslationState.PENDING,
                TranslationModel.lease_id.in_(lease_ids),
            )
            .with_for_update(skip_locked=True)
        )
        for row in rows:
            row.available_at = get_current_time() + LEASE_DURATION


def postpone_job(database: Database, job: TranslationJob, delay: timedelta) -> None:
    """Count a transient failure, and leave the row pending until `delay` has passed."""
    with database.begin_write(is_durable=False) as session:
        values = {
            "failure_count": job.failure_count + 1,
            "available_at": get_current_time() + delay,
        }
        _release_job(session, job, values)


def complete_job(context: AppContext, job: TranslationJob, result: TranslationResult) -> None:
    values = {
        "state": TranslationState.DONE,
        "title": result.text.title,
        "body": result.text.body,
        "items": list(result.text.items),
        "line_cache": result.line_cache,
    }
    _commit_outcome(context, job, values)


def fail_job(context: AppContext, job: TranslationJob) -> None:
    _commit_outcome(context, job, {"state": TranslationState.FAILED})


def _commit_outcome(context: AppContext, job: TranslationJob, values: dict[str, Any]) -> None:
    def store_outcome(session: Session, _property: PropertyModel) -> None:
        if not _release_job(session, job, values):
            raise ChangeDiscardedError

    # The property may have been deleted while the translator was working.
    with suppress(NotFoundError):
        commit_content_change(context, job.property_id, store_outcome, entity_id=job.entity_id)


def _release_job(session: Session, job: TranslationJob, values: dict[str, Any]) -> bool:
    """End the lease and store `values`. Returns False, storing nothing, if the lease was lost.

    Every change that makes a result obsolete clears the lease: a source edit, a manual text,
    a deletion, or a claim by another process after the lease expired.
    """
    statement = (
        update(TranslationModel)
        .filter_by(entity_id=job.entity_id, lang=job.lang, lease_id=job.lease_id)
        .values({"lease_id": None, "available_at": None} | values)
        .returning(TranslationModel.entity_id)
    )
    return session.execute(statement).first() is not None


def _select_due_keys(session: Session, now: datetime, limit: int) -> list[tuple[UUID, Language]]:
    """Number each host's rows, running ones first, and take the lowest numbers across hosts.

    Within a host the latest save goes first, because that is the one that the host is watching.
    """
    is_due = TranslationModel.available_at <= now
    host_rank = func.row_number().over(
        partition_by=PropertyModel.owner_uid,
        order_by=(case((is_due, 1), else_=0), TranslationModel.available_at.desc()),
    )
    ranked = (
        select(
            TranslationModel.entity_id,
            TranslationModel.lang,
            TranslationModel.available_at,
            host_rank.label("host_rank"),
        )
        .join(PropertyModel)
        .where(
            TranslationModel.state == TranslationState.PENDING,
            or_(is_due, TranslationModel.lease_id.is_not(None)),
        )
        .subquery()
    )
    statement = (
        select(ranked.c.entity_id, ranked.c.lang)
        .where(ranked.c.available_at <= now, ranked.c.host_rank <= MAX_JOBS_PER_HOST)
        .order_by(ranked.c.host_rank, func.random())
        .limit(limit)
    )
    return [(entity_id, lang) for entity_id, lang in session.execute(statement)]


def _lease_row(
    row: TranslationModel, source: GuideText, protection: ProtectionContext
) -> TranslationJob:
    row.lease_id = uuid4()
    row.available_at = get_current_time() + LEASE_DURATION
    return TranslationJob(
        property_id=row.property_id,
        entity_id=row.entity_id,
        lang=row.lang,
        lease_id=row.lease_id,
        failure_count=row.failure_count,
        source=source,
        protection=protection,
        line_cache=row.line_cache,
    )
