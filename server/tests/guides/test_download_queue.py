import asyncio
import json

import pytest

from porchlight.context import MAX_CONCURRENT_GUIDE_DOWNLOADS

pytestmark = pytest.mark.anyio


async def request_delta(app, kiosk, disconnection):
    """Return the status for a client that closes its connection once `disconnection` is set."""
    request_messages = [
        {"type": "http.request", "body": json.dumps({"knownRevisions": []}).encode()}
    ]
    response_messages = []

    async def receive_message():
        if request_messages:
            return request_messages.pop()
        await disconnection.wait()
        return {"type": "http.disconnect"}

    async def send_message(message):
        response_messages.append(message)

    scope = {
        "type": "http",
        "method": "POST",
        "path": "/v1/kiosk/guide/delta",
        "query_string": b"",
        "headers": [
            (b"authorization", f"Bearer {kiosk.token}".encode()),
            (b"content-type", b"application/json"),
        ],
    }
    await app(scope, receive_message, send_message)
    return response_messages[0]["status"]


@pytest.fixture
async def full_semaphore(context):
    for _ in range(MAX_CONCURRENT_GUIDE_DOWNLOADS):
        await context.download_semaphore.acquire()
    return context.download_semaphore


async def start_queued_download(app, kiosk, disconnection):
    download = asyncio.create_task(request_delta(app, kiosk, disconnection))
    # The request reaches the queue without I/O, so a few turns of the event loop suffice.
    for _ in range(100):
        await asyncio.sleep(0)
    return download


async def test_queued_download_is_answered_once_a_slot_is_free(app, kiosk, full_semaphore):
    download = await start_queued_download(app, kiosk, asyncio.Event())

    full_semaphore.release()

    assert await download == 200


async def test_download_is_skipped_if_its_kiosk_left_the_queue(app, kiosk, full_semaphore):
    disconnection = asyncio.Event()
    download = await start_queued_download(app, kiosk, disconnection)

    disconnection.set()
    full_semaphore.release()

    assert await download == 408
