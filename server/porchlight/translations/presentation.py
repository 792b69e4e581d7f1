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
        .where(
            TranslationModel.property_id == bindparam("property_id"), ~TranslationModel.is_inactive
        )
        .group_by(TranslationModel.entity_id)
    )


# The database turns an item's six rows into one JSON object, which is faster than reading them.
_STATEMENT_BY_DIALECT = {
    "sqlite": _select_translations_json(func.json_object, func.json_group_object, func.json),
    "postgresql": _select_translations_json(
        func.json_build_object, func.json_object_agg, func.to_json
    ),
}


def load_translations(session: Session, property_id: UUID) -> dict[UUID, Translations]:
    """Return the translations of each item that has text, keyed by item id."""
    connection = session.connection()
    statement = _STATEMENT_BY_DIALECT[connection.dialect.name]
    rows = connection.execute(statement, {"property_id": property_id}).all()
    return {entity_id: _TRANSLATIONS_ADAPTER.validate_json(text) for entity_id, text in rows}
