"""Serves the kiosk's web export."""

import re

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # react-native-web inserts its style sheets at run time.
        "style-src 'self' 'unsafe-inline'",
        # Pictures need the Authorization header, so the kiosk fetches them and shows blobs.
        "img-src 'self' blob: data:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
)
# Expo puts an MD5 hash of the content in the name of each bundle and asset.
HASHED_FILE_NAME = re.compile(r"[.-][0-9a-f]{32}(@\dx)?\.\w+$")


class KioskFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        is_immutable = HASHED_FILE_NAME.search(path) is not None
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_immutable else "no-cache"
        )
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response.headers["Referrer-Policy"] = "no-referrer"
        return response
