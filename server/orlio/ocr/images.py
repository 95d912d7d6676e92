"""Validates and decodes uploaded photos."""

from typing import BinaryIO

import pyvips
from PIL import Image, UnidentifiedImageError

from orlio.errors import ApiError

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_DECODED_SIDE_PIXELS = 1280

# libvips would otherwise keep recent photos in its operation cache.
pyvips.cache_set_max(0)
# A scan takes one core. Each further libvips thread would also hold its own buffers.
pyvips.concurrency_set(1)


def validate_image_header(file: BinaryIO, byte_count: int) -> None:
    """Raise `ApiError` unless `file` has an accepted size, format and pixel count."""
    if byte_count == 0:
        raise ApiError(422, "image_empty", "image: the file is empty.")
    if byte_count > MAX_IMAGE_BYTES:
        raise ApiError(413, "body_too_large", "image: the file exceeds 10 MB.")
    try:
        with Image.open(file, formats=IMAGE_FORMATS) as image:
            is_too_large = image.width * image.height > MAX_PIXEL_COUNT
    except Image.DecompressionBombError:
        is_too_large = True
    except UnidentifiedImageError:
        message = "image: the file has no valid JPEG, PNG or WebP header."
        raise ApiError(415, "image_format_unsupported", message) from None
    except (OSError, ValueError):
        raise _create_corrupt_error() from None
    if is_too_large:
        raise ApiError(422, "image_too_many_pixels", "image: the image exceeds 50 megapixels.")


def decode_image(file: BinaryIO) -> Image.Image:
    """Return a validated `file` as downscaled RGB, with its EXIF orientation applied.

    libvips shrinks while it decodes. Pillow needs over 500 MB for a 50-megapixel WebP.
    """
    file.seek(0)
    try:
        image = pyvips.Image.thumbnail_buffer(
            file.read(), MAX_DECODED_SIDE_PIXELS, size="down", option_string="fail_on=truncated"
        ).colourspace("srgb")
        if image.hasalpha():
            image = image.flatten(background=255)
        return Image.frombytes("RGB", (image.width, image.height), image.write_to_memory())
    except pyvips.Error:
        raise _create_corrupt_error() from None


def _create_corrupt_error() -> ApiError:
    return ApiError(422, "image_corrupt", "image: the file is truncated or corrupt.")
