"""Change streams. A stream holds a database connection only while it reads the current state."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sse_starlette import ServerSentEvent

from porchlight.accounts.service import authenticate_host
from porchlight.changes.schemas import HostChangeEvent, KioskChangeEvent
from porchlight.clock import get_current_time
from porchlight.context import AppContext
from porchlight.errors import ApiError
from porchlight.kiosks.service import get_kiosk_state
from porchlight.kiosks.status import load_kiosk_status
from porchlight.properties.service import get_owned_property
from porchlight.schemas import ApiSchema
from porchlight.tokens import SessionClaims

PING_INTERVAL_SECONDS = 15
PING = ServerSentEvent(comment="ping")


def generate_kiosk_events(
    context: AppContext, kiosk_id: UUID, property_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    async def load_event() -> KioskChangeEvent:
        state = await get_kiosk_state(context, kiosk_id)
        return KioskChangeEvent(content_version=state.content_version)

    return _generate_events(context, property_id, load_event, expires_at=None)


def generate_host_events(
    context: AppContext, claims: SessionClaims, property_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    def load_event() -> HostChangeEvent:
        with context.database.begin_read() as session:
            host = authenticate_host(session, claims)
            property = get_owned_property(session, host.uid, property_id)
            kiosk = load_kiosk_status(session, property)
        return HostChangeEvent(content_version=property.content_version, kiosk=kiosk)

    return _generate_events(
        context, property_id, lambda: run_in_threadpool(load_event), claims.expires_at
    )


async def _generate_events(
    context: AppContext,
    property_id: UUID,
    load_event: Callable[[], Awaitable[ApiSchema]],
    expires_at: datetime | None,
) -> AsyncIterator[ServerSentEvent]:
    """Yield the current state, each different one and pings, until access is refused."""
    loop = asyncio.get_running_loop()
    next_ping_time = loop.time() + PING_INTERVAL_SECONDS
    previous_event = None
    with context.kiosk_notifier.subscribe(property_id) as notification:
        # The first read follows the subscription, so no change falls between the two.
        notification.set()
        while expires_at is None or get_current_time() < expires_at:
            if not await _wait_for_notification(notification, next_ping_time):
                next_ping_time = loop.time() + PING_INTERVAL_SECONDS
                yield PING
                continue
            notification.clear()
            try:
                event = await load_event()
            except ApiError:
                return
            if event != previous_event:
                previous_event = event
                yield ServerSentEvent(event.model_dump_json())


async def _wait_for_notification(notification: asyncio.Event, deadline: float) -> bool:
    with suppress(TimeoutError):
        async with asyncio.timeout_at(deadline):
            return await notification.wait()
    return False
