import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { prepareOutputFile } from "./cachedFiles";
import { buildPdfFileName } from "./fileNames";

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const printer = {
  /** @returns {Promise<{ uri: string, name: string, type: string }>} A file in the cache directory. */
  async printPdf({ html, fileName }) {
    // `textZoom` keeps Android's font size setting out of the layout.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS, textZoom: 100 });

    // The recipient sees the name on disk, and expo-print generates a random one.
    const name = buildPdfFileName(fileName);
    const outputFile = prepareOutputFile(name);
    await new File(uri).move(outputFile, { overwrite: true });
    return { uri: outputFile.uri, name, type: "application/pdf" };
  },
};
