from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from porchlight.guides.items import (
    count_items,
    get_item,
    get_next_order,
    reorder_items,
    require_unused_id,
)
from porchlight.limits import MAX_CUSTOM_SECTIONS_PER_PROPERTY
from porchlight.properties.models import PropertyModel
from porchlight.sections.models import SectionModel
from porchlight.sections.schemas import SectionCreate, SectionKind, SectionUpdate

BUILT_IN_KINDS = (SectionKind.WELCOME, SectionKind.WIFI, SectionKind.CHECKOUT, SectionKind.RULES)
REQUIRED_KIND_BY_FIELD = {
    "items": SectionKind.RULES,
    "wifi_ssid": SectionKind.WIFI,
    "wifi_password": SectionKind.WIFI,
    "show_qr": SectionKind.WIFI,
}
IS_CUSTOM = SectionModel.kind == SectionKind.CUSTOM


def create_built_in_sections(session: Session, property_id: UUID) -> None:
    session.add_all(
        SectionModel(id=uuid4(), property_id=property_id, kind=kind, order=order)
        for order, kind in enumerate(BUILT_IN_KINDS)
    )


def create_section(session: Session, property: PropertyModel, request: SectionCreate) -> None:
    require_unused_id(session, request.id)
    custom_count = count_items(session, SectionModel, property.id, IS_CUSTOM)
    if custom_count >= MAX_CUSTOM_SECTIONS_PER_PROPERTY:
        message = f"A property may have at most {MAX_CUSTOM_SECTIONS_PER_PROPERTY} custom sections"
        raise ApiError(ErrorCode.SECTION_LIMIT_REACHED, message)
    order = get_next_order(session, SectionModel.order, SectionModel.property_id == property.id)
    session.add(SectionModel(property_id=property.id, order=order, **dict(request)))


def update_section(
    session: Session, property: PropertyModel, section_id: UUID, request: SectionUpdate
) -> None:
    section = get_item(session, SectionModel, property.id, section_id)
    for name, required_kind in REQUIRED_KIND_BY_FIELD.items():
        if name in request.model_fields_set and section.kind != required_kind:
            field = to_camel(name)
            message = f"{field} needs a section of kind {required_kind}, not {section.kind}"
            raise InvalidFieldError(field, FieldErrorCode.NOT_ALLOWED, message)
    if section.kind == SectionKind.CUSTOM and request.title == "":
        message = "title must not be empty in a custom section"
        raise InvalidFieldError("title", FieldErrorCode.REQUIRED, message)
    request.apply_to(section)


def delete_section(session: Session, property: PropertyModel, section_id: UUID) -> None:
    section = get_item(session, SectionModel, property.id, section_id)
    if section.kind != SectionKind.CUSTOM:
        message = f"A section of kind {section.kind} can be hidden but not deleted"
        raise ApiError(ErrorCode.BUILT_IN_SECTION, message)
    session.delete(section)


def reorder_sections(session: Session, property: PropertyModel, ordered_ids: list[UUID]) -> None:
    """Order the custom sections. The built-in ones stay first."""
    sections = session.scalars(
        select(SectionModel).where(SectionModel.property_id == property.id, IS_CUSTOM)
    )
    reorder_items(sections.all(), ordered_ids, first_order=len(BUILT_IN_KINDS))
