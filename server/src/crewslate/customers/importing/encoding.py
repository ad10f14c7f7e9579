import math
from codecs import BOM_UTF16_BE, BOM_UTF16_LE

from charset_normalizer import from_bytes

_SAMPLE_BYTES = 1024 * 1024
_ASCII_BYTES = bytes(range(128))
_NON_ASCII_BYTES = bytes(range(128, 256))


def detect_encoding(content: bytes) -> str | None:
    """Return a codec that skips a byte order mark, or None if `content` is not text."""
    # The default `threshold` rejects valid text that consists mostly of punctuation, as a sparse table does.
    match = from_bytes(_get_sample(content), cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=math.inf).best()
    if match is None:
        return None
    return "utf_8_sig" if match.encoding == "utf_8" else match.encoding


def _get_sample(content: bytes) -> bytes:
    """The detector holds one decoded copy per encoding. Only the bytes outside ASCII tell the encodings apart."""
    # The sample starts and ends beside an ASCII byte, which in UTF-16 can be half a character.
    if len(content) <= _SAMPLE_BYTES or content.startswith((BOM_UTF16_LE, BOM_UTF16_BE)):
        return content
    sample = content.lstrip(_ASCII_BYTES)
    return sample if len(sample) <= _SAMPLE_BYTES else sample[:_SAMPLE_BYTES].rstrip(_NON_ASCII_BYTES)
