"""Carries an item's text and manual translations over to another property."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from porchlight.errors import ApiError, ErrorCode
from porchlight.languages import Language
from porchlight.translations.masking import merge_spans
from porchlight.translations.models import TranslationModel
from porchlight.translations.protected_values import (
    MIN_UNAMBIGUOUS_TERM_LENGTH,
    ProtectionContext,
    find_term_spans,
)
from porchlight.translations.schemas import TranslationState
from porchlight.translations.service import build_manual_translation
from porchlight.translations.source_text import GuideText
from porchlight.translations.sources import load_protection_context, load_source_texts

REDACTION_MARK = "…"


@dataclass(frozen=True)
class TextCopy:
    source: GuideText
    manual_texts: dict[Language, GuideText]
    outdated_rows: dict[Language, TranslationModel]
    """The manual entries that were written for an earlier source text."""


class TextCopier:
    def __init__(self, session: Session, origin_id: UUID, target_id: UUID) -> None:
        self._session = session
        self._target_id = target_id
        self._origin = load_protection_context(session, origin_id)
        self._target = load_protection_context(session, target_id)
        self._sources = load_source_texts(session, origin_id)
        self._redaction_context = ProtectionContext(
            self._origin.source_lang,
            wifi_credentials=tuple(filter(self._needs_redaction, self._origin.wifi_credentials)),
        )

    def prepare_copy(self, entity_id: UUID) -> TextCopy:
        """Return the item's texts as the target property needs them."""
        source = self._sources[entity_id]
        if source.is_blank:
            return TextCopy(source, {}, {})
        statement = select(TranslationModel).filter_by(entity_id=entity_id, is_inactive=False)
        rows = {row.lang: row for row in self._session.scalars(statement)}
        manual_rows = [row for row in rows.values() if row.state is TranslationState.MANUAL]
        manual_texts = {row.lang: row.text for row in manual_rows}

        if self._origin.source_lang != self._target.source_lang:
            # The host's own words are the best translation into the origin's language.
            manual_texts[self._origin.source_lang] = source
            manual_texts.pop(self._target.source_lang, None)
            source = _require_usable_translation(rows[self._target.source_lang], source)

        return TextCopy(
            source=source.map_blocks(self._redact_credentials),
            manual_texts={
                lang: text.map_blocks(self._redact_credentials)
                for lang, text in manual_texts.items()
            },
            outdated_rows={row.lang: row for row in manual_rows if row.is_source_changed},
        )

    def store_translations(self, entity_id: UUID, copy: TextCopy) -> None:
        """Replace the translations of an item of the target property."""
        self._session.execute(delete(TranslationModel).filter_by(entity_id=entity_id))
        for lang, text in copy.manual_texts.items():
            row = build_manual_translation(text, copy.source, self._target)
            row.property_id, row.entity_id, row.lang = self._target_id, entity_id, lang
            if outdated_row := copy.outdated_rows.get(lang):
                row.source_hash = outdated_row.source_hash
                row.source_facts = outdated_row.source_facts
            self._session.add(row)

    def _needs_redaction(self, credential: str) -> bool:
        """Spare a network that both properties share, and an SSID such as "Guest" or the name."""
        is_ordinary_word = credential.isalpha() and len(credential) < MIN_UNAMBIGUOUS_TERM_LENGTH
        return not (
            is_ordinary_word
            or credential in self._target.wifi_credentials
            or credential.casefold() in self._origin.property_name.casefold()
        )

    def _redact_credentials(self, text: str) -> str:
        """Remove the origin's Wi-Fi credentials where the host typed them into a text."""
        spans = sorted(find_term_spans(text, self._redaction_context), key=lambda span: span.start)
        for span in reversed(merge_spans(text, spans)):
            text = text[: span.start] + REDACTION_MARK + text[span.end :]
        return text


def _require_usable_translation(row: TranslationModel, source: GuideText) -> GuideText:
    is_complete = _list_filled_fields(row.text) == _list_filled_fields(source)
    if row.is_source_changed or not is_complete:
        raise ApiError(
            ErrorCode.COPY_TRANSLATION_UNAVAILABLE,
            f"Item {row.entity_id} has no complete, current translation into {row.lang}",
        )
    return row.text


def _list_filled_fields(text: GuideText) -> list[str]:
    fields = {"title": text.title, "body": text.body, "items": "".join(text.items)}
    return [name for name, value in fields.items() if value.strip()]
