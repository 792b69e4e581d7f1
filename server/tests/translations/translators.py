"""Translator test doubles."""

import asyncio
from concurrent.futures import Future
from dataclasses import dataclass, field

TARGET_LANGS = ("de", "es", "fr", "it", "nl", "pt")


def mark_as_translated(text, target_lang):
    return f"[{target_lang}] {text}"


@dataclass
class RecordingTranslator:
    """Applies `transform(text, target_lang)` to each text, and records what it was sent."""

    transform: object = mark_as_translated
    sent_texts: list = field(default_factory=list)
    call_count: int = 0
    _resume_signal: Future | None = None

    def pause(self):
        """Make calls wait until `resume`."""
        self._resume_signal = Future()

    def resume(self):
        self._resume_signal.set_result(None)

    async def translate_texts(self, texts, source_lang, target_lang):
        self.sent_texts += texts
        self.call_count += 1
        if self._resume_signal:
            await asyncio.shield(asyncio.wrap_future(self._resume_signal))
        return [self.transform(text, target_lang) for text in texts]
