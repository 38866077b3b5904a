"""Grouping of recognized text boxes into printed lines, on skewed or curved paper too."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean, median

# The slope of a short box is mostly noise.
MIN_ASPECT_RATIO_FOR_SLOPE = 4
# The constants below are multiples of the text height.
SLOPE_NEIGHBORHOOD = 6
MAX_VERTICAL_OFFSET = 0.6
MAX_HORIZONTAL_OVERLAP = 1


@dataclass(frozen=True)
class TextBox:
    text: str
    confidence: float
    center_x: float
    center_y: float
    width: float
    height: float
    slope: float


@dataclass(frozen=True)
class Line:
    text: str
    height: float = 1
    # Of the rightmost box with a digit, which holds the amount, or else of the rightmost box.
    confidence: float = 1


def group_lines(boxes: Sequence[TextBox]) -> list[Line]:
    """Return the lines from top to bottom, each with its boxes joined from left to right."""
    if not boxes:
        return []
    page_center_x = fmean(box.center_x for box in boxes)
    deskewed_y = {
        box: box.center_y - _estimate_slope(box, boxes) * (box.center_x - page_center_x)
        for box in boxes
    }

    def measure_offset(upper: list[TextBox], lower: list[TextBox]) -> float:
        if any(_has_horizontal_overlap(first, second) for first in upper for second in lower):
            return math.inf
        offset = fmean(deskewed_y[box] for box in lower) - fmean(deskewed_y[box] for box in upper)
        return offset / median(box.height for box in upper + lower)

    # Merging the closest pair first gives an amount between two labels to the nearer one.
    groups = [[box] for box in sorted(boxes, key=lambda box: deskewed_y[box])]
    while len(groups) > 1:
        offset, index = min(
            (measure_offset(groups[index], groups[index + 1]), index)
            for index in range(len(groups) - 1)
        )
        if offset > MAX_VERTICAL_OFFSET:
            break
        groups[index].extend(groups.pop(index + 1))
    return [_join_boxes(group) for group in groups]


def _estimate_slope(target: TextBox, boxes: Sequence[TextBox]) -> float:
    """Return the mean slope of the long boxes, weighted by width and by nearness to `target`."""
    long_boxes = [box for box in boxes if box.width >= MIN_ASPECT_RATIO_FOR_SLOPE * box.height]
    if not long_boxes:
        return 0
    weights = [
        box.width**2
        / (1 + ((box.center_y - target.center_y) / (SLOPE_NEIGHBORHOOD * target.height)) ** 2)
        for box in long_boxes
    ]
    return fmean([box.slope for box in long_boxes], weights)


def _has_horizontal_overlap(first: TextBox, second: TextBox) -> bool:
    overlap = (first.width + second.width) / 2 - abs(first.center_x - second.center_x)
    return overlap > MAX_HORIZONTAL_OVERLAP * min(first.height, second.height)


def _join_boxes(boxes: list[TextBox]) -> Line:
    ordered_boxes = sorted(boxes, key=lambda box: box.center_x)
    numeric_boxes = [box for box in ordered_boxes if any(map(str.isdigit, box.text))]
    return Line(
        text=" ".join(box.text for box in ordered_boxes),
        height=max(box.height for box in boxes),
        confidence=(numeric_boxes or ordered_boxes)[-1].confidence,
    )
