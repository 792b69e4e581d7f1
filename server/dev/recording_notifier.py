from uuid import UUID

from porchlight.changes.notifier import KioskNotifier


class RecordingKioskNotifier:
    """Records each notification, then delegates."""

    def __init__(self, delegate: KioskNotifier) -> None:
        self.property_ids: list[UUID] = []
        self._delegate = delegate
        self.subscribe = delegate.subscribe
        self.has_subscribers = delegate.has_subscribers
        self.run = delegate.run

    def notify_kiosk(self, property_id: UUID) -> None:
        self.property_ids.append(property_id)
        self._delegate.notify_kiosk(property_id)
