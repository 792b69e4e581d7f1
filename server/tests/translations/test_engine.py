import asyncio
import re

import pytest

from porchlight.languages import Language
from porchlight.translations.engine import TranslationEngine
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.source_text import GuideText
from porchlight.translations.translator import TranslatorError
from tests.translations.translators import RecordingTranslator

CONTEXT = ProtectionContext(Language.EN, "Casa Azul", ("Harbour", "tide;pool"))


def translate_text(source, translator, context=CONTEXT, line_cache=None):
    engine = TranslationEngine(translator, context, Language.DE)
    return asyncio.run(engine.translate_text(source, line_cache or {}))


def translate_body(body, transform):
    translator = RecordingTranslator(lambda text, _target_lang: transform(text))
    return translate_text(GuideText(body=body), translator).text.body


def translate_german_body(body, transform):
    translator = RecordingTranslator(lambda text, _target_lang: transform(text))
    engine = TranslationEngine(translator, ProtectionContext(Language.DE), Language.EN)
    return asyncio.run(engine.translate_text(GuideText(body=body), {})).text.body


def list_sent_texts(body, context=CONTEXT):
    translator = RecordingTranslator()
    translate_text(GuideText(body=body), translator, context)
    return translator.sent_texts


@pytest.mark.parametrize(
    "value",
    [
        *["7391#", "*7391#", "A4-77b", "1234 5678", "#", "2nd", "20%", "21 °C", "½", "٤٢"],
        *["€12", "12 €", "12,50€", "US$ 12", "12 EUR", "CHF 12", "12 euros", "£1,200.50"],
        *["21:30", "11 am", "11am", "11 a.m.", "3 PM", "10h30", "10 h 30", "10.30", "9:00 - 17:00"],
        *["+351 555 010 200", "+1 (212) 555-0100", "030/555 0100", "(030) 555 0100"],
        *["https://example.com/house-map?floor=top", "www.example.org", "example.com/map"],
        *["mara+house@example.com", "@casa_azul"],
        *["🏊", "👨‍👩‍👧", "🇵🇹", "❤️", "1️⃣"],
        *["Casa Azul", "CASA AZUL", "Harbour", "tide;pool"],
        *["V0Z", "v1z"],
    ],
)
def test_protected_value_is_masked_whole_and_restored(value):
    translator = RecordingTranslator(lambda text, _target_lang: text.swapcase())

    result = translate_text(GuideText(body=f"Please use {value} today"), translator)

    assert translator.sent_texts == ["Please use V0Z today"]
    assert result.text.body == f"pLEASE USE {value} TODAY"


def test_sentence_with_five_kinds_of_value_keeps_each():
    body = (
        "Gate code 7391#, parking €12, call +351 555 010 200 before 21:30, "
        "see https://example.com/house-map"
    )

    assert translate_body(body, str.upper) == (
        "GATE CODE 7391#, PARKING €12, CALL +351 555 010 200 BEFORE 21:30, "
        "SEE https://example.com/house-map"
    )


@pytest.mark.parametrize(
    ("body", "expected_text"),
    [
        ("The lockbox code is BLUE.", "The lockbox code is V0Z."),
        ("Enter the code: XKCD", "Enter the code: V0Z"),
        ("The code for the front door is ABCD", "The code for the front door is V0Z"),
        ("El código de la puerta es AZUL", "El código de la puerta es V0Z"),
        ("Le code d’entrée\u00a0: BLEU", "Le code d’entrée\u00a0: V0Z"),
        ("Gate code - BLUE", "Gate code - V0Z"),
        ('The code is "blue".', 'The code is "V0Z".'),
        ("Netflix password: sunshine", "Netflix password: V0Z"),
        ("The password is hunter2!", "The password is V0Z"),
        ('The alarm code is "Tide9?!".', 'The alarm code is "V0Z".'),
        ("The gate code is 1234!", "The gate code is V0Z!"),
        ("Leave by 11am!", "Leave by V0Z!"),
        ("The code is 1234 A.", "The code is V0Z."),
        ("The code is NOT the same", "The code is NOT the same"),
        ("Password: see the router", "Password: see the router"),
        ("Dress code: casual", "Dress code: casual"),
        ("DRESS CODE CASUAL", "DRESS CODE CASUAL"),
        ("Check-in:3pm", "Check-in:V0Z"),
        ("lundi-vendredi:9h-18h", "lundi-vendredi:V0Z"),
        ("Türcode:4821#", "Türcode:V0Z"),
        ("Log in as guest:4821", "Log in as V0Z"),
        ("Aperto dall’8 agosto", "Aperto dall’V0Z agosto"),
        ("Parking is €12/night", "Parking is V0Z/night"),
        ("Kurtaxe 2,50 €/Pers./Nacht", "Kurtaxe V0Z/Pers./Nacht"),
        ("It is a 10-minute walk.", "It is a V0Z-minute walk."),
        ("Leave by (10:00), please.", "Leave by (V0Z), please."),
        ("Bring a coat, e.g. for the harbour.", "Bring a coat, e.g. for the harbour."),
        ("Harbours are near.", "Harbours are near."),
        ("Try mytide;pools now", "Try V0Z now"),
        ("Casa Azul's garden", "V0Z's garden"),
    ],
)
def test_mask_covers_the_value_and_no_ordinary_word(body, expected_text):
    assert list_sent_texts(body) == [expected_text]


@pytest.mark.parametrize("typed_ssid", ["Zoë’s Net", "Zoë's\u00a0Net", "Zoe\u0308's Net"])
def test_ssid_is_masked_in_each_spelling_that_a_keyboard_produces(typed_ssid):
    context = ProtectionContext(Language.EN, wifi_credentials=("Zoë's Net",))

    assert list_sent_texts(f"Join {typed_ssid} first", context) == ["Join V0Z first"]


def test_german_preposition_am_is_not_a_time():
    context = ProtectionContext(Language.DE)

    assert list_sent_texts("Tonne 2 am Eingang", context) == ["Tonne V0Z am Eingang"]


def test_text_that_looks_like_a_mask_is_not_replaced_by_another_value():
    body = "Locker V1Z opens with 4821, locker V0Z does not"

    assert translate_body(body, str.upper) == "LOCKER V1Z OPENS WITH 4821, LOCKER V0Z DOES NOT"


def test_sentences_around_an_emoji_are_translated_separately():
    body = "Enjoy the pool 🏊 Towels are in the hall."

    result = translate_text(GuideText(body=body), RecordingTranslator())

    assert result.text.body == "[de] Enjoy the pool 🏊 [de] Towels are in the hall."


def test_line_structure_and_item_count_are_kept():
    source = GuideText(
        title="Rules",
        body="Before you go:\r\n\n- Close up\n  • Lights off  \n1. Lock\n---\n",
        items=("No smoking", "", "No smoking", "7391#"),
    )

    result = translate_text(source, RecordingTranslator())

    assert result.text == GuideText(
        title="[de] Rules",
        body="[de] Before you go:\r\n\n- [de] Close up\n  • [de] Lights off  \n1. [de] Lock\n---\n",
        items=("[de] No smoking", "", "[de] No smoking", "7391#"),
    )


def test_line_break_from_the_translator_is_removed():
    assert translate_body("Close the door", lambda text: "Tür\nschließen\n") == "Tür schließen"


def test_line_without_words_is_not_sent():
    assert list_sent_texts("Casa Azul\n7391# 🔑") == []


@pytest.mark.parametrize(
    "damage",
    [
        pytest.param(lambda text: text.replace("V1Z", ""), id="dropped"),
        pytest.param(lambda text: text.replace("V1Z", "V1Z V1Z"), id="repeated"),
        pytest.param(lambda text: text.replace("V1Z", "V 1 Z"), id="split"),
        pytest.param(lambda text: text.replace("V1Z", "V7Z"), id="renumbered"),
        pytest.param(lambda text: text.replace("V1Z", "V1Zs"), id="inflected"),
        pytest.param(lambda text: text.replace("V1Z", "V1Z#"), id="signed"),
        pytest.param(lambda text: text.replace("V1Z", "V1Z 00"), id="extended"),
        pytest.param(lambda text: text.replace("V0Z, door V1Z", "V1Z, door V0Z"), id="swapped"),
        pytest.param(lambda text: text.replace("V0Z, door V1Z", "V0Z.V1Z"), id="fused"),
    ],
)
def test_damaged_mask_is_translated_around(damage):
    body = translate_body("Gate 1111, door 2222.", lambda text: damage(text).upper())

    assert body == "GATE 1111, DOOR 2222."


def test_decomposed_accent_stays_with_its_phrase():
    outputs = {"Cafe\u0301 V0Z": "Kaffee", "Cafe\u0301": "Kaffee"}

    assert translate_body("Cafe\u0301 12", outputs.get) == "Kaffee 12"


@pytest.mark.parametrize("meridiem", ["p.m.", "pm", "am", "AM"])
def test_guessed_meridiem_is_translated_around(meridiem):
    outputs = {"Bis V0Z Uhr": f"By V0Z {meridiem}", "Bis": "By", "Uhr": "o'clock"}

    assert translate_german_body("Bis 10 Uhr", outputs.get) == "By 10 o'clock"


def test_meridiem_guessed_for_a_phrase_is_an_error():
    with pytest.raises(TranslatorError):
        translate_german_body("Bis 10 Uhr", lambda text: text.replace("Uhr", "p.m."))


def test_german_preposition_am_may_follow_a_mask():
    assert translate_body("Bin 2 by the gate", lambda _text: "Tonne V0Z am Tor") == "Tonne 2 am Tor"


def test_two_values_do_not_fuse_into_a_decimal():
    assert translate_body("Bus 12, 14", lambda text: text.replace(", ", ",")) == "Bus 12, 14"


@pytest.mark.parametrize("output", ["Tür " * 100, "Tür\0"], ids=["runaway", "control character"])
def test_degenerate_output_is_an_error(output):
    with pytest.raises(TranslatorError):
        translate_body("Door", lambda _text: output)


def test_recased_mask_is_accepted():
    assert translate_body("Gate AB12 first", lambda text: "Erst Tor v0z") == "Erst Tor AB12"


@pytest.mark.parametrize(
    "output", ["Abreise bis 11", "Siehe www.example.org", "Tschüss 👋", "", "."]
)
def test_invented_value_or_empty_output_is_an_error(output):
    with pytest.raises(TranslatorError):
        translate_body("Leave in the morning", lambda _text: output)


def test_number_word_may_become_its_digit():
    assert translate_body("On the second floor", lambda _text: "Im 2. Stock") == "Im 2. Stock"


def test_number_word_may_not_become_another_digit():
    with pytest.raises(TranslatorError):
        translate_body("On the second floor", lambda _text: "Im 3. Stock")


def test_missing_translation_in_a_batch_is_an_error():
    class TruncatingTranslator:
        async def translate_texts(self, texts, source_lang, target_lang):
            return texts[:-1]

    with pytest.raises(TranslatorError, match="Expected 2 translations, got 1"):
        translate_text(GuideText(title="Hello", body="Thanks"), TruncatingTranslator())


def test_cached_line_with_a_new_value_is_not_sent_again():
    first = translate_text(GuideText(body="Leave by 10:00"), RecordingTranslator())
    translator = RecordingTranslator()

    second = translate_text(GuideText(body="Leave by 11:00"), translator, CONTEXT, first.line_cache)

    assert translator.sent_texts == []
    assert second.text.body == "[de] Leave by 11:00"


def test_line_that_was_translated_around_is_cached():
    translator = RecordingTranslator(lambda text, _target_lang: re.sub(r"V\dZ", "", text))
    source = GuideText(body="Leave by 10:00")
    line_cache = translate_text(source, translator).line_cache
    translator.sent_texts.clear()

    translate_text(source, translator, CONTEXT, line_cache)

    assert translator.sent_texts == []


def test_cache_drops_lines_that_left_the_source():
    first = translate_text(GuideText(items=("No pets", "No parties")), RecordingTranslator())

    second = translate_text(
        GuideText(items=("No pets",)), RecordingTranslator(), CONTEXT, first.line_cache
    )

    assert second.line_cache == {"No pets": "[de] No pets"}
