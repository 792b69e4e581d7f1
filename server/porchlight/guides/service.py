"""Reads a whole guide with a constant number of statements."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, or_, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.guides.schemas import HostGuide, KioskGuide
from porchlight.kiosks.models import KioskModel
from porchlight.kiosks.status import build_kiosk_status
from porchlight.models import GuideItemModel, UtcDateTime
from porchlight.occasions.models import OccasionModel
from porchlight.occasions.schemas import Occasion
from porchlight.photos.models import PhotoModel
from porchlight.photos.schemas import Photo, PhotoRole
from porchlight.places.models import PlaceModel
from porchlight.places.schemas import Place
from porchlight.properties.models import PropertyModel
from porchlight.properties.schemas import KioskProperty
from porchlight.schemas import ApiSchema
from porchlight.sections.models import SectionModel
from porchlight.sections.schemas import Section
from porchlight.translations.presentation import load_translations
from porchlight.translations.schemas import Translations

# The statements are built once, because building one takes longer than executing it.
PROPERTY_ID = bindparam("property_id", type_=Uuid[UUID])
NOW = bindparam("now", type_=UtcDateTime)

ItemQuery = Select[*tuple[Any, ...]]
ItemQueries = dict[str, ItemQuery]


def build_guest_photo_criterion(property_id: Any, now: Any) -> ColumnElement[bool]:
    """Match the photos that the TV shows. The arguments are values or bound parameters."""
    return or_(
        PhotoModel.role != PhotoRole.NONE,
        PhotoModel.id.in_(
            select(PropertyModel.cover_photo_id).where(PropertyModel.id == property_id)
        ),
        PhotoModel.id.in_(select(PlaceModel.photo_id).where(PlaceModel.property_id == property_id)),
        PhotoModel.id.in_(
            select(OccasionModel.photo_id).where(
                OccasionModel.property_id == property_id, OccasionModel.end_at > now
            )
        ),
    )


def _select_items(model: type[GuideItemModel], schema: type[ApiSchema]) -> ItemQuery:
    columns = [column for column in model.__table__.columns if column.key in schema.model_fields]
    return select(*columns).where(model.__table__.c.property_id == PROPERTY_ID)


SELECT_PROPERTY_AND_KIOSK = (
    select(PropertyModel, KioskModel).outerjoin(KioskModel).where(PropertyModel.id == PROPERTY_ID)
)
HOST_ITEM_QUERIES: ItemQueries = {
    "sections": _select_items(SectionModel, Section).order_by(SectionModel.order),
    "places": _select_items(PlaceModel, Place).order_by(PlaceModel.order),
    "photos": _select_items(PhotoModel, Photo).order_by(PhotoModel.created_at, PhotoModel.id),
    "occasions": _select_items(OccasionModel, Occasion).order_by(
        OccasionModel.start_at, OccasionModel.id
    ),
}
KIOSK_ITEM_QUERIES: ItemQueries = {
    "sections": HOST_ITEM_QUERIES["sections"].where(SectionModel.visible),
    "places": HOST_ITEM_QUERIES["places"],
    "photos": HOST_ITEM_QUERIES["photos"].where(build_guest_photo_criterion(PROPERTY_ID, NOW)),
    "occasions": HOST_ITEM_QUERIES["occasions"].where(OccasionModel.end_at > NOW),
}


def load_host_guide(session: Session, property_id: UUID) -> HostGuide:
    row = session.execute(SELECT_PROPERTY_AND_KIOSK, {"property_id": property_id}).first()
    if row is None:
        raise NotFoundError("Property", property_id)
    property, kiosk = row
    status = build_kiosk_status(kiosk, property.content_version)
    items = _load_collections(session, property_id, HOST_ITEM_QUERIES)
    return HostGuide.model_validate({"property": property, "kiosk": status, **items})


def load_kiosk_guide(session: Session, property: KioskProperty) -> KioskGuide:
    items = _load_collections(session, property.id, KIOSK_ITEM_QUERIES)
    return KioskGuide.model_validate({"property": property, **items})


def _load_collections(
    session: Session, property_id: UUID, queries: ItemQueries
) -> dict[str, list[dict[str, Any]]]:
    translations = load_translations(session, property_id)
    parameters = {"property_id": property_id, "now": get_current_time()}
    return {
        collection: load_items(session, query, parameters, translations)
        for collection, query in queries.items()
    }


def load_items(
    session: Session,
    query: ItemQuery,
    parameters: dict[str, Any],
    translations_by_id: dict[UUID, Translations],
) -> list[dict[str, Any]]:
    return [
        {**row._asdict(), "translations": translations_by_id.get(row.id, {})}
        for row in session.connection().execute(query, parameters).all()
    ]
