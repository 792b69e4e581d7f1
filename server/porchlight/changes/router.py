from collections.abc import AsyncIterator

from fastapi import APIRouter
from sse_starlette import EventSourceResponse, ServerSentEvent
from starlette.types import Receive, Scope, Send

from porchlight.changes.schemas import HostChangeEvent, KioskChangeEvent
from porchlight.changes.streams import generate_host_events, generate_kiosk_events
from porchlight.dependencies import PROPERTY_PATH, Claims, Context, CurrentKiosk, OwnedProperty

HOST_STREAM_PATH = f"{PROPERTY_PATH}/changes"
KIOSK_STREAM_PATH = "/v1/kiosk/changes"
STREAM_PATHS = (HOST_STREAM_PATH, KIOSK_STREAM_PATH)

router = APIRouter(tags=["changes"])


class ChangeStreamResponse(EventSourceResponse):
    def __init__(self, events: AsyncIterator[ServerSentEvent]) -> None:
        # `events` includes the pings. The base class would start one more task for each stream.
        super().__init__(events, ping=0)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await super().__call__(scope, receive, send)
        # At shutdown the base class leaves the response unfinished, which uvicorn logs as an error.
        if self.active:
            await send({"type": "http.response.body", "more_body": False})


@router.get(HOST_STREAM_PATH, responses={200: {"model": HostChangeEvent}})
async def stream_host_changes(
    context: Context, claims: Claims, property: OwnedProperty
) -> EventSourceResponse:
    """Server-sent events: one on connect, then one per change of content or kiosk status."""
    events = generate_host_events(context, claims, property.id)
    return ChangeStreamResponse(events)


@router.get(KIOSK_STREAM_PATH, responses={200: {"model": KioskChangeEvent}})
async def stream_kiosk_changes(context: Context, kiosk: CurrentKiosk) -> EventSourceResponse:
    """Server-sent events: one on connect, then one per change of `contentVersion`."""
    events = generate_kiosk_events(context, kiosk.id, kiosk.property_id)
    return ChangeStreamResponse(events)
