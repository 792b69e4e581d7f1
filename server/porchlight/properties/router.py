from http import HTTPStatus

from fastapi import APIRouter

from porchlight.dependencies import PROPERTY_PATH, Context, CurrentHostUid, Editor, IdempotencyKey
from porchlight.guides.schemas import HostGuide
from porchlight.properties import service
from porchlight.properties.schemas import PropertyCreate, PropertySummary, PropertyUpdate

router = APIRouter(tags=["properties"])


@router.get("/v1/properties")
def list_properties(context: Context, host_uid: CurrentHostUid) -> list[PropertySummary]:
    with context.database.begin_read() as session:
        return service.list_properties(session, host_uid)


@router.post("/v1/properties", status_code=HTTPStatus.CREATED)
def create_property(
    body: PropertyCreate,
    context: Context,
    host_uid: CurrentHostUid,
    idempotency_key: IdempotencyKey = None,
) -> HostGuide:
    return service.create_property(context, host_uid, body, idempotency_key)


@router.patch(PROPERTY_PATH)
def update_property(body: PropertyUpdate, editor: Editor) -> HostGuide:
    return editor.save_change(service.update_property, body)


@router.delete(PROPERTY_PATH, status_code=HTTPStatus.NO_CONTENT)
def delete_property(editor: Editor) -> None:
    """Idempotency keys are deleted with the property, so a replay is answered with 404."""
    service.delete_property(editor.context, editor.property.id)
