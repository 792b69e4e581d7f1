"""Finds the parts of a line that must reach guests exactly as the host typed them."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import Enum, auto

from porchlight.languages import Language

EMOJI_CHARACTERS = (
    "\U0001f000-\U0001faff\U000e0020-\U000e007f"
    "\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2900-\u297f\u2b00-\u2bff"
    "\u00a9\u00ae\u203c\u2049\u2122\u2139\u24c2\u3030\u303d\u3297\u3299"
    "\u200d\u20e3\ufe0f"
)
CURRENCY_SIGNS = "$£¥¢\u20a0-\u20bf"
MIN_UNAMBIGUOUS_TERM_LENGTH = 8

EMOJI_PATTERN = re.compile(f"[{EMOJI_CHARACTERS}]+")
ADDRESS_PATTERN = re.compile(r"://|@\w|\w\w\.[a-z]{2}|\w\.[a-z]{2,}/|(?i:www)\.\w")

_TOKEN_PATTERN = re.compile(rf"[^\s{EMOJI_CHARACTERS}]+")
_OPENING_PUNCTUATION = "([\"'«„“\u2018¿¡"
_CLOSING_PUNCTUATION = ")]\"'»“”\u2019.,;:!?…"
_VALUE_SIGN_PATTERN = re.compile(rf"\d|[#_½¼¾{CURRENCY_SIGNS}]|^[*%]+$")
# In "10-minute walk" only the number is a value.
_MEASURE_PATTERN = re.compile(r"\d{1,2}(?=(?:-[^\W\d_]{3,})+$)")
_CURRENCY_NAMES = r"EUR|USD|GBP|CHF|BRL|CAD|AUD|MXN|(?i:euros?)"
_UNIT_PATTERN = re.compile(
    rf"\d\s?(?:(?:{_CURRENCY_NAMES}|h|°\s?[CF]|AM|(?i:pm))\b|(?i:[ap]\.\s?m\b\.?))"
    rf"|\b(?:{_CURRENCY_NAMES})\s\d"
)
_LOWER_CASE_AM_PATTERN = re.compile(r"\d\sam\b")
_LETTER_CODE_PATTERN = re.compile(
    r"(?i:code|código|codice|\bpin|password|passwort|passe|contraseña|wachtwoord|senha)"
    r"\s?:?\s(?:(?:is|ist|lautet|est|es|è|é):?\s)?(?P<code>(?!PIN\b)[A-Z]{3,})\b"
)


class ValueKind(Enum):
    FACT = auto()
    """A value that guests act on: a code, number, time, price, address or Wi-Fi credential."""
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
        *_find_matching_spans(line, EMOJI_PATTERN, ValueKind.EMOJI),
    ]
    # In German, "am" is a preposition: "Tonne 2 am Eingang".
    if context.source_lang != Language.DE:
        spans += _find_matching_spans(line, _LOWER_CASE_AM_PATTERN, ValueKind.FACT)
    # In a line of capitals, a word in capitals is no sign of a code.
    if not line.isupper():
        for match in _LETTER_CODE_PATTERN.finditer(line):
            spans.append(ValueSpan(*match.span("code"), ValueKind.FACT))
    return sorted(spans, key=lambda span: span.start)


def find_term_spans(text: str, context: ProtectionContext) -> Iterator[ValueSpan]:
    """Yield each occurrence of the property's name and Wi-Fi credentials."""
    terms = [(credential, ValueKind.FACT) for credential in context.wifi_credentials]
    for term, kind in [*terms, (context.property_name, ValueKind.NAME)]:
        if term.strip():
            yield from _find_matching_spans(text, _compile_term_pattern(term), kind)


def _compile_term_pattern(term: str) -> re.Pattern[str]:
    """Match a term without matching ordinary words, such as "guest" for the SSID "Guest"."""
    flags = re.NOFLAG if term.strip().isalpha() else re.IGNORECASE
    pattern = re.escape(term.strip())
    if len(term) < MIN_UNAMBIGUOUS_TERM_LENGTH:
        pattern = rf"(?<!\w){pattern}(?!\w)"
    return re.compile(pattern, flags)


def _find_matching_spans(text: str, pattern: re.Pattern[str], kind: ValueKind) -> list[ValueSpan]:
    return [ValueSpan(*match.span(), kind) for match in pattern.finditer(text)]


def _find_token_spans(line: str) -> Iterator[ValueSpan]:
    """Yield each whitespace-delimited token that holds a digit, a value sign or an address."""
    for match in _TOKEN_PATTERN.finditer(line):
        opened_token = match.group().lstrip(_OPENING_PUNCTUATION)
        start = match.end() - len(opened_token)
        token = opened_token.rstrip(_CLOSING_PUNCTUATION)
        if measure := _MEASURE_PATTERN.match(token):
            yield ValueSpan(start, start + measure.end(), ValueKind.FACT)
        elif _VALUE_SIGN_PATTERN.search(token) or ADDRESS_PATTERN.search(token):
            yield ValueSpan(start, start + len(token), ValueKind.FACT)
