from dataclasses import replace
from io import BytesIO

import pytest
from PIL import Image

from porchlight.places.geometry import Coordinates
from porchlight.places.provider import ProviderCity
from tests.places.providers import CAFE, CAFE_REFERENCE, REVIEW
from tests.support.api import read_error
from tests.support.content import add_item, encode_jpeg, list_field_errors, post_place

KM_PER_DEGREE_OF_LATITUDE = 111.2
JPEG = encode_jpeg(Image.new("RGB", (1200, 800)))
LAGOS = ProviderCity(
    name="Lagos",
    region="Faro",
    country="Portugal",
    country_code="PT",
    coordinates=Coordinates(37.1, -8.67),
)


def test_city_search_lists_each_city_once(host, place_provider):
    place_provider.cities = [LAGOS, replace(LAGOS, coordinates=Coordinates(37.2, -8.7))]

    response = host.get("/v1/cities", params={"query": "lag"})

    assert response.json() == [
        {
            "name": "Lagos",
            "region": "Faro",
            "country": "Portugal",
            "countryCode": "PT",
            "lat": 37.1,
            "lng": -8.67,
        }
    ]


def test_city_search_needs_a_session(client):
    assert client.get("/v1/cities", params={"query": "lag"}).status_code == 401


def test_blank_query_is_a_field_error(host, property_path):
    response = host.get(f"{property_path}/place-suggestions", params={"query": "  "})

    assert list_field_errors(response) == [("query", "required")]


def test_suggestions_within_20_km_come_first(host, guide, property_path, place_provider):
    lat, lng = guide["property"]["lat"], guide["property"]["lng"]
    place_provider.places = [
        replace(
            CAFE,
            name=f"{distance_km} km",
            coordinates=Coordinates(lat + distance_km / KM_PER_DEGREE_OF_LATITUDE, lng),
        )
        for distance_km in [300, 21, 19, 1]
    ]

    response = host.get(f"{property_path}/place-suggestions", params={"query": "cafe"})

    assert [place["name"] for place in response.json()] == ["19 km", "1 km", "21 km", "300 km"]


def test_details_have_everything_that_the_card_shows(host, property_path):
    response = host.get(f"{property_path}/place-details", params=CAFE_REFERENCE)

    assert response.json() == CAFE_REFERENCE | {
        "address": "Rua Direita 4",
        "category": "restaurant",
        "rating": 4.5,
        "ratingCount": 120,
        "hours": ["Mo-Fr 09:00-18:00"],
        "photoRefs": ["terrace"],
        "reviews": [
            {
                "author": "A guest",
                "rating": 5,
                "text": "Good coffee",
                "time": "2026-06-01T00:00:00Z",
            }
        ],
        "attribution": "© Test data",
    }


def test_oversized_details_are_cut_to_what_a_place_accepts(host, property_path, place_provider):
    long_review = replace(REVIEW, text="Very\0good " * 500)
    place_provider.places = [
        replace(CAFE, address="x" * 999, photo_refs=tuple("abcdefg"), reviews=(long_review,) * 7)
    ]

    details = host.get(f"{property_path}/place-details", params=CAFE_REFERENCE).json()
    place = add_item(post_place, host, property_path, **details)

    assert (len(place["photoRefs"]), len(place["reviews"])) == (5, 5)


def test_details_of_an_unlisted_place_are_not_found(host, property_path, place_provider):
    place_provider.places = []

    response = host.get(f"{property_path}/place-details", params=CAFE_REFERENCE)

    assert read_error(response) == (404, "place_not_found")


@pytest.mark.parametrize(
    ("path", "params"),
    [
        ("/v1/cities", {"query": "lag"}),
        ("{property_path}/place-suggestions", {"query": "cafe"}),
        ("{property_path}/place-details", CAFE_REFERENCE),
        ("{property_path}/place-photos", {"photoRef": "terrace"}),
    ],
)
def test_provider_failure_is_reported(host, property_path, place_provider, path, params):
    place_provider.is_failing = True

    response = host.get(path.format(property_path=property_path), params=params)

    assert read_error(response) == (502, "place_provider_unavailable")


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (1200, 800)), ("thumbnail", (480, 320))]
)
def test_place_photo_has_the_requested_size(
    host, property_path, place_provider, size, expected_size
):
    place_provider.photos = {"terrace": JPEG}

    response = host.get(f"{property_path}/place-photos?photoRef=terrace&size={size}")

    assert Image.open(BytesIO(response.content)).size == expected_size
    assert response.headers["Cache-Control"] == "private, max-age=86400"


def test_unknown_photo_ref_is_not_found(host, property_path):
    assert host.get(f"{property_path}/place-photos?photoRef=unknown").status_code == 404


def test_kiosk_gets_only_the_photos_of_its_places(host, property_path, kiosk, place_provider):
    place_provider.photos = {"terrace": JPEG, "elsewhere": JPEG}
    add_item(post_place, host, property_path, photoRefs=["terrace"])

    assert kiosk.get("/v1/kiosk/place-photos?photoRef=terrace").content == JPEG
    assert kiosk.get("/v1/kiosk/place-photos?photoRef=elsewhere").status_code == 404
