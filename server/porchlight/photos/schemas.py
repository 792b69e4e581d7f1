from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from porchlight.limits import MAX_CAPTION_LENGTH
from porchlight.schemas import MULTILINE, UNSET, ApiSchema, RequestSchema, UpdateSchema
from porchlight.translations.schemas import Translations

Caption = Annotated[str, Field(max_length=MAX_CAPTION_LENGTH), MULTILINE]


class PhotoRole(StrEnum):
    WELCOME = "welcome"
    SLIDESHOW = "slideshow"
    NONE = "none"


class PhotoCreate(RequestSchema):
    """The fields of a multipart form. `data` is a JPEG in base64."""

    id: UUID
    data: str = Field(min_length=1, repr=False)
    caption: Caption = ""
    role: PhotoRole = PhotoRole.NONE

    @field_validator("caption", mode="before")
    @classmethod
    def restore_line_breaks(cls, caption: object) -> object:
        """Undo the multipart encoding of each line break as CRLF."""
        return caption.replace("\r\n", "\n") if isinstance(caption, str) else caption


class PhotoUpdate(UpdateSchema):
    caption: Caption = UNSET
    role: PhotoRole = UNSET


class Photo(ApiSchema):
    id: UUID
    property_id: UUID
    caption: str
    role: PhotoRole
    created_at: datetime
    translations: Translations
