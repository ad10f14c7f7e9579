/** "1 job", "2 jobs" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a, b and c" */
export function formatList(items) {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** "a, b and 3 more" */
export function formatTruncatedList(items, maxCount) {
  const omittedCount = items.length - maxCount;
  return items.slice(0, maxCount).join(", ") + (omittedCount > 0 ? ` and ${omittedCount} more` : "");
}

/** Joins the non-empty `parts` of a subtitle. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Puts a multi-line address on one line. */
export function joinLines(text) {
  return text?.replace(/,?\s*\n\s*/g, ", ");
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** The first letters of the first and the last word. */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? "#")).toUpperCase();
}
