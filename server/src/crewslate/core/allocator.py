"""Makes glibc return freed memory. It keeps it per thread, so the peaks of consecutive uploads would add up."""

import ctypes
import gc
import platform

_GLIBC = ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None
# Parameter numbers of mallopt(3).
_M_TRIM_THRESHOLD = -1
_M_MMAP_THRESHOLD = -3
_THRESHOLD_BYTES = 1024 * 1024


def configure_allocator() -> None:
    """Fix the two thresholds, which otherwise rise to the size of the largest freed block."""
    if _GLIBC:
        _GLIBC.mallopt(_M_MMAP_THRESHOLD, _THRESHOLD_BYTES)
        _GLIBC.mallopt(_M_TRIM_THRESHOLD, 2 * _THRESHOLD_BYTES)


def release_memory() -> None:
    gc.collect()
    if _GLIBC:
        _GLIBC.malloc_trim(0)
