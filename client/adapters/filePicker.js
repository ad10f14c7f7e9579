import { getDocumentAsync } from "expo-document-picker";

export const filePicker = {
  /** Resolves to null on cancel. `part` is a FormData value; `size` is null if the file's provider reports none. */
  async pickFile() {
    // No type filter: Android providers disagree on the MIME types of CSV and vCard. The server checks the content.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) {
      return null;
    }

    const [{ uri, name, size, mimeType }] = assets;
    return { name, size: size ?? null, part: { uri, name, type: mimeType ?? "application/octet-stream" } };
  },
};
