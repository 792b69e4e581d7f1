import asyncio
import re
import unicodedata
from dataclasses import dataclass

from dev.samples import PICTURE_PATHS, load_sample_data, read_picture
from porchlight.places.geometry import Coordinates, compute_distance_km
from porchlight.places.provider import PlaceProviderError, ProviderCity, ProviderPlace

SAMPLE_CITIES = load_sample_data("cities.json", list[ProviderCity])
SAMPLE_PLACES = {
    place.provider_place_id: place for place in load_sample_data("places.json", list[ProviderPlace])
}


@dataclass
class FakePlaceProvider:
    """Serves real cities and fictional places. A photo reference is a sample picture's name."""

    delay_seconds: float = 0
    is_failing: bool = False
    failing_substring: str = ""
    """Limits `is_failing` to requests whose query, place name or photo reference contains it."""

    async def search_cities(self, query: str, accept_language: str | None) -> list[ProviderCity]:
        await self._simulate_request(query)
        return [
            city
            for city in SAMPLE_CITIES
            if matches_query(city.name, query, context=f"{city.region or ''} {city.country}")
        ]

    async def search_places(self, query: str, center: Coordinates) -> list[ProviderPlace]:
        await self._simulate_request(query)
        places = [
            place
            for place in SAMPLE_PLACES.values()
            if matches_query(place.name, query, context=place.address)
        ]
        return sorted(places, key=lambda place: compute_distance_km(center, place.coordinates))

    async def get_place_details(
        self, provider_place_id: str, name: str, coordinates: Coordinates
    ) -> ProviderPlace | None:
        await self._simulate_request(name)
        return SAMPLE_PLACES.get(provider_place_id)

    async def get_place_photo(self, photo_ref: str) -> bytes | None:
        await self._simulate_request(photo_ref)
        return read_picture(photo_ref) if photo_ref in PICTURE_PATHS else None

    async def _simulate_request(self, request_text: str) -> None:
        await asyncio.sleep(self.delay_seconds)
        if self.is_failing and self.failing_substring in request_text:
            raise PlaceProviderError(f"Simulated outage for request_text={request_text!r}")


def matches_query(name: str, query: str, context: str) -> bool:
    """Return whether each word of `query` is a prefix of a word in `name` or `context`.

    At least one has to match `name`: `context` only narrows a search, as in "Lagos Portugal".
    """
    prefixes = split_search_words(query)
    name_words = split_search_words(name)
    all_words = name_words + split_search_words(context)
    return any(word.startswith(tuple(prefixes)) for word in name_words) and all(
        any(word.startswith(prefix) for word in all_words) for prefix in prefixes
    )


def split_search_words(text: str) -> list[str]:
    """Return the words of `text` in lower case and without diacritics."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return re.findall(r"\w+", unaccented)
