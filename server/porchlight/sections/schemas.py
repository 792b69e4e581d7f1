from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from porchlight.limits import (
    MAX_BODY_LENGTH,
    MAX_RULE_COUNT,
    MAX_RULE_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_WIFI_PASSWORD_LENGTH,
    MAX_WIFI_SSID_BYTES,
)
from porchlight.schemas import (
    MULTILINE,
    NOT_BLANK,
    PRINTABLE,
    SINGLE_LINE,
    UNSET,
    ApiSchema,
    RequestSchema,
    TrimmedText,
    UpdateSchema,
)
from porchlight.translations.schemas import Translations


class SectionKind(StrEnum):
    WELCOME = "welcome"
    WIFI = "wifi"
    CHECKOUT = "checkout"
    RULES = "rules"
    CUSTOM = "custom"


def _validate_ssid_size(ssid: str) -> str:
    if len(ssid.encode()) > MAX_WIFI_SSID_BYTES:
        raise PydanticCustomError(
            "too_long",
            "must have at most {limit} bytes in UTF-8",
            {"limit": MAX_WIFI_SSID_BYTES},
        )
    return ssid


RequiredTitle = Annotated[
    TrimmedText, Field(min_length=1, max_length=MAX_TITLE_LENGTH), SINGLE_LINE
]
OptionalTitle = Annotated[TrimmedText, Field(max_length=MAX_TITLE_LENGTH), SINGLE_LINE]
SectionBody = Annotated[str, Field(max_length=MAX_BODY_LENGTH), MULTILINE]
Rule = Annotated[str, Field(min_length=1, max_length=MAX_RULE_LENGTH), MULTILINE, NOT_BLANK]

# Wi-Fi credentials are not trimmed: a leading or trailing space is part of them.
WifiSsid = Annotated[
    str,
    Field(min_length=1, max_length=MAX_WIFI_SSID_BYTES),
    PRINTABLE,
    AfterValidator(_validate_ssid_size),
]
WifiPassword = Annotated[str, Field(max_length=MAX_WIFI_PASSWORD_LENGTH), PRINTABLE]


class SectionCreate(RequestSchema):
    """A custom section. The other kinds are created with the property."""

    id: UUID
    kind: Literal[SectionKind.CUSTOM] = SectionKind.CUSTOM
    title: RequiredTitle
    body: SectionBody = ""
    visible: bool = True


class SectionUpdate(UpdateSchema):
    """`items` is for the rules section; `wifiSsid`, `wifiPassword` and `showQr` are for Wi-Fi."""

    title: OptionalTitle = UNSET
    body: SectionBody = UNSET
    items: Annotated[list[Rule], Field(max_length=MAX_RULE_COUNT)] = UNSET
    wifi_ssid: WifiSsid = UNSET
    wifi_password: WifiPassword = UNSET
    show_qr: bool = UNSET
    visible: bool = UNSET


class Section(ApiSchema):
    """An empty `title` stands for the label of the section's kind in the guest's language."""

    id: UUID
    property_id: UUID
    kind: SectionKind
    title: str
    body: str
    items: list[str]
    wifi_ssid: str
    wifi_password: str
    show_qr: bool
    visible: bool
    order: int
    updated_at: datetime
    translations: Translations
