import pytest


async def get_guide_status(app, kiosk, first_message):
    """Call the app as an HTTP server does whose client has sent `first_message`."""
    responses = []

    async def receive_message():
        return first_message

    async def send_message(message):
        responses.append(message)

    scope = {
        "type": "http",
        "method": "GET",
        "path": "/v1/kiosk/guide",
        "query_string": b"",
        "headers": [(b"authorization", f"Bearer {kiosk.token}".encode())],
    }
    await app(scope, receive_message, send_message)
    return responses[0]["status"]


@pytest.mark.anyio
@pytest.mark.parametrize(
    ("message_type", "expected_status"), [("http.request", 200), ("http.disconnect", 408)]
)
async def test_guide_is_built_only_for_a_connected_kiosk(app, kiosk, message_type, expected_status):
    assert await get_guide_status(app, kiosk, {"type": message_type}) == expected_status
