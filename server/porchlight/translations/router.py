from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.dependencies import PROPERTY_PATH, Editor
from porchlight.guides.schemas import HostGuide
from porchlight.languages import Language
from porchlight.translations import service
from porchlight.translations.schemas import TranslationRetry, TranslationUpdate

router = APIRouter(prefix=f"{PROPERTY_PATH}/translations", tags=["translations"])

EntityId = Annotated[UUID, Path(alias="entityId")]


@router.post("/retry")
def retry_translations(editor: Editor, body: TranslationRetry | None = None) -> HostGuide:
    """Queue failed translations again."""
    return editor.save_change(service.retry_translations, body or TranslationRetry())


@router.put("/{entityId}/{lang}")
def set_manual_translation(
    entity_id: EntityId, lang: Language, body: TranslationUpdate, editor: Editor
) -> HostGuide:
    """Store a text that automatic translation never overwrites."""
    return editor.limit_to_item(entity_id).save_change(
        service.set_manual_translation, entity_id, lang, body
    )


@router.delete("/{entityId}/{lang}")
def reset_translation(entity_id: EntityId, lang: Language, editor: Editor) -> HostGuide:
    """Discard the entry's text and translate the source again."""
    return editor.limit_to_item(entity_id).save_change(service.reset_translation, entity_id, lang)
