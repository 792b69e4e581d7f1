from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.languages import Language
from porchlight.models import Base, ModificationTime
from porchlight.translations.schemas import TranslationState
from porchlight.translations.source_text import FactsByBlock, GuideText


class TranslationModel(Base):
    """One item's text in one language. Pending rows are the translation worker's queue."""

    __tablename__ = "translations"

    # The id of a section, place, photo or occasion.
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    lang: Mapped[Language] = mapped_column(primary_key=True)
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[TranslationState] = mapped_column(index=True)
    title: Mapped[str] = mapped_column(default="")
    body: Mapped[str] = mapped_column(default="")
    items: Mapped[list[str]] = mapped_column(default=list)
    source_lang: Mapped[Language]
    source_hash: Mapped[str]
    updated_at: Mapped[ModificationTime]

    # Manual entries only.
    source_facts: Mapped[FactsByBlock | None] = mapped_column(JSON(none_as_null=True))
    is_source_changed: Mapped[bool] = mapped_column(default=False)
    has_outdated_values: Mapped[bool] = mapped_column(default=False)
    # Kept but not served, while the source is blank or `lang` is the source language.
    is_inactive: Mapped[bool] = mapped_column(default=False)

    # Automatic entries only.
    line_cache: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    failure_count: Mapped[int] = mapped_column(default=0)
    lease_id: Mapped[UUID | None]
    # When a pending row may next be claimed: the end of its lease or of its backoff.
    available_at: Mapped[datetime | None]

    @property
    def text(self) -> GuideText:
        return GuideText(self.title, self.body, tuple(self.items))
