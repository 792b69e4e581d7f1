from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from porchlight.purge import purge_expired_rows
from tests.support.api import create_pair_code
from tests.support.databases import count_rows_by_table
from tests.support.password_reset import request_reset
from tests.support.waiting import wait_until

pytestmark = pytest.mark.usefixtures("clock")

ONE_SECOND = timedelta(seconds=1)


@pytest.mark.parametrize(
    ("table", "lifetime"),
    [
        ("reset_codes", timedelta(minutes=15)),
        ("rate_limit_counters", timedelta(hours=1)),
        ("pair_codes", timedelta(hours=24, minutes=10)),
    ],
)
def test_rows_are_purged_at_the_end_of_their_lifetime(
    clock, context, client, host, table, lifetime
):
    request_reset(client, host.email)
    create_pair_code(client)

    clock.shift(lifetime - ONE_SECOND)
    purge_expired_rows(context.database)
    assert count_rows_by_table(context.database)[table] > 0

    clock.shift(ONE_SECOND)
    purge_expired_rows(context.database)
    assert count_rows_by_table(context.database)[table] == 0


def test_kiosk_stays_paired_after_its_code_is_purged(clock, context, kiosk):
    clock.shift(timedelta(days=2))

    purge_expired_rows(context.database)

    assert kiosk.get("/v1/kiosk/guide").status_code == 200


def test_purge_is_scheduled_when_the_server_starts(clock, app, context):
    create_pair_code(TestClient(app))
    clock.shift(timedelta(days=2))

    with TestClient(app):
        assert wait_until(lambda: count_rows_by_table(context.database)["pair_codes"] == 0)
