import random
import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from porchlight.limits import MAX_PHOTO_BYTES
from porchlight.photos import images
from porchlight.photos.images import ImageTooLargeError, InvalidImageError, sanitize_jpeg
from tests.support.content import encode_jpeg

START_OF_FRAME = b"\xff\xc0"


def open_image(data):
    return Image.open(BytesIO(data))


def create_noise(width, height):
    return Image.frombytes("RGB", (width, height), random.Random(1).randbytes(width * height * 3))


def encode_png():
    output = BytesIO()
    Image.new("RGBA", (8, 8)).save(output, "PNG")
    return output.getvalue()


def test_exif_rotation_is_applied_to_the_pixels():
    sideways = Image.new("RGB", (80, 40), "black")
    sideways.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upright = open_image(sanitize_jpeg(encode_jpeg(sideways, exif=exif)).data).convert("1")

    assert upright.size == (40, 80)
    assert (upright.getpixel((20, 10)), upright.getpixel((20, 70))) == (255, 0)


def test_metadata_and_trailing_bytes_are_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private-gps"
    jpeg = encode_jpeg(exif=exif, comment=b"private-comment", xmp=b"private-xmp") + b"private-tail"
    assert jpeg.count(b"private") == 4

    image = sanitize_jpeg(jpeg)

    assert b"private" not in image.data + image.thumbnail


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = sanitize_jpeg(encode_jpeg(icc_profile=profile))

    assert open_image(image.data).info["icc_profile"] == profile


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_other_colour_modes_become_rgb(mode):
    image = sanitize_jpeg(encode_jpeg(Image.new(mode, (16, 16))))

    assert open_image(image.data).mode == "RGB"


@pytest.mark.parametrize(
    ("size", "expected_thumbnail_size"),
    [((1920, 1080), (480, 270)), ((600, 800), (360, 480)), ((90, 60), (90, 60))],
)
def test_image_keeps_its_size_and_gets_a_thumbnail(size, expected_thumbnail_size):
    image = sanitize_jpeg(encode_jpeg(Image.new("RGB", size)))

    assert open_image(image.data).size == size
    assert open_image(image.thumbnail).size == expected_thumbnail_size


def test_file_at_the_byte_limit_is_accepted():
    jpeg = encode_jpeg().ljust(MAX_PHOTO_BYTES, b"\0")

    assert open_image(sanitize_jpeg(jpeg).data).size == (64, 48)


def test_file_over_the_byte_limit_is_refused():
    with pytest.raises(ImageTooLargeError, match="307201 bytes"):
        sanitize_jpeg(encode_jpeg().ljust(MAX_PHOTO_BYTES + 1, b"\0"))


def test_quality_steps_down_if_re_encoding_grows_the_file(monkeypatch):
    # The stored file is RGB, so it has two channels more than this one.
    jpeg = encode_jpeg(create_noise(256, 256).convert("L"), quality=75, optimize=True)
    assert len(sanitize_jpeg(jpeg).data) > len(jpeg)
    monkeypatch.setattr(images, "MAX_PHOTO_BYTES", len(jpeg))

    assert len(sanitize_jpeg(jpeg).data) <= len(jpeg)


def test_side_over_the_pixel_limit_is_refused():
    with pytest.raises(ImageTooLargeError, match="8x1921"):
        sanitize_jpeg(encode_jpeg(Image.new("RGB", (8, 1921))))


def test_huge_declared_size_is_refused_before_decoding():
    jpeg = bytearray(encode_jpeg())
    struct.pack_into(">HH", jpeg, jpeg.index(START_OF_FRAME) + 5, 65_000, 65_000)

    with pytest.raises(ImageTooLargeError, match="65000x65000"):
        sanitize_jpeg(bytes(jpeg))


@pytest.mark.parametrize(
    "data",
    [b"", b"\xff\xd8\xff", b"<svg/>", encode_png(), encode_jpeg(create_noise(64, 64))[:-500]],
    ids=["empty", "signature", "svg", "png", "truncated"],
)
def test_anything_but_a_complete_jpeg_is_refused(data):
    with pytest.raises(InvalidImageError):
        sanitize_jpeg(data)
