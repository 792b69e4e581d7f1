from uuid import uuid4

import pytest

from tests.support.api import (
    find_section,
    get_section_path,
    read_error,
    read_json,
)
from tests.support.content import add_item, post_place, post_section


def list_custom_ids(guide):
    return [section["id"] for section in guide["sections"] if section["kind"] == "custom"]


@pytest.fixture
def custom_ids(host, property_path):
    return [add_item(post_section, host, property_path)["id"] for _ in range(3)]


@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("welcome", {"title": "Olá", "body": "  Indented\n\n• Bullet\n"}),
        ("welcome", {"body": "CRLF\r\n\tTab\u00a0Cafe\u0301 👨‍👩‍👧"}),
        ("checkout", {"body": "🔑" * 4000, "visible": False}),
        ("rules", {"items": ["x" * 300] * 50}),
        ("wifi", {"wifiSsid": " Mara's Wi-Fi ", "wifiPassword": " tide;pool:9 ", "showQr": False}),
        ("wifi", {"wifiSsid": "é" * 16, "wifiPassword": "x" * 63}),
        ("wifi", {"wifiSsid": "Open network", "wifiPassword": ""}),
    ],
)
def test_update_stores_the_fields_exactly(host, guide, kind, fields):
    saved_guide = read_json(host.patch(get_section_path(guide, kind), json=fields))

    section = find_section(saved_guide, kind)
    assert {name: section[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("kind", "fields", "field", "code"),
    [
        ("welcome", {"title": "x" * 81}, "title", "too_long"),
        ("welcome", {"title": "Two\nlines"}, "title", "invalid_characters"),
        ("welcome", {"body": "x" * 4001}, "body", "too_long"),
        ("welcome", {"body": "Null\x00byte"}, "body", "invalid_characters"),
        ("welcome", {"items": ["No smoking"]}, "items", "not_allowed"),
        ("welcome", {"wifiPassword": "secret"}, "wifiPassword", "not_allowed"),
        ("rules", {"items": ["Rule"] * 51}, "items", "too_many_items"),
        ("rules", {"items": ["Rule", "x" * 301]}, "items.1", "too_long"),
        ("rules", {"items": ["Rule", " "]}, "items.1", "required"),
        ("wifi", {"wifiSsid": ""}, "wifiSsid", "required"),
        ("wifi", {"wifiSsid": "é" * 17}, "wifiSsid", "too_long"),
        ("wifi", {"wifiPassword": "x" * 64}, "wifiPassword", "too_long"),
    ],
)
def test_update_names_the_invalid_field(host, guide, kind, fields, field, code):
    response = host.patch(get_section_path(guide, kind), json=fields)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == [{"field": field, "code": code}]


def test_line_breaks_pasted_from_a_word_processor_become_newlines(host, guide):
    response = host.patch(get_section_path(guide, "welcome"), json={"body": "One\vTwo\fThree"})

    assert find_section(read_json(response), "welcome")["body"] == "One\nTwo\nThree"


def test_create_accepts_the_kind_custom(host, property_path):
    assert add_item(post_section, host, property_path, kind="custom")["kind"] == "custom"


def test_create_rejects_a_built_in_kind(host, property_path):
    response = post_section(host, property_path, kind="wifi")

    assert response.json()["fieldErrors"] == [{"field": "kind", "code": "invalid"}]


def test_edits_of_different_fields_are_both_kept(host, guide):
    path = get_section_path(guide, "wifi")
    host.patch(path, json={"wifiSsid": "CasaAzul"})

    section = find_section(read_json(host.patch(path, json={"wifiPassword": "sardinha"})), "wifi")

    assert (section["wifiSsid"], section["wifiPassword"]) == ("CasaAzul", "sardinha")


def test_new_sections_go_last(host, property_path, custom_ids):
    sections = read_json(host.get(property_path))["sections"]

    assert [section["id"] for section in sections[4:]] == custom_ids


def test_custom_section_cannot_lose_its_title(host, property_path):
    section_id = add_item(post_section, host, property_path)["id"]

    response = host.patch(f"{property_path}/sections/{section_id}", json={"title": " "})

    assert response.json()["fieldErrors"] == [{"field": "title", "code": "required"}]


def test_property_has_at_most_50_custom_sections(host, property_path):
    for _ in range(50):
        add_item(post_section, host, property_path, title="1")

    response = host.post(f"{property_path}/sections", json={"id": str(uuid4()), "title": "51"})

    assert read_error(response) == (409, "section_limit_reached")


def test_create_rejects_the_id_of_another_kind_of_item(host, property_path):
    body = {"id": add_item(post_place, host, property_path)["id"], "title": "Parking"}

    assert read_error(host.post(f"{property_path}/sections", json=body)) == (409, "duplicate_id")


def test_delete_removes_a_custom_section(host, property_path, custom_ids):
    guide = read_json(host.delete(f"{property_path}/sections/{custom_ids[1]}"))

    assert list_custom_ids(guide) == [custom_ids[0], custom_ids[2]]


def test_built_in_section_cannot_be_deleted(host, guide):
    assert read_error(host.delete(get_section_path(guide, "wifi"))) == (409, "built_in_section")


def reorder_sections(host, property_path, ordered_ids):
    return read_json(host.put(f"{property_path}/sections/order", json={"orderedIds": ordered_ids}))


def test_reorder_applies_the_given_order(host, property_path, custom_ids):
    guide = reorder_sections(host, property_path, custom_ids[::-1])

    assert list_custom_ids(guide) == custom_ids[::-1]


def test_reorder_puts_an_unlisted_section_last(host, property_path, custom_ids):
    unlisted, second, third = custom_ids

    guide = reorder_sections(host, property_path, [third, second])

    assert list_custom_ids(guide) == [third, second, unlisted]


def test_reorder_ignores_unknown_and_repeated_ids(host, property_path, custom_ids):
    first, second, third = custom_ids

    guide = reorder_sections(host, property_path, [str(uuid4()), second, first, second, third])

    assert list_custom_ids(guide) == [second, first, third]


def test_reorder_keeps_built_in_sections_first(host, guide, property_path, custom_ids):
    built_in_ids = [section["id"] for section in guide["sections"]]

    sections = reorder_sections(host, property_path, custom_ids + built_in_ids[::-1])["sections"]

    assert [section["id"] for section in sections] == built_in_ids + custom_ids
