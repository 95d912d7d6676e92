import random
from decimal import Decimal

import pytest
from PIL import ImageOps

from dev.price_tags import BUNDLED_FONT_PATHS, LAYOUTS, encode_image, generate_tag, simulate_photo


async def scan_image(client, image):
    response = await client.post("/ocr", files={"image": ("tag.jpg", encode_image(image))})
    return response.raise_for_status().json()["candidates"]


@pytest.mark.parametrize("seed", range(2 * len(LAYOUTS)), ids=2 * list(LAYOUTS))
async def test_first_candidate_is_the_price_of_a_generated_tag(client, seed):
    tag = generate_tag(seed, BUNDLED_FONT_PATHS)

    candidates = await scan_image(client, tag.photo)

    assert candidates[:1] == ([float(tag.price)] if tag.price else [])


async def test_superscript_cents_are_read(client, canvas):
    canvas.draw_superscript_price(Decimal("74.97"), 180)

    assert await scan_image(client, canvas.image) == [74.97]


async def test_current_price_is_offered_before_the_former_price(client, canvas):
    canvas.draw_row("WAS $24.99", 64)
    canvas.draw_row("NOW $19.99", 48)

    assert await scan_image(client, canvas.image) == [19.99, 24.99]


async def test_barcode_size_and_percentage_give_no_candidate(client, canvas):
    canvas.draw_row("16.90 FL OZ", 48)
    canvas.draw_row("30% OFF", 64)
    canvas.draw_barcode(random.Random(1), height=80)

    assert await scan_image(client, canvas.image) == []


@pytest.mark.parametrize("degrees", [30, 90, 180, 270])
async def test_rotated_tag_is_read(client, tag_image, degrees):
    photo = simulate_photo(tag_image, random.Random(1)).rotate(degrees, expand=True)

    assert await scan_image(client, photo) == [19.99]


async def test_light_text_on_a_dark_tag_is_read(client, canvas):
    canvas.draw_superscript_price(Decimal("8.49"), 180)

    assert await scan_image(client, ImageOps.invert(canvas.image)) == [8.49]
