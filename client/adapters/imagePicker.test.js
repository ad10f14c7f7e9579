import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { imagePicker } from "./imagePicker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png" },
}));

function mockPickedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/1.${format}` });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync })),
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/1.heic" }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("re-encodes the logo as PNG", async () => {
  mockPickedImage(300, 200);

  expect(await imagePicker.pickLogo()).toEqual({
    part: { uri: "file:///cache/1.png", name: "logo.png", type: "image/png" },
  });
});

test.each([
  [4000, 3000, { width: 512 }],
  [400, 900, { height: 512 }],
])("resizes a %d x %d image to %j", async (width, height, expected) => {
  const context = mockPickedImage(width, height);

  await imagePicker.pickLogo();

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test("does not enlarge a small image", async () => {
  const context = mockPickedImage(300, 200);

  await imagePicker.pickLogo();

  expect(context.resize).not.toHaveBeenCalled();
});

test("rejects a file that cannot be decoded", async () => {
  mockPickedImage(0, 0).renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(imagePicker.pickLogo()).rejects.toThrow("Could not load the image");
});

test("returns null when the picker is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickLogo()).toBeNull();
});
