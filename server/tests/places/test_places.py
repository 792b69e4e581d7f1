from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import pytest
import time_machine
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from porchlight.places import service
from porchlight.places.geometry import Coordinates
from porchlight.places.models import PlaceModel
from tests.places.providers import CAFE, CAFE_REFERENCE
from tests.support.api import create_property, get_property_path, read_error
from tests.support.content import add_item, find_item, list_field_errors, post_photo, post_place


@pytest.fixture
def details(host, property_path):
    return host.get(f"{property_path}/place-details", params=CAFE_REFERENCE).json()


@pytest.fixture
def cafe(host, property_path, details):
    return add_item(post_place, host, property_path, **details)


@pytest.fixture
def cafe_path(property_path, cafe):
    return f"{property_path}/places/{cafe['id']}"


def select_fields(place, names):
    return {name: place[name] for name in names}


def test_place_is_added_with_its_details_while_the_provider_is_down(
    host, property_path, place_provider, details
):
    place_provider.is_failing = True

    place = add_item(post_place, host, property_path, **details)

    assert select_fields(place, details) == details
    assert place["fetchedAt"] is not None


def test_places_added_by_hand_are_not_duplicates(host, property_path):
    post_place(host, property_path)

    places = post_place(host, property_path).json()["places"]

    assert [(place["providerPlaceId"], place["fetchedAt"]) for place in places] == [
        (None, None)
    ] * 2


def test_duplicate_place_is_refused(host, property_path, details, cafe):
    response = post_place(host, property_path, **details)

    assert read_error(response) == (409, "duplicate_place")
    assert len(host.get(property_path).json()["places"]) == 1


def test_database_refuses_a_duplicate_place(host, property_path, context, cafe):
    other_id = UUID(add_item(post_place, host, property_path)["id"])
    statement = update(PlaceModel).filter_by(id=other_id).values(provider_place_id="N1")

    with pytest.raises(IntegrityError), context.database.begin_write() as session:
        session.execute(statement)


def test_two_properties_may_list_the_same_place(host, details, cafe):
    other_path = get_property_path(create_property(host))

    assert post_place(host, other_path, **details).status_code == 201


def test_place_beyond_the_limit_is_refused(host, property_path, cafe, monkeypatch):
    monkeypatch.setattr(service, "MAX_PLACES_PER_PROPERTY", 1)

    response = post_place(host, property_path)

    assert response.json()["code"] == "place_limit_reached"
    assert len(host.get(property_path).json()["places"]) == 1


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"name": " "}, ("name", "required")),
        ({"lat": 91}, ("lat", "out_of_range")),
        ({"hostNote": "x" * 501}, ("hostNote", "too_long")),
        ({"photoRefs": list("abcdef")}, ("photoRefs", "too_many_items")),
        ({"photoId": str(uuid4())}, ("photoId", "photo_not_found")),
    ],
    ids=["name", "lat", "hostNote", "photoRefs", "photoId"],
)
def test_invalid_place_is_a_field_error(host, property_path, fields, expected_error):
    assert list_field_errors(post_place(host, property_path, **fields)) == [expected_error]


def test_update_changes_only_the_given_fields(host, cafe, cafe_path):
    guide = host.patch(cafe_path, json={"category": "hidden_gem"}).json()

    assert guide["places"] == [cafe | {"category": "hidden_gem"}]


def test_deleted_place_can_be_added_again(host, property_path, details, cafe_path):
    host.delete(cafe_path)

    assert post_place(host, property_path, **details).status_code == 201


def test_reorder_puts_an_unlisted_place_last(host, property_path):
    ids = {name: add_item(post_place, host, property_path, name=name)["id"] for name in "ABC"}

    response = host.put(f"{property_path}/places/order", json={"orderedIds": [ids["C"], ids["B"]]})

    assert [place["name"] for place in response.json()["places"]] == ["C", "B", "A"]


def test_refresh_stores_the_new_details(host, place_provider, cafe, cafe_path):
    place_provider.places = [
        replace(CAFE, rating=3.9, hours=("24/7",), reviews=(), coordinates=Coordinates(37.2, -8.5))
    ]
    refresh_time = datetime.fromisoformat(cafe["fetchedAt"]) + timedelta(hours=1)

    with time_machine.travel(refresh_time, tick=False):
        [place] = host.post(f"{cafe_path}/refresh").json()["places"]

    expected = {"rating": 3.9, "hours": ["24/7"], "reviews": [], "lat": 37.2, "lng": -8.5}
    assert select_fields(place, expected) == expected
    assert datetime.fromisoformat(place["fetchedAt"]) == refresh_time


def test_refresh_keeps_the_note_category_order_and_photo(host, property_path, details):
    photo_id = add_item(post_photo, host, property_path)["id"]
    add_item(post_place, host, property_path)
    choices = {"hostNote": "Try the tart", "category": "hidden_gem", "photoId": photo_id}
    place_id = add_item(post_place, host, property_path, **details | choices)["id"]

    guide = host.post(f"{property_path}/places/{place_id}/refresh").json()

    expected = choices | {"order": 1}
    assert select_fields(find_item(guide, place_id), expected) == expected


def test_refresh_keeps_a_name_that_the_host_edited(host, place_provider, cafe_path):
    host.patch(cafe_path, json={"name": "Our corner café"})
    place_provider.places = [replace(CAFE, address="Rua Nova 1")]

    [place] = host.post(f"{cafe_path}/refresh").json()["places"]

    assert (place["name"], place["address"]) == ("Our corner café", "Rua Nova 1")


@pytest.mark.parametrize(
    "edits",
    [{"name": "Our corner café"}, {"address": "Behind the church"}, {"lat": 37.2, "lng": -8.5}],
    ids=["name", "address", "pin"],
)
def test_refresh_keeps_an_edit_made_before_the_first_save(host, property_path, details, edits):
    fetched = {"fetchedLocation": select_fields(details, ["name", "address", "lat", "lng"])}
    place_id = add_item(post_place, host, property_path, **details | fetched | edits)["id"]

    [place] = host.post(f"{property_path}/places/{place_id}/refresh").json()["places"]

    assert select_fields(place, edits) == edits


def test_refresh_of_an_unlisted_place_changes_nothing(
    host, property_path, place_provider, cafe, cafe_path
):
    place_provider.places = []

    response = host.post(f"{cafe_path}/refresh")

    assert response.json()["code"] == "place_not_found"
    assert host.get(property_path).json()["places"] == [cafe]


def test_replayed_refresh_needs_no_provider(host, place_provider, cafe_path):
    headers = {"Idempotency-Key": "refresh"}
    guide = host.post(f"{cafe_path}/refresh", headers=headers).json()
    place_provider.is_failing = True

    assert host.post(f"{cafe_path}/refresh", headers=headers).json() == guide


def test_place_added_by_hand_cannot_be_refreshed(host, property_path):
    place = add_item(post_place, host, property_path)

    response = host.post(f"{property_path}/places/{place['id']}/refresh")

    assert response.json()["code"] == "place_not_found"
