import asyncio

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not check_condition():  # noqa: ASYNC110  Other processes change the condition, and cannot set an event.
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
