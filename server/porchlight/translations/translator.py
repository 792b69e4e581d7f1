"""The interface between the translation pipeline and a machine translation service."""

from collections.abc import Sequence
from typing import Protocol

from porchlight.languages import Language


class TranslatorError(Exception):
    """The translator failed in a way that repeating the same request would not fix.

    The message is logged, so it must not quote a text, a response body or another exception.
    """


class TransientTranslatorError(TranslatorError):
    """The translator was unreachable, overloaded or rate-limited; a later request may succeed."""


class Translator(Protocol):
    async def translate_texts(
        self, texts: Sequence[str], source_lang: Language, target_lang: Language
    ) -> list[str]:
        """Return one translation per text, in order. Each text is a single non-blank line.

        Raises:
            TranslatorError: No translation is available.
        """
        ...
