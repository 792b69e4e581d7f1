from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio.to_thread import run_sync
from fastapi import APIRouter, Header, Path, Query, Request, Response

from porchlight.dependencies import (
    PLACE_SEARCH_RATE_LIMIT,
    PROPERTY_PATH,
    Context,
    CurrentHostUid,
    CurrentKiosk,
    Editor,
    OwnedProperty,
)
from porchlight.guides.schemas import HostGuide
from porchlight.photos.responses import (
    JPEG_ROUTE_OPTIONS,
    PROVIDER_CACHE_CONTROL,
    build_jpeg_response,
)
from porchlight.places import lookup, service
from porchlight.places.geometry import Coordinates
from porchlight.places.schemas import (
    CitySuggestion,
    PhotoRef,
    PlaceCreate,
    PlaceDetails,
    PlacePhotoSize,
    PlaceReference,
    PlaceSuggestion,
    PlaceUpdate,
    SearchQuery,
)
from porchlight.schemas import OrderUpdate

router = APIRouter(tags=["places"])

PLACES_PATH = f"{PROPERTY_PATH}/places"
PLACE_PATH = f"{PLACES_PATH}/{{placeId}}"

PlaceId = Annotated[UUID, Path(alias="placeId")]
PhotoRefQuery = Annotated[PhotoRef, Query(alias="photoRef")]


@router.get("/v1/cities", dependencies=[PLACE_SEARCH_RATE_LIMIT])
async def search_cities(
    query: Annotated[SearchQuery, Query()],
    _host_uid: CurrentHostUid,
    context: Context,
    accept_language: Annotated[str | None, Header(include_in_schema=False)] = None,
) -> list[CitySuggestion]:
    return await lookup.search_cities(context.place_provider, query, accept_language)


@router.get(f"{PROPERTY_PATH}/place-suggestions", dependencies=[PLACE_SEARCH_RATE_LIMIT])
async def search_places(
    query: Annotated[SearchQuery, Query()], property: OwnedProperty, context: Context
) -> list[PlaceSuggestion]:
    """Places within 20 km of the property come first."""
    center = Coordinates(property.lat, property.lng)
    return await lookup.search_places(context.place_provider, query, center)


@router.get(f"{PROPERTY_PATH}/place-details", dependencies=[PLACE_SEARCH_RATE_LIMIT])
async def get_place_details(
    reference: Annotated[PlaceReference, Query()], _property: OwnedProperty, context: Context
) -> PlaceDetails:
    return await lookup.fetch_place_details(context.place_provider, reference)


@router.get(f"{PROPERTY_PATH}/place-photos", **JPEG_ROUTE_OPTIONS)
async def get_place_photo(
    photo_ref: PhotoRefQuery,
    _property: OwnedProperty,
    context: Context,
    request: Request,
    size: PlacePhotoSize = PlacePhotoSize.FULL,
) -> Response:
    data = await lookup.fetch_place_photo(context.place_provider, photo_ref, size)
    return build_jpeg_response(request, data, PROVIDER_CACHE_CONTROL)


@router.get("/v1/kiosk/place-photos", **JPEG_ROUTE_OPTIONS)
async def get_kiosk_place_photo(
    photo_ref: PhotoRefQuery,
    kiosk: CurrentKiosk,
    context: Context,
    request: Request,
    size: PlacePhotoSize = PlacePhotoSize.FULL,
) -> Response:
    await run_sync(service.require_photo_ref, context.database, kiosk.property_id, photo_ref)
    data = await lookup.fetch_place_photo(context.place_provider, photo_ref, size)
    return build_jpeg_response(request, data, PROVIDER_CACHE_CONTROL)


@router.post(PLACES_PATH, status_code=HTTPStatus.CREATED)
def create_place(body: PlaceCreate, editor: Editor) -> HostGuide:
    return editor.limit_to_item(body.id).save_change(service.create_place, body)


@router.put(f"{PLACES_PATH}/order")
def reorder_places(body: OrderUpdate, editor: Editor) -> HostGuide:
    return editor.save_change(service.reorder_places, body)


@router.patch(PLACE_PATH)
def update_place(place_id: PlaceId, body: PlaceUpdate, editor: Editor) -> HostGuide:
    return editor.limit_to_item(place_id).save_change(service.update_place, place_id, body)


@router.delete(PLACE_PATH)
def delete_place(place_id: PlaceId, editor: Editor) -> HostGuide:
    return editor.limit_to_item(place_id).save_change(service.delete_place, place_id)


@router.post(f"{PLACE_PATH}/refresh", dependencies=[PLACE_SEARCH_RATE_LIMIT])
async def refresh_place(place_id: PlaceId, editor: Editor) -> HostGuide:
    """Fetch the details again. The note, category, order, photo and the host's edits stay."""
    if await run_sync(editor.is_replay):
        return await run_sync(editor.load_guide)
    reference = await run_sync(
        service.load_place_reference, editor.context.database, editor.property.id, place_id
    )
    details = await lookup.fetch_place_details(editor.context.place_provider, reference)
    return await run_sync(editor.save_change, service.apply_place_details, place_id, details)
