"""Carries an item's text and manual translations over to another property."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from porchlight.copying.redaction import WifiRedactor
from porchlight.errors import ApiError, ErrorCode
from porchlight.languages import Language
from porchlight.translations.models import TranslationModel
from porchlight.translations.protected_values import ProtectionContext
from porchlight.translations.schemas import TranslationState
from porchlight.translations.service import build_manual_translation
from porchlight.translations.source_text import GuideText
from porchlight.translations.sources import load_protection_context, load_source_texts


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
        self._redactor = _build_redactor(self._origin, self._target)

    def prepare_copy(self, entity_id: UUID, is_wifi_section: bool = False) -> TextCopy:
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
            source=self._redactor.redact_text(source, is_wifi_section),
            manual_texts={
                lang: self._redactor.redact_text(text, is_wifi_section)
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


def _build_redactor(origin: ProtectionContext, target: ProtectionContext) -> WifiRedactor:
    """Spare an SSID or password that the target property uses too."""
    ssid, password = (
        "" if credential == target_credential else credential
        for credential, target_credential in zip(
            origin.wifi_credentials, target.wifi_credentials, strict=True
        )
    )
    return WifiRedactor(origin.property_name, ssid, password)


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
