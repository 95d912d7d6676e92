import struct
import tempfile
import zlib
from unittest.mock import Mock

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageOps

from dev.price_tags import encode_image


async def post_file(client, content):
    return await client.post("/ocr", files={"image": ("tag.jpg", content, "image/jpeg")})


def create_png_header(width, height):
    """Return a PNG that declares this size and holds no pixels."""
    chunks = [b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0), b"IDAT"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk))
        for chunk in chunks
    )


@pytest.mark.parametrize(
    ("image_format", "mode", "options"),
    [
        ("JPEG", "RGB", {}),
        ("JPEG", "RGB", {"progressive": True}),
        ("JPEG", "L", {}),
        ("JPEG", "CMYK", {}),
        ("PNG", "RGBA", {}),
        ("PNG", "LA", {}),
        ("PNG", "P", {}),
        ("PNG", "1", {}),
        ("WEBP", "RGB", {}),
        ("WEBP", "RGBA", {"lossless": True}),
    ],
)
async def test_every_format_and_color_mode_is_read(client, tag_image, image_format, mode, options):
    content = encode_image(tag_image.convert(mode), image_format, **options)

    response = await post_file(client, content)

    assert response.json() == {"candidates": [19.99]}


async def test_sixteen_bit_png_is_read(client, tag_image):
    samples = np.asarray(tag_image.convert("L"), dtype=np.uint16) * 200 + 5_000

    response = await post_file(client, encode_image(Image.fromarray(samples), "PNG"))

    assert response.json() == {"candidates": [19.99]}


async def test_black_text_on_a_transparent_background_is_read(client, tag_image):
    image = Image.new("RGBA", tag_image.size, "black")
    image.putalpha(ImageOps.invert(tag_image.convert("L")))

    response = await post_file(client, encode_image(image, "PNG"))

    assert response.json() == {"candidates": [19.99]}


async def test_exif_orientation_is_applied(client, tag_image):
    # A mirrored image is unreadable in every rotation, so only the EXIF tag can restore it.
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 2

    response = await post_file(client, encode_image(ImageOps.mirror(tag_image), exif=exif))

    assert response.json() == {"candidates": [19.99]}


async def test_twelve_megapixel_photo_is_read(client, tag_image):
    response = await post_file(client, encode_image(tag_image.resize((4_480, 2_688))))

    assert response.json() == {"candidates": [19.99]}


async def test_largest_upload_is_not_written_to_disk(client, tag_image, monkeypatch):
    create_temporary_file = Mock(wraps=tempfile.TemporaryFile)
    monkeypatch.setattr(tempfile, "TemporaryFile", create_temporary_file)

    response = await post_file(client, encode_image(tag_image).ljust(10 * 1024 * 1024, b"\0"))

    assert (response.status_code, create_temporary_file.call_count) == (200, 0)


@pytest.mark.parametrize("size", [(640, 480), (1, 1), (1, 20_000), (20_000, 1)])
async def test_blank_image_has_no_candidates(client, size):
    response = await post_file(client, encode_image(Image.new("RGB", size, "white"), "PNG"))

    assert response.json() == {"candidates": []}


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(b"", 422, "image_empty", id="empty"),
        pytest.param(b"$19.99", 415, "image_format_unsupported", id="text"),
        pytest.param(b"<svg width='9' height='9'/>", 415, "image_format_unsupported", id="svg"),
        pytest.param(
            encode_image(Image.new("RGB", (9, 9)), "GIF"), 415, "image_format_unsupported", id="gif"
        ),
        pytest.param(bytes(10 * 1024 * 1024 + 1), 413, "body_too_large", id="one byte over 10 MB"),
        pytest.param(bytes(11 * 1024 * 1024), 413, "body_too_large", id="11 MB"),
        pytest.param(create_png_header(10_000, 5_001), 422, "image_too_many_pixels", id="50.01 MP"),
        pytest.param(create_png_header(60_000, 60_000), 422, "image_too_many_pixels", id="3600 MP"),
    ],
)
async def test_invalid_file_is_refused_with_its_cause(
    client, content, expected_status, expected_code
):
    response = await post_file(client, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_truncated_file_is_refused(client, tag_image, image_format):
    content = encode_image(tag_image, image_format)

    response = await post_file(client, content[: len(content) * 3 // 4])

    assert (response.status_code, response.json()["code"]) == (422, "image_corrupt")


async def test_oversized_upload_without_content_length_is_refused(client):
    async def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="image"; filename="tag.jpg"\r\n\r\n'
        for _ in range(11):
            yield bytes(1024 * 1024)

    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await client.post("/ocr", content=generate_body(), headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_request_without_an_image_field_names_the_field(client):
    response = await client.post("/ocr", files={"photo": ("tag.jpg", b"data")})

    assert response.status_code == 422
    assert "image" in response.json()["message"]
