import uniqueId from "lodash/uniqueId";

/** A sequential UUID. Ids decide the order of a collection, so random ones would make each run different. */
export function createId() {
  return `00000000-0000-4000-8000-${uniqueId().padStart(12, "0")}`;
}
