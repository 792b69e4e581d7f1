from fastapi import APIRouter, Request
from fastapi.responses import RedirectResponse


def create_kiosk_redirect_router(kiosk_port: int) -> APIRouter:
    """Send `/tv`, the address that the app shows to hosts, to the kiosk's bundler."""
    router = APIRouter(include_in_schema=False)

    @router.get("/tv")
    def redirect_to_kiosk(request: Request) -> RedirectResponse:
        return RedirectResponse(request.url.replace(port=kiosk_port, path="/"))

    return router
