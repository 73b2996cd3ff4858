"""Turning an uploaded image into a JPEG that is safe and small enough to send to phones."""

from io import BytesIO

from PIL import Image, ImageOps

from landfall.errors import RuleError

MAX_UPLOAD_MEGABYTES = 10
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
# A small file can declare enough pixels to exhaust the worker's memory.
MAX_UPLOAD_MEGAPIXELS = 50
MAX_EDGE_PX = 1200
JPEG_QUALITY = 82
UPLOAD_FORMATS = ["JPEG", "PNG", "WEBP"]


def build_too_large_error(limit: str) -> RuleError:
    return RuleError("photo_too_large", f"That photo is too big. Choose one up to {limit}.", "file")


def convert_to_jpeg(content: bytes) -> bytes:
    """Return `content` upright, within MAX_EDGE_PX, and without metadata such as a position."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise build_too_large_error(f"{MAX_UPLOAD_MEGABYTES} MB")
    image = decode_image(content)
    # A new image has no metadata, and gives transparent pixels a background.
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_image(content: bytes) -> Image.Image:
    pixel_count_error = build_too_large_error(f"{MAX_UPLOAD_MEGAPIXELS} megapixels")
    try:
        with Image.open(BytesIO(content), formats=UPLOAD_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_MEGAPIXELS * 1_000_000:
                raise pixel_count_error
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise pixel_count_error from error
    # Pillow raises each of these for some kind of damaged file.
    except (OSError, SyntaxError, ValueError) as error:
        message = "That file is not a photo we can read. Choose a JPEG, PNG or WebP."
        raise RuleError("photo_unreadable", message, "file") from error
    upright.thumbnail((MAX_EDGE_PX, MAX_EDGE_PX))
    return upright
