import hashlib
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response

# An upload never changes under its id. A provider may replace the picture behind a reference.
UPLOAD_CACHE_CONTROL = "private, max-age=31536000, immutable"
PROVIDER_CACHE_CONTROL = "private, max-age=86400"

JPEG_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": Response,
    "responses": {
        HTTPStatus.OK: {
            "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
        }
    },
}


def build_jpeg_response(request: Request, data: bytes, cache_control: str) -> Response:
    etag = f'"{hashlib.sha256(data).hexdigest()}"'
    # `Vary` keeps a shared device from serving a cached picture to another token.
    headers = {"Cache-Control": cache_control, "ETag": etag, "Vary": "Authorization"}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(data, media_type="image/jpeg", headers=headers)
