import { getDocumentAsync } from "expo-document-picker";

import { buildPdfFileName, sanitizeFileName } from "@/adapters/fileNames";
import { imagePicker as deviceImagePicker } from "@/adapters/imagePicker";

const objectUrls = [];

function createFile(content, name, type) {
  const uri = URL.createObjectURL(new Blob([content], { type }));
  objectUrls.push(uri);
  return { uri, name, type };
}

async function downloadFile({ uri, name }) {
  const link = document.createElement("a");
  link.href = uri;
  link.download = name;
  link.click();
}

/** A page cannot print to a file, so the result is the HTML. */
export const printer = {
  printPdf: async ({ html, fileName }) => createFile(html, `${buildPdfFileName(fileName)}.html`, "text/html"),
};

export const sharing = {
  shareFile: downloadFile,
  shareBytes: ({ bytes, name, type }) => downloadFile(createFile(bytes, sanitizeFileName(name), type)),
};

export const cachedFiles = {
  eraseFiles: async () => objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};

export const filePicker = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) {
      return null;
    }
    const [{ name, size, file }] = assets;
    return { name, size, part: file };
  },
};

/** The device adapter works in a browser, except that FormData needs a File there. */
export const imagePicker = {
  async pickLogo() {
    const logo = await deviceImagePicker.pickLogo();
    if (!logo) {
      return null;
    }
    const { uri, name, type } = logo.part;
    const response = await fetch(uri);
    return { ...logo, part: new File([await response.blob()], name, { type }) };
  },
};
