"""Turns a picture, as a phone or a designer saved it, into a small JPEG without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageChops, ImageOps

from certame.core.errors import TooLargeError, UnsupportedMediaTypeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIZE = (720, 360)
WORKING_SIZE = (2000, 2000)
# After JPEG's own reduction, so it bounds the memory of decoding.
MAX_DECODED_PIXEL_COUNT = 25_000_000
# A margin whose pixels differ from white by less than this is cropped.
MARGIN_TOLERANCE = 12


def convert_logo(source: BinaryIO) -> bytes:
    try:
        picture = _decode_picture(source)
    except Image.DecompressionBombError as error:
        raise _create_size_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaTypeError(
            "unsupported_logo_type", "The content of file is not a whole JPEG, PNG or WebP picture."
        ) from error
    white = Image.new("RGB", picture.size, "white")
    logo = Image.composite(picture.convert("RGB"), white, picture.getchannel("A"))
    ink = ImageChops.difference(logo, white).convert("L")
    logo = logo.crop(ink.point(lambda value: value >= MARGIN_TOLERANCE).getbbox())
    logo.thumbnail(MAX_SIZE)
    output = BytesIO()
    logo.save(output, "JPEG", quality=90, subsampling=0)
    return output.getvalue()


def _decode_picture(source: BinaryIO) -> Image.Image:
    with Image.open(source, formats=ACCEPTED_FORMATS) as picture:
        picture.draft("RGB", MAX_SIZE)
        if picture.width * picture.height > MAX_DECODED_PIXEL_COUNT:
            raise _create_size_error()
        upright = ImageOps.exif_transpose(picture)
    if upright.mode == "I;16":
        # Pillow would clip the 16-bit values to 255.
        upright = upright.point(lambda value: value / 256)
    converted = upright.convert("RGBA")
    converted.thumbnail(WORKING_SIZE)
    return converted


def _create_size_error() -> TooLargeError:
    return TooLargeError(
        "logo_too_large", f"The picture has more than {MAX_DECODED_PIXEL_COUNT} pixels."
    )
