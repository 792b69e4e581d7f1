from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models import GuideItemModel
from porchlight.sections.schemas import SectionKind


class SectionModel(GuideItemModel):
    __tablename__ = "sections"

    kind: Mapped[SectionKind]
    title: Mapped[str] = mapped_column(default="")
    body: Mapped[str] = mapped_column(default="")
    items: Mapped[list[str]] = mapped_column(default=list)
    wifi_ssid: Mapped[str] = mapped_column(default="")
    wifi_password: Mapped[str] = mapped_column(default="")
    show_qr: Mapped[bool] = mapped_column(default=True)
    visible: Mapped[bool] = mapped_column(default=True)
    order: Mapped[int]
