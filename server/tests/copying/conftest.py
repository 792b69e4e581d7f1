import pytest

from tests.support.api import create_property


@pytest.fixture
def origin_id(host):
    return create_property(host, name="Blue House")["property"]["id"]


@pytest.fixture
def origin_path(origin_id):
    return f"/v1/properties/{origin_id}"


@pytest.fixture
def post_copy(host, property_path, origin_id):
    def send_request(sections=(), places=(), **fields):
        request = {
            "sourcePropertyId": origin_id,
            "sectionIds": [section["id"] for section in sections],
            "placeIds": [place["id"] for place in places],
        }
        return host.post(f"{property_path}/copy", json=request | fields)

    return send_request
