from uuid import UUID

from pydantic import Field

from porchlight.limits import MAX_ORDERED_ID_COUNT
from porchlight.schemas import RequestSchema


class CopyRequest(RequestSchema):
    source_property_id: UUID
    section_ids: list[UUID] = Field(default_factory=list, max_length=MAX_ORDERED_ID_COUNT)
    place_ids: list[UUID] = Field(default_factory=list, max_length=MAX_ORDERED_ID_COUNT)
    replace_existing: bool = False
