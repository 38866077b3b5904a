"""Validation and decoding of an input's bytes, in memory only."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from counterfoil.reading.errors import ErrorCode, ReadingError
from counterfoil.reading.reader import PhotoInput, ReaderInput, TextInput, VoiceInput

MEBIBYTE = 1024 * 1024
MAX_PIXEL_COUNT = 4096 * 4096
MAX_DECODED_SIDE_PIXELS = 2000


def decode_photo(content: bytes, max_pixel_count: int = MAX_PIXEL_COUNT) -> PhotoInput:
    """Return the JPEG `content` as an upright RGB image of bounded size, without metadata."""
    try:
        # Reads only the header, so the size is checked before any pixel is decoded.
        jpeg = Image.open(BytesIO(content), formats=["JPEG"])
        if jpeg.width * jpeg.height > max_pixel_count:
            raise Image.DecompressionBombError
        jpeg.thumbnail((MAX_DECODED_SIDE_PIXELS, MAX_DECODED_SIDE_PIXELS), reducing_gap=1)
        image = ImageOps.exif_transpose(jpeg).convert("RGB")
    except Image.DecompressionBombError:
        message = f"The image has more than {max_pixel_count} pixels."
        raise ReadingError(ErrorCode.TOO_MANY_PIXELS, message) from None
    except (OSError, SyntaxError, ValueError):
        raise ReadingError(ErrorCode.INVALID_IMAGE, "The input is not a complete JPEG.") from None
    image.info.clear()
    return PhotoInput(image)


def decode_voice(content: bytes) -> VoiceInput:
    """Check the MPEG-4 file type box. 3GPP shares the container, but providers refuse it."""
    box_type, major_brand = content[4:8], content[8:12]
    if box_type != b"ftyp" or major_brand.startswith(b"3g"):
        raise ReadingError(ErrorCode.INVALID_AUDIO, "The input is not an m4a file.")
    return VoiceInput(content)


def decode_text(content: bytes) -> TextInput:
    try:
        text = content.decode("utf-8-sig").strip()
    except UnicodeDecodeError:
        raise ReadingError(ErrorCode.INVALID_TEXT, "The text is not valid UTF-8.") from None
    if not text:
        raise ReadingError(ErrorCode.INVALID_TEXT, "The text is empty.")
    return TextInput(text)


@dataclass(frozen=True)
class InputFormat:
    max_byte_count: int
    decode: Callable[[bytes], ReaderInput]


_M4A_FORMAT = InputFormat(2 * MEBIBYTE, decode_voice)

INPUT_FORMATS_BY_MEDIA_TYPE = {
    "image/jpeg": InputFormat(4 * MEBIBYTE, decode_photo),
    "audio/mp4": _M4A_FORMAT,
    "audio/m4a": _M4A_FORMAT,
    "audio/x-m4a": _M4A_FORMAT,
    "text/plain": InputFormat(4096, decode_text),
}
