from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import ApiError, ErrorCode
from porchlight.guides.items import (
    count_items,
    get_item,
    get_next_order,
    reorder_items,
    require_photo,
    require_unused_id,
)
from porchlight.limits import MAX_PLACES_PER_PROPERTY
from porchlight.places.models import PlaceModel
from porchlight.places.schemas import PlaceCreate, PlaceDetails, PlaceReference, PlaceUpdate
from porchlight.properties.models import PropertyModel
from porchlight.schemas import OrderUpdate

# Fields that both the host and a refresh can change.
LOCATION_FIELDS = {"name", "address", "lat", "lng"}
PROVIDER_FIELDS = {"rating", "rating_count", "hours", "photo_refs", "reviews", "attribution"}


def create_place(session: Session, property: PropertyModel, request: PlaceCreate) -> None:
    require_unused_id(session, request.id)
    require_photo(session, property.id, request.photo_id)
    place = PlaceModel(
        **request.model_dump(by_alias=False, exclude={"reviews", "fetched_location"}),
        reviews=[review.model_dump(mode="json") for review in request.reviews],
    )
    if request.provider_place_id is not None:
        place.fetched_at = get_current_time()
        location = request.fetched_location or request
        place.fetched_location = location.model_dump(include=LOCATION_FIELDS)
    append_place(session, property.id, place)


def append_place(session: Session, property_id: UUID, place: PlaceModel) -> None:
    place.property_id = property_id
    place.order = get_next_order(session, PlaceModel.order, PlaceModel.property_id == property_id)
    session.add(place)
    try:
        session.flush()
    except IntegrityError as error:
        raise ApiError(
            ErrorCode.DUPLICATE_PLACE,
            f"The property already has providerPlaceId {place.provider_place_id}",
        ) from error
    if count_items(session, PlaceModel, property_id) > MAX_PLACES_PER_PROPERTY:
        raise ApiError(
            ErrorCode.PLACE_LIMIT_REACHED,
            f"A property holds at most {MAX_PLACES_PER_PROPERTY} places",
        )


def update_place(
    session: Session, property: PropertyModel, place_id: UUID, request: PlaceUpdate
) -> None:
    place = get_item(session, PlaceModel, property.id, place_id)
    require_photo(session, property.id, request.photo_id)
    request.apply_to(place)


def delete_place(session: Session, property: PropertyModel, place_id: UUID) -> None:
    session.delete(get_item(session, PlaceModel, property.id, place_id))


def reorder_places(session: Session, property: PropertyModel, request: OrderUpdate) -> None:
    statement = select(PlaceModel).filter_by(property_id=property.id).order_by(PlaceModel.order)
    reorder_items(session.scalars(statement).all(), request.ordered_ids)


def load_place_reference(database: Database, property_id: UUID, place_id: UUID) -> PlaceReference:
    """Return the place as the provider last described it, without the host's edits."""
    with database.begin_read() as session:
        place = get_item(session, PlaceModel, property_id, place_id)
        if place.provider_place_id is None:
            raise ApiError(ErrorCode.PLACE_NOT_FOUND, f"Place {place_id} has no providerPlaceId")
        return PlaceReference.model_validate(place).model_copy(update=place.fetched_location)


def apply_place_details(
    session: Session, property: PropertyModel, place_id: UUID, details: PlaceDetails
) -> None:
    """Store refreshed details, and keep everything that the host chose or edited."""
    place = get_item(session, PlaceModel, property.id, place_id)
    location = details.model_dump(include=LOCATION_FIELDS)
    edited_fields = {
        name for name, value in place.fetched_location.items() if getattr(place, name) != value
    }
    refreshed_fields = PROVIDER_FIELDS | (LOCATION_FIELDS - edited_fields)
    values = details.model_dump(mode="json", by_alias=False, include=refreshed_fields)
    for name, value in values.items():
        setattr(place, name, value)
    place.fetched_location = location
    place.fetched_at = get_current_time()


def require_photo_ref(database: Database, property_id: UUID, photo_ref: str) -> None:
    with database.begin_read() as session:
        ref_lists = session.scalars(
            select(PlaceModel.photo_refs).filter_by(property_id=property_id)
        )
        if not any(photo_ref in photo_refs for photo_refs in ref_lists):
            raise ApiError(ErrorCode.NOT_FOUND, "No place of the property has this photoRef")
