from porchlight.kiosks.schemas import KioskStatus
from porchlight.occasions.schemas import Occasion
from porchlight.photos.schemas import Photo
from porchlight.places.schemas import Place
from porchlight.properties.schemas import KioskProperty, Property
from porchlight.schemas import ApiSchema
from porchlight.sections.schemas import Section


class HostGuide(ApiSchema):
    """One snapshot of a property, without image bytes."""

    property: Property
    kiosk: KioskStatus | None
    sections: list[Section]
    places: list[Place]
    photos: list[Photo]
    occasions: list[Occasion]


class KioskGuide(ApiSchema):
    """The guide without hidden sections, unused photos, ended occasions and account data."""

    property: KioskProperty
    sections: list[Section]
    places: list[Place]
    photos: list[Photo]
    occasions: list[Occasion]
