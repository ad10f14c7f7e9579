import { buildStorageKey } from "./storageKeys";

// Smaller differences are network latency.
const OFFSET_TOLERANCE_MS = 1000;

/** The device time corrected by the last known offset to the server, so a wrong device clock wins no conflict. */
export function createServerClock({ storage, getDeviceTime }) {
  const offsetKey = buildStorageKey("serverTimeOffset");
  let offsetMs = 0;

  async function loadOffset() {
    offsetMs = Number(await storage.getItem(offsetKey));
  }

  async function updateOffset(serverTime) {
    const measuredOffsetMs = Date.parse(serverTime) - getDeviceTime();
    if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
      offsetMs = measuredOffsetMs;
      // With full storage the offset stays in memory, and the next start measures it again.
      await storage.setItem(offsetKey, String(offsetMs)).catch(() => {});
    }
  }

  /** Returns an ISO timestamp that is later than `previousTimestamp`, the version which the user saw. */
  function createTimestamp(previousTimestamp) {
    const earliestTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
    return new Date(Math.max(getDeviceTime() + offsetMs, earliestTime)).toISOString();
  }

  return { loadOffset, updateOffset, createTimestamp };
}
