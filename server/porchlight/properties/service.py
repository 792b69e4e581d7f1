from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from porchlight.accounts.models import HostModel
from porchlight.changes.service import is_replay, store_idempotency_key
from porchlight.context import AppContext
from porchlight.errors import ApiError, ErrorCode, InvalidTokenError, NotFoundError
from porchlight.guides.items import require_photo, require_unused_id
from porchlight.guides.schemas import HostGuide
from porchlight.guides.service import load_host_guide
from porchlight.kiosks.models import KioskModel
from porchlight.kiosks.status import build_kiosk_status
from porchlight.limits import MAX_PROPERTIES_PER_HOST
from porchlight.properties.models import PropertyModel
from porchlight.properties.schemas import Property, PropertyCreate, PropertySummary, PropertyUpdate
from porchlight.sections.service import create_built_in_sections

_SELECT_OWNED_PROPERTY = select(PropertyModel).filter_by(
    id=bindparam("property_id"), owner_uid=bindparam("host_uid")
)


def get_owned_property(session: Session, host_uid: UUID, property_id: UUID) -> PropertyModel:
    parameters = {"property_id": property_id, "host_uid": host_uid}
    property = session.scalar(_SELECT_OWNED_PROPERTY, parameters)
    if property is None:
        raise NotFoundError("Property", property_id)
    return property


def list_properties(session: Session, host_uid: UUID) -> list[PropertySummary]:
    rows = session.execute(
        select(PropertyModel, KioskModel)
        .outerjoin(KioskModel)
        .where(PropertyModel.owner_uid == host_uid)
        .order_by(PropertyModel.created_at, PropertyModel.id)
    )
    return [
        PropertySummary(
            **dict(Property.model_validate(property)),
            kiosk=build_kiosk_status(kiosk, property.content_version),
        )
        for property, kiosk in rows
    ]


def create_property(
    context: AppContext, host_uid: UUID, request: PropertyCreate, idempotency_key: str | None = None
) -> HostGuide:
    with context.database.begin_write() as session:
        # Locking the host serializes the check of the property limit.
        if session.get(HostModel, host_uid, with_for_update={"key_share": True}) is None:
            raise InvalidTokenError
        existing = session.get(PropertyModel, request.id)
        is_own = existing is not None and existing.owner_uid == host_uid
        if not (is_own and is_replay(session, request.id, idempotency_key)):
            _insert_property(session, host_uid, request)
            store_idempotency_key(session, request.id, idempotency_key)
    with context.database.begin_read() as session:
        return load_host_guide(session, request.id)


def update_property(session: Session, property: PropertyModel, request: PropertyUpdate) -> None:
    require_photo(session, property.id, request.cover_photo_id, "coverPhotoId")
    request.apply_to(property)


def delete_property(context: AppContext, property_id: UUID) -> None:
    """Foreign keys delete everything that belongs to the property, its kiosk included."""
    with context.database.begin_write() as session:
        session.execute(delete(PropertyModel).where(PropertyModel.id == property_id))
    context.kiosk_notifier.notify_kiosk(property_id)


def _insert_property(session: Session, host_uid: UUID, request: PropertyCreate) -> None:
    require_unused_id(session, request.id)
    count_statement = select(func.count()).where(PropertyModel.owner_uid == host_uid)
    if session.execute(count_statement).scalar_one() >= MAX_PROPERTIES_PER_HOST:
        message = f"A host may have at most {MAX_PROPERTIES_PER_HOST} properties"
        raise ApiError(ErrorCode.PROPERTY_LIMIT_REACHED, message)
    session.add(PropertyModel(owner_uid=host_uid, **dict(request)))
    session.flush()
    create_built_in_sections(session, request.id)
