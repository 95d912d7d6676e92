"""Separates printed ink from paper, to measure glyphs."""

import math
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from orlio.ocr.text import Box

Mask = NDArray[np.bool_]


def find_ink(crop: Image.Image, core: tuple[slice, slice] = np.s_[:, :]) -> Mask:
    """Return which pixels of `crop` are ink. `core` is a text box, which is mostly paper."""
    pixels = np.asarray(crop.convert("L"))
    core_pixels = pixels[core]
    border = np.concatenate(
        [core_pixels[0], core_pixels[-1], core_pixels[:, 0], core_pixels[:, -1]]
    )
    threshold = np.percentile(core_pixels, [4, 96]).mean()
    is_dark: Mask = pixels < threshold
    # Bold digits can cover half of their box, so light ink needs clear evidence.
    is_paper_dark = (border < threshold).mean() > 0.6 and is_dark[core].mean() > 0.55
    return ~is_dark if is_paper_dark else is_dark


def measure_glyph_boxes(line_image: Image.Image, box: Box, centers: list[float]) -> list[Box]:
    """Return the bounds of the glyph at each column in `centers`; `line_image` shows `box`."""
    if not centers:
        return []
    ink = find_ink(line_image)
    half_pitch = line_image.height / 4
    midpoints = [(left + right) / 2 for left, right in pairwise(centers)]
    edges = [
        max(centers[0] - half_pitch, 0),
        *midpoints,
        min(centers[-1] + half_pitch, line_image.width),
    ]
    x_scale, y_scale = box.width / line_image.width, box.height / line_image.height
    glyph_boxes = []
    for left, right in pairwise(edges):
        inset = (right - left) * 0.15
        ink_rows = ink[:, int(left + inset) : math.ceil(right - inset)].sum(axis=1) > 0
        # The longest run excludes parts of the lines above and below.
        top, bottom = _find_longest_run(ink_rows)
        glyph_boxes.append(
            box.select_region(
                left * x_scale - box.width / 2,
                top * y_scale - box.height / 2,
                right * x_scale - box.width / 2,
                bottom * y_scale - box.height / 2,
            )
        )
    return glyph_boxes


def _find_longest_run(flags: Mask) -> tuple[int, int]:
    """Return the start and end of the longest run of true values, or of `flags` if it has none."""
    runs = np.flatnonzero(np.diff(flags, prepend=False, append=False)).reshape(-1, 2)
    start, end = max(runs.tolist(), key=lambda run: run[1] - run[0], default=(0, len(flags)))
    return start, end
