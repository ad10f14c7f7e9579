import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const MAX_LOGO_SIZE_PX = 512;

export const imagePicker = {
  /** Resolves to null on cancel, and rejects if the file cannot be decoded. `part` is a FormData value. */
  async pickLogo() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    if (canceled) {
      return null;
    }

    const image = await loadScaledImage(assets[0].uri);
    // PNG keeps transparency, and the picker can return formats that the server does not read, such as HEIC.
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    return { part: { uri, name: "logo.png", type: "image/png" } };
  },
};

async function loadScaledImage(uri) {
  // The picker may report a size of 0, so the decoded image is measured instead.
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const longerSide = image.width >= image.height ? "width" : "height";
  if (image[longerSide] <= MAX_LOGO_SIZE_PX) {
    return image;
  }
  return context.resize({ [longerSide]: MAX_LOGO_SIZE_PX }).renderAsync();
}
