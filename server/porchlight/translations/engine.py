"""Translates one text into one language: mask, translate, verify, unmask."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from porchlight.languages import Language
from porchlight.translations.masking import (
    MASK_PATTERN,
    Segment,
    build_template,
    contains_letter,
    is_translation_intact,
    join_parts,
    split_text,
)
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.source_text import GuideText
from porchlight.translations.translator import Translator, TranslatorError

# `\w` does not match the combining accent that may end a phrase.
_PHRASE_PATTERN = re.compile(r"\w(?:.*\w)?[\u0300-\u036f]*")


@dataclass(frozen=True)
class TranslationResult:
    text: GuideText
    line_cache: dict[str, str]
    """The verified translation of each template in the text."""


@dataclass(frozen=True)
class TranslationEngine:
    translator: Translator
    context: ProtectionContext
    target_lang: Language

    async def translate_text(
        self, source: GuideText, line_cache: Mapping[str, str]
    ) -> TranslationResult:
        """Translate the lines that `line_cache` lacks, and keep every protected value exact.

        Raises:
            TranslatorError: The translator failed, or its output could not be verified.
        """
        parts_by_block = {block: split_text(block, self.context) for block in source.blocks}
        templates = [
            part.template
            for parts in parts_by_block.values()
            for part in parts
            if isinstance(part, Segment)
        ]
        cached = {
            template: line_cache[template] for template in templates if template in line_cache
        }
        translated = await self._request_intact_translations(
            template for template in templates if template not in cached
        )
        verified = cached | translated
        verified |= await self._translate_around_masks(
            [template for template in templates if template not in verified]
        )
        text = source.map_blocks(lambda block: join_parts(parts_by_block[block], verified))
        return TranslationResult(text, verified)

    async def _translate_around_masks(self, templates: list[str]) -> dict[str, str]:
        """Translate only the phrases between the masks, which trades grammar for exact values."""
        phrases = [
            phrase
            for template in templates
            for fragment in MASK_PATTERN.split(template)
            for phrase in _PHRASE_PATTERN.findall(fragment)
            if contains_letter(phrase)
        ]
        translated_phrases = await self._request_intact_translations(phrases)
        if damaged_phrases := set(phrases) - translated_phrases.keys():
            raise TranslatorError(
                f"{len(damaged_phrases)} translated phrases failed verification "
                f"(target_lang={self.target_lang})"
            )

        def translate_fragment(fragment: str) -> str:
            return _PHRASE_PATTERN.sub(
                lambda match: translated_phrases.get(match.group(), match.group()), fragment
            )

        return {
            template: build_template([*map(translate_fragment, MASK_PATTERN.split(template))])
            for template in templates
        }

    async def _request_intact_translations(self, templates: Iterable[str]) -> dict[str, str]:
        """Send each distinct template once, and return the translations that pass verification."""
        texts = list(dict.fromkeys(templates))
        if not texts:
            return {}
        outputs = await self.translator.translate_texts(
            texts, self.context.source_lang, self.target_lang
        )
        if len(outputs) != len(texts):
            raise TranslatorError(f"Expected {len(texts)} translations, got {len(outputs)}")
        single_lines = (" ".join(output.splitlines()).strip() for output in outputs)
        return {
            text: translation
            for text, translation in zip(texts, single_lines, strict=True)
            if is_translation_intact(text, translation, self.context.source_lang, self.target_lang)
        }
