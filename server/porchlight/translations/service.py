from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from porchlight.errors import FieldErrorCode, InvalidFieldError, NotFoundError
from porchlight.languages import Language
from porchlight.properties.models import PropertyModel
from porchlight.translations.models import TranslationModel
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.reconciliation import build_pending_values
from porchlight.translations.schemas import (
    TranslationRetry,
    TranslationState,
    TranslationUpdate,
)
from porchlight.translations.source_text import GuideText, compute_source_hash, extract_facts
from porchlight.translations.sources import load_protection_context, load_source_texts


def set_manual_translation(
    session: Session,
    property: PropertyModel,
    entity_id: UUID,
    lang: Language,
    request: TranslationUpdate,
) -> None:
    current_source = _get_source_text(session, property.id, entity_id)
    if lang == property.source_lang:
        raise InvalidFieldError(
            "lang", FieldErrorCode.NOT_ALLOWED, f"lang ({lang}) is the property's sourceLang"
        )
    text = request.to_guide_text()
    if text.is_blank:
        raise InvalidFieldError("body", FieldErrorCode.REQUIRED, "title, body and items are blank")

    source = request.source.to_guide_text() if request.source else current_source
    session.execute(delete(TranslationModel).filter_by(entity_id=entity_id, lang=lang))
    row = build_manual_translation(text, source, load_protection_context(session, property.id))
    row.property_id, row.entity_id, row.lang = property.id, entity_id, lang
    session.add(row)


def build_manual_translation(
    text: GuideText, source: GuideText, context: ProtectionContext
) -> TranslationModel:
    """Return a row, still without its keys, that records which source `text` was written for."""
    return TranslationModel(
        state=TranslationState.MANUAL,
        title=text.title,
        body=text.body,
        items=list(text.items),
        source_lang=context.source_lang,
        source_hash=compute_source_hash(source),
        source_facts=extract_facts(source, context),
    )


def reset_translation(
    session: Session, property: PropertyModel, entity_id: UUID, lang: Language
) -> None:
    """Delete the entry. The commit then queues an automatic one in its place."""
    _get_source_text(session, property.id, entity_id)
    session.execute(delete(TranslationModel).filter_by(entity_id=entity_id, lang=lang))


def retry_translations(
    session: Session, property: PropertyModel, request: TranslationRetry
) -> None:
    statement = (
        update(TranslationModel)
        .filter_by(property_id=property.id, state=TranslationState.FAILED)
        .filter_by(**request.model_dump(exclude_none=True, by_alias=False))
        .values(build_pending_values())
    )
    session.execute(statement)


def _get_source_text(session: Session, property_id: UUID, entity_id: UUID) -> GuideText:
    source = load_source_texts(session, property_id, entity_id).get(entity_id)
    if source is None:
        raise NotFoundError("Guide item", entity_id)
    return source
