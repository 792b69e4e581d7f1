import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.limits import MAX_DEVICE_NAME_LENGTH, MAX_INTEGER
from porchlight.schemas import PRINTABLE, SINGLE_LINE, ApiSchema, RequestSchema, TrimmedText

MAX_TYPED_PAIR_CODE_LENGTH = 32
MAX_PAIRING_SECRET_LENGTH = 128
PAIR_CODE_SEPARATOR = re.compile(r"[\s\-\u2010-\u2015]")


def _normalize_pair_code(typed_code: str) -> str:
    return PAIR_CODE_SEPARATOR.sub("", typed_code).upper()


class PairRequest(RequestSchema):
    """Case, spaces and hyphens in `pairCode` are ignored."""

    pair_code: Annotated[
        str,
        Field(min_length=1, max_length=MAX_TYPED_PAIR_CODE_LENGTH),
        AfterValidator(_normalize_pair_code),
        PRINTABLE,
    ]


class PairCodeCreate(RequestSchema):
    device_name: Annotated[
        TrimmedText, Field(min_length=1, max_length=MAX_DEVICE_NAME_LENGTH), SINGLE_LINE
    ]


class PairCode(ApiSchema):
    pair_code: str
    pair_code_expires_at: datetime
    pairing_secret: str


class DeviceTokenRequest(RequestSchema):
    pairing_secret: Annotated[str, Field(min_length=1, max_length=MAX_PAIRING_SECRET_LENGTH)]


class DeviceToken(ApiSchema):
    device_token: str


class HeartbeatRequest(RequestSchema):
    """`appliedVersion` is 0 until the kiosk has rendered a guide."""

    applied_version: Annotated[int, Field(ge=0, le=MAX_INTEGER)]


class HeartbeatResponse(ApiSchema):
    server_time: datetime
    content_version: int


class KioskStatus(ApiSchema):
    id: UUID
    device_name: str
    last_seen_at: datetime
    applied_version: int
    is_online: bool
    is_synced: bool
    last_synced_at: datetime | None
