import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

from porchlight.languages import Language
from porchlight.translations.translator import TransientTranslatorError, TranslatorError

FailureKind = Literal["transient", "permanent"]


@dataclass
class FakeTranslator:
    """Prefixes each text with its target language, as in `[de] text`."""

    delay_seconds: float = 0
    failure: FailureKind | None = None
    failing_langs: list[Language] = field(default_factory=lambda: list(Language))
    failing_substring: str = ""
    """Limits `failure` to requests that contain it, so that parallel tests can share a server."""

    async def translate_texts(
        self, texts: Sequence[str], source_lang: Language, target_lang: Language
    ) -> list[str]:
        await asyncio.sleep(self.delay_seconds)
        is_affected = target_lang in self.failing_langs and any(
            self.failing_substring in text for text in texts
        )
        if is_affected and self.failure == "transient":
            raise TransientTranslatorError(f"Simulated outage for target_lang={target_lang}")
        if is_affected and self.failure == "permanent":
            raise TranslatorError(f"Simulated refusal for target_lang={target_lang}")
        return [f"[{target_lang}] {text}" for text in texts]
