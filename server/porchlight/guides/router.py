from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from porchlight.dependencies import PROPERTY_PATH, ClaimedKioskId, Context, OwnedProperty
from porchlight.guides.revision import load_guide_revision
from porchlight.guides.schemas import HostGuide, KioskGuide
from porchlight.guides.service import load_host_guide, load_kiosk_guide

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
    """The ETag covers more than the version number, which a restored backup can reuse."""
    with context.database.begin_read() as session:
        revision = load_guide_revision(session, kiosk_id)
        # The tag is weak because it is the same with and without compression.
        headers = {"ETag": f'W/"{revision.digest}"'}
        if revision.digest in if_none_match:
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        guide = load_kiosk_guide(session, revision.property)
    return Response(guide.model_dump_json(), media_type="application/json", headers=headers)
