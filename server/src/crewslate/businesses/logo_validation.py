from io import BytesIO

from PIL import Image

from crewslate.core.errors import InvalidInputError

MAX_LOGO_BYTES = 5 * 1024 * 1024
MAX_LOGO_PIXELS = 25_000_000
# The decoders of WebP and progressive JPEG buffer up to 16 bytes a pixel.
MAX_BUFFERED_PIXELS = 6_000_000
LOGO_FORMATS = ("PNG", "JPEG", "WEBP")


def validate_logo(content: bytes) -> str:
    """Return the image format of `content` in lowercase. Decoding blocks, so call it in a thread."""
    if len(content) > MAX_LOGO_BYTES:
        raise _build_error("logo_too_large", f"file must be at most {MAX_LOGO_BYTES} bytes, got {len(content)}")
    try:
        with Image.open(BytesIO(content), formats=LOGO_FORMATS) as image:
            # Checked from the header, before decoding allocates the pixels.
            is_buffered = image.format == "WEBP" or image.info.get("progressive")
            if image.width * image.height > (MAX_BUFFERED_PIXELS if is_buffered else MAX_LOGO_PIXELS):
                raise Image.DecompressionBombError
            image.draft(None, (1, 1))  # Makes a JPEG decode at its smallest scale.
            image.load()
            # Pillow reports a camera JPEG with embedded further pictures as MPO.
            return "jpeg" if image.format == "MPO" else str(image.format).lower()
    except Image.DecompressionBombError as error:
        message = (
            f"file must have at most {MAX_LOGO_PIXELS} pixels, or {MAX_BUFFERED_PIXELS} as WebP or progressive JPEG"
        )
        raise _build_error("logo_too_many_pixels", message) from error
    except (OSError, SyntaxError, ValueError) as error:  # Pillow raises each of these for a corrupt file.
        message = f"file must be a complete image in one of the formats {', '.join(LOGO_FORMATS)}"
        raise _build_error("logo_not_an_image", message) from error


def _build_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(message, code=code, fields={"file": message})
