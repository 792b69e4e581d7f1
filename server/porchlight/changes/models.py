from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import Base


class IdempotencyKeyModel(Base):
    """The `Idempotency-Key` of a committed write."""

    __tablename__ = "idempotency_keys"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
