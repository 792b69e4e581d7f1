from datetime import datetime, timedelta

import pytest

from porchlight.clock import get_current_time
from tests.support.api import read_json

pytestmark = pytest.mark.usefixtures("clock")


def send_heartbeat(kiosk, applied_version):
    return read_json(kiosk.post("/v1/kiosk/heartbeat", json={"appliedVersion": applied_version}))


def get_kiosk_status(host, property_path):
    return read_json(host.get(property_path))["kiosk"]


def test_heartbeat_returns_server_time_and_content_version(host, property_path, kiosk):
    host.patch(property_path, json={"name": "Casa Verde"})

    heartbeat = send_heartbeat(kiosk, 0)

    assert datetime.fromisoformat(heartbeat["serverTime"]) == get_current_time()
    assert heartbeat["contentVersion"] == 2


@pytest.mark.parametrize(("silent_seconds", "is_online"), [(120, True), (121, False)])
def test_kiosk_is_online_for_two_minutes_after_a_heartbeat(
    clock, host, property_path, kiosk, silent_seconds, is_online
):
    clock.shift(timedelta(hours=1))
    send_heartbeat(kiosk, 1)

    clock.shift(timedelta(seconds=silent_seconds))

    assert get_kiosk_status(host, property_path)["isOnline"] is is_online


@pytest.mark.parametrize(("applied_version", "is_synced"), [(1, False), (2, True), (3, False)])
def test_kiosk_is_synced_only_at_the_content_version(
    host, property_path, kiosk, applied_version, is_synced
):
    host.patch(property_path, json={"name": "Casa Verde"})

    send_heartbeat(kiosk, applied_version)

    assert get_kiosk_status(host, property_path)["isSynced"] is is_synced


def test_applied_version_goes_down_after_a_restore(host, property_path, kiosk):
    send_heartbeat(kiosk, 40)

    send_heartbeat(kiosk, 1)

    assert get_kiosk_status(host, property_path)["isSynced"] is True


def test_last_synced_at_is_when_the_kiosk_caught_up(clock, host, property_path, kiosk):
    send_heartbeat(kiosk, 1)
    sync_time = get_current_time()
    clock.shift(timedelta(seconds=30))

    send_heartbeat(kiosk, 1)

    last_synced_at = get_kiosk_status(host, property_path)["lastSyncedAt"]
    assert datetime.fromisoformat(last_synced_at) == sync_time


@pytest.mark.parametrize(("silent_seconds", "notification_count"), [(30, 0), (300, 1)])
def test_heartbeat_without_a_new_version_notifies_only_after_an_outage(
    clock, kiosk, kiosk_notifier, silent_seconds, notification_count
):
    send_heartbeat(kiosk, 1)
    kiosk_notifier.property_ids.clear()
    clock.shift(timedelta(seconds=silent_seconds))

    send_heartbeat(kiosk, 1)

    assert len(kiosk_notifier.property_ids) == notification_count
