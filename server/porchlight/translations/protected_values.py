"""Finds the parts of a line that must reach guests exactly as the host typed them."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import Enum, auto
from functools import lru_cache

from porchlight.languages import Language

EMOJI_CHARACTERS = (
    "\U0001f000-\U0001faff\U000e0020-\U000e007f"
    "\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2900-\u297f\u2b00-\u2bff"
    "\u00a9\u00ae\u203c\u2049\u2122\u2139\u24c2\u3030\u303d\u3297\u3299"
    "\u200d\u20e3\ufe0f"
)
CURRENCY_SIGNS = "$£¥¢\u20a0-\u20bf"
MIN_UNAMBIGUOUS_TERM_LENGTH = 8
MAX_LABEL_DISTANCE = 80

EMOJI_PATTERN = re.compile(f"[{EMOJI_CHARACTERS}]+")
ADDRESS_PATTERN = re.compile(r"://|@\w|\w\w\.[a-z]{2}|\w\.[a-z]{2,}/|(?i:www)\.\w")

# Phone keyboards and word processors substitute these characters in running text.
_PATTERN_BY_TERM_CHARACTER = {
    character: f"[{variants}]"
    for variants in ("'\u2018\u2019", " \u00a0\u202f")
    for character in variants
}

_TOKEN_PATTERN = re.compile(rf"[^\s{EMOJI_CHARACTERS}]+")
_OPENING_PUNCTUATION = "([\"'«„“\u2018¿¡"
_CLOSING_PUNCTUATION = ")]\"'»“”\u2019.,;:!?…"
_VALUE_SIGN_PATTERN = re.compile(rf"\d|[#_½¼¾{CURRENCY_SIGNS}]|^[*%]+$")
# In "10-minute walk" only the number is a value.
_MEASURE_PATTERN = re.compile(r"\d{1,2}(?=(?:-[^\W\d_]{3,})+$)")
_CURRENCY_NAMES = r"EUR|USD|GBP|CHF|BRL|CAD|AUD|MXN|(?i:euros?)"
CURRENCY_PATTERN = re.compile(f"[{CURRENCY_SIGNS}]|{_CURRENCY_NAMES}")
_UNIT_PATTERN = re.compile(
    rf"\d\s?(?:(?:{_CURRENCY_NAMES}|h|°\s?[CF]|AM|(?i:pm))\b|(?i:[ap]\.\s?m\b\.?))"
    rf"|\b(?:{_CURRENCY_NAMES})\s\d"
)
_LOWER_CASE_AM_PATTERN = re.compile(r"\d\sam\b")

CREDENTIAL_LABELS = r"password|passwort|kennwort|de passe|-passe|contraseña|wachtwoord|senha"
CODE_LABELS = rf"code|código|codice|clave|combination|\bpin|{CREDENTIAL_LABELS}"
_CODE_SEPARATOR = r"(?:\s(?:is|ist|lautet|est|es|è|é)\b\s?:?|\s?[:=]|\s[-\u2013])\s*"
# What follows the label in "code ", "code: " or "code for the front door is ".
LABEL_CONNECTOR = rf"(?:(?:\s[^\s.,;!?]+){{0,4}}?{_CODE_SEPARATOR}|\s)"
_CODE_INTRODUCTION = rf"(?i:{CODE_LABELS}){LABEL_CONNECTOR}"
# Masking "NOT" in "the code is NOT the same" would reverse the meaning for most guests.
_EMPHASIZED_WORDS = "PIN|NOT|NEVER|ONLY|NICHT|NIE|NUR|NIET|NOOIT|PAS|JAMAIS|NON|MAI|NUNCA|SOLO"
_UPPER_CASE_CODE_PATTERN = re.compile(
    rf"{_CODE_INTRODUCTION}(?P<code>(?!(?:{_EMPHASIZED_WORDS})\b)[A-Z]{{3,}})(?![\w'\u2019])"
)
_QUOTED_CODE_PATTERN = re.compile(rf"{_CODE_INTRODUCTION}[\"«„“]\s?(?P<code>\w+)\s?[\"»“”]")
_LABELED_PASSWORD_PATTERN = re.compile(rf"(?i:{CREDENTIAL_LABELS})\s?:\s*(?P<code>\S+)\s*$")
_CODE_LETTER_PATTERN = re.compile(r"\d\s[A-Z](?=[.,;!?)]|\s*$)")
_CODE_SUFFIX_PATTERN = re.compile(r"[!?]+")
_PRECEDING_LABEL_PATTERN = re.compile(
    rf"(?i:(?P<password_label>{CREDENTIAL_LABELS})|{CODE_LABELS}){LABEL_CONNECTOR}[\"«„“]?\Z"
)

# Words that are typed against a value without a space: "Check-in:3pm", "dall'8", "€12/night".
_ATTACHED_PREFIX_PATTERN = re.compile(
    rf"(?:[^\W\d_]|[-/])+:(?=\d{{1,2}}(?:[:.]\d\d|h|[ap]m)|[{CURRENCY_SIGNS}]\d)"
    rf"|(?:[^\W\d_]|-)*(?:{CODE_LABELS}):"
    r"|(?:l|d|all|d[ae]ll|nell|sull)['\u2019](?=\d)",
    re.IGNORECASE,
)
_PRICE_RATE_PATTERN = re.compile(
    rf"(?P<price>[\d.,]*[{CURRENCY_SIGNS}][\d.,]*)/(?:[^\W\d_]|[./])+$"
)


class ValueKind(Enum):
    FACT = auto()
    """A value that guests act on: a code, number, time, price, address or Wi-Fi credential."""
    CODE_SUFFIX = auto()
    """Punctuation after a code that may be part of it."""
    NAME = auto()
    EMOJI = auto()


@dataclass(frozen=True)
class ValueSpan:
    start: int
    end: int
    kind: ValueKind


@dataclass(frozen=True)
class ProtectionContext:
    """What a property contributes to the search for protected values."""

    source_lang: Language
    property_name: str = ""
    wifi_credentials: tuple[str, ...] = field(default=(), repr=False)


def find_value_spans(line: str, context: ProtectionContext) -> list[ValueSpan]:
    """Return the protected spans of `line`, ordered by start. Spans may overlap."""
    spans = [
        *find_term_spans(line, context),
        *_find_token_spans(line),
        *_find_matching_spans(line, _UNIT_PATTERN, ValueKind.FACT),
        *_find_matching_spans(line, _CODE_LETTER_PATTERN, ValueKind.FACT),
        *_find_code_spans(line),
        *_find_matching_spans(line, EMOJI_PATTERN, ValueKind.EMOJI),
    ]
    # In German, "am" is a preposition: "Tonne 2 am Eingang".
    if context.source_lang != Language.DE:
        spans += _find_matching_spans(line, _LOWER_CASE_AM_PATTERN, ValueKind.FACT)
    spans += [
        ValueSpan(span.end, span.end + len(suffix), ValueKind.CODE_SUFFIX)
        for span in spans
        if span.kind is ValueKind.FACT and (suffix := find_code_suffix(line, span))
    ]
    return sorted(spans, key=lambda span: span.start)


def find_code_suffix(line: str, span: ValueSpan) -> str:
    """Return the "!" of "The password is hunter2!". A keypad code, without letters, has none."""
    suffix = _CODE_SUFFIX_PATTERN.match(line, span.end)
    search_start = max(0, span.start - MAX_LABEL_DISTANCE)
    if not suffix or not (label := _PRECEDING_LABEL_PATTERN.search(line, search_start, span.start)):
        return ""
    has_letter = any(character.isalpha() for character in line[span.start : span.end])
    return suffix.group() if has_letter or label["password_label"] else ""


def find_term_spans(text: str, context: ProtectionContext) -> Iterator[ValueSpan]:
    """Yield each occurrence of the property's name and Wi-Fi credentials."""
    terms = [(credential, ValueKind.FACT) for credential in context.wifi_credentials]
    for term, kind in [*terms, (context.property_name, ValueKind.NAME)]:
        if term.strip():
            yield from _find_matching_spans(text, _compile_term_pattern(term), kind)


@lru_cache
def build_term_pattern(term: str) -> str:
    """Return a pattern for each spelling of `term` that a keyboard produces."""
    spellings = {term, unicodedata.normalize("NFC", term), unicodedata.normalize("NFD", term)}
    alternatives = [
        "".join(_PATTERN_BY_TERM_CHARACTER.get(char, re.escape(char)) for char in spelling.strip())
        for spelling in sorted(spellings, key=len, reverse=True)
    ]
    return f"(?:{'|'.join(alternatives)})"


@lru_cache
def _compile_term_pattern(term: str) -> re.Pattern[str]:
    """Match a term without matching ordinary words, such as "guest" for the SSID "Guest"."""
    flags = re.NOFLAG if term.strip().isalpha() else re.IGNORECASE
    pattern = build_term_pattern(term)
    if len(term) < MIN_UNAMBIGUOUS_TERM_LENGTH:
        pattern = rf"(?<!\w){pattern}(?!\w)"
    return re.compile(pattern, flags)


def _find_matching_spans(text: str, pattern: re.Pattern[str], kind: ValueKind) -> list[ValueSpan]:
    return [ValueSpan(*match.span(), kind) for match in pattern.finditer(text)]


def _find_code_spans(line: str) -> Iterator[ValueSpan]:
    """Yield each word that the text before it marks as a code, although it has no digit."""
    patterns = [_QUOTED_CODE_PATTERN, _LABELED_PASSWORD_PATTERN]
    # In a line of capitals, a word in capitals is no sign of a code.
    if not line.isupper():
        patterns.append(_UPPER_CASE_CODE_PATTERN)
    for pattern in patterns:
        for match in pattern.finditer(line):
            yield ValueSpan(*match.span("code"), ValueKind.FACT)


def _find_token_spans(line: str) -> Iterator[ValueSpan]:
    """Yield each whitespace-delimited token that holds a digit, a value sign or an address."""
    for match in _TOKEN_PATTERN.finditer(line):
        opened_token = match.group().lstrip(_OPENING_PUNCTUATION)
        if prefix := _ATTACHED_PREFIX_PATTERN.match(opened_token):
            opened_token = opened_token[prefix.end() :]
        start = match.end() - len(opened_token)
        token = opened_token.rstrip(_CLOSING_PUNCTUATION)
        if measure := _MEASURE_PATTERN.match(token):
            yield ValueSpan(start, start + measure.end(), ValueKind.FACT)
        elif rate := _PRICE_RATE_PATTERN.match(token):
            yield ValueSpan(start, start + rate.end("price"), ValueKind.FACT)
        elif _VALUE_SIGN_PATTERN.search(token) or ADDRESS_PATTERN.search(token):
            yield ValueSpan(start, start + len(token), ValueKind.FACT)
