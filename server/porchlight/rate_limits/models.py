from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import Base


class RateLimitCounterModel(Base):
    """The requests of one subject in one window. `key` is a keyed hash and names nobody."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
