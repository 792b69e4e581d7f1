from uuid import uuid4

import pytest

from porchlight.properties import service
from tests.support.api import build_property, create_property, read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.content import add_item, post_photo


def test_new_account_has_no_properties(host):
    assert read_json(host.get("/v1/properties")) == []


def test_create_property_stores_its_fields(host):
    body = build_property(country="Portugal")

    guide = read_json(host.post("/v1/properties", json=body))

    assert body.items() <= guide["property"].items()


def test_new_property_has_the_four_built_in_sections(guide):
    kinds = [section["kind"] for section in guide["sections"]]

    assert kinds == ["welcome", "wifi", "checkout", "rules"]


def test_list_has_only_the_hosts_properties_in_order_of_creation(host, other_host):
    create_property(host, name="First")
    create_property(other_host, name="Foreign")
    create_property(host, name="Second")

    names = [summary["name"] for summary in read_json(host.get("/v1/properties"))]

    assert names == ["First", "Second"]


def test_list_has_the_kiosk_status(host, kiosk):
    create_property(host)

    paired, unpaired = read_json(host.get("/v1/properties"))

    assert paired["kiosk"]["isOnline"] is True
    assert unpaired["kiosk"] is None


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", "   ", "required"),
        ("name", "x" * 81, "too_long"),
        ("name", "Casa\x00Azul", "invalid_characters"),
        ("city", "", "required"),
        ("lat", 90.1, "out_of_range"),
        ("lng", -180.1, "out_of_range"),
        ("timeZone", "Europe/Atlantis", "invalid"),
        ("timeZone", "localtime", "invalid"),
        ("sourceLang", "sv", "invalid"),
        ("contentVersion", 7, "not_allowed"),
    ],
)
def test_create_property_names_the_invalid_field(host, field, value, code):
    response = host.post("/v1/properties", json=build_property(**{field: value}))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == [{"field": field, "code": code}]


def test_name_length_counts_code_points(host):
    assert create_property(host, name="🏡" * 80)["property"]["name"] == "🏡" * 80


@pytest.mark.parametrize("name", ["<script>alert(1)</script>", "{{name}}", "$t(key)", "50% 'off'"])
def test_name_is_stored_as_typed(host, name):
    assert create_property(host, name=name)["property"]["name"] == name


def test_create_property_rejects_an_id_in_use(host, guide):
    response = host.post("/v1/properties", json=build_property(id=guide["property"]["id"]))

    assert read_error(response) == (409, "duplicate_id")


def test_concurrent_creates_do_not_exceed_the_property_limit(host, guide, monkeypatch):
    monkeypatch.setattr(service, "MAX_PROPERTIES_PER_HOST", 2)

    responses = run_concurrently(*[lambda: host.post("/v1/properties", json=build_property())] * 3)

    assert sorted(map(read_error, responses)) == [
        (201, None),
        (409, "property_limit_reached"),
        (409, "property_limit_reached"),
    ]


def test_update_changes_only_the_given_fields(host, property_path):
    property = read_json(host.patch(property_path, json={"name": "Casa Verde"}))["property"]

    assert (property["name"], property["city"]) == ("Casa Verde", "Lagos")


def test_update_rejects_null_for_a_required_field(host, property_path):
    response = host.patch(property_path, json={"name": None})

    assert response.json()["fieldErrors"] == [{"field": "name", "code": "invalid"}]


def test_null_removes_the_cover_photo(host, property_path):
    photo = add_item(post_photo, host, property_path)
    read_json(host.patch(property_path, json={"coverPhotoId": photo["id"]}))

    guide = read_json(host.patch(property_path, json={"coverPhotoId": None}))

    assert guide["property"]["coverPhotoId"] is None


def test_cover_photo_must_exist(host, property_path):
    response = host.patch(property_path, json={"coverPhotoId": str(uuid4())})

    assert response.json()["fieldErrors"] == [{"field": "coverPhotoId", "code": "photo_not_found"}]
