const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const FILE_ERROR_MESSAGES = {
  file_empty: "This file has no customers in it.",
  file_too_large: "This file is too large to import at once. Split it, or export it without photos.",
  file_type_unsupported: "This isn't a CSV, Excel (.xlsx) or vCard file. Save it as one of these and try again.",
  file_unreadable: "This file is damaged or locked with a password. Export it again.",
  invalid_mapping: "The file has changed since you chose it. Choose it again.",
  payload_too_large: "This is too much to send at once. Import it in smaller parts.",
  too_many_columns: "This file has over 2,000 columns. Remove those you don't need.",
  too_many_rows: "This file has over 20,000 rows. Split it and import each part.",
};

/**
 * The server's error code for a file of this size, so that it is refused without an upload.
 *
 * @param {number | null} byteCount Null if unknown.
 */
export function getFileSizeErrorCode(byteCount) {
  if (byteCount === 0) {
    return "file_empty";
  }
  return byteCount > MAX_FILE_BYTES ? "file_too_large" : null;
}
