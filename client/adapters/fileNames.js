// File systems allow 255 bytes, and a character takes up to 4 in UTF-8.
const MAX_STEM_LENGTH = 60;

/** Reduces `fileName` to one path segment that is valid in a URI and on every file system, keeping its extension. */
export function sanitizeFileName(fileName) {
  const [, stem, extension = ""] = fileName.match(/^(.*?)(\.[a-z]{3,4})?$/is);
  const words = stem.match(/[\p{L}\p{M}\p{N}_-]+/gu) ?? ["file"];
  return [...words.join("-")].slice(0, MAX_STEM_LENGTH).join("") + extension;
}

/** `fileName` may already end in ".pdf". */
export function buildPdfFileName(fileName) {
  return sanitizeFileName(`${fileName.replace(/\.pdf$/i, "")}.pdf`);
}
