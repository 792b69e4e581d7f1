"""Translator test doubles."""

from dataclasses import dataclass, field


def mark_as_translated(text, target_lang):
    return f"[{target_lang}] {text}"


@dataclass
class RecordingTranslator:
    """Applies `transform(text, target_lang)` to each text, and records what it was sent."""

    transform: object = mark_as_translated
    sent_texts: list = field(default_factory=list)

    async def translate_texts(self, texts, source_lang, target_lang):
        self.sent_texts += texts
        return [self.transform(text, target_lang) for text in texts]
