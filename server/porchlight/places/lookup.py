"""Asks the place provider, and turns its answers and failures into those of the API."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from anyio.to_thread import run_sync

from porchlight import limits
from porchlight.errors import ApiError, ErrorCode
from porchlight.photos.images import InvalidImageError, create_thumbnail
from porchlight.places.geometry import Coordinates, compute_distance_km
from porchlight.places.provider import PlaceProvider, PlaceProviderError, ProviderPlace
from porchlight.places.schemas import (
    CitySuggestion,
    PlaceDetails,
    PlacePhotoSize,
    PlaceReference,
    PlaceSuggestion,
    Review,
)
from porchlight.schemas import CONTROL_CHARACTER, CONTROL_CHARACTER_EXCEPT_WHITESPACE

NEARBY_RADIUS_KM = 20
MAX_SUGGESTION_COUNT = 10

logger = logging.getLogger(__name__)


async def search_cities(
    provider: PlaceProvider, query: str, accept_language: str | None
) -> list[CitySuggestion]:
    with _report_provider_failure():
        cities = await provider.search_cities(query, accept_language)
    # OpenStreetMap often has a city twice: as a point and as a boundary.
    suggestions: dict[tuple[str | None, ...], CitySuggestion] = {}
    for city in cities:
        suggestions.setdefault(
            (city.name, city.region, city.country),
            CitySuggestion(
                name=_fit_line(city.name, limits.MAX_LOCALITY_LENGTH),
                region=city.region,
                country=city.country,
                country_code=city.country_code,
                lat=city.coordinates.lat,
                lng=city.coordinates.lng,
            ),
        )
    return list(suggestions.values())[:MAX_SUGGESTION_COUNT]


async def search_places(
    provider: PlaceProvider, query: str, center: Coordinates
) -> list[PlaceSuggestion]:
    """Return nearby places in the provider's order of relevance, then the others by distance."""
    with _report_provider_failure():
        places = await provider.search_places(query, center)
    ranked_places = sorted(
        places,
        key=lambda place: max(NEARBY_RADIUS_KM, compute_distance_km(center, place.coordinates)),
    )
    return [
        PlaceSuggestion(**_build_details(place).model_dump())
        for place in ranked_places[:MAX_SUGGESTION_COUNT]
    ]


async def fetch_place_details(provider: PlaceProvider, reference: PlaceReference) -> PlaceDetails:
    with _report_provider_failure():
        place = await provider.get_place_details(
            reference.provider_place_id, reference.name, Coordinates(reference.lat, reference.lng)
        )
    if place is None:
        raise ApiError(
            ErrorCode.PLACE_NOT_FOUND,
            f"The provider does not list providerPlaceId {reference.provider_place_id}",
        )
    return _build_details(place)


async def fetch_place_photo(provider: PlaceProvider, photo_ref: str, size: PlacePhotoSize) -> bytes:
    with _report_provider_failure():
        data = await provider.get_place_photo(photo_ref)
        if data is None:
            raise ApiError(ErrorCode.NOT_FOUND, "The provider has no photo for photoRef")
        return await run_sync(create_thumbnail, data) if size is PlacePhotoSize.THUMBNAIL else data


@contextmanager
def _report_provider_failure() -> Iterator[None]:
    try:
        yield
    except (PlaceProviderError, InvalidImageError) as error:
        logger.warning("The place provider failed: %s", error)
        raise ApiError(
            ErrorCode.PLACE_PROVIDER_UNAVAILABLE, "The place provider gave no usable response"
        ) from error


def _build_details(place: ProviderPlace) -> PlaceDetails:
    """Cut the provider's data to the API's limits, so that `PlaceCreate` accepts it back."""
    return PlaceDetails(
        provider_place_id=place.provider_place_id,
        name=_fit_line(place.name, limits.MAX_PLACE_NAME_LENGTH),
        address=_fit_line(place.address, limits.MAX_ADDRESS_LENGTH),
        category=place.category,
        lat=place.coordinates.lat,
        lng=place.coordinates.lng,
        attribution=place.attribution,
        rating=place.rating,
        rating_count=place.rating_count,
        hours=[
            _fit_line(rule, limits.MAX_HOURS_RULE_LENGTH)
            for rule in place.hours[: limits.MAX_HOURS_RULE_COUNT]
        ],
        photo_refs=list(place.photo_refs[: limits.MAX_PLACE_PHOTO_COUNT]),
        reviews=[
            Review(
                author=_fit_line(review.author, limits.MAX_REVIEW_AUTHOR_LENGTH),
                rating=review.rating,
                text=_truncate_text(
                    CONTROL_CHARACTER_EXCEPT_WHITESPACE.sub(" ", review.text),
                    limits.MAX_REVIEW_TEXT_LENGTH,
                ),
                time=review.time,
            )
            for review in place.reviews[: limits.MAX_REVIEW_COUNT]
        ],
    )


def _fit_line(text: str, max_length: int) -> str:
    return _truncate_text(CONTROL_CHARACTER.sub(" ", text).strip(), max_length)


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
