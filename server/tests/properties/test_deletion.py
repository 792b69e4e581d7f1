import pytest

from tests.support.api import PASSWORD, get_property_path, pair_kiosk, read_error, read_json
from tests.support.databases import count_rows_by_table
from tests.support.full_guide import create_full_guide
from tests.support.password_reset import request_reset

# Its keys are keyed hashes that belong to no account, and the purge job deletes them.
ANONYMOUS_TABLE = "rate_limit_counters"


def list_tables_with_rows(context):
    row_counts = count_rows_by_table(context.database)
    return {table for table, row_count in row_counts.items() if row_count} - {ANONYMOUS_TABLE}


@pytest.fixture
def full_property_path(client, host):
    path = get_property_path(create_full_guide(host))
    pair_kiosk(host, path)
    request_reset(client, host.email)
    return path


def test_full_property_has_rows_in_every_table(context, full_property_path):
    assert all(count_rows_by_table(context.database).values())


def test_delete_property_leaves_only_the_account(context, host, full_property_path):
    assert host.delete(full_property_path).status_code == 204

    assert list_tables_with_rows(context) == {"hosts", "reset_codes"}


def test_delete_account_leaves_no_rows(context, host, full_property_path):
    host.post("/v1/account/delete", json={"password": PASSWORD})

    assert list_tables_with_rows(context) == set()


def test_delete_property_keeps_the_hosts_other_properties(host, property_path):
    other_guide = create_full_guide(host)

    host.delete(property_path)

    assert read_json(host.get(get_property_path(other_guide))) == other_guide


def test_delete_property_revokes_its_kiosk(host, property_path, kiosk):
    host.delete(property_path)

    assert read_error(kiosk.get("/v1/kiosk/guide")) == (401, "invalid_token")
