/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const ROW_NOUNS = { csv: "row", xlsx: "row", vcard: "card", contacts: "contact" };
const MATCHED_VALUE_NOUNS = { same_email: "e-mail", same_phone: "number", same_name: "name" };

/** @param {Schemas["ImportPreview"]["format"]} format */
export const getRowNoun = (format) => ROW_NOUNS[format];

/**
 * The user's words for a row's `reason` or one of its `warnings`.
 *
 * @param {Schemas["RowIssue"]} issue
 * @param {Schemas["ImportPreview"]["format"]} format
 */
export function describeRowIssue({ code, value, matchedName, matchedRowNumber }, format) {
  switch (code) {
    case "missing_name":
      return "It has no name or company.";
    case "unreadable_row":
      return "It is damaged and couldn't be read.";
    case "already_imported":
      return matchedName === value ? "Already imported." : `Already imported, now ${matchedName}.`;
    case "same_email":
    case "same_phone":
    case "same_name": {
      const match = matchedRowNumber ? `${getRowNoun(format)} ${matchedRowNumber},` : "your customer";
      return `Same ${MATCHED_VALUE_NOUNS[code]} as ${match} ${matchedName}.`;
    }
    case "invalid_email":
      return `“${value}” isn't an e-mail address. It's kept in the notes.`;
    case "phone_in_scientific_notation":
      return `A spreadsheet turned the phone number into ${value}. It's kept in the notes.`;
    case "phone_without_prefix":
      return `${value} may have lost its leading 0 or +.`;
    case "value_too_long":
      return "A long value was shortened. The full text is kept in the notes.";
    case "notes_truncated":
      return "The notes are too long. Only the first 10,000 characters are kept.";
    case "too_many_values":
      return `Only the first 200 ${value} are kept.`;
    default:
      return "Check these details.";
  }
}

/**
 * Splits the rows of a preview into disjoint groups. Those that need a decision come first, and empty ones are omitted.
 *
 * @param {Schemas["ImportRow"][]} rows
 * @returns {{ kind: "invalid" | "warning" | "duplicate" | "new", rows: Schemas["ImportRow"][] }[]}
 */
export function groupRows(rows) {
  const getKind = ({ status, warnings }) => (status === "new" && warnings.length > 0 ? "warning" : status);
  return ["invalid", "warning", "duplicate", "new"]
    .map((kind) => ({ kind, rows: rows.filter((row) => getKind(row) === kind) }))
    .filter((group) => group.rows.length > 0);
}

/**
 * The row numbers that start selected: the new rows, except those that the owner deselected in the previous preview
 * of the same file.
 *
 * @param {Schemas["ImportRow"][]} rows
 * @param {{ rows: Schemas["ImportRow"][], selectedRowNumbers: Set<number> }} [previousReview]
 */
export function selectNewRows(rows, previousReview = { rows: [] }) {
  const listNewNumbers = (candidates) => candidates.filter((row) => row.status === "new").map((row) => row.rowNumber);
  const deselectedRowNumbers = new Set(
    listNewNumbers(previousReview.rows).filter((rowNumber) => !previousReview.selectedRowNumbers.has(rowNumber)),
  );
  return new Set(listNewNumbers(rows).filter((rowNumber) => !deselectedRowNumbers.has(rowNumber)));
}

/** Adds `keys` to a copy of `selection`, or removes them if it has them all. */
export function toggleSelection(selection, keys) {
  const nextSelection = new Set(selection);
  const isRemoval = keys.every((key) => selection.has(key));
  keys.forEach((key) => (isRemoval ? nextSelection.delete(key) : nextSelection.add(key)));
  return nextSelection;
}
