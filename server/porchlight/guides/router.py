import hashlib
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from porchlight.dependencies import PROPERTY_PATH, ClaimedKioskId, Context, OwnedProperty
from porchlight.guides.schemas import HostGuide, KioskGuide
from porchlight.guides.service import load_host_guide, load_kiosk_guide
from porchlight.kiosks.service import get_kiosk_state

router = APIRouter(tags=["guides"])


@router.get(PROPERTY_PATH)
def get_guide(context: Context, property: OwnedProperty) -> HostGuide:
    with context.database.begin_read() as session:
        return load_host_guide(session, property.id)


@router.get(
    "/v1/kiosk/guide",
    response_model=KioskGuide,
    responses={HTTPStatus.NOT_MODIFIED.value: {"description": "If-None-Match is current"}},
)
def get_kiosk_guide(
    context: Context,
    kiosk_id: ClaimedKioskId,
    if_none_match: Annotated[str, Header(alias="If-None-Match")] = "",
) -> Response:
    """The ETag is a hash of the content, because a restored backup can reuse a version number."""
    with context.database.begin_read() as session:
        guide = load_kiosk_guide(session, get_kiosk_state(session, kiosk_id).property_id)
    content = guide.model_dump_json().encode()
    content_hash = hashlib.sha256(content).hexdigest()
    # The tag is weak because it is the same with and without compression.
    headers = {"ETag": f'W/"{content_hash}"'}
    if content_hash in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(content, media_type="application/json", headers=headers)
