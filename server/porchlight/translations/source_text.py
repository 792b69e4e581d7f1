import hashlib
import json
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from porchlight.translations.facts import StoredFact, do_facts_differ, extract_block_facts
from porchlight.translations.protected_values import ProtectionContext

FactsByBlock = dict[str, Sequence[StoredFact]]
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
    return {_compute_hash(block): extract_block_facts(block, context) for block in text.blocks}


def have_facts_changed(old_facts: FactsByBlock, new_facts: FactsByBlock) -> bool:
    """Skip unedited blocks, which may move."""

    def list_edited_facts(facts: FactsByBlock, other_facts: FactsByBlock) -> list[StoredFact]:
        return [fact for key in facts if key not in other_facts for fact in facts[key]]

    return do_facts_differ(
        list_edited_facts(old_facts, new_facts), list_edited_facts(new_facts, old_facts)
    )


def _compute_hash(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
