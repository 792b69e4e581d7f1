"""Pure ASGI middleware, which adds no task or buffer to an open stream."""

from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchlight.error_handlers import build_error_response
from porchlight.errors import ApiError, ErrorCode
from porchlight.limits import MAX_REQUEST_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body before it is read whole.

    Starlette's equivalent answers in plain text, which clients would not take for an API error.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and _get_content_length(scope) > MAX_REQUEST_BODY_BYTES:
            message = f"The request body exceeds {MAX_REQUEST_BODY_BYTES} bytes"
            response = build_error_response(ApiError(ErrorCode.REQUEST_TOO_LARGE, message))
            await response(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_REQUEST_BODY_BYTES:
                # FastAPI turns any other exception into a 400 while it reads the body.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
            return message

        await self._app(scope, receive_within_limit, send)


class DefaultHeadersMiddleware:
    """Keeps responses out of caches unless a route says otherwise: guides hold door codes."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        await self._app(scope, receive, send_with_headers)


def _get_content_length(scope: Scope) -> int:
    # The HTTP server has already refused a value that is not a number.
    return int(Headers(scope=scope).get("Content-Length", 0))
