from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from tests.support.api import create_property, get_property_path, pair_kiosk, read_json
from tests.support.full_guide import add_item_of_each_kind


@pytest.fixture
def client(app):
    """Without the lifespan, no background job executes statements."""
    return TestClient(app)


def count_statements(context, send_request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(context.database.engine, "before_cursor_execute", record_statement)
    read_json(send_request())
    event.remove(context.database.engine, "before_cursor_execute", record_statement)
    assert statements
    return len(statements)


@pytest.mark.parametrize("read", ["host_guide", "kiosk_guide", "kiosk_delta"])
def test_guide_read_has_a_constant_statement_count(context, host, kiosk, property_path, read):
    send_request = {
        "host_guide": partial(host.get, property_path),
        "kiosk_guide": partial(kiosk.get, "/v1/kiosk/guide"),
        "kiosk_delta": partial(kiosk.post, "/v1/kiosk/guide/delta", json={"knownRevisions": []}),
    }[read]
    add_item_of_each_kind(host, property_path)
    small_guide_count = count_statements(context, send_request)

    for _ in range(9):
        add_item_of_each_kind(host, property_path)

    assert count_statements(context, send_request) == small_guide_count


def test_properties_list_has_a_constant_statement_count(context, host, kiosk):
    short_list_count = count_statements(context, partial(host.get, "/v1/properties"))

    for _ in range(9):
        pair_kiosk(host, get_property_path(create_property(host)))

    assert count_statements(context, partial(host.get, "/v1/properties")) == short_list_count
