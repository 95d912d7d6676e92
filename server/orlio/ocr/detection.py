"""Finds the boxes of an image's text lines."""

import math
from dataclasses import replace

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from orlio.ocr.networks import DETECTOR_STRIDE_PIXELS, TextNetworks
from orlio.ocr.text import Box

MIN_PIXEL_PROBABILITY = 0.3
MIN_REGION_PROBABILITY = 0.5
MIN_REGION_PIXEL_COUNT = 12
# The detector marks a shrunken core of each line. This is PP-OCR's ratio for expanding it.
UNCLIP_RATIO = 1.6
# The principal axis of a shorter region does not reliably follow its baseline.
MIN_ELONGATION = 4.0
# The margin around the detected text, as a fraction of the longer side of the image.
ZOOM_MARGIN_SHARE = 0.15

Points = NDArray[np.float64]


def detect_boxes(networks: TextNetworks, image: Image.Image, side_pixels: float) -> list[Box]:
    """Return the text boxes found with `image` scaled to the area of a `side_pixels` square."""
    regions = _find_regions(networks, image, side_pixels)
    axis_boxes = [_fit_box(points, _find_principal_angle(points)) for points in regions]
    text_angle = _estimate_text_angle(axis_boxes)
    boxes = []
    for points, axis_box in zip(regions, axis_boxes, strict=True):
        is_elongated = axis_box.width >= MIN_ELONGATION * axis_box.height
        boxes.append(_expand_box(axis_box if is_elongated else _fit_box(points, text_angle)))
    return boxes


def find_text_bounds(boxes: list[Box], image_size: tuple[int, int]) -> tuple[int, int, int, int]:
    """Return the left, top, right and bottom of the area around `boxes`, with a wide margin."""
    width, height = image_size
    if not boxes:
        return 0, 0, width, height
    centers = np.array([(box.center_x, box.center_y) for box in boxes])
    radii = np.array([[box.width / 2] for box in boxes]) + ZOOM_MARGIN_SHARE * max(image_size)
    left, top = np.maximum((centers - radii).min(axis=0), 0)
    right, bottom = np.minimum((centers + radii).max(axis=0), image_size)
    return int(left), int(top), math.ceil(right), math.ceil(bottom)


def _estimate_text_angle(boxes: list[Box]) -> float:
    """Return the dominant direction of `boxes`, from -pi/2 to pi/2. Long boxes count most."""
    if not boxes:
        return 0.0
    angles = np.array([box.angle for box in boxes])
    weights = np.array([max(box.width - box.height, 0) * box.height**0.5 for box in boxes])
    # An even power treats opposite directions alike, and ignores boxes over 30 degrees apart.
    agreement = np.cos(angles[:, np.newaxis] - angles) ** 16
    return float(angles[np.argmax(agreement @ weights)])


def _find_regions(networks: TextNetworks, image: Image.Image, side_pixels: float) -> list[Points]:
    """Return each text region as the (x, y) image coordinates of its pixels."""
    scale = side_pixels / math.sqrt(image.width * image.height)
    map_size = (_round_to_stride(image.width * scale), _round_to_stride(image.height * scale))
    text_map = networks.predict_text_map(image.resize(map_size, Image.Resampling.BILINEAR))
    labels, _ = ndimage.label(text_map > MIN_PIXEL_PROBABILITY)
    pixel_size = np.array(image.size) / map_size
    return [
        (np.column_stack([columns, rows]) + 0.5) * pixel_size
        for rows, columns in ndimage.value_indices(labels, ignore_value=0).values()
        if len(rows) >= MIN_REGION_PIXEL_COUNT
        and text_map[rows, columns].mean() >= MIN_REGION_PROBABILITY
    ]


def _round_to_stride(length: float) -> int:
    return max(round(length / DETECTOR_STRIDE_PIXELS), 1) * DETECTOR_STRIDE_PIXELS


def _find_principal_angle(points: Points) -> float:
    covariance = np.cov(points, rowvar=False)
    return math.atan2(2 * covariance[0, 1], covariance[0, 0] - covariance[1, 1]) / 2


def _fit_box(points: Points, angle: float) -> Box:
    along = points @ (math.cos(angle), math.sin(angle))
    down = points @ (-math.sin(angle), math.cos(angle))
    origin = Box(center_x=0, center_y=0, width=0, height=0, angle=angle)
    return origin.select_region(
        along.min() - 0.5, down.min() - 0.5, along.max() + 0.5, down.max() + 0.5
    )


def _expand_box(box: Box) -> Box:
    margin = UNCLIP_RATIO * box.width * box.height / (2 * (box.width + box.height))
    return replace(box, width=box.width + 2 * margin, height=box.height + 2 * margin)
