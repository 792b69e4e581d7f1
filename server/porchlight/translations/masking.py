"""Replaces protected values with masks, and verifies the masks in a translator's output.

A template is a sentence with masks in place of its values: "Check out by V0Z". The mask format
is the one that LibreTranslate's glossary uses, because its models damage it least. Source text that
looks like a mask contains a digit, so it is itself masked.
"""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import count

from porchlight.languages import Language
from porchlight.schemas import CONTROL_CHARACTER_EXCEPT_TAB
from porchlight.translations.number_words import find_spelled_numbers
from porchlight.translations.protected_values import (
    ADDRESS_PATTERN,
    CURRENCY_SIGNS,
    EMOJI_PATTERN,
    ProtectionContext,
    ValueKind,
    ValueSpan,
    find_value_spans,
)

MASK_PATTERN = re.compile(r"\bV[0-9]+Z\b", re.IGNORECASE)
# A model sometimes repeats a word hundreds of times.
MAX_GROWTH_FACTOR = 3
MAX_GROWTH_MARGIN = 40
GERMAN_PREPOSITION_SPELLINGS = ("am", "Am")

_LIST_MARKER_PATTERN = re.compile(r"\s*(?:[•·]|(?:[-*>\u2013\u2014]+|\d{1,2}[.)])\s)")
# Values that only these characters separate form one value, as in "+1 (212) 555-0100".
_VALUE_GAP_PATTERN = re.compile(r"[\s()/\u2013-]*")
# A digit or a sign beside a mask would read as part of its value.
_VALUE_SIGN = rf"[\d#%{CURRENCY_SIGNS}]"
_EXTENDED_MASK_PATTERN = re.compile(
    rf"{_VALUE_SIGN}\W?V[0-9]+Z|V[0-9]+Z\W?{_VALUE_SIGN}|\*V[0-9]+Z|V[0-9]+Z\*", re.IGNORECASE
)
# A phrase that is translated around its masks follows one, so its start counts too.
_MERIDIEM_PATTERN = re.compile(r"(?:^|V[0-9]+Z)\s?([ap]\.\s?m|[ap]m)\b", re.IGNORECASE)


@dataclass(frozen=True)
class Segment:
    """A run of text that is translated as a unit."""

    template: str
    values: tuple[str, ...]


TextPart = Segment | str
"""A plain string is copied into the translation unchanged."""


def contains_letter(text: str) -> bool:
    return any(character.isalpha() for character in text)


def split_text(text: str, context: ProtectionContext) -> list[TextPart]:
    """Split `text` into masked segments and the line breaks, bullets and emoji around them."""
    return [part for line in text.splitlines(keepends=True) for part in _split_line(line, context)]


def join_parts(parts: Iterable[TextPart], translated_templates: dict[str, str]) -> str:
    """Rebuild a text from its parts, with each segment's verified translation unmasked."""
    return "".join(
        _interleave_fragments(MASK_PATTERN.split(translated_templates[part.template]), part.values)
        if isinstance(part, Segment)
        else part
        for part in parts
    )


def build_template(fragments: Sequence[str]) -> str:
    """Join text fragments with a numbered mask between each pair."""
    return _interleave_fragments(fragments, (f"V{index}Z" for index in count()))


def is_translation_intact(
    template: str, translation: str, source_lang: Language, target_lang: Language
) -> bool:
    """Return whether unmasking `translation` would give each value once, unaltered and in order.

    A changed order is refused even where grammar explains it, because it cannot be told from a
    translator that swaps the gate code and the door code.
    """
    if MASK_PATTERN.findall(translation.upper()) != MASK_PATTERN.findall(template):
        return False
    prose = MASK_PATTERN.sub(" ", translation)
    return (
        contains_letter(prose)
        and len(translation) <= MAX_GROWTH_FACTOR * len(template) + MAX_GROWTH_MARGIN
        and set(CONTROL_CHARACTER_EXCEPT_TAB.findall(translation)) <= set(template)
        and not _EXTENDED_MASK_PATTERN.search(translation)
        and not _has_invented_value(template, prose, source_lang)
        and not _has_invented_meridiem(template, translation, target_lang)
        and not _has_fused_values(template, translation)
    )


def _has_invented_value(template: str, prose: str, source_lang: Language) -> bool:
    numbers = set(re.findall(r"\d+", prose))
    if numbers and not numbers <= find_spelled_numbers(template, source_lang):
        return True
    return bool(EMOJI_PATTERN.search(prose) or ADDRESS_PATTERN.search(prose))


def _has_invented_meridiem(template: str, translation: str, target_lang: Language) -> bool:
    """The translator cannot see the hour in "V0Z Uhr", so its "V0Z p.m." is a guess."""
    meridiems = _MERIDIEM_PATTERN.findall(translation)
    if target_lang == Language.DE:
        meridiems = [word for word in meridiems if word not in GERMAN_PREPOSITION_SPELLINGS]
    return len(meridiems) > len(_MERIDIEM_PATTERN.findall(template))


def _has_fused_values(template: str, translation: str) -> bool:
    """Without the words or the space between them, 10 and 12 would read as "10.12"."""
    source_gaps = MASK_PATTERN.split(template)[1:-1]
    gaps = MASK_PATTERN.split(translation)[1:-1]
    return any(
        (contains_letter(source_gap) and not contains_letter(gap))
        or (" " in source_gap and not re.search(r"\s", gap))
        for source_gap, gap in zip(source_gaps, gaps, strict=True)
    )


def merge_spans(line: str, spans: Iterable[ValueSpan]) -> list[ValueSpan]:
    """Widen spans to whole words and join neighbours, so that no mask touches a letter or mask."""
    merged: list[ValueSpan] = []
    for span in spans:
        start, end, kind = span.start, span.end, span.kind
        if kind is not ValueKind.EMOJI:
            while start > 0 and line[start - 1].isalnum():
                start -= 1
            while end < len(line) and line[end].isalnum():
                end += 1
        if merged and _VALUE_GAP_PATTERN.fullmatch(line[merged[-1].end : start]):
            previous = merged.pop()
            # The area code's opening parenthesis in "(030) 555 0100".
            if ")" in line[previous.end : start] and line[: previous.start].endswith("("):
                start = previous.start - 1
            start, end = min(start, previous.start), max(end, previous.end)
            kind = kind if kind is previous.kind else ValueKind.FACT
        merged.append(ValueSpan(start, end, kind))
    return merged


def _split_line(line: str, context: ProtectionContext) -> list[TextPart]:
    spans = merge_spans(line, find_value_spans(line, context))
    marker = _LIST_MARKER_PATTERN.match(line)
    start = marker.end() if marker else 0
    if any(span.start < start < span.end for span in spans):
        start = 0

    parts: list[TextPart] = [line[:start]]
    fragments: list[str] = []
    values: list[str] = []
    for span in spans:
        if span.end <= start:
            continue
        fragments.append(line[start : span.start])
        value = line[span.start : span.end]
        if _is_segment_boundary(line, span):
            parts += [*_build_segment_parts(fragments, values), value]
            fragments, values = [], []
        else:
            values.append(value)
        start = span.end
    return parts + _build_segment_parts([*fragments, line[start:]], values)


def _is_segment_boundary(line: str, span: ValueSpan) -> bool:
    """Return whether the span is an emoji that is not a word in the middle of a sentence."""
    before, after = line[: span.start], line[span.end :]
    if before[-1:].isalnum() or after[:1].isalnum():
        return True
    is_inside_sentence = before.rstrip()[-1:].isalpha() and after.lstrip()[:1].islower()
    return span.kind is ValueKind.EMOJI and not is_inside_sentence


def _build_segment_parts(fragments: list[str], values: list[str]) -> list[TextPart]:
    if not any(contains_letter(fragment) for fragment in fragments):
        return [_interleave_fragments(fragments, values)]
    padded_template = build_template(fragments)
    template = padded_template.strip()
    leading_space, _, trailing_space = padded_template.partition(template)
    return [leading_space, Segment(template, tuple(values)), trailing_space]


def _interleave_fragments(fragments: Sequence[str], separators: Iterable[str]) -> str:
    pairs = zip(separators, fragments[1:], strict=False)
    return fragments[0] + "".join(separator + fragment for separator, fragment in pairs)
