import path from "node:path";

import { chooseFile } from "./app";

export const getFixturePath = (name) => path.join(__dirname, "../../server/tests/customers/fixtures", name);

export function buildTextFile(name, lines) {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(lines.join("\n")) };
}

/** `file` is a path or the result of `buildTextFile`. */
export async function chooseImportFile(page, file) {
  await chooseFile(page, "Choose a file", file);
}
