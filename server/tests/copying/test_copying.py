from concurrent.futures import ThreadPoolExecutor, wait
from uuid import uuid4

import pytest

from porchlight.copying import service
from porchlight.copying.texts import TextCopier
from porchlight.places import service as places_service
from tests.support.api import create_property, find_section
from tests.support.content import (
    add_item,
    get_states,
    list_field_errors,
    post_photo,
    post_place,
    post_section,
    save_manual_translation,
    save_section,
    wait_for_translations,
)


def test_chosen_sections_are_copied_in_their_order(host, origin_path, post_copy):
    rules = save_section(host, origin_path, "rules", title="Rules", items=["No pets"])
    save_section(host, origin_path, "welcome", body="Not chosen")
    bikes = add_item(post_section, host, origin_path, title="Bikes", visible=False)
    bins = add_item(post_section, host, origin_path, title="Bins")

    guide = post_copy([bins, bikes, rules]).json()

    assert find_section(guide, "rules")["items"] == ["No pets"]
    assert find_section(guide, "welcome")["body"] == ""
    custom_sections = [(section["title"], section["visible"]) for section in guide["sections"][4:]]
    assert custom_sections == [("Bikes", False), ("Bins", True)]


def test_place_is_copied_without_the_origins_photo(host, property_path, origin_path, post_copy):
    photo_id = add_item(post_photo, host, origin_path)["id"]
    fields = {"providerPlaceId": "N1", "hostNote": "Go early", "hours": ["24/7"], "rating": 4.5}
    original = add_item(post_place, host, origin_path, photoId=photo_id, **fields)
    add_item(post_place, host, property_path, name="Already here")

    place = post_copy(places=[original]).json()["places"][1]

    assert {name: place[name] for name in fields} == fields
    assert (place["photoId"], place["fetchedAt"]) == (None, original["fetchedAt"])


def test_copy_leaves_the_origin_unchanged(host, origin_path, post_copy):
    section = add_item(post_section, host, origin_path)
    save_manual_translation(host, origin_path, section, "de", title="Parken")
    origin_guide = wait_for_translations(host, origin_path)

    post_copy([section])

    assert host.get(origin_path).json() == origin_guide


def test_deletion_in_the_origin_waits_for_a_running_copy(host, origin_path, post_copy, monkeypatch):
    section = add_item(post_section, host, origin_path, title="Bikes")

    def start_deletion_and_create_copier(*arguments):
        deletion = executor.submit(host.delete, f"{origin_path}/sections/{section['id']}")
        # This times out, unless the origin is unlocked.
        wait([deletion], timeout=0.5)
        return TextCopier(*arguments)

    monkeypatch.setattr(service, "TextCopier", start_deletion_and_create_copier)

    with ThreadPoolExecutor(1) as executor:
        guide = post_copy([section]).json()

    assert guide["sections"][-1]["title"] == "Bikes"


def test_manual_translation_is_copied_and_the_others_are_translated(
    host, property_path, origin_path, post_copy
):
    section = save_section(host, origin_path, "checkout", body="Leave by 10:00")
    original = save_manual_translation(host, origin_path, section, "de", body="Bis 10:00")

    post_copy([section])

    copy = find_section(wait_for_translations(host, property_path), "checkout")
    assert copy["translations"]["de"] == original["translations"]["de"]
    assert copy["translations"]["fr"]["body"] == "[fr] Leave by 10:00"


def test_outdated_manual_translation_stays_flagged(host, origin_path, post_copy):
    section = save_section(host, origin_path, "checkout", body="Leave by 10:00")
    save_manual_translation(host, origin_path, section, "de", body="Bis 10:00")
    save_section(host, origin_path, "checkout", body="Leave by 11:00")

    german = find_section(post_copy([section]).json(), "checkout")["translations"]["de"]

    assert (german["isSourceChanged"], german["hasOutdatedValues"]) == (True, True)


def test_replacing_a_built_in_section_needs_confirmation(
    host, property_path, origin_path, post_copy
):
    save_section(host, property_path, "checkout", body="Mine")
    section = save_section(host, origin_path, "checkout", body="Theirs")

    response = post_copy([section])

    assert (response.status_code, response.json()["code"]) == (409, "copy_would_replace")


@pytest.mark.parametrize(
    ("post_item", "collection", "existing_fields", "fields"),
    [
        (post_section, "sections", {"title": "PARKING"}, {"title": "Parking"}),
        (post_place, "places", {"providerPlaceId": "N1"}, {"providerPlaceId": "N1", "name": "New"}),
        (post_place, "places", {"name": "Cove"}, {"name": "Cove", "hostNote": "Go early"}),
    ],
)
def test_counterpart_is_replaced_only_after_confirmation(
    host, property_path, origin_path, post_copy, post_item, collection, existing_fields, fields
):
    existing = add_item(post_item, host, property_path, **existing_fields)
    selection = {collection: [add_item(post_item, host, origin_path, **fields)]}

    refusal = post_copy(**selection).json()
    item = post_copy(**selection, replaceExisting=True).json()[collection][-1]

    assert refusal["code"] == "copy_would_replace"
    assert item["id"] == existing["id"]
    assert {name: item[name] for name in fields} == fields


def test_replacing_drops_the_manual_translations_of_the_old_text(
    host, property_path, origin_path, post_copy
):
    existing = save_section(host, property_path, "checkout", body="Mine")
    save_manual_translation(host, property_path, existing, "de", body="Meins")
    section = save_section(host, origin_path, "checkout", body="Theirs")

    guide = post_copy([section], replaceExisting=True).json()

    assert get_states(find_section(guide, "checkout"))["de"] != "manual"


def test_copy_that_exceeds_a_limit_changes_nothing(
    host, guide, property_path, origin_path, post_copy, monkeypatch
):
    section = save_section(host, origin_path, "welcome", body="Hello")
    places = [add_item(post_place, host, origin_path, name=name) for name in "AB"]
    monkeypatch.setattr(places_service, "MAX_PLACES_PER_PROPERTY", 1)

    response = post_copy([section], places)

    assert response.json()["code"] == "place_limit_reached"
    assert host.get(property_path).json() == guide


def test_translation_becomes_the_source_if_the_languages_differ(
    host, property_path, origin_path, post_copy
):
    host.patch(property_path, json={"sourceLang": "de"})
    section = save_section(host, origin_path, "checkout", body="Leave by 10:00")
    wait_for_translations(host, origin_path)

    copy = find_section(post_copy([section]).json(), "checkout")

    english = copy["translations"]["en"]
    assert copy["body"] == "[de] Leave by 10:00"
    assert (english["state"], english["body"]) == ("manual", "Leave by 10:00")
    assert not english["isSourceChanged"]


@pytest.mark.parametrize(
    "german",
    [
        {"body": "Bis 10:00", "source": {"body": "Leave by 10:00"}},
        {"body": "x" * 4001},
        {"title": "Abreise"},
    ],
    ids=["outdated", "too long", "incomplete"],
)
def test_unusable_translation_cannot_become_the_source(
    host, property_path, origin_path, post_copy, german
):
    host.patch(property_path, json={"sourceLang": "de"})
    section = save_section(host, origin_path, "checkout", body="Leave by 11:00")
    save_manual_translation(host, origin_path, section, "de", **german)

    assert post_copy([section]).json()["code"] == "copy_translation_unavailable"


def test_failed_translation_cannot_become_the_source(
    host, property_path, origin_path, post_copy, translator
):
    host.patch(property_path, json={"sourceLang": "de"})
    translator.failure = "permanent"
    section = save_section(host, origin_path, "checkout", body="Leave by 11:00")
    wait_for_translations(host, origin_path)

    assert post_copy([section]).json()["code"] == "copy_translation_unavailable"


def test_property_of_another_host_is_not_found(other_host, post_copy):
    other_guide = create_property(other_host)

    response = post_copy(other_guide["sections"], sourcePropertyId=other_guide["property"]["id"])

    assert response.status_code == 404


def test_item_outside_the_origin_is_not_found(post_copy):
    assert post_copy(places=[{"id": str(uuid4())}]).status_code == 404


def test_property_cannot_be_copied_onto_itself(guide, post_copy):
    response = post_copy(sourcePropertyId=guide["property"]["id"])

    assert list_field_errors(response) == [("sourcePropertyId", "not_allowed")]
