from datetime import datetime

from sqlalchemy import update

from porchlight.occasions.models import OccasionModel
from porchlight.properties.models import PropertyModel
from tests.support.api import get_section_path, read_json
from tests.support.content import (
    PAST,
    add_item,
    post_occasion,
    post_photo,
    post_place,
    wait_for_translations,
)

GUIDE_PATH = "/v1/kiosk/guide"


def list_ids(kiosk, collection):
    return {item["id"] for item in read_json(kiosk.get(GUIDE_PATH))[collection]}


def test_guide_has_the_saved_wifi_password(host, guide, kiosk):
    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "sardinha"})

    assert read_json(kiosk.get(GUIDE_PATH))["sections"][1]["wifiPassword"] == "sardinha"


def test_guide_has_no_account_data(host, guide, kiosk):
    text = kiosk.get(GUIDE_PATH).text

    assert guide["property"]["ownerUid"] not in text
    assert host.email not in text


def test_guide_omits_hidden_sections(host, guide, kiosk):
    host.patch(get_section_path(guide, "wifi"), json={"visible": False})

    kinds = [section["kind"] for section in read_json(kiosk.get(GUIDE_PATH))["sections"]]

    assert kinds == ["welcome", "checkout", "rules"]


def test_guide_has_future_occasions_and_omits_ended_ones(host, property_path, kiosk):
    future_id = add_item(post_occasion, host, property_path)["id"]
    add_item(post_occasion, host, property_path, **PAST)

    assert list_ids(kiosk, "occasions") == {future_id}


def test_guide_has_the_photos_in_use(host, property_path, kiosk):
    cover_id, place_photo_id, occasion_photo_id = (
        add_item(post_photo, host, property_path)["id"] for _ in range(3)
    )
    role_ids = {
        add_item(post_photo, host, property_path, role=role)["id"]
        for role in ("welcome", "slideshow")
    }
    host.patch(property_path, json={"coverPhotoId": cover_id})
    add_item(post_place, host, property_path, photoId=place_photo_id)
    add_item(post_occasion, host, property_path, photoId=occasion_photo_id)

    assert list_ids(kiosk, "photos") == {cover_id, place_photo_id, occasion_photo_id, *role_ids}


def test_guide_omits_unused_photos(host, property_path, kiosk):
    add_item(post_photo, host, property_path)
    photo_id = add_item(post_photo, host, property_path)["id"]
    add_item(post_occasion, host, property_path, photoId=photo_id, **PAST)

    assert list_ids(kiosk, "photos") == set()


def test_unchanged_guide_is_answered_with_304(kiosk):
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]
    kiosk.post("/v1/kiosk/heartbeat", json={"appliedVersion": 1})

    response = kiosk.get(GUIDE_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_etag_differs_when_a_restore_reuses_the_version(context, guide, kiosk):
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]
    updated_at = datetime.fromisoformat(guide["property"]["updatedAt"])
    with context.database.begin_write() as session:
        session.execute(update(PropertyModel).values(name="Restored", updated_at=updated_at))

    response = kiosk.get(GUIDE_PATH, headers={"If-None-Match": etag})

    assert read_json(response)["property"]["name"] == "Restored"


def test_etag_differs_after_a_save(host, guide, kiosk):
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]

    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "sardinha"})

    assert kiosk.get(GUIDE_PATH).headers["ETag"] != etag


def test_etag_differs_when_a_save_after_a_restore_reuses_the_version(context, host, guide, kiosk):
    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "before-restore"})
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]
    with context.database.begin_write() as session:
        restored_version = guide["property"]["contentVersion"]
        session.execute(update(PropertyModel).values(content_version=restored_version))

    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "after-restore"})

    assert kiosk.get(GUIDE_PATH).headers["ETag"] != etag


def test_etag_differs_once_an_occasion_has_ended(context, host, property_path, kiosk):
    add_item(post_occasion, host, property_path)
    wait_for_translations(host, property_path)
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]
    with context.database.begin_write() as session:
        session.execute(update(OccasionModel).values(end_at=datetime.fromisoformat(PAST["endAt"])))

    response = kiosk.get(GUIDE_PATH, headers={"If-None-Match": etag})

    assert read_json(response)["occasions"] == []
