import asyncio
import queue
from uuid import uuid4

import pytest

from porchlight.changes import relay
from porchlight.changes.relay import RelayKioskNotifier, create_kiosk_notifier

pytestmark = pytest.mark.anyio

PROPERTY_ID = uuid4()


@pytest.fixture(autouse=True)
def _skip_retry_delay(monkeypatch):
    monkeypatch.setattr(relay, "RETRY_DELAY_SECONDS", 0)


class FailingOnceChannel:
    """Fails the first call of each method."""

    batch_delay_seconds = 0

    def __init__(self):
        self.published_messages = queue.SimpleQueue()
        self._called_methods = set()

    def publish_messages(self, messages):
        self._fail_first_call("publish_messages")
        self.published_messages.put(messages)

    def receive_messages(self, stop_event):
        self._fail_first_call("receive_messages")
        yield None
        stop_event.wait()

    def close(self):
        pass

    def _fail_first_call(self, method_name):
        if method_name not in self._called_methods:
            self._called_methods.add(method_name)
            raise ConnectionError


async def test_failed_publication_is_retried():
    channel = FailingOnceChannel()
    notifier = RelayKioskNotifier(channel)

    async with notifier.run():
        notifier.notify_kiosk(PROPERTY_ID)
        [message] = await asyncio.to_thread(channel.published_messages.get, timeout=30)

    assert str(PROPERTY_ID) in message


async def test_reconnecting_wakes_every_stream():
    notifier = RelayKioskNotifier(FailingOnceChannel())

    with notifier.subscribe(PROPERTY_ID) as notification:
        async with notifier.run():
            assert await asyncio.wait_for(notification.wait(), 30)


async def test_change_just_before_shutdown_reaches_another_process(database_url):
    sender, receiver = create_kiosk_notifier(database_url), create_kiosk_notifier(database_url)

    with receiver.subscribe(PROPERTY_ID) as notification:
        async with receiver.run():
            # The first notification says that the receiver is listening.
            await asyncio.wait_for(notification.wait(), 30)
            notification.clear()
            async with sender.run():
                sender.notify_kiosk(PROPERTY_ID)

            assert await asyncio.wait_for(notification.wait(), 30)
