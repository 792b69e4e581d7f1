from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from porchlight.limits import MAX_PHOTOS_PER_PROPERTY
from porchlight.photos.models import PhotoImageModel
from tests.support.api import create_property, get_property_path, read_error
from tests.support.content import (
    PAST,
    add_item,
    encode_jpeg,
    list_field_errors,
    post_occasion,
    post_photo,
    post_place,
)


@pytest.fixture
def photo(host, property_path):
    return add_item(post_photo, host, property_path, jpeg=encode_jpeg(Image.new("RGB", (960, 640))))


@pytest.fixture
def photo_path(property_path, photo):
    return f"{property_path}/photos/{photo['id']}"


def list_roles(response):
    return [photo["role"] for photo in response.json()["photos"]]


def test_upload_stores_caption_and_role(host, property_path):
    photo = add_item(post_photo, host, property_path, caption="Pool\r\nat dusk", role="slideshow")

    assert (photo["caption"], photo["role"]) == ("Pool\nat dusk", "slideshow")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"data": "not base64!"}, "photo_invalid"),
        ({"data": "größer"}, "photo_invalid"),
        ({"jpeg": b"GIF89a"}, "photo_invalid"),
        ({"jpeg": encode_jpeg().ljust(307_201)}, "photo_too_large"),
        ({"jpeg": encode_jpeg(Image.new("RGB", (1921, 8)))}, "photo_too_large"),
    ],
)
def test_refused_upload_adds_nothing(host, guide, property_path, fields, expected_code):
    response = post_photo(host, property_path, **fields)

    assert read_error(response) == (422, expected_code)
    assert host.get(property_path).json() == guide


def test_caption_over_the_limit_is_a_field_error(host, property_path):
    response = post_photo(host, property_path, caption="x" * 141)

    assert list_field_errors(response) == [("caption", "too_long")]


def test_uploads_that_race_for_the_last_slot_leave_forty_photos(host, property_path):
    for _ in range(MAX_PHOTOS_PER_PROPERTY - 1):
        post_photo(host, property_path)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(post_photo, [host] * 4, [property_path] * 4))

    refusals = [response.json()["code"] for response in responses if response.is_error]
    assert refusals == ["photo_limit_reached"] * 3
    assert len(host.get(property_path).json()["photos"]) == MAX_PHOTOS_PER_PROPERTY


def test_uploaded_welcome_photo_moves_the_previous_one_to_the_slideshow(host, property_path):
    post_photo(host, property_path, role="welcome")

    response = post_photo(host, property_path, role="welcome")

    assert list_roles(response) == ["slideshow", "welcome"]


def test_role_change_moves_the_previous_welcome_photo_to_the_slideshow(
    host, property_path, photo_path
):
    post_photo(host, property_path, role="welcome")

    response = host.patch(photo_path, json={"role": "welcome"})

    assert list_roles(response) == ["welcome", "slideshow"]


def test_welcome_photo_stays_when_its_role_is_saved_again(host, photo_path):
    host.patch(photo_path, json={"role": "welcome"})

    response = host.patch(photo_path, json={"role": "welcome", "caption": "Terrace"})

    assert list_roles(response) == ["welcome"]


def test_delete_clears_every_reference(host, property_path, photo, photo_path):
    host.patch(property_path, json={"coverPhotoId": photo["id"]})
    add_item(post_place, host, property_path, photoId=photo["id"])
    add_item(post_occasion, host, property_path, photoId=photo["id"])

    guide = host.delete(photo_path).json()

    assert guide["photos"] == []
    assert guide["property"]["coverPhotoId"] is None
    assert guide["places"][0]["photoId"] is None
    assert guide["occasions"][0]["photoId"] is None


def test_delete_removes_the_bytes(host, context, photo_path):
    host.delete(photo_path)

    with context.database.begin_read() as session:
        assert session.scalars(select(PhotoImageModel)).all() == []


@pytest.mark.parametrize(
    ("variant", "expected_size"), [("image", (960, 640)), ("thumbnail", (480, 320))]
)
def test_owner_gets_a_privately_cached_jpeg(host, photo_path, variant, expected_size):
    response = host.get(f"{photo_path}/{variant}")

    assert Image.open(BytesIO(response.content)).size == expected_size
    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
    assert "Authorization" in response.headers["Vary"]


def test_matching_etag_gets_no_body(host, photo_path):
    etag = host.get(f"{photo_path}/image").headers["ETag"]

    response = host.get(f"{photo_path}/image", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_photo_is_not_served_through_another_property(other_host, photo):
    other_path = get_property_path(create_property(other_host))

    assert other_host.get(f"{other_path}/photos/{photo['id']}/image").status_code == 404


@pytest.mark.parametrize("variant", ["image", "thumbnail"])
def test_kiosk_gets_exactly_the_photos_of_its_guide(host, property_path, kiosk, variant):
    def add_photo(role="none"):
        return add_item(post_photo, host, property_path, role=role)["id"]

    cover_id, place_id, occasion_id, ended_id, unused_id = (add_photo() for _ in range(5))
    host.patch(property_path, json={"coverPhotoId": cover_id})
    add_item(post_place, host, property_path, photoId=place_id)
    add_item(post_occasion, host, property_path, photoId=occasion_id)
    add_item(post_occasion, host, property_path, photoId=ended_id, **PAST)
    expected_ids = {cover_id, place_id, occasion_id, add_photo("welcome"), add_photo("slideshow")}

    served_ids = {
        photo_id
        for photo_id in {*expected_ids, ended_id, unused_id}
        if kiosk.get(f"/v1/kiosk/photos/{photo_id}/{variant}").status_code == 200
    }

    assert served_ids == expected_ids
    assert {photo["id"] for photo in kiosk.get("/v1/kiosk/guide").json()["photos"]} == expected_ids


def test_kiosk_does_not_get_a_photo_of_another_property(host, kiosk):
    other_path = get_property_path(create_property(host))
    photo = add_item(post_photo, host, other_path, role="slideshow")

    assert kiosk.get(f"/v1/kiosk/photos/{photo['id']}/image").status_code == 404
