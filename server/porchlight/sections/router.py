from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.dependencies import PROPERTY_PATH, Editor
from porchlight.guides.schemas import HostGuide
from porchlight.schemas import OrderUpdate
from porchlight.sections import service
from porchlight.sections.schemas import SectionCreate, SectionUpdate

router = APIRouter(prefix=f"{PROPERTY_PATH}/sections", tags=["sections"])

SectionId = Annotated[UUID, Path(alias="sectionId")]


@router.post("", status_code=HTTPStatus.CREATED)
def create_section(body: SectionCreate, editor: Editor) -> HostGuide:
    return editor.limit_to_item(body.id).save_change(service.create_section, body)


@router.put("/order")
def reorder_sections(body: OrderUpdate, editor: Editor) -> HostGuide:
    return editor.save_change(service.reorder_sections, body.ordered_ids)


@router.patch("/{sectionId}")
def update_section(section_id: SectionId, body: SectionUpdate, editor: Editor) -> HostGuide:
    # The Wi-Fi credentials are protected values in every item's text.
    if body.model_fields_set.isdisjoint({"wifi_ssid", "wifi_password"}):
        editor = editor.limit_to_item(section_id)
    return editor.save_change(service.update_section, section_id, body)


@router.delete("/{sectionId}")
def delete_section(section_id: SectionId, editor: Editor) -> HostGuide:
    return editor.limit_to_item(section_id).save_change(service.delete_section, section_id)
