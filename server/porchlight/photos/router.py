from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, Request, Response

from porchlight.clock import get_current_time
from porchlight.dependencies import PROPERTY_PATH, Context, CurrentKiosk, Editor, OwnedProperty
from porchlight.guides.schemas import HostGuide
from porchlight.guides.service import build_guest_photo_criterion
from porchlight.photos import service
from porchlight.photos.models import PhotoImageModel
from porchlight.photos.responses import (
    JPEG_ROUTE_OPTIONS,
    UPLOAD_CACHE_CONTROL,
    build_jpeg_response,
)
from porchlight.photos.schemas import PhotoCreate, PhotoUpdate

router = APIRouter(tags=["photos"])

PHOTO_PATH = f"{PROPERTY_PATH}/photos/{{photoId}}"
KIOSK_PHOTO_PATH = "/v1/kiosk/photos/{photoId}"

PhotoId = Annotated[UUID, Path(alias="photoId")]


@router.post(f"{PROPERTY_PATH}/photos", status_code=HTTPStatus.CREATED)
def create_photo(
    form: Annotated[PhotoCreate, Form(media_type="multipart/form-data")], editor: Editor
) -> HostGuide:
    return editor.limit_to_item(form.id).save_change(
        service.create_photo, form, service.decode_upload(form.data)
    )


@router.patch(PHOTO_PATH)
def update_photo(photo_id: PhotoId, body: PhotoUpdate, editor: Editor) -> HostGuide:
    """Giving a photo the role `welcome` moves the previous welcome photo to the slideshow."""
    return editor.limit_to_item(photo_id).save_change(service.update_photo, photo_id, body)


@router.delete(PHOTO_PATH)
def delete_photo(photo_id: PhotoId, editor: Editor) -> HostGuide:
    return editor.limit_to_item(photo_id).save_change(service.delete_photo, photo_id)


@router.get(f"{PHOTO_PATH}/image", **JPEG_ROUTE_OPTIONS)
def get_photo_image(
    photo_id: PhotoId, property: OwnedProperty, context: Context, request: Request
) -> Response:
    data = service.load_image(context.database, PhotoImageModel.data, property.id, photo_id)
    return build_jpeg_response(request, data, UPLOAD_CACHE_CONTROL)


@router.get(f"{PHOTO_PATH}/thumbnail", **JPEG_ROUTE_OPTIONS)
def get_photo_thumbnail(
    photo_id: PhotoId, property: OwnedProperty, context: Context, request: Request
) -> Response:
    data = service.load_image(context.database, PhotoImageModel.thumbnail, property.id, photo_id)
    return build_jpeg_response(request, data, UPLOAD_CACHE_CONTROL)


@router.get(f"{KIOSK_PHOTO_PATH}/image", **JPEG_ROUTE_OPTIONS)
def get_kiosk_photo_image(
    photo_id: PhotoId, kiosk: CurrentKiosk, context: Context, request: Request
) -> Response:
    is_shown = build_guest_photo_criterion(kiosk.property_id, get_current_time())
    data = service.load_image(
        context.database, PhotoImageModel.data, kiosk.property_id, photo_id, is_shown
    )
    return build_jpeg_response(request, data, UPLOAD_CACHE_CONTROL)


@router.get(f"{KIOSK_PHOTO_PATH}/thumbnail", **JPEG_ROUTE_OPTIONS)
def get_kiosk_photo_thumbnail(
    photo_id: PhotoId, kiosk: CurrentKiosk, context: Context, request: Request
) -> Response:
    is_shown = build_guest_photo_criterion(kiosk.property_id, get_current_time())
    data = service.load_image(
        context.database, PhotoImageModel.thumbnail, kiosk.property_id, photo_id, is_shown
    )
    return build_jpeg_response(request, data, UPLOAD_CACHE_CONTROL)
