from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.languages import Language
from porchlight.limits import (
    MAX_BODY_LENGTH,
    MAX_RULE_COUNT,
    MAX_RULE_LENGTH,
    MAX_TITLE_LENGTH,
    TRANSLATION_LENGTH_FACTOR,
)
from porchlight.schemas import MULTILINE, SINGLE_LINE, ApiSchema, RequestSchema, TrimmedText
from porchlight.translations.source_text import GuideText

TranslatedTitle = Annotated[
    TrimmedText, Field(max_length=MAX_TITLE_LENGTH * TRANSLATION_LENGTH_FACTOR), SINGLE_LINE
]
TranslatedBody = Annotated[
    str, Field(max_length=MAX_BODY_LENGTH * TRANSLATION_LENGTH_FACTOR), MULTILINE
]
TranslatedItem = Annotated[
    str, Field(max_length=MAX_RULE_LENGTH * TRANSLATION_LENGTH_FACTOR), MULTILINE
]


class TranslationState(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"
    MANUAL = "manual"


class Translation(ApiSchema):
    state: TranslationState
    title: str
    body: str
    items: list[str]
    is_source_changed: bool
    has_outdated_values: bool


Translations = dict[Language, Translation]


class TranslationText(RequestSchema):
    title: TranslatedTitle = ""
    body: TranslatedBody = ""
    items: list[TranslatedItem] = Field(default_factory=list, max_length=MAX_RULE_COUNT)

    def to_guide_text(self) -> GuideText:
        return GuideText(self.title, self.body, tuple(self.items))


class TranslationUpdate(TranslationText):
    """A manual translation. `source` is the text that the host was translating."""

    source: TranslationText | None = None


class TranslationRetry(RequestSchema):
    """Without a filter, every failed translation of the property is retried."""

    entity_id: UUID | None = None
    lang: Language | None = None
