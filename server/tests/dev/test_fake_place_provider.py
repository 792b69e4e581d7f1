import asyncio

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.fake_place_provider import SAMPLE_PLACES, FakePlaceProvider
from dev.place_provider_control import create_place_provider_control_router
from dev.samples import PICTURE_PATHS
from porchlight.places.geometry import Coordinates
from porchlight.places.provider import PlaceProviderError

LAGOS = Coordinates(37.1028, -8.673)
BERLIN = Coordinates(52.517, 13.3889)


@pytest.fixture
def provider():
    return FakePlaceProvider()


@pytest.fixture
def control_client(provider):
    app = FastAPI()
    app.include_router(create_place_provider_control_router(provider))
    return TestClient(app)


def search_place_names(provider, query, center=LAGOS):
    return [place.name for place in asyncio.run(provider.search_places(query, center))]


@pytest.mark.parametrize("query", ["Café da Maré", "CAFE DA MARE", "mare caf", "maré, Lagos"])
def test_search_places_matches_word_prefixes_in_any_case_and_accent(provider, query):
    assert search_place_names(provider, query) == ["Café da Maré"]


@pytest.mark.parametrize("query", ["", "?", "afé", "Redes"])
def test_search_places_needs_a_prefix_of_the_name(provider, query):
    assert search_place_names(provider, query) == []


def test_search_places_returns_the_nearest_first(provider):
    assert search_place_names(provider, "cafe", BERLIN)[0] == "Café Morgenrot am Ufer"


@pytest.mark.parametrize(
    ("query", "expected_country_codes"), [("lagos", ["PT", "NG"]), ("Lagos, Nigeria", ["NG"])]
)
def test_search_cities_narrows_by_country(provider, query, expected_country_codes):
    cities = asyncio.run(provider.search_cities(query, None))

    assert [city.country_code for city in cities] == expected_country_codes


def test_get_place_details_returns_none_for_an_unknown_id(provider):
    assert asyncio.run(provider.get_place_details("unknown", "Café da Maré", LAGOS)) is None


def test_every_photo_ref_names_a_picture():
    photo_refs = {ref for place in SAMPLE_PLACES.values() for ref in place.photo_refs}

    assert photo_refs <= PICTURE_PATHS.keys()


def test_get_place_photo_does_not_treat_a_reference_as_a_path(provider):
    assert asyncio.run(provider.get_place_photo("../pictures/cafe")) is None


def test_control_route_makes_requests_fail(provider, control_client):
    control_client.put("/dev/place-provider", json={"isFailing": True})

    with pytest.raises(PlaceProviderError):
        search_place_names(provider, "gruta")


def test_failing_substring_spares_other_requests(provider, control_client):
    control_client.put("/dev/place-provider", json={"isFailing": True, "failingSubstring": "farol"})

    assert search_place_names(provider, "gruta") == ["Gruta Azul"]


def test_empty_control_request_restores_the_default(provider, control_client):
    control_client.put("/dev/place-provider", json={"isFailing": True, "delaySeconds": 5})

    control_client.put("/dev/place-provider", json={})

    assert provider == FakePlaceProvider()
