import { Directory, File, Paths } from "expo-file-system";

const OUTPUT_DIRECTORY_NAME = "Output";
// expo-document-picker copies each imported file there.
const PICKER_DIRECTORY_NAME = "DocumentPicker";

/** Returns the location for a PDF or an export. The file itself is not created. */
export function prepareOutputFile(fileName) {
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, fileName);
}

export const cachedFiles = {
  /** Erases the files that hold a business's data. The rest of the cache directory has fonts that are in use. */
  async eraseFiles() {
    for (const directoryName of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
