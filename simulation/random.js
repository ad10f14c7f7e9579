import { createHash } from "node:crypto";

/** The same `seed` gives the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawHex() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest("hex");
  }

  const pickInteger = (min, max) => min + (parseInt(drawHex().slice(0, 12), 16) % (max - min + 1));

  /** Returns undefined if `items` is empty. */
  const pickItem = (items) => items[pickInteger(0, Math.max(items.length - 1, 0))];

  return {
    pickInteger,
    pickItem,
    pickBoolean: (probabilityPct) => pickInteger(1, 100) <= probabilityPct,
    /** `entries` holds `[item, weight]` pairs with integer weights. */
    pickWeightedItem: (entries) => pickItem(entries.flatMap(([item, weight]) => Array(weight).fill(item))),
    createId: () => drawHex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5"),
    /** Unique, so that the oracle can trace a value to the save that wrote it. */
    createText: () => `text-${drawHex().slice(0, 10)}`,
  };
}

export function isUniqueText(value) {
  return typeof value === "string" && value.startsWith("text-");
}
