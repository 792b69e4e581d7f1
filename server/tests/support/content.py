"""Requests that add guide content. Each `post_` function returns the response as it is."""

import base64
from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.api import find_section
from tests.support.waiting import wait_until

COLLECTIONS = ("sections", "places", "photos", "occasions")
PAST = {"startAt": "2020-01-01T00:00:00Z", "endAt": "2020-01-02T00:00:00Z"}


def encode_jpeg(image=None, **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, "JPEG", **options)
    return output.getvalue()


def post_photo(host, property_path, jpeg=None, **fields):
    form = {"id": str(uuid4()), "data": base64.b64encode(jpeg or encode_jpeg()).decode()} | fields
    parts = {name: (None, value) for name, value in form.items()}
    return host.post(f"{property_path}/photos", files=parts)


def post_place(host, property_path, **fields):
    place = {"id": str(uuid4()), "name": "Cove", "category": "hidden_gem", "lat": 37.1, "lng": -8.6}
    return host.post(f"{property_path}/places", json=place | fields)


def post_occasion(host, property_path, **fields):
    occasion = {
        "id": str(uuid4()),
        "type": "birthday",
        "title": "Happy birthday",
        "startAt": "2099-05-01T10:00:00Z",
        "endAt": "2099-05-01T22:00:00Z",
    }
    return host.post(f"{property_path}/occasions", json=occasion | fields)


def post_section(host, property_path, **fields):
    section = {"id": str(uuid4()), "title": "Parking"}
    return host.post(f"{property_path}/sections", json=section | fields)


def add_item(post_item, host, property_path, **fields):
    """Create an item with one of the `post_` functions, and return it."""
    item_id = str(uuid4())
    response = post_item(host, property_path, id=item_id, **fields)
    assert response.status_code == 201, response.text
    return find_item(response.json(), item_id)


def list_items(guide):
    return [item for collection in COLLECTIONS for item in guide[collection]]


def find_item(guide, item_id):
    return next(item for item in list_items(guide) if item["id"] == item_id)


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]


def save_section(host, property_path, kind, **fields):
    """Update a built-in section, and return it as the save's response has it."""
    section_id = find_section(host.get(property_path).json(), kind)["id"]
    response = host.patch(f"{property_path}/sections/{section_id}", json=fields)
    assert response.status_code == 200, response.text
    return find_item(response.json(), section_id)


def save_manual_translation(host, property_path, item, lang, **fields):
    """Return the item as the save's response has it."""
    response = host.put(f"{property_path}/translations/{item['id']}/{lang}", json=fields)
    assert response.status_code == 200, response.text
    return find_item(response.json(), item["id"])


def get_states(item):
    return {lang: translation["state"] for lang, translation in item["translations"].items()}


def wait_for_translations(host, property_path):
    """Return the guide once none of its translations is pending."""

    def is_settled():
        items = list_items(host.get(property_path).json())
        return not any("pending" in get_states(item).values() for item in items)

    wait_until(is_settled)
    return host.get(property_path).json()
