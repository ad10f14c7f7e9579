import gc

ALLOCATIONS_PER_COLLECTION = 50_000


def configure_garbage_collector() -> None:
    """Call once the application is built.

    A first sync or a score update holds tens of thousands of rows without cycles. With Python's defaults, rescanning
    them and the imported modules takes a third of the time.
    """
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
