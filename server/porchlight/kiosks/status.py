from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.kiosks.models import KioskModel
from porchlight.kiosks.schemas import KioskStatus
from porchlight.properties.models import PropertyModel

ONLINE_TIMEOUT = timedelta(minutes=2)


def is_online(last_seen_at: datetime) -> bool:
    return get_current_time() - last_seen_at <= ONLINE_TIMEOUT


def build_kiosk_status(kiosk: KioskModel | None, content_version: int) -> KioskStatus | None:
    if kiosk is None:
        return None
    return KioskStatus(
        id=kiosk.id,
        device_name=kiosk.device_name,
        last_seen_at=kiosk.last_seen_at,
        applied_version=kiosk.applied_version,
        is_online=is_online(kiosk.last_seen_at),
        is_synced=kiosk.applied_version == content_version,
        last_synced_at=kiosk.last_synced_at,
    )


def load_kiosk_status(session: Session, property: PropertyModel) -> KioskStatus | None:
    kiosk = session.scalar(select(KioskModel).where(KioskModel.property_id == property.id))
    return build_kiosk_status(kiosk, property.content_version)
