from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import GuideItemModel
from porchlight.places.provider import PlaceCategory


class PlaceModel(GuideItemModel):
    __tablename__ = "places"
    __table_args__ = (UniqueConstraint("property_id", "provider_place_id"),)

    provider_place_id: Mapped[str | None]
    name: Mapped[str]
    category: Mapped[PlaceCategory]
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    rating: Mapped[float | None]
    rating_count: Mapped[int | None]
    hours: Mapped[list[str]] = mapped_column(default=list)
    photo_refs: Mapped[list[str]] = mapped_column(default=list)
    reviews: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    attribution: Mapped[str | None]
    host_note: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    order: Mapped[int]
    fetched_at: Mapped[datetime | None]
    # The provider's name, address, lat and lng. A column that differs was edited by the host.
    fetched_location: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
