from collections.abc import Hashable
from dataclasses import asdict
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.copying.schemas import CopyRequest
from porchlight.copying.texts import TextCopier
from porchlight.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError, NotFoundError
from porchlight.places.models import PlaceModel
from porchlight.places.schemas import PlaceUpdate
from porchlight.places.service import LOCATION_FIELDS, PROVIDER_FIELDS, append_place
from porchlight.properties.models import PropertyModel
from porchlight.schemas import UpdateSchema
from porchlight.sections.models import SectionModel
from porchlight.sections.schemas import SectionCreate, SectionKind, SectionUpdate
from porchlight.sections.service import create_section
from porchlight.translations.source_text import GuideText

COPIED_PLACE_FIELDS = {
    *LOCATION_FIELDS,
    *PROVIDER_FIELDS,
    "provider_place_id",
    "category",
    "fetched_at",
    "fetched_location",
}

Item = TypeVar("Item", SectionModel, PlaceModel)


def copy_content(session: Session, property: PropertyModel, request: CopyRequest) -> None:
    origin_id = request.source_property_id
    if origin_id == property.id:
        raise InvalidFieldError(
            "sourcePropertyId", FieldErrorCode.NOT_ALLOWED, "sourcePropertyId equals propertyId"
        )
    # The shared lock keeps the origin unchanged between the statements that read it.
    lock_origin = (
        select(PropertyModel.id)
        .filter_by(id=origin_id, owner_uid=property.owner_uid)
        .with_for_update(read=True)
    )
    if session.scalar(lock_origin) is None:
        raise NotFoundError("Property", origin_id)

    sections = _load_chosen_items(session, SectionModel, origin_id, request.section_ids)
    places = _load_chosen_items(session, PlaceModel, origin_id, request.place_ids)
    copier = TextCopier(session, origin_id, property.id)
    _copy_sections(session, property, sections, copier, request.replace_existing)
    _copy_places(session, property, places, copier, request.replace_existing)


def _copy_sections(
    session: Session,
    property: PropertyModel,
    originals: list[SectionModel],
    copier: TextCopier,
    may_replace: bool,
) -> None:
    counterparts = {
        _get_section_key(section.kind, section.title): section
        for section in _load_items(session, SectionModel, property.id)
    }
    for original in originals:
        copy = copier.prepare_copy(original.id, is_wifi_section=original.kind is SectionKind.WIFI)
        text = copy.source
        update = _validate_text(SectionUpdate, original.id, asdict(text))
        section = counterparts.pop(_get_section_key(original.kind, text.title), None)
        if section is None:
            request = SectionCreate(id=uuid4(), title=text.title)
            create_section(session, property, request)
            section = session.get_one(SectionModel, request.id)
        elif not GuideText(section.title, section.body, tuple(section.items)).is_blank:
            _require_confirmation(section.id, may_replace)
        update.apply_to(section)
        # The Wi-Fi section's visibility is about its credentials, which are not copied.
        if section.kind is not SectionKind.WIFI:
            section.visible = original.visible
        copier.store_translations(section.id, copy)


def _copy_places(
    session: Session,
    property: PropertyModel,
    originals: list[PlaceModel],
    copier: TextCopier,
    may_replace: bool,
) -> None:
    counterparts = {
        _get_place_key(place): place for place in _load_items(session, PlaceModel, property.id)
    }
    for original in originals:
        copy = copier.prepare_copy(original.id)
        update = _validate_text(PlaceUpdate, original.id, {"host_note": copy.source.body})
        values = {name: getattr(original, name) for name in COPIED_PLACE_FIELDS}
        place = counterparts.pop(_get_place_key(original), None)
        if place is None:
            place = PlaceModel(id=uuid4(), **values)
            append_place(session, property.id, place)
        else:
            _require_confirmation(place.id, may_replace)
            for name, value in values.items():
                setattr(place, name, value)
        update.apply_to(place)
        copier.store_translations(place.id, copy)


def _get_section_key(kind: SectionKind, title: str) -> Hashable:
    return (kind, title.casefold() if kind is SectionKind.CUSTOM else None)


def _get_place_key(place: PlaceModel) -> Hashable:
    return place.provider_place_id or (place.name.casefold(), place.lat, place.lng)


def _require_confirmation(item_id: UUID, may_replace: bool) -> None:
    if not may_replace:
        raise ApiError(
            ErrorCode.COPY_WOULD_REPLACE,
            f"The copy would replace item {item_id}; set replaceExisting to confirm",
        )


def _validate_text(
    schema: type[UpdateSchema], entity_id: UUID, fields: dict[str, Any]
) -> UpdateSchema:
    """A translation that becomes a source text has to meet the source text's stricter limits."""
    try:
        return schema.model_validate(fields)
    except ValidationError as error:
        raise ApiError(
            ErrorCode.COPY_TRANSLATION_UNAVAILABLE,
            f"The translation of item {entity_id} is not valid as a source text",
        ) from error


def _load_items(session: Session, model: type[Item], property_id: UUID) -> list[Item]:
    return list(session.scalars(select(model).filter_by(property_id=property_id).order_by("order")))


def _load_chosen_items(
    session: Session, model: type[Item], property_id: UUID, item_ids: list[UUID]
) -> list[Item]:
    chosen_ids = set(item_ids)
    items = [item for item in _load_items(session, model, property_id) if item.id in chosen_ids]
    if unknown_ids := chosen_ids - {item.id for item in items}:
        raise NotFoundError("Guide item", unknown_ids.pop())
    return items
