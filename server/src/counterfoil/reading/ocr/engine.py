"""Text recognition with RapidOCR and the models in its wheel."""

import math
import os
import unicodedata
from collections.abc import Sequence
from functools import cache
from statistics import fmean
from typing import Any

from PIL.Image import Image

from counterfoil.reading.ocr.layout import Line, TextBox, group_lines

ENGINE_PARAMETERS = {
    "Global.log_level": "error",
    # The per-box orientation classifier turns some short amounts upside down.
    "Global.use_cls": False,
    # Low confidence is how `recognize_lines` detects an inverted image.
    "Global.text_score": 0,
    "Det.limit_type": "max",
    "Det.limit_side_len": 1280,
    # A batch is padded to its widest box, which costs more on a CPU than batching saves.
    "Rec.rec_batch_num": 1,
    "EngineConfig.onnxruntime.intra_op_num_threads": 2,
}
MIN_SIDE_PIXELS = 64
MIN_BOX_CONFIDENCE = 0.5
MIN_UPRIGHT_CONFIDENCE = 0.85


def recognize_lines(image: Image) -> list[Line]:
    """Return the lines of text in `image`, which may lie on its side or upside down."""
    boxes = _recognize_boxes(image)
    if sum(box.height for box in boxes) > sum(box.width for box in boxes):
        image = image.rotate(90, expand=True)
        boxes = _recognize_boxes(image)
    if boxes and _get_mean_confidence(boxes) < MIN_UPRIGHT_CONFIDENCE:
        inverted_boxes = _recognize_boxes(image.rotate(180))
        boxes = max(boxes, inverted_boxes, key=_get_mean_confidence)
    return group_lines([box for box in boxes if box.confidence >= MIN_BOX_CONFIDENCE])


@cache
def _load_engine() -> Any:
    # ONNX Runtime reports usage to Microsoft unless this is set before it initializes.
    os.environ["ORT_DISABLE_TELEMETRY"] = "1"
    # The import loads OpenCV and ONNX Runtime, which only a process that reads a receipt needs.
    from rapidocr import RapidOCR

    return RapidOCR(params=ENGINE_PARAMETERS)


def _recognize_boxes(image: Image) -> list[TextBox]:
    if min(image.size) < MIN_SIDE_PIXELS:
        return []
    output = _load_engine()(image)
    if not output.txts:
        return []
    return [
        _build_box(text, confidence, corners.tolist())
        for text, confidence, corners in zip(output.txts, output.scores, output.boxes, strict=True)
    ]


def _build_box(text: str, confidence: float, corners: Sequence[Sequence[float]]) -> TextBox:
    top_left, top_right, _, bottom_left = corners
    return TextBox(
        text=unicodedata.normalize("NFKC", text).strip(),
        confidence=confidence,
        center_x=fmean(x for x, _ in corners),
        center_y=fmean(y for _, y in corners),
        width=math.dist(top_left, top_right),
        height=math.dist(top_left, bottom_left),
        slope=(top_right[1] - top_left[1]) / max(top_right[0] - top_left[0], 1),
    )


def _get_mean_confidence(boxes: Sequence[TextBox]) -> float:
    return fmean(box.confidence for box in boxes) if boxes else 0
