from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response
from fastapi.concurrency import run_in_threadpool

from porchlight.database import Database
from porchlight.dependencies import PROPERTY_PATH, ClaimedKioskId, Context, OwnedProperty
from porchlight.errors import InvalidTokenError
from porchlight.guides.revision import select_guide_revisions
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
async def get_kiosk_guide(
    context: Context,
    kiosk_id: ClaimedKioskId,
    if_none_match: Annotated[str, Header(alias="If-None-Match")] = "",
) -> Response:
    """The ETag covers more than the version number, which a restored backup can reuse."""
    if if_none_match:
        revision = await context.guide_revision_batcher.submit_item(kiosk_id)
        if revision is not None and revision.etag.removeprefix("W/") in if_none_match:
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": revision.etag})
    return await run_in_threadpool(_build_kiosk_guide_response, context.database, kiosk_id)


def _build_kiosk_guide_response(database: Database, kiosk_id: UUID) -> Response:
    with database.begin_read() as session:
        # Read again, so that the ETag and the content come from one snapshot.
        [revision] = select_guide_revisions(session, [kiosk_id])
        if revision is None:
            raise InvalidTokenError
        guide = load_kiosk_guide(session, revision.property)
    headers = {"ETag": revision.etag}
    return Response(guide.model_dump_json(), media_type="application/json", headers=headers)
