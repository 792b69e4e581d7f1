from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight import limits
from porchlight.places.provider import PlaceCategory
from porchlight.schemas import (
    MULTILINE,
    PRINTABLE,
    SINGLE_LINE,
    UNSET,
    ApiSchema,
    Latitude,
    Longitude,
    RequestSchema,
    Timestamp,
    TrimmedText,
    UpdateSchema,
)
from porchlight.translations.schemas import Translations

SearchQuery = Annotated[
    TrimmedText, Field(min_length=1, max_length=limits.MAX_SEARCH_QUERY_LENGTH), SINGLE_LINE
]
ProviderPlaceId = Annotated[
    str, Field(min_length=1, max_length=limits.MAX_PROVIDER_ID_LENGTH), PRINTABLE
]
PlaceName = Annotated[
    TrimmedText, Field(min_length=1, max_length=limits.MAX_PLACE_NAME_LENGTH), SINGLE_LINE
]
Address = Annotated[TrimmedText, Field(max_length=limits.MAX_ADDRESS_LENGTH), MULTILINE]
HostNote = Annotated[str, Field(max_length=limits.MAX_HOST_NOTE_LENGTH), MULTILINE]
Attribution = Annotated[str, Field(max_length=limits.MAX_ATTRIBUTION_LENGTH), SINGLE_LINE]
HoursRule = Annotated[str, Field(max_length=limits.MAX_HOURS_RULE_LENGTH), SINGLE_LINE]
PhotoRef = Annotated[str, Field(min_length=1, max_length=limits.MAX_PHOTO_REF_LENGTH), PRINTABLE]
Rating = Annotated[float, Field(ge=0, le=5)]
RatingCount = Annotated[int, Field(ge=0, le=limits.MAX_INTEGER)]


class PlacePhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    FULL = "full"


class Review(ApiSchema):
    author: Annotated[str, Field(max_length=limits.MAX_REVIEW_AUTHOR_LENGTH), SINGLE_LINE]
    rating: Rating
    text: Annotated[str, Field(max_length=limits.MAX_REVIEW_TEXT_LENGTH), MULTILINE]
    time: Timestamp


class CitySuggestion(ApiSchema):
    name: str
    region: str | None
    country: str | None
    country_code: str | None
    lat: float
    lng: float


class PlaceReference(ApiSchema):
    """Identifies a place, also to a provider that has no lookup by id."""

    provider_place_id: ProviderPlaceId
    name: PlaceName
    lat: Latitude
    lng: Longitude


class PlaceSuggestion(ApiSchema):
    provider_place_id: str
    name: str
    address: str
    category: PlaceCategory
    lat: float
    lng: float
    attribution: str | None


class PlaceDetails(PlaceSuggestion):
    """Each `hours` string is one rule in OpenStreetMap `opening_hours` syntax."""

    rating: float | None
    rating_count: int | None
    hours: list[str]
    photo_refs: list[str]
    reviews: list[Review]


class PlaceLocation(RequestSchema):
    name: PlaceName
    address: Address
    lat: Latitude
    lng: Longitude


class PlaceCreate(RequestSchema):
    """Carries the details that the client fetched, so that adding a place needs no provider.

    `fetchedLocation` has the provider's own values, and a refresh keeps each field that differs
    from it. Without it, `name`, `address`, `lat` and `lng` count as the provider's.
    """

    id: UUID
    provider_place_id: ProviderPlaceId | None = None
    name: PlaceName
    category: PlaceCategory
    address: Address = ""
    lat: Latitude
    lng: Longitude
    rating: Rating | None = None
    rating_count: RatingCount | None = None
    hours: list[HoursRule] = Field(default_factory=list, max_length=limits.MAX_HOURS_RULE_COUNT)
    photo_refs: list[PhotoRef] = Field(
        default_factory=list, max_length=limits.MAX_PLACE_PHOTO_COUNT
    )
    reviews: list[Review] = Field(default_factory=list, max_length=limits.MAX_REVIEW_COUNT)
    attribution: Attribution | None = None
    host_note: HostNote = ""
    photo_id: UUID | None = None
    fetched_location: PlaceLocation | None = None


class PlaceUpdate(UpdateSchema):
    name: PlaceName = UNSET
    category: PlaceCategory = UNSET
    address: Address = UNSET
    lat: Latitude = UNSET
    lng: Longitude = UNSET
    host_note: HostNote = UNSET
    photo_id: UUID | None = UNSET


class Place(ApiSchema):
    """`providerPlaceId` and `fetchedAt` are null for a place that the host added by hand."""

    id: UUID
    property_id: UUID
    provider_place_id: str | None
    name: str
    category: PlaceCategory
    address: str
    lat: float
    lng: float
    rating: float | None
    rating_count: int | None
    hours: list[str]
    photo_refs: list[str]
    reviews: list[Review]
    attribution: str | None
    host_note: str
    photo_id: UUID | None
    order: int
    fetched_at: datetime | None
    translations: Translations
