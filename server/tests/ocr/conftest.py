import pytest

from dev.price_tags import FONT_DIRECTORY, STICKER_SIZE, TagCanvas


@pytest.fixture
def canvas():
    """A sticker with a product name and room for the test's own rows."""
    canvas = TagCanvas(STICKER_SIZE, FONT_DIRECTORY / "BricolageGrotesque-SemiBold.ttf")
    canvas.draw_row("Castle Travel Mug", 32)
    return canvas


@pytest.fixture
def tag_image(canvas):
    canvas.draw_row("$19.99", 96)
    return canvas.image
