"""Describes the codes, times and prices of a text, and detects a change in what they say."""

import re
from collections import defaultdict
from collections.abc import Sequence
from itertools import pairwise
from typing import TypedDict

from porchlight.translations.masking import merge_spans
from porchlight.translations.protected_values import (
    CURRENCY_PATTERN,
    ProtectionContext,
    ValueKind,
    find_code_suffix,
    find_value_spans,
)
from porchlight.translations.unit_words import CURRENCY_UNITS, UNIT_BY_WORD

# What links the units of "12 pounds per person a night".
_RATE_WORDS = {"per", "a", "an", "each", "pro", "je", "par", "la", "le", "por", "al", "alla"}

_WORD_PATTERN = re.compile(r"[^\W\d_]+")
_NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)*")
_CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"[,;!?\n]|\.(?!/)|\s/\s|\b(?:and|und|et|y|e|en)\b", re.IGNORECASE
)
_RANGE_CONNECTOR_PATTERN = re.compile(
    r" ?[-\u2013] ?| (?:to|until|bis|[aà]s?|a las|hasta|alle|tot|até) "
)
# Articles, copulas and the like, which a rewording moves between clauses.
_STOP_WORD_PATTERN = re.compile(
    r"the|an|is|are|s|your|our|please|use|for|of|with|at"
    r"|der|die|das|den|dem|ist|lautet|bitte|für|mit|um"
    r"|le|la|les|l|d|est|de|du|pour|avec|à|el|los|las|es|del|para|con|por"
    r"|il|lo|è|di|della|per|het|van|voor|met|om|o|os|as|é|do|da|com"
)


class Fact(TypedDict):
    value: str
    suffix: str
    """The "!" of "The password is hunter2!"."""
    units: list[str]
    """["night", "pound"] for "12 pounds a night"."""
    labels: list[str]
    """["code", "gate"] for "The gate code is 1111"."""


StoredFact = Fact | str
"""A manual entry may hold a fact as its value alone. Only the values are compared then."""


def extract_block_facts(block: str, context: ProtectionContext) -> list[Fact]:
    values: list[tuple[str, str]] = []
    # The text before, between and after the values.
    gaps = [""]
    for line in block.splitlines():
        spans = [span for span in find_value_spans(line, context) if span.kind is ValueKind.FACT]
        gap_start = 0
        for span in merge_spans(line, spans):
            values.append((line[span.start : span.end], find_code_suffix(line, span)))
            gaps[-1] += line[gap_start : span.start]
            gaps.append("")
            gap_start = span.end
        gaps[-1] += f"{line[gap_start:]}\n"
    return [
        Fact(
            value=value,
            suffix=suffix,
            units=_find_units(value, text_after),
            labels=_find_labels(text_before, text_after),
        )
        for (value, suffix), text_before, text_after in zip(values, gaps, gaps[1:], strict=False)
    ]


def do_facts_differ(old_facts: Sequence[StoredFact], new_facts: Sequence[StoredFact]) -> bool:
    """Compare in order, so that swapped codes count."""
    if list(map(_get_value, old_facts)) != list(map(_get_value, new_facts)):
        return True
    pairs = [
        (old, new)
        for old, new in zip(old_facts, new_facts, strict=True)
        if not isinstance(old, str) and not isinstance(new, str)
    ]
    return _have_labels_swapped(pairs) or any(
        old["suffix"] != new["suffix"] or _is_unit_replaced(old, new) for old, new in pairs
    )


def _get_value(fact: StoredFact) -> str:
    return fact if isinstance(fact, str) else fact["value"]


def _is_unit_replaced(old: Fact, new: Fact) -> bool:
    """A unit that is only added or dropped does not count, because a rewording may move it."""
    old_units, new_units = set(old["units"]), set(new["units"])
    return bool(old_units - new_units and new_units - old_units)


def _have_labels_swapped(pairs: list[tuple[Fact, Fact]]) -> bool:
    """Return whether a value both lost a label to another value and took one from another."""
    old_labels: defaultdict[str, set[str]] = defaultdict(set)
    new_labels: defaultdict[str, set[str]] = defaultdict(set)
    for old, new in pairs:
        old_labels[old["value"]].update(old["labels"])
        new_labels[new["value"]].update(new["labels"])
    lost = {value: old_labels[value] - new_labels[value] for value in old_labels}
    gained = {value: new_labels[value] - old_labels[value] for value in old_labels}
    moved = set().union(*lost.values()) & set().union(*gained.values())
    return any(lost[value] & moved and gained[value] & moved for value in old_labels)


def _find_units(value: str, text_after: str) -> list[str]:
    """A price has units in its next three words and after each "per" of its clause.

    Another number has one only in the next word.
    """
    words = _list_words(_CLAUSE_BOUNDARY_PATTERN.split(text_after)[0])
    rate_units = [word for before, word in pairwise(words[2:]) if before in _RATE_WORDS]
    unit_words = [*words[:3], *rate_units]
    units = [UNIT_BY_WORD.get(word) for word in unit_words]
    is_price = CURRENCY_PATTERN.search(value) or CURRENCY_UNITS.intersection(units[:1])
    if not is_price:
        units = units[:1] if _NUMBER_PATTERN.fullmatch(value) else []
    return sorted({unit for unit in units if unit})


def _find_labels(text_before: str, text_after: str) -> list[str]:
    """Return the words of the value's clause or, if it has none, of the clause before it."""
    # The end of a range has no label of its own that it could trade with the start.
    if _RANGE_CONNECTOR_PATTERN.fullmatch(text_before):
        return []
    *earlier_clauses, clause_start = _CLAUSE_BOUNDARY_PATTERN.split(text_before)
    clause_end, *later_clauses = _CLAUSE_BOUNDARY_PATTERN.split(text_after)
    # Words between two values of one clause label the second value.
    clause = f"{clause_start} {clause_end}" if later_clauses else clause_start
    word_lists = map(_list_words, [clause, *reversed(earlier_clauses)])
    words = next(filter(None, word_lists), [])
    return sorted({word for word in words if not _STOP_WORD_PATTERN.fullmatch(word)})


def _list_words(text: str) -> list[str]:
    return _WORD_PATTERN.findall(text.lower())
