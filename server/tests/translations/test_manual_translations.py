from hashlib import sha256
from uuid import uuid4

import pytest
from sqlalchemy import update

from porchlight.translations.models import TranslationModel
from tests.support.api import create_property, find_section, get_property_path
from tests.support.content import (
    get_states,
    list_field_errors,
    save_manual_translation,
    save_section,
    wait_for_translations,
)

GERMAN_BODY = "Abreise bis 10:00"


@pytest.fixture
def checkout(host, property_path):
    """A check-out section with a manual German text."""
    section = save_section(host, property_path, "checkout", body="Leave by 10:00")
    return save_manual_translation(host, property_path, section, "de", body=GERMAN_BODY)


def get_german_flags(section):
    german = section["translations"]["de"]
    return (german["isSourceChanged"], german["hasOutdatedValues"])


def test_manual_text_is_stored(checkout):
    assert checkout["translations"]["de"] == {
        "state": "manual",
        "title": "",
        "body": GERMAN_BODY,
        "items": [],
        "isSourceChanged": False,
        "hasOutdatedValues": False,
    }


def test_source_edit_keeps_the_manual_text(host, property_path, checkout):
    save_section(host, property_path, "checkout", body="Please leave by 10:00")

    section = find_section(wait_for_translations(host, property_path), "checkout")

    assert get_states(section)["de"] == "manual"
    assert section["translations"]["de"]["body"] == GERMAN_BODY
    assert get_german_flags(section) == (True, False)


def test_changed_time_is_flagged_in_the_kiosk_guide(host, property_path, kiosk, checkout):
    save_section(host, property_path, "checkout", body="Leave by 11:00")

    section = find_section(kiosk.get("/v1/kiosk/guide").json(), "checkout")

    assert get_states(section)["de"] == "manual"
    assert get_german_flags(section) == (True, True)


@pytest.mark.parametrize(
    ("old_items", "new_items", "expected_has_outdated_values"),
    [
        (["Leave by 11 am"], ["Leave by 11 pm"], True),
        (["Parking is €12"], ["Parking is $12"], True),
        (["Gate 1111, door 2222"], ["Gate 2222, door 1111"], True),
        (["Gate 1111", "Door 2222"], ["Gate 2222", "Door 1111"], True),
        (["Gate 1111", "No pets"], ["No pets"], True),
        (["No pets"], ["No pets", "Quiet from 22:00"], True),
        (["Gate code 1111, door code 2222"], ["Door code 1111, gate code 2222"], True),
        (["Parking is €12/night"], ["Parking is €12/week"], True),
        (["Parking is 12 pounds"], ["Parking is 12 dollars"], True),
        (["The password is hunter2"], ["The password is hunter2!"], True),
        (["Gate 1111", "Door 2222"], ["Door 2222", "Gate 1111"], False),
        (["Gate 1111", "Door 2222"], ["Door 2222", "The gate opens with 1111."], False),
        (["Quiet from 22:00"], ["Quiet from 22:00 🌙"], False),
    ],
)
def test_has_outdated_values_follows_codes_times_and_prices(
    host, property_path, old_items, new_items, expected_has_outdated_values
):
    section = save_section(host, property_path, "rules", items=old_items)
    save_manual_translation(host, property_path, section, "de", items=["Regel"])

    section = save_section(host, property_path, "rules", items=new_items)

    assert get_german_flags(section) == (True, expected_has_outdated_values)


@pytest.mark.parametrize(
    ("new_body", "expected_flags"),
    [
        ("It is €12/night. The password is hunter2!", (False, False)),
        ("We charge €12/night. Your password is hunter2!", (True, False)),
        ("It is €15/night. The password is hunter2!", (True, True)),
    ],
    ids=["unchanged", "reworded", "changed"],
)
def test_facts_stored_as_bare_values_are_compared_by_value(
    host, property_path, context, new_body, expected_flags
):
    body = "It is €12/night. The password is hunter2!"
    section = save_section(host, property_path, "welcome", body=body)
    save_manual_translation(host, property_path, section, "de", body="Willkommen")
    source_facts = {
        sha256(b"").hexdigest(): [],
        sha256(body.encode()).hexdigest(): ["€12", "hunter2"],
    }
    with context.database.begin_write() as session:
        session.execute(
            update(TranslationModel).filter_by(lang="de").values(source_facts=source_facts)
        )

    section = save_section(host, property_path, "welcome", body=new_body)

    assert get_german_flags(section) == expected_flags


def test_former_password_in_a_manual_text_is_outdated(host, property_path):
    save_section(host, property_path, "wifi", wifiPassword="sunshine")
    section = save_section(host, property_path, "welcome", body="Join with sunshine")
    save_manual_translation(host, property_path, section, "de", body="Nutze sunshine")
    save_section(host, property_path, "wifi", wifiPassword="moonlight")

    section = save_section(host, property_path, "welcome", body="See the Wi-Fi page")

    assert get_german_flags(section) == (True, True)


def test_reverting_the_source_clears_the_flags(host, property_path, checkout):
    save_section(host, property_path, "checkout", body="Leave by 11:00")

    section = save_section(host, property_path, "checkout", body="Leave by 10:00")

    assert get_german_flags(section) == (False, False)


def test_keeping_the_text_for_the_current_source_clears_the_flags(host, property_path, checkout):
    save_section(host, property_path, "checkout", body="Leave by 11:00")

    section = save_manual_translation(
        host, property_path, checkout, "de", body=GERMAN_BODY, source={"body": "Leave by 11:00"}
    )

    assert get_german_flags(section) == (False, False)


def test_text_written_for_an_earlier_source_is_flagged_on_arrival(host, property_path):
    section = save_section(host, property_path, "checkout", body="Leave by 11:00")

    section = save_manual_translation(
        host, property_path, section, "de", body=GERMAN_BODY, source={"body": "Leave by 10:00"}
    )

    assert get_german_flags(section) == (True, True)


def test_delete_returns_the_entry_to_automatic(host, property_path, checkout):
    host.delete(f"{property_path}/translations/{checkout['id']}/de")

    section = find_section(wait_for_translations(host, property_path), "checkout")

    assert get_states(section)["de"] == "done"
    assert section["translations"]["de"]["body"] == "[de] Leave by 10:00"


def test_source_language_change_keeps_manual_texts(host, property_path, checkout):
    guide = host.patch(property_path, json={"sourceLang": "fr"}).json()

    assert find_section(guide, "checkout")["translations"]["de"] == checkout["translations"]["de"]


def test_manual_text_in_the_source_language_is_hidden_but_kept(host, property_path, checkout):
    german_guide = host.patch(property_path, json={"sourceLang": "de"}).json()
    english_guide = host.patch(property_path, json={"sourceLang": "en"}).json()

    assert "de" not in find_section(german_guide, "checkout")["translations"]
    assert find_section(english_guide, "checkout")["translations"]["de"]["body"] == GERMAN_BODY


def test_manual_text_of_a_blank_source_is_hidden_but_kept(host, property_path, checkout):
    cleared = save_section(host, property_path, "checkout", body="")
    restored = save_section(host, property_path, "checkout", body="Leave by 10:00")

    assert cleared["translations"] == {}
    assert restored["translations"]["de"]["body"] == GERMAN_BODY


@pytest.mark.parametrize(
    ("lang", "text", "expected_error"),
    [
        ("en", {"body": "Go"}, ("lang", "not_allowed")),
        ("de", {"body": " ", "items": [""]}, ("body", "required")),
        ("de", {"title": "x" * 161}, ("title", "too_long")),
    ],
)
def test_invalid_manual_text_is_refused(host, property_path, checkout, lang, text, expected_error):
    response = host.put(f"{property_path}/translations/{checkout['id']}/{lang}", json=text)

    assert list_field_errors(response) == [expected_error]


def test_manual_text_for_an_unknown_item_is_not_found(host, property_path):
    response = host.put(f"{property_path}/translations/{uuid4()}/de", json={"body": "Hallo"})

    assert response.status_code == 404


def test_item_of_another_property_cannot_be_reset(other_host, checkout):
    other_path = get_property_path(create_property(other_host))

    response = other_host.delete(f"{other_path}/translations/{checkout['id']}/de")

    assert response.status_code == 404
