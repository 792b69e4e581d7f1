import httpx
import pytest

from porchlight.places.geometry import Coordinates
from porchlight.places.photon import PhotonPlaceProvider
from porchlight.places.provider import (
    PlaceCategory,
    PlaceProviderError,
    ProviderCity,
    ProviderPlace,
)

pytestmark = pytest.mark.anyio

LAGOS = Coordinates(37.1, -8.67)


@pytest.fixture
def route(respx_mock):
    return respx_mock.get("http://photon.test/api")


@pytest.fixture
async def provider():
    async with httpx.AsyncClient() as client:
        yield PhotonPlaceProvider(client, "http://photon.test/")


def build_feature(**properties):
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [LAGOS.lng, LAGOS.lat]},
        "properties": {"osm_type": "N", "osm_id": 123, "name": "Café Maré"} | properties,
    }


async def test_search_cities_parses_a_city(provider, route):
    feature = build_feature(name="Lagos", state="Faro", country="Portugal", countrycode="PT")
    route.respond(json={"features": [feature]})

    cities = await provider.search_cities("lag", None)

    assert cities == [
        ProviderCity(
            name="Lagos", region="Faro", country="Portugal", country_code="PT", coordinates=LAGOS
        )
    ]


async def test_search_cities_asks_for_settlements_in_the_accepted_language(provider, route):
    route.respond(json={"features": []})

    await provider.search_cities("köln", "nl")

    request = route.calls.last.request
    assert request.url.params == httpx.QueryParams(q="köln", layer=["city", "district"], limit=20)
    assert request.headers["Accept-Language"] == "nl"


async def test_search_cities_omits_a_malformed_accept_language(provider, route):
    route.respond(json={"features": []})

    await provider.search_cities("köln", "dé")

    assert "Accept-Language" not in route.calls.last.request.headers


async def test_search_places_is_biased_to_the_center(provider, route):
    route.respond(json={"features": []})

    await provider.search_places("cafe", LAGOS)

    assert route.calls.last.request.url.params == httpx.QueryParams(
        q="cafe", lat=37.1, lon=-8.67, zoom=11, limit=20
    )


async def test_search_places_parses_a_place(provider, route):
    feature = build_feature(
        osm_key="amenity",
        osm_value="cafe",
        street="Rua Direita",
        housenumber="4",
        postcode="8600-001",
        city="Lagos",
        extra={"opening_hours": 'Mo-Fr 09:00-18:00; Su off "ring; or call";'},
    )
    route.respond(json={"features": [feature]})

    places = await provider.search_places("cafe", LAGOS)

    assert places == [
        ProviderPlace(
            provider_place_id="N123",
            name="Café Maré",
            coordinates=LAGOS,
            category=PlaceCategory.RESTAURANT,
            address="Rua Direita 4, 8600-001 Lagos",
            hours=("Mo-Fr 09:00-18:00", 'Su off "ring; or call"'),
            attribution="© OpenStreetMap contributors",
        )
    ]


async def test_house_number_comes_first_where_customary(provider, route):
    feature = build_feature(street="Bedford Avenue", housenumber="12", countrycode="US")
    route.respond(json={"features": [feature]})

    [place] = await provider.search_places("cafe", LAGOS)

    assert place.address == "12 Bedford Avenue"


@pytest.mark.parametrize(
    ("osm_key", "osm_value", "expected_category"),
    [
        ("leisure", "park", PlaceCategory.PARK),
        ("natural", "beach", PlaceCategory.PARK),
        ("tourism", "museum", PlaceCategory.ATTRACTION),
        ("historic", "castle", PlaceCategory.ATTRACTION),
        ("amenity", "pharmacy", PlaceCategory.OTHER),
    ],
)
async def test_category_follows_the_osm_tag(provider, route, osm_key, osm_value, expected_category):
    route.respond(json={"features": [build_feature(osm_key=osm_key, osm_value=osm_value)]})

    [place] = await provider.search_places("cafe", LAGOS)

    assert place.category is expected_category


@pytest.mark.parametrize("missing_property", ["name", "osm_type", "osm_id"])
async def test_feature_without_name_or_id_is_skipped(provider, route, missing_property):
    feature = build_feature()
    del feature["properties"][missing_property]
    route.respond(json={"features": [feature]})

    assert await provider.search_places("cafe", LAGOS) == []


async def test_get_place_details_selects_the_feature_by_type_and_id(provider, route):
    namesake = build_feature(osm_type="W", city="Luz")
    route.respond(json={"features": [namesake, build_feature(city="Lagos")]})

    place = await provider.get_place_details("N123", "Café Maré", LAGOS)

    assert place.address == "Lagos"


async def test_get_place_details_returns_none_for_a_removed_id(provider, route):
    route.respond(json={"features": [build_feature(osm_id=999)]})

    assert await provider.get_place_details("N123", "Café Maré", LAGOS) is None


async def test_get_place_photo_requests_nothing(provider, respx_mock):
    assert await provider.get_place_photo("http://photon.test/photo.jpg") is None
    assert not respx_mock.calls


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.Response(400, json={"message": "Internal error"}),
        httpx.Response(502, text="Bad Gateway"),
        httpx.Response(200, text="<html>"),
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timed out"),
    ],
)
async def test_failure_raises_provider_error(provider, route, outcome):
    route.mock(side_effect=[outcome])

    with pytest.raises(PlaceProviderError):
        await provider.search_places("cafe", LAGOS)
