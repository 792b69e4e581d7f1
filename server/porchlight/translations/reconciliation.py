"""Brings a property's translation rows in line with its source texts, inside each commit."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, func, insert, select, tuple_, update
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.languages import Language
from porchlight.properties.models import PropertyModel
from porchlight.translations.models import TranslationModel
from porchlight.translations.protected_values import ProtectionContext, find_term_spans
from porchlight.translations.schemas import TranslationState
from porchlight.translations.source_text import (
    GuideText,
    compute_source_hash,
    extract_facts,
    have_facts_changed,
)
from porchlight.translations.sources import load_protection_context, load_source_texts

RowKey = tuple[UUID, Language]
StateRow = Row[*tuple[Any, ...]]
ColumnValues = dict[str, Any]

# The source texts that have an automatic entry in each of the other languages.
_SELECT_COVERED_SOURCES = (
    select(TranslationModel.entity_id, TranslationModel.source_hash)
    .filter_by(property_id=bindparam("property_id"), source_lang=bindparam("source_lang"))
    .where(TranslationModel.state != TranslationState.MANUAL)
    .group_by(TranslationModel.entity_id, TranslationModel.source_hash)
    .having(func.count() == len(Language) - 1)
)
_SELECT_STATES = select(
    TranslationModel.entity_id,
    TranslationModel.lang,
    TranslationModel.state,
    TranslationModel.source_lang,
    TranslationModel.source_hash,
    TranslationModel.source_facts,
    TranslationModel.is_source_changed,
    TranslationModel.has_outdated_values,
    TranslationModel.is_inactive,
).filter_by(property_id=bindparam("property_id"))
_SELECT_ALL_STATES = _SELECT_STATES.where(
    TranslationModel.entity_id.not_in(bindparam("excluded_ids", expanding=True))
)
_SELECT_ITEM_STATES = _SELECT_STATES.filter_by(entity_id=bindparam("entity_id"))
_SELECT_PENDING_ENTRY = (
    select(TranslationModel.entity_id)
    .filter_by(property_id=bindparam("property_id"), state=TranslationState.PENDING)
    .limit(1)
)


@dataclass
class _Changes:
    inserts: list[ColumnValues] = field(default_factory=list)
    updates: list[ColumnValues] = field(default_factory=list)
    deletes: list[RowKey] = field(default_factory=list)


def build_pending_values() -> ColumnValues:
    """Return the column values that queue a row. Clearing the lease discards work in flight."""
    return {
        "state": TranslationState.PENDING,
        "title": "",
        "body": "",
        "items": [],
        "failure_count": 0,
        "lease_id": None,
        "available_at": get_current_time(),
    }


def reconcile_translations(
    session: Session, property: PropertyModel, entity_id: UUID | None = None
) -> bool:
    """Queue outdated automatic entries, flag outdated manual ones, and delete unneeded ones.

    `entity_id` limits the work to one item. Returns whether the property has pending entries.
    """
    context = load_protection_context(session, property.id)
    sources = load_source_texts(session, property.id, entity_id)
    keys_with_lost_terms = _find_keys_with_lost_terms(session, sources, context)
    current_ids = set() if entity_id else _find_current_ids(session, property, sources)
    current_ids -= {lost_id for lost_id, _lang in keys_with_lost_terms}
    rows = _load_rows(session, property.id, entity_id, current_ids)
    other_sources = {key: source for key, source in sources.items() if key not in current_ids}
    changes = _plan_changes(other_sources, rows, context, keys_with_lost_terms)
    _apply_changes(session, property.id, changes)
    parameters = {"property_id": property.id}
    return session.connection().scalar(_SELECT_PENDING_ENTRY, parameters) is not None


def _find_current_ids(
    session: Session, property: PropertyModel, sources: dict[UUID, GuideText]
) -> set[UUID]:
    """Find the items whose entries all match their source, without loading those entries."""
    parameters = {"property_id": property.id, "source_lang": property.source_lang}
    rows = session.connection().execute(_SELECT_COVERED_SOURCES, parameters).all()
    return {
        entity_id
        for entity_id, source_hash in rows
        if entity_id in sources and compute_source_hash(sources[entity_id]) == source_hash
    }


def _plan_changes(
    sources: dict[UUID, GuideText],
    rows: dict[RowKey, StateRow],
    context: ProtectionContext,
    keys_with_lost_terms: set[RowKey],
) -> _Changes:
    changes = _Changes(deletes=[key for key in rows if key[0] not in sources])
    for entity_id, source in sources.items():
        source_hash = compute_source_hash(source)
        has_text = not source.is_blank
        for lang in Language:
            row = rows.get((entity_id, lang))
            is_needed = has_text and lang != context.source_lang
            key = {"entity_id": entity_id, "lang": lang}
            origin = {"source_hash": source_hash, "source_lang": context.source_lang}
            if row is None:
                if is_needed:
                    changes.inserts.append(key | origin | build_pending_values())
            elif row.state is TranslationState.MANUAL:
                flags = {"is_inactive": not is_needed} | _compare_sources(row, source, context)
                if any(getattr(row, name) != value for name, value in flags.items()):
                    changes.updates.append(key | flags)
            elif not is_needed:
                changes.deletes.append((entity_id, lang))
            elif row.source_lang != context.source_lang:
                changes.updates.append(key | origin | build_pending_values() | {"line_cache": {}})
            elif row.source_hash != source_hash or (entity_id, lang) in keys_with_lost_terms:
                changes.updates.append(key | origin | build_pending_values())
    return changes


def _load_rows(
    session: Session, property_id: UUID, entity_id: UUID | None, excluded_ids: set[UUID]
) -> dict[RowKey, StateRow]:
    statement = _SELECT_ALL_STATES if entity_id is None else _SELECT_ITEM_STATES
    parameters = {
        "property_id": property_id,
        "entity_id": entity_id,
        "excluded_ids": list(excluded_ids),
    }
    rows = session.connection().execute(statement, parameters).all()
    return {(row.entity_id, row.lang): row for row in rows}


def _compare_sources(
    manual_row: StateRow, source: GuideText, context: ProtectionContext
) -> ColumnValues:
    is_source_changed = manual_row.source_hash != compute_source_hash(source)
    return {
        "is_source_changed": is_source_changed,
        "has_outdated_values": is_source_changed
        and have_facts_changed(manual_row.source_facts, extract_facts(source, context)),
    }


def _find_keys_with_lost_terms(
    session: Session, sources: dict[UUID, GuideText], context: ProtectionContext
) -> set[RowKey]:
    """Find entries that translated a word before it became the name or a Wi-Fi credential."""
    terms_by_entity_id = {
        entity_id: terms
        for entity_id, source in sources.items()
        if (terms := _find_terms(source, context))
    }
    if not terms_by_entity_id:
        return set()
    statement = select(TranslationModel).where(
        TranslationModel.entity_id.in_(terms_by_entity_id),
        TranslationModel.state == TranslationState.DONE,
    )
    return {
        (row.entity_id, row.lang)
        for row in session.scalars(statement)
        for term in terms_by_entity_id[row.entity_id]
        if not any(term in block for block in row.text.blocks)
    }


def _find_terms(source: GuideText, context: ProtectionContext) -> set[str]:
    text = "\n".join(source.blocks)
    terms = {text[span.start : span.end] for span in find_term_spans(text, context)}
    # Masking works line by line, so it cannot keep a term that holds a Unicode line separator.
    return {term for term in terms if len(term.splitlines()) == 1}


def _apply_changes(session: Session, property_id: UUID, changes: _Changes) -> None:
    if changes.deletes:
        key = tuple_(TranslationModel.entity_id, TranslationModel.lang)
        session.execute(delete(TranslationModel).where(key.in_(changes.deletes)))
    if changes.inserts:
        session.execute(insert(TranslationModel).values(property_id=property_id), changes.inserts)
    if changes.updates:
        session.execute(update(TranslationModel), changes.updates)
