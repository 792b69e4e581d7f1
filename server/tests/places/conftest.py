import pytest

from tests.places.providers import StubPlaceProvider


@pytest.fixture
def place_provider():
    return StubPlaceProvider()
