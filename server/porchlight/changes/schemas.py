from porchlight.kiosks.schemas import KioskStatus
from porchlight.schemas import ApiSchema


class KioskChangeEvent(ApiSchema):
    content_version: int


class HostChangeEvent(ApiSchema):
    content_version: int
    kiosk: KioskStatus | None
