from datetime import timedelta

import pytest
from sqlalchemy import update

from porchlight.clock import get_current_time
from porchlight.occasions.models import OccasionModel
from tests.support.api import (
    get_property_path,
    get_section_path,
    pair_kiosk,
    read_error,
    read_json,
)
from tests.support.content import (
    COLLECTIONS,
    add_item,
    post_photo,
    post_place,
    save_manual_translation,
    save_section,
    wait_for_translations,
)
from tests.support.full_guide import create_full_guide
from tests.support.operations import OPERATIONS

DELTA_PATH = "/v1/kiosk/guide/delta"
GUIDE_PATH = "/v1/kiosk/guide"

# A new write route joins this list by itself. The excluded ones need more than an example request.
GUIDE_WRITES = [
    operation
    for operation in OPERATIONS
    if operation.method != "GET"
    and "propertyId" in operation.path_parameters
    and "HostGuide" in str(operation.definition["responses"])
    and not operation.path.endswith(("/kiosk", "/copy", "/refresh"))
]
# The example of a PATCH is empty, and would change nothing.
FIELDS_BY_OPERATION = {
    "updateProperty": {"sourceLang": "fr"},
    "updateSection": {"body": "Other text"},
    "updatePlace": {"name": "Other name"},
    "updatePhoto": {"caption": "Other text"},
    "updateOccasion": {"title": "Other title"},
}


@pytest.fixture
def guide(host):
    return create_full_guide(host)


def fetch_delta(kiosk, known_delta=None):
    revisions = [entry["revision"] for entry in list_entries(known_delta)] if known_delta else []
    return read_json(kiosk.post(DELTA_PATH, json={"knownRevisions": revisions}))


def list_entries(delta):
    return [entry for collection in COLLECTIONS for entry in delta[collection]]


def list_sent_ids(delta):
    return [entry["item"]["id"] for entry in list_entries(delta) if entry["item"]]


def fetch_updated_guide(kiosk, known_delta):
    """Return the guide that a kiosk has after it applies the next delta to `known_delta`."""
    delta = fetch_delta(kiosk, known_delta)
    known_items = {entry["revision"]: entry["item"] for entry in list_entries(known_delta)}
    return {"property": delta["property"]} | {
        collection: [entry["item"] or known_items[entry["revision"]] for entry in delta[collection]]
        for collection in COLLECTIONS
    }


def test_delta_without_revisions_has_every_item(guide, kiosk):
    delta = fetch_delta(kiosk)

    whole_guide = read_json(kiosk.get(GUIDE_PATH))
    assert [entry["item"] for entry in list_entries(delta)] == [
        item for collection in COLLECTIONS for item in whole_guide[collection]
    ]


def test_delta_sends_only_the_saved_item(host, property_path, kiosk):
    known_delta = fetch_delta(kiosk)

    section = save_section(host, property_path, "checkout", body="By ten")

    assert list_sent_ids(fetch_delta(kiosk, known_delta)) == [section["id"]]


@pytest.mark.parametrize("operation", GUIDE_WRITES, ids=str)
def test_delta_after_a_write_yields_the_whole_guide(host, guide, property_path, kiosk, operation):
    known_delta = fetch_delta(kiosk)

    fields = FIELDS_BY_OPERATION.get(str(operation))
    read_json(
        operation.send_request(host.client, operation.build_path(guide), host.headers, fields)
    )
    wait_for_translations(host, property_path)

    assert fetch_updated_guide(kiosk, known_delta) == read_json(kiosk.get(GUIDE_PATH))


def test_delta_has_reordered_places(host, guide, property_path, kiosk):
    place_ids = [add_item(post_place, host, property_path)["id"], guide["places"][0]["id"]]
    known_delta = fetch_delta(kiosk)

    host.put(f"{property_path}/places/order", json={"orderedIds": place_ids})

    places = fetch_updated_guide(kiosk, known_delta)["places"]
    assert [(place["order"], place["id"]) for place in places] == list(enumerate(place_ids))


def test_delta_has_the_demoted_welcome_photo(host, property_path, kiosk):
    add_item(post_photo, host, property_path, role="welcome")
    known_delta = fetch_delta(kiosk)

    add_item(post_photo, host, property_path, role="welcome")

    photos = fetch_updated_guide(kiosk, known_delta)["photos"]
    assert [photo["role"] for photo in photos] == ["slideshow", "slideshow", "welcome"]


def test_delta_has_an_unchanged_photo_that_came_into_use(host, property_path, kiosk):
    photo_id = add_item(post_photo, host, property_path)["id"]
    known_delta = fetch_delta(kiosk)

    host.patch(property_path, json={"coverPhotoId": photo_id})

    assert list_sent_ids(fetch_delta(kiosk, known_delta)) == [photo_id]


def test_delta_drops_a_manual_translation_into_the_new_source_language(
    host, guide, property_path, kiosk
):
    save_manual_translation(host, property_path, guide["places"][0], "de", body="Schön")
    wait_for_translations(host, property_path)
    known_delta = fetch_delta(kiosk)

    host.patch(property_path, json={"sourceLang": "de"})

    assert "de" not in fetch_updated_guide(kiosk, known_delta)["places"][0]["translations"]


def test_delta_has_the_texts_that_a_copy_replaced(host, property_path, kiosk):
    origin = create_full_guide(host, "Copied text")
    known_delta = fetch_delta(kiosk)

    request = {
        "sourcePropertyId": origin["property"]["id"],
        "sectionIds": [origin["sections"][-1]["id"]],
        "placeIds": [origin["places"][0]["id"]],
        "replaceExisting": True,
    }
    read_json(host.post(f"{property_path}/copy", json=request))
    wait_for_translations(host, property_path)

    assert fetch_updated_guide(kiosk, known_delta) == read_json(kiosk.get(GUIDE_PATH))


def test_delta_has_a_save_that_was_made_after_the_clock_went_back(
    clock, host, property_path, kiosk
):
    known_delta = fetch_delta(kiosk)
    clock.shift(timedelta(milliseconds=-1))

    save_section(host, property_path, "wifi", wifiPassword="sardinha")

    assert fetch_updated_guide(kiosk, known_delta)["sections"][1]["wifiPassword"] == "sardinha"


def test_delta_drops_a_hidden_section(host, guide, kiosk):
    known_delta = fetch_delta(kiosk)

    host.patch(get_section_path(guide, "wifi"), json={"visible": False})

    sections = fetch_updated_guide(kiosk, known_delta)["sections"]
    assert [section["kind"] for section in sections] == ["welcome", "checkout", "rules", "custom"]


def test_delta_drops_an_ended_occasion(context, kiosk):
    known_delta = fetch_delta(kiosk)
    with context.database.begin_write() as session:
        session.execute(update(OccasionModel).values(end_at=get_current_time()))

    assert fetch_updated_guide(kiosk, known_delta)["occasions"] == []


def test_revisions_of_another_property_omit_nothing(other_host, kiosk):
    other_kiosk = pair_kiosk(other_host, get_property_path(create_full_guide(other_host)))

    assert fetch_delta(kiosk, fetch_delta(other_kiosk)) == fetch_delta(kiosk)


def test_delta_has_the_etag_of_the_whole_guide(kiosk):
    response = kiosk.post(DELTA_PATH, json={"knownRevisions": []})

    assert response.headers["ETag"] == kiosk.get(GUIDE_PATH).headers["ETag"]


def test_current_etag_is_answered_with_204(kiosk):
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]

    response = kiosk.post(DELTA_PATH, json={"knownRevisions": [], "knownEtag": etag})

    assert (response.status_code, response.content) == (204, b"")


def test_outdated_etag_is_answered_with_a_delta(host, property_path, kiosk):
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]
    host.patch(property_path, json={"name": "Casa Nova"})

    response = kiosk.post(DELTA_PATH, json={"knownRevisions": [], "knownEtag": etag})

    assert read_json(response)["property"]["name"] == "Casa Nova"


def test_unpaired_kiosk_is_refused_although_its_etag_is_current(host, property_path, kiosk):
    etag = kiosk.get(GUIDE_PATH).headers["ETag"]
    host.delete(f"{property_path}/kiosk")

    response = kiosk.post(DELTA_PATH, json={"knownRevisions": [], "knownEtag": etag})

    assert read_error(response) == (401, "invalid_token")
