from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_KM = 6371.0088


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lng: float


def compute_distance_km(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))
