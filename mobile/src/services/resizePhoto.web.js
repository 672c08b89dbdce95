/** expo-image-manipulator draws the photo at full size first, which is too much for Safari. */
export async function resizePhoto(photo, width) {
  const height = Math.round((photo.height * width) / photo.width);
  const image = Object.assign(new window.Image(), { src: photo.uri });
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const pen = canvas.getContext("2d");
  // A JPEG would turn what is transparent black.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(image, 0, 0, width, height);
  const file = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", 0.85));
  return { uri: photo.uri, file, width, height };
}
