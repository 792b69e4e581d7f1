from uuid import UUID, uuid4

import pytest

from porchlight.changes.service import ChangeDiscardedError, commit_content_change
from porchlight.properties.models import PropertyModel
from tests.support.api import (
    build_property,
    create_property,
    get_property_path,
    get_section_path,
    read_error,
    read_json,
)
from tests.support.concurrency import run_concurrently

KEY_HEADER = {"Idempotency-Key": "edit-1"}


@pytest.fixture
def property_id(guide):
    return UUID(guide["property"]["id"])


@pytest.fixture
def translator(translator):
    """A finished translation would increment the version too."""
    translator.delay_seconds = 3600
    return translator


def get_content_version(host, property_path):
    return read_json(host.get(property_path))["property"]["contentVersion"]


def test_create_update_reorder_and_delete_each_increment_the_version(host, property_path):
    section_id = str(uuid4())
    sections_path = f"{property_path}/sections"

    responses = [
        host.post(sections_path, json={"id": section_id, "title": "Parking"}),
        host.patch(f"{sections_path}/{section_id}", json={"visible": False}),
        host.put(f"{sections_path}/order", json={"orderedIds": [section_id]}),
        host.delete(f"{sections_path}/{section_id}"),
    ]

    versions = [read_json(response)["property"]["contentVersion"] for response in responses]
    assert versions == [2, 3, 4, 5]


def test_concurrent_saves_each_increment_the_version(host, property_path):
    run_concurrently(*[lambda: read_json(host.patch(property_path, json={"name": "Casa"}))] * 8)

    assert get_content_version(host, property_path) == 9


def test_kiosk_is_notified_only_after_the_commit(context, host, guide, kiosk_notifier, monkeypatch):
    versions_at_notification = []

    def read_version(property_id):
        with context.database.begin_read() as session:
            versions_at_notification.append(session.get(PropertyModel, property_id).content_version)

    monkeypatch.setattr(kiosk_notifier, "notify_kiosk", read_version)

    host.patch(get_section_path(guide, "wifi"), json={"wifiPassword": "sardinha"})

    assert versions_at_notification == [2]


def test_refused_save_changes_nothing_and_notifies_nobody(
    host, guide, property_path, kiosk_notifier
):
    host.patch(property_path, json={"name": "Casa Verde", "coverPhotoId": str(uuid4())})

    assert read_json(host.get(property_path)) == guide
    assert kiosk_notifier.property_ids == []


def test_discarded_change_is_rolled_back(context, host, guide, property_id, property_path):
    def rename_and_discard(session, property):
        property.name = "Casa Verde"
        session.flush()
        raise ChangeDiscardedError

    commit_content_change(context, property_id, rename_and_discard)

    assert read_json(host.get(property_path)) == guide


def test_replayed_create_gives_one_record_and_one_increment(host, property_path):
    body = {"id": str(uuid4()), "title": "Parking"}
    first = read_json(host.post(f"{property_path}/sections", json=body, headers=KEY_HEADER))

    replay = read_json(host.post(f"{property_path}/sections", json=body, headers=KEY_HEADER))

    assert replay == first
    assert (len(replay["sections"]), replay["property"]["contentVersion"]) == (5, 2)


def test_replay_that_overtakes_the_original_is_applied_once(host, property_path):
    def rename_property():
        return read_json(host.patch(property_path, json={"name": "Casa"}, headers=KEY_HEADER))

    run_concurrently(*[rename_property] * 4)

    assert get_content_version(host, property_path) == 2


def test_replay_does_not_undo_a_later_edit(host, property_path):
    host.patch(property_path, json={"name": "A"}, headers=KEY_HEADER)
    host.patch(property_path, json={"name": "B"})

    replay = read_json(host.patch(property_path, json={"name": "A"}, headers=KEY_HEADER))

    assert replay["property"]["name"] == "B"


def test_replayed_delete_succeeds(host, property_path):
    section_id = str(uuid4())
    host.post(f"{property_path}/sections", json={"id": section_id, "title": "Parking"})
    host.delete(f"{property_path}/sections/{section_id}", headers=KEY_HEADER)

    replay = host.delete(f"{property_path}/sections/{section_id}", headers=KEY_HEADER)

    assert replay.status_code == 200


def test_replayed_property_create_returns_the_existing_guide(host):
    body = build_property()
    first = read_json(host.post("/v1/properties", json=body, headers=KEY_HEADER))

    assert read_json(host.post("/v1/properties", json=body, headers=KEY_HEADER)) == first


def test_another_host_cannot_replay_a_property_create(host, other_host):
    body = build_property()
    host.post("/v1/properties", json=body, headers=KEY_HEADER)

    response = other_host.post("/v1/properties", json=body, headers=KEY_HEADER)

    assert read_error(response) == (409, "duplicate_id")


def test_key_of_a_refused_save_can_be_used_again(host, property_path):
    host.patch(property_path, json={"coverPhotoId": str(uuid4())}, headers=KEY_HEADER)

    retry = read_json(host.patch(property_path, json={"name": "Casa Verde"}, headers=KEY_HEADER))

    assert retry["property"]["name"] == "Casa Verde"


def test_key_applies_to_one_property(host, property_path):
    other_path = get_property_path(create_property(host))
    host.patch(property_path, json={"name": "A"}, headers=KEY_HEADER)

    other_guide = read_json(host.patch(other_path, json={"name": "B"}, headers=KEY_HEADER))

    assert other_guide["property"]["name"] == "B"
