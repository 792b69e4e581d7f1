import json

import httpx
import pytest

from porchlight.languages import Language
from porchlight.translations.libretranslate import MAX_BATCH_SIZE, LibreTranslateTranslator
from porchlight.translations.translator import TransientTranslatorError, TranslatorError

pytestmark = pytest.mark.anyio

BASE_URL = "http://translator.test/libre/"


@pytest.fixture
def route(respx_mock):
    return respx_mock.post("http://translator.test/libre/translate")


async def translate_to_german(texts, api_key=None):
    async with httpx.AsyncClient() as client:
        translator = LibreTranslateTranslator(client, BASE_URL, api_key)
        return await translator.translate_texts(texts, Language.EN, Language.DE)


def echo_in_upper_case(request):
    texts = json.loads(request.content)["q"]
    return httpx.Response(200, json={"translatedText": [text.upper() for text in texts]})


async def test_request_has_the_documented_fields(route):
    route.respond(json={"translatedText": ["Hallo", "Danke"]})

    translations = await translate_to_german(["Hello", "Thanks"])

    assert translations == ["Hallo", "Danke"]
    assert json.loads(route.calls.last.request.content) == {
        "q": ["Hello", "Thanks"],
        "source": "en",
        "target": "de",
        "format": "text",
    }


async def test_api_key_is_sent_in_the_body(route):
    route.mock(side_effect=echo_in_upper_case)

    await translate_to_german(["Hello"], api_key="operator-key")

    assert json.loads(route.calls.last.request.content)["api_key"] == "operator-key"


async def test_long_input_is_batched_in_order(route):
    route.mock(side_effect=echo_in_upper_case)
    texts = [f"line {index}" for index in range(MAX_BATCH_SIZE + 1)]

    translations = await translate_to_german(texts)

    assert translations == [text.upper() for text in texts]
    assert route.call_count == 2


@pytest.mark.parametrize(
    ("status_code", "expected_type"),
    [
        (400, TranslatorError),
        (403, TranslatorError),
        (429, TransientTranslatorError),
        (500, TransientTranslatorError),
        (503, TransientTranslatorError),
    ],
)
async def test_error_status_decides_whether_to_retry(route, status_code, expected_type):
    route.respond(status_code)

    with pytest.raises(TranslatorError) as raised:
        await translate_to_german(["Hello"])

    assert raised.type is expected_type


@pytest.mark.parametrize("status_code", [400, 500])
async def test_error_has_the_status_but_not_the_body(route, status_code):
    route.respond(status_code, json={"error": "Cannot translate text: Hello"})

    with pytest.raises(TranslatorError, match=f"^LibreTranslate returned status {status_code}$"):
        await translate_to_german(["Hello"])


async def test_network_error_has_its_type_but_not_its_message(route):
    route.mock(side_effect=httpx.RemoteProtocolError("illegal status line: Hello"))

    with pytest.raises(TranslatorError, match=r"failed: RemoteProtocolError$"):
        await translate_to_german(["Hello"])


@pytest.mark.parametrize("error_type", [httpx.ConnectError, httpx.ReadTimeout])
async def test_network_error_is_transient(route, error_type):
    route.mock(side_effect=error_type)

    with pytest.raises(TransientTranslatorError):
        await translate_to_german(["Hello"])


@pytest.mark.parametrize("body", ["<html>Sign in</html>", '{"translatedText": "Hallo"}', "{}"])
async def test_malformed_response_is_an_error(route, body):
    route.respond(text=body)

    with pytest.raises(TranslatorError, match="translatedText"):
        await translate_to_german(["Hello"])
