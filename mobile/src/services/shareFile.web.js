const DOWNLOAD_START_MS = 60_000;

const bytesOf = (base64) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** A browser saves the file as a download. `uri` is a `data:` or `blob:` address. */
export async function shareFile({ name, mimeType, text, base64, uri }) {
  const link = document.createElement("a");
  link.download = name;
  link.href = uri ?? URL.createObjectURL(new Blob([text ?? bytesOf(base64)], { type: mimeType }));
  link.click();
  if (!uri) setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** The browser itself offers to open a download. */
export const openFile = shareFile;
