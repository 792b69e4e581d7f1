import pytest

from tests.translations.translators import RecordingTranslator


@pytest.fixture
def translator():
    return RecordingTranslator()
