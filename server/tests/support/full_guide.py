"""A property with an item of every kind."""

from tests.support.api import create_property, get_property_path, get_section_path, read_json
from tests.support.content import (
    add_item,
    post_occasion,
    post_photo,
    post_place,
    post_section,
    wait_for_translations,
)


def add_item_of_each_kind(host, property_path, text="Some text"):
    """Return the id of the photo, which the place and the occasion use."""
    photo_id = add_item(post_photo, host, property_path, caption=text, role="slideshow")["id"]
    add_item(post_section, host, property_path, body=text)
    add_item(post_place, host, property_path, hostNote=text, photoId=photo_id)
    add_item(post_occasion, host, property_path, message=text, photoId=photo_id)
    return photo_id


def create_full_guide(host, text="Some text"):
    """Return the guide once its translations have finished."""
    guide = create_property(host)
    path = get_property_path(guide)
    photo_id = add_item_of_each_kind(host, path, text)
    read_json(host.patch(path, json={"coverPhotoId": photo_id}))
    read_json(
        host.patch(
            get_section_path(guide, "wifi"),
            json={"wifiSsid": "CasaAzul"},
            headers={"Idempotency-Key": f"key-of-{guide['property']['id']}"},
        )
    )
    return wait_for_translations(host, path)
