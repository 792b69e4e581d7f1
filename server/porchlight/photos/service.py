import base64
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from porchlight.database import Database
from porchlight.errors import ApiError, ErrorCode, NotFoundError
from porchlight.guides.items import count_items, get_item, require_unused_id
from porchlight.limits import MAX_PHOTOS_PER_PROPERTY
from porchlight.occasions.models import OccasionModel
from porchlight.photos.images import ImageTooLargeError, SanitizedImage, sanitize_jpeg
from porchlight.photos.models import PhotoImageModel, PhotoModel
from porchlight.photos.schemas import PhotoCreate, PhotoRole, PhotoUpdate
from porchlight.places.models import PlaceModel
from porchlight.properties.models import PropertyModel


def decode_upload(encoded_data: str) -> SanitizedImage:
    """Verify a base64 JPEG. Call it before the transaction, because decoding is slow."""
    try:
        # Some encoders wrap base64 into lines.
        return sanitize_jpeg(base64.b64decode("".join(encoded_data.split()), validate=True))
    except ImageTooLargeError as error:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, str(error)) from error
    except ValueError as error:
        raise ApiError(ErrorCode.PHOTO_INVALID, "data is not a complete JPEG in base64") from error


def create_photo(
    session: Session, property: PropertyModel, request: PhotoCreate, image: SanitizedImage
) -> None:
    require_unused_id(session, request.id)
    if count_items(session, PhotoModel, property.id) >= MAX_PHOTOS_PER_PROPERTY:
        raise ApiError(
            ErrorCode.PHOTO_LIMIT_REACHED,
            f"A property holds at most {MAX_PHOTOS_PER_PROPERTY} photos",
        )
    if request.role is PhotoRole.WELCOME:
        _demote_welcome_photo(session, property.id)
    session.add(
        PhotoModel(
            id=request.id, property_id=property.id, caption=request.caption, role=request.role
        )
    )
    session.flush()
    session.add(PhotoImageModel(photo_id=request.id, data=image.data, thumbnail=image.thumbnail))


def update_photo(
    session: Session, property: PropertyModel, photo_id: UUID, request: PhotoUpdate
) -> None:
    photo = get_item(session, PhotoModel, property.id, photo_id)
    if request.role is PhotoRole.WELCOME:
        _demote_welcome_photo(session, property.id)
    request.apply_to(photo)


def delete_photo(session: Session, property: PropertyModel, photo_id: UUID) -> None:
    """Foreign keys delete the image and clear the cover."""
    photo = get_item(session, PhotoModel, property.id, photo_id)
    # The foreign keys would clear these references too, but without setting `updated_at`.
    for model in (PlaceModel, OccasionModel):
        session.execute(update(model).filter_by(photo_id=photo_id).values(photo_id=None))
    session.delete(photo)


def load_image(
    database: Database,
    column: InstrumentedAttribute[bytes],
    property_id: UUID,
    photo_id: UUID,
    *criteria: ColumnElement[bool],
) -> bytes:
    """Return the bytes in `column` of a photo of the property that meets `criteria`."""
    statement = (
        select(column)
        .join(PhotoModel)
        .where(PhotoModel.id == photo_id, PhotoModel.property_id == property_id, *criteria)
    )
    with database.begin_read() as session:
        data = session.scalar(statement)
    if data is None:
        raise NotFoundError("Photo", photo_id)
    return data


def _demote_welcome_photo(session: Session, property_id: UUID) -> None:
    session.execute(
        update(PhotoModel)
        .filter_by(property_id=property_id, role=PhotoRole.WELCOME)
        .values(role=PhotoRole.SLIDESHOW)
    )
