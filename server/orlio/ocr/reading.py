"""Reads the characters in a text box."""

import math
import string
import unicodedata

import numpy as np
from PIL import Image

from orlio.ocr.ink import measure_glyph_boxes
from orlio.ocr.networks import (
    LINE_HEIGHT_PIXELS,
    RECOGNIZER_STRIDE_PIXELS,
    FloatArray,
    TextNetworks,
)
from orlio.ocr.text import Box, Glyph, TextLine

# The first symbol is the CTC blank. The recognizer also knows Chinese, which US tags do not use.
ALPHABET = ("", *string.digits, *string.ascii_letters, *" $¢£¥.,/%-:#()&*+'\"@")
SYMBOL_EQUIVALENTS = {"·": ".", "。": ".", "•": "."}
MIN_LINE_WIDTH_PIXELS = 16
MAX_LINE_WIDTH_PIXELS = 640


class LineReader:
    """Decodes the recognizer's output over `ALPHABET`."""

    def __init__(self, networks: TextNetworks) -> None:
        self._networks = networks
        symbols = np.array([_normalize_symbol(symbol) for symbol in networks.symbols])
        self._class_indexes = np.flatnonzero(np.isin(symbols, ALPHABET))
        self._class_to_alphabet = symbols[self._class_indexes, np.newaxis] == ALPHABET

    def read_line(self, line_image: Image.Image, box: Box) -> TextLine:
        """Return the text in `line_image`, which shows `box` at the recognizer's input height."""
        class_probabilities = self._networks.predict_symbols(line_image)[:, self._class_indexes]
        probabilities = np.einsum("fc,ca->fa", class_probabilities, self._class_to_alphabet)
        frames = _decode_frames(probabilities)
        centers = [(frame + 0.5) * RECOGNIZER_STRIDE_PIXELS for frame in frames]
        glyphs = []
        for frame, glyph_box in zip(
            frames, measure_glyph_boxes(line_image, box, centers), strict=True
        ):
            row = probabilities[frame]
            scores = {ALPHABET[index]: float(row[index]) for index in np.argsort(-row)[:4]}
            glyphs.append(Glyph(symbol=next(iter(scores)), probabilities=scores, box=glyph_box))
        return TextLine(box, tuple(glyphs))


def measure_line_width(box: Box) -> int:
    """Return the width in pixels of the image that `crop_line` returns for `box`."""
    width = round(LINE_HEIGHT_PIXELS * box.width / box.height)
    return min(max(width, MIN_LINE_WIDTH_PIXELS), MAX_LINE_WIDTH_PIXELS)


def crop_line(image: Image.Image, box: Box) -> Image.Image:
    """Return the content of `box`, scaled to the recognizer's input height."""
    return crop_box(image, box, (measure_line_width(box), LINE_HEIGHT_PIXELS))


def crop_box(image: Image.Image, box: Box, size: tuple[int, int]) -> Image.Image:
    """Return the content of `box`, rotated to horizontal and scaled to `size`."""
    cosine, sine = math.cos(box.angle), math.sin(box.angle)
    corner = box.select_region(-box.width / 2, -box.height / 2, -box.width / 2, -box.height / 2)
    # `transform` does not antialias, so it crops at the source scale and `resize` scales.
    crop = image.transform(
        (math.ceil(box.width), math.ceil(box.height)),
        Image.Transform.AFFINE,
        (cosine, -sine, corner.center_x, sine, cosine, corner.center_y),
        Image.Resampling.BILINEAR,
        fillcolor="gray",
    )
    return crop.resize(size, Image.Resampling.BICUBIC)


def _normalize_symbol(symbol: str) -> str:
    return SYMBOL_EQUIVALENTS.get(symbol, unicodedata.normalize("NFKC", symbol))


def _decode_frames(probabilities: FloatArray) -> list[int]:
    """Return the index of the most confident frame of each character (greedy CTC decoding)."""
    best_indexes = probabilities.argmax(axis=1)
    runs = np.split(np.arange(len(best_indexes)), np.flatnonzero(np.diff(best_indexes)) + 1)
    return [
        int(run[probabilities[run].max(axis=1).argmax()])
        for run in runs
        if ALPHABET[best_indexes[run[0]]]
    ]
