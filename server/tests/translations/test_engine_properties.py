import asyncio
import re

from hypothesis import given, reject, seed, settings
from hypothesis import strategies as st

from porchlight.languages import Language
from porchlight.translations.engine import TranslationEngine
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.source_text import GuideText
from porchlight.translations.translator import TranslatorError
from tests.translations.translators import RecordingTranslator

CONTEXT = ProtectionContext(Language.EN, "Casa Azul", ("Harbour Net", "tide;pool"))
VALUES = [
    *["7391#", "4821", "aB12c", "€12", "9,50 €", "21:30", "11 am", "10h30", "+351 555 010 200"],
    *["https://example.com/House-Map", "Mara@example.com", "🏊", "V0Z", "V1Z"],
    *["Casa Azul", "Harbour Net", "tide;pool"],
]
WORDS = ["Gate", "door", "opens", "with", "before", "the", "call", "Parking", "costs", "and"]
VALUE_PATTERN = re.compile("|".join(map(re.escape, VALUES)))

tokens = st.tuples(st.sampled_from(VALUES + WORDS * 2), st.sampled_from([" ", " ", ", ", ". "]))
lines = st.lists(tokens, max_size=10).map(lambda pairs: "".join(map("".join, pairs)))
bodies = st.lists(lines, min_size=1, max_size=4).map("\n".join)


def damage_tokens(text, random):
    """Drop, repeat, reorder and re-case up to three whitespace-delimited tokens."""
    words = text.split()
    for _ in range(random.randint(0, 3)):
        if not words:
            break
        word = words.pop(random.randrange(len(words)))
        replacement = random.choice([[], [word], [word, word], [word.lower()], [word.upper()]])
        index = random.randint(0, len(words))
        words[index:index] = replacement
    return " ".join(words)


def translate_body(body, translator, context=CONTEXT):
    engine = TranslationEngine(translator, context, Language.DE)
    return asyncio.run(engine.translate_text(GuideText(body=body), {})).text.body


def list_values_by_line(body):
    return [VALUE_PATTERN.findall(line) for line in body.split("\n")]


@seed(20270110)
@settings(max_examples=500)
@given(bodies, st.randoms(use_true_random=False))
def test_accepted_translation_has_every_value_exact_and_in_order(body, random):
    translator = RecordingTranslator(lambda text, _target_lang: damage_tokens(text, random))

    try:
        translation = translate_body(body, translator)
    except TranslatorError:
        reject()

    assert list_values_by_line(translation) == list_values_by_line(body)
    other_words = re.findall(r"\w+", VALUE_PATTERN.sub(" ", translation).lower())
    assert set(other_words) <= {word.lower() for word in WORDS}


@seed(20270110)
@settings(max_examples=500)
@given(st.text() | st.text("aZVz01 .-#(🏊\n_²"), st.text("aZ1 .-(🏊", max_size=9))
def test_identity_translator_reproduces_any_text(body, property_name):
    translator = RecordingTranslator(lambda text, _target_lang: text)
    context = ProtectionContext(Language.EN, property_name)
    source = f"{body} {property_name}{body}"

    assert translate_body(source, translator, context) == source


@seed(20270110)
@settings(max_examples=500)
@given(st.text("abc ;-.é", max_size=8), st.text("abc ;-.é", min_size=8, max_size=12))
def test_wifi_password_is_never_sent(surrounding_text, password):
    translator = RecordingTranslator(lambda text, _target_lang: text)
    context = ProtectionContext(Language.EN, wifi_credentials=(password,))

    translate_body(f"Use {surrounding_text}{password}{surrounding_text} now", translator, context)

    assert not any(password in text for text in translator.sent_texts if password.strip())
