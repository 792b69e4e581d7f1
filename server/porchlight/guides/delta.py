"""Reads a kiosk's guide without loading the items that the kiosk already has."""

import hashlib
from collections.abc import Set
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, cast, func, select
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.guides.revision import SCHEMA_DIGEST
from porchlight.guides.schemas import KioskGuideDelta
from porchlight.guides.service import KIOSK_ITEM_QUERIES, ItemQuery, load_items
from porchlight.limits import ITEM_REVISION_LENGTH
from porchlight.properties.schemas import KioskProperty
from porchlight.translations.models import TranslationModel
from porchlight.translations.presentation import load_item_translations


def _select_write_times(item_query: ItemQuery) -> Select[UUID, str, str]:
    """Select each item's id, and when its row and its translations' rows were last written."""
    table = item_query.selected_columns.id.table
    translation_times = (
        select(func.aggregate_strings(cast(TranslationModel.updated_at, Text), ","))
        .where(TranslationModel.entity_id == table.c.id)
        .scalar_subquery()
    )
    return item_query.with_only_columns(
        table.c.id, cast(table.c.updated_at, Text), translation_times
    )


_WRITE_TIME_QUERIES = {
    collection: _select_write_times(query) for collection, query in KIOSK_ITEM_QUERIES.items()
}
_ITEM_QUERIES_BY_ID = {
    collection: query.where(query.selected_columns.id.in_(bindparam("item_ids", expanding=True)))
    for collection, query in KIOSK_ITEM_QUERIES.items()
}


def load_kiosk_guide_delta(
    session: Session, property: KioskProperty, known_revisions: Set[str]
) -> KioskGuideDelta:
    parameters = {"property_id": property.id, "now": get_current_time()}
    entries = {
        collection: _load_entries(session, collection, parameters, known_revisions)
        for collection in KIOSK_ITEM_QUERIES
    }
    return KioskGuideDelta.model_validate({"property": property, **entries})


def _load_entries(
    session: Session, collection: str, parameters: dict[str, Any], known_revisions: Set[str]
) -> list[dict[str, Any]]:
    rows = session.connection().execute(_WRITE_TIME_QUERIES[collection], parameters).all()
    revision_by_id = {row.id: _compute_revision(*row) for row in rows}
    changed_ids = [
        item_id for item_id, revision in revision_by_id.items() if revision not in known_revisions
    ]
    item_by_id = {}
    if changed_ids:
        items = load_items(
            session,
            _ITEM_QUERIES_BY_ID[collection],
            parameters | {"item_ids": changed_ids},
            load_item_translations(session, changed_ids),
        )
        item_by_id = {item["id"]: item for item in items}
    return [
        {"revision": revision, "item": item_by_id.get(item_id)}
        for item_id, revision in revision_by_id.items()
    ]


def _compute_revision(item_id: UUID, item_time: str, translation_times: str | None) -> str:
    """Revisions are only compared for equality, so a restore or a clock that goes back is safe."""
    inputs = f"{SCHEMA_DIGEST} {item_id} {item_time} {translation_times}"
    return hashlib.sha256(inputs.encode()).hexdigest()[:ITEM_REVISION_LENGTH]
