"""A property with an item of every kind."""

import base64
import io
from uuid import uuid4

from PIL import Image

from tests.support.api import (
    create_property,
    create_section,
    get_property_path,
    get_section_path,
    read_json,
)
from tests.support.waiting import wait_until

COLLECTIONS = ("sections", "places", "photos", "occasions")


def encode_sample_jpeg():
    output = io.BytesIO()
    Image.new("RGB", (16, 16), "navy").save(output, "JPEG")
    return base64.b64encode(output.getvalue()).decode()


def add_photo(host, property_path, **fields):
    form = {"id": str(uuid4()), "data": encode_sample_jpeg(), **fields}
    parts = {name: (None, value) for name, value in form.items()}
    read_json(host.post(f"{property_path}/photos", files=parts))
    return form["id"]


def add_place(host, property_path, **fields):
    body = {"id": str(uuid4()), "name": "Cove", "category": "park", "lat": 37, "lng": -8, **fields}
    read_json(host.post(f"{property_path}/places", json=body))
    return body["id"]


def add_occasion(host, property_path, **fields):
    body = {
        "id": str(uuid4()),
        "type": "birthday",
        "title": "Happy birthday",
        "startAt": "2100-01-01T00:00:00Z",
        "endAt": "2100-01-02T00:00:00Z",
        **fields,
    }
    read_json(host.post(f"{property_path}/occasions", json=body))
    return body["id"]


def add_item_of_each_kind(host, property_path, text="Some text"):
    photo_id = add_photo(host, property_path, caption=text, role="slideshow")
    create_section(host, property_path, body=text)
    add_place(host, property_path, hostNote=text, photoId=photo_id)
    add_occasion(host, property_path, message=text, photoId=photo_id)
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


def wait_for_translations(host, property_path):
    def load_finished_guide():
        guide = read_json(host.get(property_path))
        states = {
            translation["state"]
            for collection in COLLECTIONS
            for item in guide[collection]
            for translation in item["translations"].values()
        }
        return None if "pending" in states else guide

    return wait_until(load_finished_guide)
