"""The format of the demo host's properties, one TOML file each in `sample_data/properties`."""

import tomllib
from datetime import time
from typing import Annotated, Any
from uuid import uuid4

from pydantic import BeforeValidator, Field

from dev.samples import DATA_DIRECTORY
from porchlight.languages import Language
from porchlight.occasions.schemas import OccasionType
from porchlight.photos.schemas import PhotoRole
from porchlight.properties.schemas import PropertyCreate
from porchlight.schemas import RequestSchema
from porchlight.sections.schemas import SectionKind, SectionUpdate
from porchlight.translations.schemas import TranslationUpdate

PROPERTY_FILE_NAMES = ("lagos.toml", "berlin.toml", "new-york.toml")


class SeedSection(RequestSchema):
    kind: SectionKind
    content: SectionUpdate
    manual_translations: dict[Language, TranslationUpdate] = Field(default_factory=dict)
    """An entry whose `source` differs from `content` is flagged as source changed."""
    failed_langs: list[Language] = Field(default_factory=list)
    pending_langs: list[Language] = Field(default_factory=list)


class SeedPhoto(RequestSchema):
    picture: str
    caption: str = ""
    role: PhotoRole = PhotoRole.NONE


class SeedPlace(RequestSchema):
    provider_place_id: str
    host_note: str = ""
    fetched_days_ago: int = 0


class SeedOccasion(RequestSchema):
    type: OccasionType
    title: str
    message: str
    picture: str | None = None
    start_day_offset: int
    """Days from today in the property's time zone, which `start_time` is in too."""
    start_time: time
    duration_hours: int


class SeedKiosk(RequestSchema):
    device_name: str
    last_seen_hours_ago: int


def _add_generated_id(fields: dict[str, Any]) -> dict[str, Any]:
    return {"id": uuid4(), **fields}


class SeedProperty(RequestSchema):
    """`cover_picture` and an occasion's `picture` refer to an entry of `photos`."""

    details: Annotated[PropertyCreate, BeforeValidator(_add_generated_id)]
    cover_picture: str
    sections: list[SeedSection]
    photos: list[SeedPhoto]
    places: list[SeedPlace]
    occasions: list[SeedOccasion] = Field(default_factory=list)
    kiosk: SeedKiosk | None = None


def load_seed_properties() -> list[SeedProperty]:
    paths = [DATA_DIRECTORY / "properties" / file_name for file_name in PROPERTY_FILE_NAMES]
    return [SeedProperty.model_validate(tomllib.loads(path.read_text("utf-8"))) for path in paths]
