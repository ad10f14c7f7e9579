import path from "node:path";

import { getButton } from "./app";

export const getFixturePath = (name) => path.join(__dirname, "../../server/tests/customers/fixtures", name);

export function buildTextFile(name, lines) {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(lines.join("\n")) };
}

/** `file` is a path or the result of `buildTextFile`. */
export async function chooseImportFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file").click();
  await (await fileChooser).setFiles(file);
}
