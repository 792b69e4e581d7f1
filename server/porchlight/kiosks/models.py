from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import Base


class KioskModel(Base):
    """A paired TV. Its device token is valid for as long as this row exists."""

    __tablename__ = "kiosks"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), unique=True
    )
    device_name: Mapped[str]
    last_seen_at: Mapped[datetime]
    applied_version: Mapped[int] = mapped_column(default=0)
    last_synced_at: Mapped[datetime | None]


class PairCodeModel(Base):
    __tablename__ = "pair_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    secret_hash: Mapped[str] = mapped_column(unique=True)
    device_name: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # Set when a host enters the code.
    kiosk_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("kiosks.id", ondelete="CASCADE"), index=True
    )
