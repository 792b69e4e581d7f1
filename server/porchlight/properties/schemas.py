from datetime import datetime
from functools import cache
from importlib.resources import files
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from porchlight.kiosks.schemas import KioskStatus
from porchlight.languages import Language
from porchlight.limits import MAX_LOCALITY_LENGTH, MAX_PROPERTY_NAME_LENGTH
from porchlight.schemas import (
    SINGLE_LINE,
    UNSET,
    ApiSchema,
    Latitude,
    Longitude,
    RequestSchema,
    TrimmedText,
    UpdateSchema,
)


@cache
def _load_time_zone_names() -> frozenset[str]:
    # `zoneinfo.available_timezones` adds system files, such as "localtime", that no client knows.
    return frozenset(files("tzdata").joinpath("zones").read_text().split()) - {"Factory"}


def _validate_time_zone(name: str) -> str:
    if name not in _load_time_zone_names():
        raise PydanticCustomError("invalid", "must be an IANA time zone name")
    return name


PropertyName = Annotated[
    TrimmedText, Field(min_length=1, max_length=MAX_PROPERTY_NAME_LENGTH), SINGLE_LINE
]
Locality = Annotated[TrimmedText, Field(min_length=1, max_length=MAX_LOCALITY_LENGTH), SINGLE_LINE]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]


class PropertyCreate(RequestSchema):
    id: UUID
    name: PropertyName
    city: Locality
    country: Locality | None = None
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName
    source_lang: Language


class PropertyUpdate(UpdateSchema):
    name: PropertyName = UNSET
    city: Locality = UNSET
    country: Locality | None = UNSET
    lat: Latitude = UNSET
    lng: Longitude = UNSET
    time_zone: TimeZoneName = UNSET
    source_lang: Language = UNSET
    cover_photo_id: UUID | None = UNSET


class KioskProperty(ApiSchema):
    id: UUID
    name: str
    city: str
    country: str | None
    lat: float
    lng: float
    time_zone: str
    source_lang: Language
    cover_photo_id: UUID | None
    created_at: datetime
    updated_at: datetime
    content_version: int


class Property(KioskProperty):
    owner_uid: UUID


class PropertySummary(Property):
    kiosk: KioskStatus | None
