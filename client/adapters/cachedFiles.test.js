import { File, Paths } from "expo-file-system";

import { cachedFiles, prepareOutputFile } from "./cachedFiles";

test("erases an output file", async () => {
  const file = prepareOutputFile("customers.csv");
  file.write("name");

  await cachedFiles.eraseFiles();

  expect(file.exists).toBe(false);
});

test("keeps the other files of the cache directory", async () => {
  const file = new File(Paths.cache, "font.ttf");
  file.write("glyphs");

  await cachedFiles.eraseFiles();

  expect(file.exists).toBe(true);
});
