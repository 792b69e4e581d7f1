from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.languages import Language
from porchlight.models import Base, CreationTime, ModificationTime


class PropertyModel(Base):
    __tablename__ = "properties"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_uid: Mapped[UUID] = mapped_column(ForeignKey("hosts.uid", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    city: Mapped[str]
    country: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    source_lang: Mapped[Language]
    cover_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )
    content_version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[ModificationTime]
