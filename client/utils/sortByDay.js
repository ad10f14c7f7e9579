import groupBy from "lodash/groupBy";

/**
 * Latest first, by the YYYY-MM-DD of `getDate`, the UTC timestamp of `getTimestamp`, then the id. Sorting each day by
 * itself takes far fewer comparisons than one sort of all `items`.
 */
export function sortByDay(items, getDate, getTimestamp) {
  function compareItems(first, second) {
    const firstTimestamp = getTimestamp(first);
    const secondTimestamp = getTimestamp(second);
    if (firstTimestamp === secondTimestamp) {
      return first.id < second.id ? 1 : -1;
    }
    return firstTimestamp < secondTimestamp ? 1 : -1;
  }
  const itemsByDate = groupBy(items, getDate);
  return Object.keys(itemsByDate)
    .sort()
    .reverse()
    .flatMap((date) => itemsByDate[date].sort(compareItems));
}
