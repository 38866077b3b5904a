"""Draws synthetic_receipts.toml as a data set for evaluate_receipts.py."""

import json
import random
import tomllib
from pathlib import Path

import click
from PIL import Image, ImageDraw, ImageFilter, ImageFont

RECEIPTS_PATH = Path(__file__).with_name("synthetic_receipts.toml")
LABEL_NAMES = ("total", "date", "currency", "merchant")
PAPER_WIDTH = 760
MARGIN = 40
FONT_SIZE = 30
LINE_HEIGHT = 40


def draw_receipt(text: str, font_path: Path, generator: random.Random) -> Image.Image:
    """Return `text` on paper, with a random fade, rotation and blur."""
    font = ImageFont.truetype(font_path, FONT_SIZE)
    lines = text.splitlines()
    paper = Image.new("L", (PAPER_WIDTH, 2 * MARGIN + LINE_HEIGHT * len(lines)), 235)
    draw = ImageDraw.Draw(paper)
    text_color = generator.randint(20, 120)
    for index, line in enumerate(lines):
        y = MARGIN + index * LINE_HEIGHT
        if "|" in line:
            left_text, right_text = line.split("|")
            draw.text((MARGIN, y), left_text, text_color, font)
            draw.text((PAPER_WIDTH - MARGIN, y), right_text, text_color, font, anchor="ra")
        else:
            draw.text((PAPER_WIDTH / 2, y), line, text_color, font, anchor="ma")
    angle = generator.uniform(-10, 10)
    photo = paper.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=90)
    return photo.filter(ImageFilter.GaussianBlur(generator.uniform(0.4, 1.3)))


@click.command()
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option("--font", "font_paths", required=True, multiple=True, type=Path)
@click.option("--japanese-font", "japanese_font_path", required=True, type=Path)
def draw_receipts(output_directory: Path, font_paths: list[Path], japanese_font_path: Path) -> None:
    """Write the images and their expected.json to OUTPUT_DIRECTORY."""
    output_directory.mkdir(parents=True, exist_ok=True)
    generator = random.Random(1)
    labels_by_file_name = {}
    for name, receipt in tomllib.loads(RECEIPTS_PATH.read_text(encoding="utf-8")).items():
        is_japanese = receipt["currency"] == "JPY"
        font_path = japanese_font_path if is_japanese else generator.choice(font_paths)
        draw_receipt(receipt["text"], font_path, generator).save(output_directory / f"{name}.jpg")
        labels_by_file_name[f"{name}.jpg"] = {label: receipt.get(label) for label in LABEL_NAMES}
    (output_directory / "expected.json").write_text(json.dumps(labels_by_file_name, indent=2))


if __name__ == "__main__":
    draw_receipts()
