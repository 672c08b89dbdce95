import { captureRef } from "react-native-view-shot";

/** The view as a PNG in base64. iOS's default way of drawing can leave a tall view blank. */
export default function capturePicture(view) {
  return captureRef(view, { format: "png", result: "base64", useRenderInContext: true });
}
