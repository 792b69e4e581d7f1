import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import (
    AbstractAsyncContextManager,
    AbstractContextManager,
    asynccontextmanager,
    contextmanager,
)
from typing import Protocol
from uuid import UUID


class KioskNotifier(Protocol):
    def notify_kiosk(self, property_id: UUID) -> None:
        """Wake the property's change streams. Any thread may call this, and it does not block."""

    def subscribe(self, property_id: UUID) -> AbstractContextManager[asyncio.Event]:
        """Provide an event that each notification for the property sets."""

    def has_subscribers(self, property_id: UUID) -> bool:
        """Whether the property has an open change stream in this process."""

    def run(self) -> AbstractAsyncContextManager[None]:
        """Deliver notifications while the context is entered."""


class InProcessKioskNotifier:
    """Wakes the streams of this process."""

    _loop: asyncio.AbstractEventLoop

    def __init__(self) -> None:
        self._events_by_property_id: dict[UUID, set[asyncio.Event]] = {}

    def notify_kiosk(self, property_id: UUID) -> None:
        if self.has_subscribers(property_id):
            self._loop.call_soon_threadsafe(self._set_events, property_id)

    def has_subscribers(self, property_id: UUID) -> bool:
        return property_id in self._events_by_property_id

    def notify_all_kiosks(self) -> None:
        for property_id in list(self._events_by_property_id):
            self.notify_kiosk(property_id)

    @contextmanager
    def subscribe(self, property_id: UUID) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        events = self._events_by_property_id.setdefault(property_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_property_id[property_id]

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        self._loop = asyncio.get_running_loop()
        yield

    def _set_events(self, property_id: UUID) -> None:
        for event in self._events_by_property_id.get(property_id, ()):
            event.set()
