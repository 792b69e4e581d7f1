from collections.abc import Callable
from itertools import chain
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, Text, bindparam, cast, func, select
from sqlalchemy.orm import Session

from porchlight.translations.models import TranslationModel
from porchlight.translations.schemas import Translation, Translations

SqlFunction = Callable[..., ColumnElement[Any]]

_TRANSLATIONS_ADAPTER = TypeAdapter(Translations)


def _select_translations_json(
    build_object: SqlFunction, aggregate_object: SqlFunction, embed_json: SqlFunction
) -> Select[UUID, str]:
    columns = {
        field.alias: getattr(TranslationModel, name)
        for name, field in Translation.model_fields.items()
    }
    columns["items"] = embed_json(TranslationModel.items)
    entry = build_object(*chain.from_iterable(columns.items()))
    return (
        select(
            TranslationModel.entity_id, cast(aggregate_object(TranslationModel.lang, entry), Text)
        )
        .where(~TranslationModel.is_inactive)
        .group_by(TranslationModel.entity_id)
    )


# The database turns an item's six rows into one JSON object, which is faster than reading them.
_STATEMENT_BY_DIALECT = {
    "sqlite": _select_translations_json(func.json_object, func.json_group_object, func.json),
    "postgresql": _select_translations_json(
        func.json_build_object, func.json_object_agg, func.to_json
    ),
}
_PROPERTY_STATEMENT_BY_DIALECT = {
    dialect: statement.where(TranslationModel.property_id == bindparam("property_id"))
    for dialect, statement in _STATEMENT_BY_DIALECT.items()
}
_ITEMS_STATEMENT_BY_DIALECT = {
    dialect: statement.where(TranslationModel.entity_id.in_(bindparam("item_ids", expanding=True)))
    for dialect, statement in _STATEMENT_BY_DIALECT.items()
}


def load_translations(session: Session, property_id: UUID) -> dict[UUID, Translations]:
    """Return the translations of each item that has text, keyed by item id."""
    return _read_translations(session, _PROPERTY_STATEMENT_BY_DIALECT, {"property_id": property_id})


def load_item_translations(session: Session, item_ids: list[UUID]) -> dict[UUID, Translations]:
    return _read_translations(session, _ITEMS_STATEMENT_BY_DIALECT, {"item_ids": item_ids})


def _read_translations(
    session: Session, statement_by_dialect: dict[str, Select[UUID, str]], parameters: dict[str, Any]
) -> dict[UUID, Translations]:
    connection = session.connection()
    rows = connection.execute(statement_by_dialect[connection.dialect.name], parameters).all()
    return {entity_id: _TRANSLATIONS_ADAPTER.validate_json(text) for entity_id, text in rows}
