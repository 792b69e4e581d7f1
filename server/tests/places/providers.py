from dataclasses import dataclass, field
from datetime import UTC, datetime

from porchlight.places.geometry import Coordinates
from porchlight.places.provider import (
    PlaceCategory,
    PlaceProviderError,
    ProviderPlace,
    ProviderReview,
)

REVIEW = ProviderReview(
    author="A guest", rating=5, text="Good coffee", time=datetime(2026, 6, 1, tzinfo=UTC)
)
CAFE = ProviderPlace(
    provider_place_id="N1",
    name="Café Maré",
    coordinates=Coordinates(37.1, -8.67),
    category=PlaceCategory.RESTAURANT,
    address="Rua Direita 4",
    rating=4.5,
    rating_count=120,
    hours=("Mo-Fr 09:00-18:00",),
    photo_refs=("terrace",),
    reviews=(REVIEW,),
    attribution="© Test data",
)
CAFE_REFERENCE = {"providerPlaceId": "N1", "name": "Café Maré", "lat": 37.1, "lng": -8.67}


@dataclass
class StubPlaceProvider:
    """Answers every search with all of its data. Like Photon, it finds details by name."""

    cities: list = field(default_factory=list)
    places: list = field(default_factory=lambda: [CAFE])
    photos: dict = field(default_factory=dict)
    is_failing: bool = False

    async def search_cities(self, query, accept_language):
        return self._return_or_raise(self.cities)

    async def search_places(self, query, center):
        return self._return_or_raise(self.places)

    async def get_place_details(self, provider_place_id, name, coordinates):
        places = {(place.provider_place_id, place.name): place for place in self.places}
        return self._return_or_raise(places.get((provider_place_id, name)))

    async def get_place_photo(self, photo_ref):
        return self._return_or_raise(self.photos.get(photo_ref))

    def _return_or_raise(self, result):
        if self.is_failing:
            raise PlaceProviderError("unreachable")
        return result
