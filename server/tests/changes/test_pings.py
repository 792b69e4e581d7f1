from datetime import timedelta
from uuid import UUID

import pytest

from porchlight.changes import streams
from porchlight.tokens import SESSION_TTL, decode_session_token

pytestmark = pytest.mark.anyio


@pytest.fixture
async def events(clock, context, host, guide, monkeypatch):
    """A host stream, after its first event, that pings without delay."""
    monkeypatch.setattr(streams, "PING_INTERVAL_SECONDS", 0)
    claims = decode_session_token(context.settings, host.token)
    events = streams.generate_host_events(context, claims, UUID(guide["property"]["id"]))
    await anext(events)
    yield events
    await events.aclose()


async def test_idle_stream_sends_pings(events):
    assert [(await anext(events)).comment for _ in range(2)] == ["ping", "ping"]


async def test_idle_stream_ends_when_the_session_expires(clock, events):
    clock.shift(SESSION_TTL + timedelta(seconds=1))

    assert [event async for event in events] == []
