"""Image decoding and encoding with Pillow."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from chalkline.uploads.errors import FileTooLargeError, UnsupportedFileError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MIN_DECODED_SIZE = (1000, 1000)
MAX_DECODED_PIXELS = 6_000_000
STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85


def encode_jpeg(image: Image.Image, max_size: tuple[int, int]) -> bytes:
    """Return `image` as a JPEG within `max_size`, with no metadata."""
    image.thumbnail(max_size)
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY, comment=b"", xmp=b"")
    return output.getvalue()


def sanitize_image(source: IO[bytes], destination: IO[bytes]) -> str:
    """Write `source` upright and without metadata to `destination`; return its content type."""
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as image:
            # A JPEG decodes at a fraction of its size, so any camera's photo fits in memory.
            image.draft("RGB", MIN_DECODED_SIZE)
            if image.width * image.height > MAX_DECODED_PIXELS:
                raise FileTooLargeError("That photo has too many pixels. Send a smaller one.")
            ImageOps.exif_transpose(image, in_place=True)
            content = encode_jpeg(image, STORED_SIZE)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        raise UnsupportedFileError from error
    destination.write(content)
    return "image/jpeg"
