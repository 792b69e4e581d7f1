from collections.abc import Callable
from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from porchlight.context import AppContext
from porchlight.database import Database
from porchlight.dependencies import PROPERTY_PATH, ClaimedKioskId, Context, OwnedProperty
from porchlight.errors import InvalidTokenError
from porchlight.guides.delta import load_kiosk_guide_delta
from porchlight.guides.revision import select_guide_revisions
from porchlight.guides.schemas import HostGuide, KioskGuide, KioskGuideDelta, KioskGuideDeltaRequest
from porchlight.guides.service import load_host_guide, load_kiosk_guide
from porchlight.properties.schemas import KioskProperty
from porchlight.schemas import ApiSchema

router = APIRouter(tags=["guides"])

BodyLoader = Callable[[Session, KioskProperty], ApiSchema]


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
    request: Request,
    kiosk_id: ClaimedKioskId,
    if_none_match: Annotated[str, Header(alias="If-None-Match")] = "",
) -> Response:
    """The ETag covers more than the version number, which a restored backup can reuse."""
    if etag := await _find_matching_etag(context, kiosk_id, if_none_match):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": etag})
    return await _queue_download(context, request, kiosk_id, load_kiosk_guide)


@router.post(
    "/v1/kiosk/guide/delta",
    response_model=KioskGuideDelta,
    responses={HTTPStatus.NO_CONTENT.value: {"description": "knownEtag is current"}},
)
async def get_kiosk_guide_delta(
    context: Context, request: Request, kiosk_id: ClaimedKioskId, body: KioskGuideDeltaRequest
) -> Response:
    """Changes nothing. Its ETag is that of `GET /v1/kiosk/guide`."""
    if await _find_matching_etag(context, kiosk_id, body.known_etag):
        return Response(status_code=HTTPStatus.NO_CONTENT)
    load_delta = partial(load_kiosk_guide_delta, known_revisions=set(body.known_revisions))
    return await _queue_download(context, request, kiosk_id, load_delta)


async def _find_matching_etag(
    context: AppContext, kiosk_id: UUID, known_etags: str | None
) -> str | None:
    """Return the guide's current ETag if `known_etags` lists it."""
    if not known_etags:
        return None
    revision = await context.guide_revision_batcher.submit_item(kiosk_id)
    if revision is None or revision.etag.removeprefix("W/") not in known_etags:
        return None
    return revision.etag


async def _queue_download(
    context: AppContext, request: Request, kiosk_id: UUID, load_body: BodyLoader
) -> Response:
    """When a whole fleet downloads at once, this leaves worker threads free for saves."""
    async with context.download_semaphore:
        # Answering requests that timed out in the queue would make the later ones time out too.
        if await request.is_disconnected():
            return Response(status_code=HTTPStatus.REQUEST_TIMEOUT)
        return await run_in_threadpool(_build_kiosk_response, context.database, kiosk_id, load_body)


def _build_kiosk_response(database: Database, kiosk_id: UUID, load_body: BodyLoader) -> Response:
    with database.begin_read() as session:
        # The ETag and the body come from one snapshot.
        [revision] = select_guide_revisions(session, [kiosk_id])
        if revision is None:
            raise InvalidTokenError
        body = load_body(session, revision.property)
    headers = {"ETag": revision.etag}
    return Response(body.model_dump_json(), media_type="application/json", headers=headers)
