from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import GuideItemModel
from porchlight.occasions.schemas import OccasionType


class OccasionModel(GuideItemModel):
    __tablename__ = "occasions"

    type: Mapped[OccasionType]
    title: Mapped[str]
    message: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
