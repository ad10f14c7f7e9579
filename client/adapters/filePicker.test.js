import { getDocumentAsync } from "expo-document-picker";

import { filePicker } from "./filePicker";

jest.mock("expo-document-picker");

const ASSET = { uri: "file:///cache/1.csv", name: "customers.csv" };

test("returns the picked file as a FormData part", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: 120, mimeType: "text/csv" }] });

  expect(await filePicker.pickFile()).toEqual({
    name: "customers.csv",
    size: 120,
    part: { ...ASSET, type: "text/csv" },
  });
});

test("uses defaults when the provider reports no size or type", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await filePicker.pickFile()).toMatchObject({ size: null, part: { type: "application/octet-stream" } });
});

test("returns null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});
