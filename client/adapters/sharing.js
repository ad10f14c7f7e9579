import { shareAsync } from "expo-sharing";

import { prepareOutputFile } from "./cachedFiles";
import { sanitizeFileName } from "./fileNames";

/** Resolves when the share sheet closes, whether or not anything was sent. */
function shareFile({ uri, name, type }) {
  return shareAsync(uri, { mimeType: type, dialogTitle: name });
}

/** @param {{ bytes: Uint8Array, name: string, type: string }} content */
async function shareBytes({ bytes, name, type }) {
  const file = prepareOutputFile(sanitizeFileName(name));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareFile({ uri: file.uri, name, type });
}

export const sharing = { shareFile, shareBytes };
