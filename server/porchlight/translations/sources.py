"""Reads the translatable text of every kind of guide item."""

from uuid import UUID

from sqlalchemy import JSON, Text, bindparam, literal, null, select, union_all
from sqlalchemy.orm import Session

from porchlight.occasions.models import OccasionModel
from porchlight.photos.models import PhotoModel
from porchlight.places.models import PlaceModel
from porchlight.properties.models import PropertyModel
from porchlight.sections.models import SectionModel
from porchlight.sections.schemas import SectionKind
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.source_text import GuideText

_NO_TITLE = literal("", Text)
_NO_ITEMS = null().cast(JSON)
_SOURCE_TEXTS = union_all(
    select(
        SectionModel.id,
        SectionModel.property_id,
        SectionModel.title,
        SectionModel.body,
        SectionModel.items.label("rules"),
    ),
    select(PlaceModel.id, PlaceModel.property_id, _NO_TITLE, PlaceModel.host_note, _NO_ITEMS),
    select(PhotoModel.id, PhotoModel.property_id, _NO_TITLE, PhotoModel.caption, _NO_ITEMS),
    select(
        OccasionModel.id,
        OccasionModel.property_id,
        OccasionModel.title,
        OccasionModel.message,
        _NO_ITEMS,
    ),
).subquery()
_SELECT_ALL_TEXTS = select(_SOURCE_TEXTS).filter_by(property_id=bindparam("property_id"))
_SELECT_ONE_TEXT = _SELECT_ALL_TEXTS.filter_by(id=bindparam("entity_id"))
_SELECT_PROTECTED_TERMS = (
    select(
        PropertyModel.source_lang,
        PropertyModel.name,
        SectionModel.wifi_ssid,
        SectionModel.wifi_password,
    )
    .join(SectionModel, SectionModel.property_id == PropertyModel.id)
    .where(PropertyModel.id == bindparam("property_id"), SectionModel.kind == SectionKind.WIFI)
)


def load_source_texts(
    session: Session, property_id: UUID, entity_id: UUID | None = None
) -> dict[UUID, GuideText]:
    """Return the source text of each item of the property, or only that of `entity_id`."""
    statement = _SELECT_ALL_TEXTS if entity_id is None else _SELECT_ONE_TEXT
    rows = session.execute(statement, {"property_id": property_id, "entity_id": entity_id}).all()
    return {row.id: GuideText(row.title, row.body, tuple(row.rules or ())) for row in rows}


def load_protection_context(session: Session, property_id: UUID) -> ProtectionContext:
    result = session.execute(_SELECT_PROTECTED_TERMS, {"property_id": property_id})
    source_lang, name, ssid, password = result.one()
    return ProtectionContext(source_lang, name, (ssid, password))
