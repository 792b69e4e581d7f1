from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.limits import MAX_OCCASION_MESSAGE_LENGTH
from porchlight.schemas import MULTILINE, UNSET, ApiSchema, RequestSchema, Timestamp, UpdateSchema
from porchlight.sections.schemas import RequiredTitle
from porchlight.translations.schemas import Translations

OccasionMessage = Annotated[str, Field(max_length=MAX_OCCASION_MESSAGE_LENGTH), MULTILINE]


class OccasionType(StrEnum):
    BIRTHDAY = "birthday"
    ANNIVERSARY = "anniversary"
    OTHER = "other"


class OccasionCreate(RequestSchema):
    id: UUID
    type: OccasionType
    title: RequiredTitle
    message: OccasionMessage = ""
    photo_id: UUID | None = None
    start_at: Timestamp
    end_at: Timestamp


class OccasionUpdate(UpdateSchema):
    type: OccasionType = UNSET
    title: RequiredTitle = UNSET
    message: OccasionMessage = UNSET
    photo_id: UUID | None = UNSET
    start_at: Timestamp = UNSET
    end_at: Timestamp = UNSET


class Occasion(ApiSchema):
    id: UUID
    property_id: UUID
    type: OccasionType
    title: str
    message: str
    photo_id: UUID | None
    start_at: datetime
    end_at: datetime
    translations: Translations
