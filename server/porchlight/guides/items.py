"""Queries that sections, places, photos and occasions have in common."""

from collections.abc import Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute, Session

from porchlight.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError, NotFoundError
from porchlight.models import GuideItemModel
from porchlight.occasions.models import OccasionModel
from porchlight.photos.models import PhotoModel
from porchlight.places.models import PlaceModel
from porchlight.properties.models import PropertyModel
from porchlight.sections.models import SectionModel

ItemT = TypeVar("ItemT", bound=GuideItemModel)

CLIENT_ID_MODELS = (PropertyModel, SectionModel, PlaceModel, PhotoModel, OccasionModel)


@cache
def _select_item(model: type[GuideItemModel]) -> Select[Any]:
    return select(model).filter_by(id=bindparam("item_id"), property_id=bindparam("property_id"))


def get_item(session: Session, model: type[ItemT], property_id: UUID, item_id: UUID) -> ItemT:
    parameters = {"item_id": item_id, "property_id": property_id}
    item: ItemT | None = session.scalar(_select_item(model), parameters)
    if item is None:
        raise NotFoundError(model.__name__.removesuffix("Model"), item_id)
    return item


def count_items(
    session: Session, model: type[GuideItemModel], property_id: UUID, *criteria: ColumnElement[bool]
) -> int:
    statement = select(func.count()).where(model.property_id == property_id, *criteria)
    return session.execute(statement).scalar_one()


def require_unused_id(session: Session, item_id: UUID) -> None:
    """Translations are keyed by item id, so an id is unique across all kinds of item."""
    statement = union_all(
        *(select(model.id).where(model.id == item_id) for model in CLIENT_ID_MODELS)
    )
    if session.scalar(statement) is not None:
        raise ApiError(ErrorCode.DUPLICATE_ID, f"id {item_id} is already in use")


def require_photo(
    session: Session, property_id: UUID, photo_id: UUID | None, field: str = "photoId"
) -> None:
    if photo_id is None or count_items(session, PhotoModel, property_id, PhotoModel.id == photo_id):
        return
    message = f"{field} {photo_id} is not a photo of property {property_id}"
    raise InvalidFieldError(field, FieldErrorCode.PHOTO_NOT_FOUND, message)


def get_next_order(
    session: Session, order_column: InstrumentedAttribute[int], *criteria: ColumnElement[bool]
) -> int:
    last_order = session.scalar(select(func.max(order_column)).where(*criteria))
    return 0 if last_order is None else last_order + 1


def reorder_items(
    items: Sequence[SectionModel | PlaceModel], ordered_ids: Sequence[UUID], first_order: int = 0
) -> None:
    """Ignore unknown ids and put unlisted items last: another phone may have changed the list."""
    index_by_id = {item_id: index for index, item_id in enumerate(dict.fromkeys(ordered_ids))}
    unlisted_index = len(index_by_id)
    sorted_items = sorted(
        items, key=lambda item: (index_by_id.get(item.id, unlisted_index), item.order)
    )
    for order, item in enumerate(sorted_items, start=first_order):
        item.order = order
