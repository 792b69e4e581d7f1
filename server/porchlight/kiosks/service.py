"""What a paired kiosk does with its device token."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.errors import InvalidTokenError
from porchlight.kiosks.models import KioskModel
from porchlight.kiosks.schemas import HeartbeatResponse
from porchlight.kiosks.status import is_online
from porchlight.properties.models import PropertyModel

# Every heartbeat executes these, so they are built once and run without the ORM.
SELECT_KIOSK_STATE = (
    select(
        KioskModel.id,
        KioskModel.property_id,
        KioskModel.last_seen_at,
        KioskModel.applied_version,
        PropertyModel.content_version,
    )
    .join_from(KioskModel, PropertyModel)
    .where(KioskModel.id == bindparam("kiosk_id"))
)
UPDATE_KIOSK = update(KioskModel).where(KioskModel.id == bindparam("kiosk_id"))


class KioskState(NamedTuple):
    id: UUID
    property_id: UUID
    last_seen_at: datetime
    applied_version: int
    content_version: int


def get_kiosk_state(session: Session, kiosk_id: UUID) -> KioskState:
    """Raise `InvalidTokenError` if the kiosk was unpaired."""
    row = session.connection().execute(SELECT_KIOSK_STATE, {"kiosk_id": kiosk_id}).first()
    if row is None:
        raise InvalidTokenError
    return KioskState(*row)


def record_heartbeat(
    context: AppContext, kiosk_id: UUID, applied_version: int
) -> HeartbeatResponse:
    with context.database.begin_write(is_durable=False) as session:
        state = get_kiosk_state(session, kiosk_id)
        now = get_current_time()
        has_new_version = applied_version != state.applied_version
        values = {"kiosk_id": kiosk_id, "last_seen_at": now, "applied_version": applied_version}
        if has_new_version and applied_version == state.content_version:
            values["last_synced_at"] = now
        session.connection().execute(UPDATE_KIOSK, values)
    if has_new_version or not is_online(state.last_seen_at):
        context.kiosk_notifier.notify_kiosk(state.property_id)
    return HeartbeatResponse(server_time=now, content_version=state.content_version)
