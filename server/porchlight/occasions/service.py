from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from porchlight.guides.items import count_items, get_item, require_photo, require_unused_id
from porchlight.limits import MAX_OCCASIONS_PER_PROPERTY
from porchlight.occasions.models import OccasionModel
from porchlight.occasions.schemas import OccasionCreate, OccasionUpdate
from porchlight.properties.models import PropertyModel


def create_occasion(session: Session, property: PropertyModel, request: OccasionCreate) -> None:
    require_unused_id(session, request.id)
    if count_items(session, OccasionModel, property.id) >= MAX_OCCASIONS_PER_PROPERTY:
        raise ApiError(
            ErrorCode.OCCASION_LIMIT_REACHED,
            f"A property holds at most {MAX_OCCASIONS_PER_PROPERTY} occasions",
        )
    require_photo(session, property.id, request.photo_id)
    occasion = OccasionModel(property_id=property.id, **request.model_dump(by_alias=False))
    _require_end_after_start(occasion)
    session.add(occasion)


def update_occasion(
    session: Session, property: PropertyModel, occasion_id: UUID, request: OccasionUpdate
) -> None:
    occasion = get_item(session, OccasionModel, property.id, occasion_id)
    require_photo(session, property.id, request.photo_id)
    request.apply_to(occasion)
    _require_end_after_start(occasion)


def delete_occasion(session: Session, property: PropertyModel, occasion_id: UUID) -> None:
    session.delete(get_item(session, OccasionModel, property.id, occasion_id))


def _require_end_after_start(occasion: OccasionModel) -> None:
    if occasion.end_at <= occasion.start_at:
        raise InvalidFieldError(
            "endAt",
            FieldErrorCode.END_BEFORE_START,
            f"endAt ({occasion.end_at.isoformat()}) must be later than "
            f"startAt ({occasion.start_at.isoformat()})",
        )
