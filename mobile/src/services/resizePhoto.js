import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** A picked photo as a JPEG of this width. */
export async function resizePhoto({ uri }, width) {
  const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}
