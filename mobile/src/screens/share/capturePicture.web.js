export default async function capturePicture(view) {
  // It brings html2canvas, which is too large for the first load.
  const { captureRef } = await import("react-native-view-shot");
  return captureRef(view, { format: "png", result: "base64" });
}
