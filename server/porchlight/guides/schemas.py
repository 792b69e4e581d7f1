from typing import Annotated, Generic, TypeVar

from pydantic import Field

from porchlight.kiosks.schemas import KioskStatus
from porchlight.limits import ITEM_REVISION_LENGTH, MAX_ETAG_LENGTH, MAX_KNOWN_REVISION_COUNT
from porchlight.occasions.schemas import Occasion
from porchlight.photos.schemas import Photo
from porchlight.places.schemas import Place
from porchlight.properties.schemas import KioskProperty, Property
from porchlight.schemas import ApiSchema, RequestSchema
from porchlight.sections.schemas import Section

ItemT = TypeVar("ItemT")

ItemRevision = Annotated[str, Field(max_length=ITEM_REVISION_LENGTH)]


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


class KioskGuideDeltaRequest(RequestSchema):
    """What the kiosk has from its last delta. Without revisions, it receives every item."""

    known_revisions: Annotated[list[ItemRevision], Field(max_length=MAX_KNOWN_REVISION_COUNT)]
    known_etag: Annotated[str, Field(max_length=MAX_ETAG_LENGTH)] | None = None


class DeltaEntry(ApiSchema, Generic[ItemT]):
    """`item` is null if `revision` is among the request's `knownRevisions`."""

    revision: str
    item: ItemT | None


class KioskGuideDelta(ApiSchema):
    """A `KioskGuide` with one entry in place of each item, in the same order."""

    property: KioskProperty
    sections: list[DeltaEntry[Section]]
    places: list[DeltaEntry[Place]]
    photos: list[DeltaEntry[Photo]]
    occasions: list[DeltaEntry[Occasion]]
