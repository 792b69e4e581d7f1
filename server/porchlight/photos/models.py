from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import Base, CreationTime, GuideItemModel
from porchlight.photos.schemas import PhotoRole


class PhotoModel(GuideItemModel):
    __tablename__ = "photos"

    caption: Mapped[str] = mapped_column(default="")
    role: Mapped[PhotoRole]
    created_at: Mapped[CreationTime]


class PhotoImageModel(Base):
    """The JPEG bytes of a photo, in their own table so that loading a guide never reads them."""

    __tablename__ = "photo_images"

    photo_id: Mapped[UUID] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True
    )
    thumbnail: Mapped[bytes]
    data: Mapped[bytes]
