"""Adds a sample property's content through the domain services."""

import asyncio
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.fake_place_provider import SAMPLE_PLACES, FakePlaceProvider
from dev.samples import read_picture
from dev.seed_data import SeedOccasion, SeedPhoto, SeedPlace, SeedProperty, SeedSection
from porchlight.clock import get_current_time
from porchlight.occasions.schemas import OccasionCreate
from porchlight.occasions.service import create_occasion
from porchlight.photos.schemas import PhotoCreate
from porchlight.photos.service import create_photo, decode_upload
from porchlight.places.lookup import fetch_place_details
from porchlight.places.models import PlaceModel
from porchlight.places.schemas import PlaceCreate, PlaceReference
from porchlight.places.service import create_place
from porchlight.properties.models import PropertyModel
from porchlight.sections.models import SectionModel
from porchlight.sections.schemas import SectionCreate, SectionKind
from porchlight.sections.service import create_section, update_section
from porchlight.translations.service import set_manual_translation


def add_content(session: Session, property: PropertyModel, sample: SeedProperty) -> None:
    photo_ids = {photo.picture: _add_photo(session, property, photo) for photo in sample.photos}
    property.cover_photo_id = photo_ids[sample.cover_picture]
    for section in sample.sections:
        _add_section(session, property, section)
    for place in sample.places:
        _add_place(session, property, place)
    for occasion in sample.occasions:
        photo_id = photo_ids[occasion.picture] if occasion.picture else None
        _add_occasion(session, property, occasion, photo_id)


def get_section_id(session: Session, property_id: UUID, section: SeedSection) -> UUID:
    statement = select(SectionModel.id).filter_by(property_id=property_id, kind=section.kind)
    if section.kind is SectionKind.CUSTOM:
        statement = statement.filter_by(title=section.content.title)
    return session.scalars(statement).one()


def _add_photo(session: Session, property: PropertyModel, photo: SeedPhoto) -> UUID:
    data = b64encode(read_picture(photo.picture)).decode()
    request = PhotoCreate(id=uuid4(), data=data, caption=photo.caption, role=photo.role)
    create_photo(session, property, request, decode_upload(data))
    return request.id


def _add_section(session: Session, property: PropertyModel, section: SeedSection) -> None:
    if section.kind is SectionKind.CUSTOM:
        create_section(session, property, SectionCreate(id=uuid4(), title=section.content.title))
    section_id = get_section_id(session, property.id, section)
    update_section(session, property, section_id, section.content)
    for lang, translation in section.manual_translations.items():
        set_manual_translation(session, property, section_id, lang, translation)


def _add_place(session: Session, property: PropertyModel, place: SeedPlace) -> None:
    sample = SAMPLE_PLACES[place.provider_place_id]
    reference = PlaceReference(
        provider_place_id=sample.provider_place_id,
        name=sample.name,
        lat=sample.coordinates.lat,
        lng=sample.coordinates.lng,
    )
    details = asyncio.run(fetch_place_details(FakePlaceProvider(), reference))
    request = PlaceCreate(id=uuid4(), host_note=place.host_note, **dict(details))
    create_place(session, property, request)
    fetched_at = get_current_time() - timedelta(days=place.fetched_days_ago)
    session.get_one(PlaceModel, request.id).fetched_at = fetched_at


def _add_occasion(
    session: Session, property: PropertyModel, occasion: SeedOccasion, photo_id: UUID | None
) -> None:
    time_zone = ZoneInfo(property.time_zone)
    today = get_current_time().astimezone(time_zone).date()
    start_date = today + timedelta(days=occasion.start_day_offset)
    start_at = datetime.combine(start_date, occasion.start_time, time_zone).astimezone(UTC)
    request = OccasionCreate(
        id=uuid4(),
        type=occasion.type,
        title=occasion.title,
        message=occasion.message,
        photo_id=photo_id,
        start_at=start_at,
        end_at=start_at + timedelta(hours=occasion.duration_hours),
    )
    create_occasion(session, property, request)
