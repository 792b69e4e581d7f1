"""The routes of the API and its OpenAPI document."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from porchlight import health
from porchlight.accounts.router import router as accounts_router
from porchlight.changes.router import STREAM_PATHS
from porchlight.changes.router import router as changes_router
from porchlight.copying.router import router as copying_router
from porchlight.errors import ErrorResponse
from porchlight.guides.router import router as guides_router
from porchlight.kiosks.router import router as kiosks_router
from porchlight.limits import get_published_limits
from porchlight.occasions.router import router as occasions_router
from porchlight.photos.router import router as photos_router
from porchlight.places.router import router as places_router
from porchlight.properties.router import router as properties_router
from porchlight.sections.router import router as sections_router
from porchlight.translations.router import router as translations_router

# Routers are tried in this order, so those with the most traffic come first.
ROUTERS = (
    kiosks_router,
    guides_router,
    changes_router,
    sections_router,
    properties_router,
    accounts_router,
    translations_router,
    places_router,
    photos_router,
    occasions_router,
    copying_router,
    health.router,
)


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Porchlight API",
        version="1.0.0",
        # openapi.json is a file in the repository; the server does not publish it.
        openapi_url=None,
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # Its records would hold query strings, rejected input and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        lifespan=lifespan,
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # FastAPI lists every response model under JSON, also the events of a stream.
    for path in STREAM_PATHS:
        content = document["paths"][path]["get"]["responses"]["200"]["content"]
        content["text/event-stream"] = content.pop("application/json")
    return {**document, "x-limits": get_published_limits()}
