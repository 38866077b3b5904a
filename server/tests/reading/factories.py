"""Inputs and provider responses."""

import json
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

M4A_HEADER = b"\x00\x00\x00\x18ftypM4A \x00\x00\x00\x00M4A isom"
FIELDS = {"amount": "-12.50", "currency": "GBP", "payee": "Corner Shop", "date": "2026-03-04"}


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_jpeg(size=(320, 240), **options):
    return encode_image(Image.linear_gradient("L").resize(size), **options)


def draw_receipt(merchant="Corner Shop"):
    """Return a British receipt for `FIELDS`, with a subtotal, cash and change."""
    rows = [
        (merchant, ""),
        ("VAT No GB 220 4302 31", ""),
        ("Date 04/03/2026 10:15", ""),
        ("Sourdough bread loaf", "4.00"),
        ("Ground coffee beans", "9.50"),
        ("Subtotal", "13.50"),
        ("Discount", "1.00"),
        ("Total", "12.50"),
        ("Cash", "20.00"),
        ("Change", "7.50"),
    ]
    image = Image.new("RGB", (560, 480), "white")
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(28)
    for index, (label, amount) in enumerate(rows):
        draw.text((30, 30 + index * 42), label, "black", font)
        draw.text((530, 30 + index * 42), amount, "black", font, anchor="ra")
    return image


def build_completion(content=None, finish_reason="stop", refusal=None):
    if content is None and refusal is None:
        content = json.dumps(FIELDS)
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }
