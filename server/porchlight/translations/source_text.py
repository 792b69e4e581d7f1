import hashlib
import json
from collections.abc import Callable
from dataclasses import dataclass

from porchlight.translations.masking import merge_spans
from porchlight.translations.protected_values import ProtectionContext, ValueKind, find_value_spans

FactsByBlock = dict[str, list[str]]
"""The codes, times and prices of each block of a text, in order, keyed by the block's hash."""


@dataclass(frozen=True)
class GuideText:
    """The guest-facing text of a section, place, photo or occasion in one language."""

    title: str = ""
    body: str = ""
    items: tuple[str, ...] = ()

    @property
    def blocks(self) -> tuple[str, ...]:
        return (self.title, self.body, *self.items)

    @property
    def is_blank(self) -> bool:
        return not any(block.strip() for block in self.blocks)

    def map_blocks(self, transform: Callable[[str], str]) -> "GuideText":
        title, body, *items = map(transform, self.blocks)
        return GuideText(title, body, tuple(items))


def compute_source_hash(text: GuideText) -> str:
    return _compute_hash(json.dumps(text.blocks))


def extract_facts(text: GuideText, context: ProtectionContext) -> FactsByBlock:
    return {
        _compute_hash(block): [
            fact for line in block.splitlines() for fact in _extract_line_facts(line, context)
        ]
        for block in text.blocks
    }


def have_facts_changed(old_facts: FactsByBlock, new_facts: FactsByBlock) -> bool:
    """Compare in order, so that swapped codes count, but skip unedited blocks, which may move."""

    def list_edited_facts(facts: FactsByBlock, other_facts: FactsByBlock) -> list[str]:
        return [fact for key in facts if key not in other_facts for fact in facts[key]]

    return list_edited_facts(old_facts, new_facts) != list_edited_facts(new_facts, old_facts)


def _extract_line_facts(line: str, context: ProtectionContext) -> list[str]:
    spans = [span for span in find_value_spans(line, context) if span.kind is ValueKind.FACT]
    return [line[span.start : span.end] for span in merge_spans(line, spans)]


def _compute_hash(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
