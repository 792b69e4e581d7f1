"""What a paired kiosk does with its device token.

Thousands of kiosks call at once after a restart, so their database work is done in batches.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.database import Database
from porchlight.errors import InvalidTokenError
from porchlight.kiosks.models import KioskModel
from porchlight.kiosks.schemas import HeartbeatResponse
from porchlight.kiosks.status import is_online
from porchlight.properties.models import PropertyModel

SELECT_KIOSK_STATES = (
    select(
        KioskModel.id,
        KioskModel.property_id,
        KioskModel.last_seen_at,
        KioskModel.last_synced_at,
        KioskModel.applied_version,
        PropertyModel.content_version,
    )
    .join_from(KioskModel, PropertyModel)
    .where(KioskModel.id.in_(bindparam("kiosk_ids", expanding=True)))
)
# A locked kiosk is being deleted. Waiting for it while holding others could deadlock.
UPDATE_UNLOCKED_KIOSK = update(KioskModel).where(
    KioskModel.id.in_(
        select(KioskModel.id)
        .where(KioskModel.id == bindparam("kiosk_id"))
        .with_for_update(key_share=True, skip_locked=True)
        .correlate(None)
    )
)


class KioskState(NamedTuple):
    id: UUID
    property_id: UUID
    last_seen_at: datetime
    last_synced_at: datetime | None
    applied_version: int
    content_version: int


class Heartbeat(NamedTuple):
    kiosk_id: UUID
    applied_version: int


async def get_kiosk_state(context: AppContext, kiosk_id: UUID) -> KioskState:
    """Raise `InvalidTokenError` if the kiosk was unpaired."""
    state = await context.kiosk_state_batcher.submit_item(kiosk_id)
    if state is None:
        raise InvalidTokenError
    return state


async def record_heartbeat(context: AppContext, heartbeat: Heartbeat) -> HeartbeatResponse:
    previous_state = await context.heartbeat_batcher.submit_item(heartbeat)
    if previous_state is None:
        raise InvalidTokenError
    has_new_version = heartbeat.applied_version != previous_state.applied_version
    if has_new_version or not is_online(previous_state.last_seen_at):
        context.kiosk_notifier.notify_kiosk(previous_state.property_id)
    return HeartbeatResponse(
        server_time=get_current_time(), content_version=previous_state.content_version
    )


def load_kiosk_states(database: Database, kiosk_ids: list[UUID]) -> list[KioskState | None]:
    with database.begin_read() as session:
        return _select_states(session, kiosk_ids)


def store_heartbeats(database: Database, heartbeats: list[Heartbeat]) -> list[KioskState | None]:
    """Return each kiosk's state before its heartbeat, or None if it was unpaired."""
    with database.begin_write(is_durable=False) as session:
        states = _select_states(session, [heartbeat.kiosk_id for heartbeat in heartbeats])
        rows = [
            _build_kiosk_values(state, heartbeat.applied_version)
            for state, heartbeat in zip(states, heartbeats, strict=True)
            if state is not None
        ]
        if rows:
            session.connection().execute(UPDATE_UNLOCKED_KIOSK, rows)
    return states


def _select_states(session: Session, kiosk_ids: list[UUID]) -> list[KioskState | None]:
    rows = session.connection().execute(SELECT_KIOSK_STATES, {"kiosk_ids": kiosk_ids}).all()
    state_by_id = {row.id: KioskState(*row) for row in rows}
    return [state_by_id.get(kiosk_id) for kiosk_id in kiosk_ids]


def _build_kiosk_values(state: KioskState, applied_version: int) -> dict[str, object]:
    now = get_current_time()
    has_new_version = applied_version != state.applied_version
    has_just_synced = has_new_version and applied_version == state.content_version
    return {
        "kiosk_id": state.id,
        "applied_version": applied_version,
        "last_seen_at": now,
        "last_synced_at": now if has_just_synced else state.last_synced_at,
    }
