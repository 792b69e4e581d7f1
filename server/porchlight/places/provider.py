"""The interface between the local guide and a source of city and place data."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from porchlight.places.geometry import Coordinates


class PlaceCategory(StrEnum):
    RESTAURANT = "restaurant"
    HIDDEN_GEM = "hidden_gem"
    PARK = "park"
    ATTRACTION = "attraction"
    OTHER = "other"


class PlaceProviderError(Exception):
    """The provider was unreachable or returned an unusable response."""


@dataclass(frozen=True, kw_only=True)
class ProviderCity:
    name: str
    region: str | None
    country: str | None
    country_code: str | None
    """ISO 3166-1 alpha-2, in upper case."""
    coordinates: Coordinates


@dataclass(frozen=True, kw_only=True)
class ProviderReview:
    author: str
    rating: float
    text: str
    time: datetime


@dataclass(frozen=True, kw_only=True)
class ProviderPlace:
    provider_place_id: str
    name: str
    coordinates: Coordinates
    category: PlaceCategory
    address: str = ""
    rating: float | None = None
    rating_count: int | None = None
    hours: tuple[str, ...] = ()
    """One rule per string, in OpenStreetMap `opening_hours` syntax."""
    photo_refs: tuple[str, ...] = ()
    reviews: tuple[ProviderReview, ...] = ()
    attribution: str | None = None


class PlaceProvider(Protocol):
    """Searches match word prefixes and ignore case and accents.

    Every method raises `PlaceProviderError` when the provider fails.
    """

    async def search_cities(self, query: str, accept_language: str | None) -> list[ProviderCity]:
        """Return matching cities, best first, named in `accept_language` where possible."""
        ...

    async def search_places(self, query: str, center: Coordinates) -> list[ProviderPlace]:
        """Return matching places, best first, with a bias towards `center`."""
        ...

    async def get_place_details(
        self, provider_place_id: str, name: str, coordinates: Coordinates
    ) -> ProviderPlace | None:
        """Return the place, or None if the provider no longer lists it.

        `name` and `coordinates` locate the place for providers that have no lookup by id.
        """
        ...

    async def get_place_photo(self, photo_ref: str) -> bytes | None:
        """Return the JPEG for an opaque `photo_ref`, or None if the reference is unknown."""
        ...
