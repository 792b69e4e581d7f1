"""A `PlaceProvider` on Photon, the OpenStreetMap geocoder. It has no ratings, reviews or photos."""

import re

import httpx
from pydantic import BaseModel, ValidationError

from porchlight.places.geometry import Coordinates
from porchlight.places.provider import (
    PlaceCategory,
    PlaceProviderError,
    ProviderCity,
    ProviderPlace,
)

ATTRIBUTION = "© OpenStreetMap contributors"
TIMEOUT = httpx.Timeout(8, connect=3)
RESULT_LIMIT = 20
NEIGHBORHOOD_ZOOM = 11  # About 25 km
BUILDING_ZOOM = 16
# `district` adds hamlets, where many holiday rentals are.
CITY_LAYERS = ["city", "district"]
HOUSE_NUMBER_FIRST_COUNTRIES = {"AU", "CA", "FR", "GB", "IE", "LU", "NZ", "US", "ZA"}

_CATEGORY_BY_OSM_VALUE = {
    **dict.fromkeys(
        ["restaurant", "cafe", "bar", "pub", "fast_food", "ice_cream", "biergarten", "bakery"],
        PlaceCategory.RESTAURANT,
    ),
    **dict.fromkeys(
        ["park", "garden", "nature_reserve", "national_park", "playground", "forest"],
        PlaceCategory.PARK,
    ),
    **dict.fromkeys(
        ["attraction", "museum", "gallery", "viewpoint", "zoo", "aquarium", "theme_park"],
        PlaceCategory.ATTRACTION,
    ),
    **dict.fromkeys(["theatre", "water_park", "lighthouse"], PlaceCategory.ATTRACTION),
}
_CATEGORY_BY_OSM_KEY = {"historic": PlaceCategory.ATTRACTION, "natural": PlaceCategory.PARK}
# A rule ends at a semicolon outside a quoted comment.
_OPENING_RULE_PATTERN = re.compile(r'(?:[^;"]|"[^"]*")+')


class _ExtraTags(BaseModel):
    opening_hours: str = ""


class _Properties(BaseModel):
    osm_type: str | None = None
    osm_id: int | None = None
    osm_key: str = ""
    osm_value: str = ""
    name: str | None = None
    housenumber: str | None = None
    street: str | None = None
    postcode: str | None = None
    city: str | None = None
    state: str | None = None
    country: str | None = None
    countrycode: str | None = None
    extra: _ExtraTags = _ExtraTags()


class _Point(BaseModel):
    coordinates: tuple[float, float]


class _Feature(BaseModel):
    geometry: _Point
    properties: _Properties

    @property
    def coordinates(self) -> Coordinates:
        lng, lat = self.geometry.coordinates
        return Coordinates(lat, lng)


class _FeatureCollection(BaseModel):
    features: list[_Feature]


class PhotonPlaceProvider:
    def __init__(self, client: httpx.AsyncClient, base_url: str) -> None:
        self._client = client
        self._url = f"{base_url.rstrip('/')}/api"

    async def search_cities(self, query: str, accept_language: str | None) -> list[ProviderCity]:
        # Photon answers 400 to a `lang` that was not imported, but negotiates Accept-Language.
        headers = {}
        if accept_language and accept_language.isascii():
            headers["Accept-Language"] = accept_language
        features = await self._fetch_features(
            httpx.QueryParams(q=query, layer=CITY_LAYERS), headers
        )
        return [
            ProviderCity(
                name=feature.properties.name,
                region=feature.properties.state,
                country=feature.properties.country,
                country_code=feature.properties.countrycode,
                coordinates=feature.coordinates,
            )
            for feature in features
            if feature.properties.name
        ]

    async def search_places(self, query: str, center: Coordinates) -> list[ProviderPlace]:
        return await self._search_places(
            httpx.QueryParams(q=query, lat=center.lat, lon=center.lng, zoom=NEIGHBORHOOD_ZOOM)
        )

    async def get_place_details(
        self, provider_place_id: str, name: str, coordinates: Coordinates
    ) -> ProviderPlace | None:
        # Photon has no lookup by id. Deduplication could hide the place behind a namesake.
        places = await self._search_places(
            httpx.QueryParams(
                q=name, lat=coordinates.lat, lon=coordinates.lng, zoom=BUILDING_ZOOM, dedupe=0
            )
        )
        return next(
            (place for place in places if place.provider_place_id == provider_place_id), None
        )

    async def get_place_photo(self, photo_ref: str) -> bytes | None:
        return None

    async def _search_places(self, params: httpx.QueryParams) -> list[ProviderPlace]:
        # Without Accept-Language, Photon returns the local name, which is the one on the door.
        features = await self._fetch_features(params, headers={})
        return [place for feature in features if (place := _parse_place(feature))]

    async def _fetch_features(
        self, params: httpx.QueryParams, headers: dict[str, str]
    ) -> list[_Feature]:
        try:
            response = await self._client.get(
                self._url,
                params=params.set("limit", RESULT_LIMIT),
                headers=headers,
                timeout=TIMEOUT,
            )
            if not response.is_success:
                raise PlaceProviderError(f"Photon returned status {response.status_code}")
            return _FeatureCollection.model_validate_json(response.content).features
        except (httpx.HTTPError, ValidationError) as error:
            # The error's message can quote the host's query, and this one is logged.
            raise PlaceProviderError(f"Photon request failed: {type(error).__name__}") from error


def _parse_place(feature: _Feature) -> ProviderPlace | None:
    properties = feature.properties
    if not (properties.name and properties.osm_type and properties.osm_id):
        return None
    rules = _OPENING_RULE_PATTERN.findall(properties.extra.opening_hours)
    return ProviderPlace(
        provider_place_id=f"{properties.osm_type}{properties.osm_id}",
        name=properties.name,
        coordinates=feature.coordinates,
        category=_CATEGORY_BY_OSM_VALUE.get(properties.osm_value)
        or _CATEGORY_BY_OSM_KEY.get(properties.osm_key, PlaceCategory.OTHER),
        address=_format_address(properties),
        hours=tuple(rule.strip() for rule in rules if rule.strip()),
        attribution=ATTRIBUTION,
    )


def _format_address(properties: _Properties) -> str:
    street_parts = [properties.street, properties.housenumber] if properties.street else []
    if properties.countrycode in HOUSE_NUMBER_FIRST_COUNTRIES:
        street_parts.reverse()
    street = " ".join(filter(None, street_parts))
    locality = " ".join(filter(None, [properties.postcode, properties.city]))
    return ", ".join(filter(None, [street, locality]))
