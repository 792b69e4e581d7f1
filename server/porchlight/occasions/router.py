from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from porchlight.dependencies import PROPERTY_PATH, Editor
from porchlight.guides.schemas import HostGuide
from porchlight.occasions import service
from porchlight.occasions.schemas import OccasionCreate, OccasionUpdate

router = APIRouter(prefix=f"{PROPERTY_PATH}/occasions", tags=["occasions"])

OccasionId = Annotated[UUID, Path(alias="occasionId")]


@router.post("", status_code=HTTPStatus.CREATED)
def create_occasion(body: OccasionCreate, editor: Editor) -> HostGuide:
    return editor.limit_to_item(body.id).save_change(service.create_occasion, body)


@router.patch("/{occasionId}")
def update_occasion(occasion_id: OccasionId, body: OccasionUpdate, editor: Editor) -> HostGuide:
    return editor.limit_to_item(occasion_id).save_change(service.update_occasion, occasion_id, body)


@router.delete("/{occasionId}")
def delete_occasion(occasion_id: OccasionId, editor: Editor) -> HostGuide:
    return editor.limit_to_item(occasion_id).save_change(service.delete_occasion, occasion_id)
