from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import Base, CreationTime


class HostModel(Base):
    __tablename__ = "hosts"

    uid: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Every session token contains this value, so replacing it revokes them all.
    session_nonce: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[CreationTime]


class ResetCodeModel(Base):
    """One code per host and client network, so that a stranger cannot replace the host's."""

    __tablename__ = "reset_codes"

    host_uid: Mapped[UUID] = mapped_column(
        ForeignKey("hosts.uid", ondelete="CASCADE"), primary_key=True
    )
    network_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
