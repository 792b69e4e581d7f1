"""Verifies and re-encodes JPEG images. Nothing here touches the database."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile

from porchlight.limits import MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS

THUMBNAIL_SIDE_PIXELS = 480
THUMBNAIL_QUALITY = 75
FALLBACK_QUALITIES = (80, 65, 50, 35, 20)

_TRANSPOSE_BY_EXIF_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidImageError(ValueError):
    """The bytes are not a complete JPEG."""


class ImageTooLargeError(ValueError):
    """The image exceeds the byte limit or the pixel limit."""


@dataclass(frozen=True)
class SanitizedImage:
    data: bytes
    thumbnail: bytes


def sanitize_jpeg(data: bytes) -> SanitizedImage:
    """Re-encode an upload upright, from its pixels and colour profile alone.

    This drops EXIF (with its GPS position), XMP, comments and any bytes after the image.
    """
    if len(data) > MAX_PHOTO_BYTES:
        raise ImageTooLargeError(f"The JPEG has {len(data)} bytes; the limit is {MAX_PHOTO_BYTES}")
    jpeg = _read_header(data)
    # Checked before decoding, because a small file can declare billions of pixels.
    if max(jpeg.size) > MAX_PHOTO_SIDE_PIXELS:
        raise ImageTooLargeError(
            f"The JPEG is {jpeg.width}x{jpeg.height} px; "
            f"the limit for the longest side is {MAX_PHOTO_SIDE_PIXELS}"
        )
    image = _decode_upright(jpeg)
    return SanitizedImage(_encode_within_limit(image, jpeg), _encode_thumbnail(image))


def create_thumbnail(data: bytes) -> bytes:
    jpeg = _read_header(data)
    jpeg.draft(None, (THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return _encode_thumbnail(_decode_upright(jpeg))


def _read_header(data: bytes) -> JpegImageFile:
    try:
        return JpegImageFile(BytesIO(data))
    except (SyntaxError, OSError, ValueError) as error:
        raise InvalidImageError(f"The data is not a JPEG: {error}") from error


def _decode_upright(jpeg: JpegImageFile) -> Image.Image:
    try:
        image = jpeg.convert("RGB")
        orientation = jpeg.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, OSError, ValueError) as error:
        raise InvalidImageError(f"The JPEG cannot be decoded: {error}") from error
    # A grey or CMYK profile does not describe the converted pixels.
    image.info = {"icc_profile": jpeg.info.get("icc_profile") if jpeg.mode == "RGB" else None}
    transpose = _TRANSPOSE_BY_EXIF_ORIENTATION.get(orientation)
    return image if transpose is None else image.transpose(transpose)


def _encode_within_limit(image: Image.Image, original: JpegImageFile) -> bytes:
    """Try the original's quantization tables first, which adds almost no generation loss."""
    attempts: list[dict[str, object]] = [{"qtables": list(original.quantization.values())}]
    attempts += [{"quality": quality} for quality in FALLBACK_QUALITIES]
    for options in attempts:
        data = _encode_jpeg(image, **options)
        if len(data) <= MAX_PHOTO_BYTES:
            return data
    raise ImageTooLargeError(f"The JPEG exceeds {MAX_PHOTO_BYTES} bytes after re-encoding")


def _encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return _encode_jpeg(thumbnail, quality=THUMBNAIL_QUALITY)


def _encode_jpeg(image: Image.Image, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", optimize=True, icc_profile=image.info["icc_profile"], **options)
    return output.getvalue()
