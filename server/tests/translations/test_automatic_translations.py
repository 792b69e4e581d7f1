import pytest

from tests.support.api import find_section
from tests.support.content import (
    add_item,
    find_item,
    get_states,
    post_occasion,
    post_photo,
    post_place,
    post_section,
    save_section,
    wait_for_translations,
)
from tests.support.waiting import wait_until
from tests.translations.translators import TARGET_LANGS

ALL_PENDING = dict.fromkeys(TARGET_LANGS, "pending")
ALL_DONE = dict.fromkeys(TARGET_LANGS, "done")
RULES = [f"Rule {letter} applies" for letter in "abcdefghijklmnopqrst"]


@pytest.fixture
def translate_section(host, property_path, translator):
    """Save a section and return it translated, with the translator's record cleared."""

    def save_and_wait(kind, **fields):
        save_section(host, property_path, kind, **fields)
        section = find_section(wait_for_translations(host, property_path), kind)
        translator.sent_texts.clear()
        return section

    return save_and_wait


def test_save_answers_before_the_translator_does(host, property_path, translator):
    translator.pause()

    section = save_section(host, property_path, "checkout", body="Lock the door")

    assert get_states(section) == ALL_PENDING


def test_saved_text_is_translated_into_six_languages(translate_section):
    section = translate_section("checkout", title="Leaving", body="Lock the door")

    assert get_states(section) == ALL_DONE
    assert section["translations"]["nl"] == {
        "state": "done",
        "title": "[nl] Leaving",
        "body": "[nl] Lock the door",
        "items": [],
        "isSourceChanged": False,
        "hasOutdatedValues": False,
    }


@pytest.mark.parametrize(
    ("post_item", "fields", "expected_title"),
    [
        (post_place, {"hostNote": "Enjoy"}, ""),
        (post_photo, {"caption": "Enjoy"}, ""),
        (post_occasion, {"title": "Cheers", "message": "Enjoy"}, "[de] Cheers"),
        (post_section, {"title": "Bikes", "body": "Enjoy"}, "[de] Bikes"),
    ],
)
def test_every_kind_of_item_is_translated(host, property_path, post_item, fields, expected_title):
    item = add_item(post_item, host, property_path, **fields)

    guide = wait_for_translations(host, property_path)

    german = find_item(guide, item["id"])["translations"]["de"]
    assert (german["title"], german["body"]) == (expected_title, "[de] Enjoy")


def test_finished_translation_is_a_content_change(host, property_path, translate_section):
    version = host.get(property_path).json()["property"]["contentVersion"]

    translate_section("checkout", body="Lock the door")

    expected_version = version + 1 + len(TARGET_LANGS)
    assert host.get(property_path).json()["property"]["contentVersion"] == expected_version


def test_source_edit_removes_the_outdated_text_at_once(
    host, property_path, kiosk, translator, translate_section
):
    translate_section("checkout", body="Leave by 10:00")
    translator.pause()

    save_section(host, property_path, "checkout", body="Please go by 11:00")

    german = find_section(kiosk.get("/v1/kiosk/guide").json(), "checkout")["translations"]["de"]
    assert (german["state"], german["body"]) == ("pending", "")


def test_cleared_text_has_no_translations(translate_section):
    translate_section("checkout", body="Lock the door")

    assert translate_section("checkout", body=" \n")["translations"] == {}


def test_edit_of_one_item_leaves_the_others_done(
    host, property_path, translator, translate_section
):
    translate_section("checkout", body="Lock the door")
    translator.pause()

    save_section(host, property_path, "welcome", body="Hello")

    assert get_states(find_section(host.get(property_path).json(), "checkout")) == ALL_DONE


@pytest.mark.parametrize(
    "fields",
    [{"visible": False}, {"wifiSsid": "Other"}, {"wifiPassword": "new-secret"}, {"showQr": False}],
)
def test_change_without_text_translates_nothing(host, property_path, translate_section, fields):
    translate_section("wifi", wifiSsid="Net", wifiPassword="tide;pool", body="Try tide;pool")

    section = save_section(host, property_path, "wifi", **fields)

    assert get_states(section) == ALL_DONE


def test_editing_one_of_twenty_rules_sends_one_line_per_language(
    host, property_path, translator, translate_section
):
    translate_section("rules", items=RULES)

    save_section(host, property_path, "rules", items=[*RULES[:19], "No smoking"])
    wait_for_translations(host, property_path)

    assert translator.sent_texts == ["No smoking"] * len(TARGET_LANGS)


def test_reordering_rules_sends_nothing(host, property_path, translator, translate_section):
    translate_section("rules", items=RULES)

    save_section(host, property_path, "rules", items=RULES[::-1])
    section = find_section(wait_for_translations(host, property_path), "rules")

    assert translator.sent_texts == []
    assert section["translations"]["de"]["items"] == [f"[de] {rule}" for rule in RULES[::-1]]


def test_name_and_wifi_credentials_are_never_sent(host, property_path, translator):
    host.patch(property_path, json={"name": "Blue House"})
    save_section(host, property_path, "wifi", wifiSsid="Harbour Net", wifiPassword="sunshine")
    body = "Welcome to Blue House, join Harbour Net with sunshine"

    save_section(host, property_path, "welcome", body=body)
    section = find_section(wait_for_translations(host, property_path), "welcome")

    assert set(translator.sent_texts) == {"Welcome to V0Z, join V1Z with V2Z"}
    assert section["translations"]["de"]["body"] == f"[de] {body}"


def test_word_that_becomes_the_password_is_restored(
    host, property_path, translator, translate_section
):
    translator.transform = lambda text, _target_lang: text.upper()
    translate_section("welcome", body="Join with sunshine")

    save_section(host, property_path, "wifi", wifiPassword="sunshine")
    section = find_section(wait_for_translations(host, property_path), "welcome")

    assert section["translations"]["de"]["body"] == "JOIN WITH sunshine"


def test_words_that_become_the_name_during_translation_are_restored(
    host, property_path, translator
):
    translator.transform = lambda text, _target_lang: text.upper()
    translator.pause()
    save_section(host, property_path, "welcome", body="Welcome to Blue House")
    wait_until(lambda: translator.call_count == len(TARGET_LANGS))

    host.patch(property_path, json={"name": "Blue House"})
    translator.resume()
    section = find_section(wait_for_translations(host, property_path), "welcome")

    assert section["translations"]["de"]["body"] == "WELCOME TO Blue House"


def test_source_language_change_retranslates_without_the_cache(
    host, property_path, translator, translate_section
):
    translate_section("welcome", body="Willkommen")

    host.patch(property_path, json={"sourceLang": "de"})
    section = find_section(wait_for_translations(host, property_path), "welcome")

    assert get_states(section) == dict.fromkeys(["en", "es", "fr", "it", "nl", "pt"], "done")
    assert translator.sent_texts == ["Willkommen"] * 6
