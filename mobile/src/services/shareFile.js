import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";

const GRANT_READ_URI_PERMISSION = 1;

// Through the cache folder, so that the receiving app sees `name`.
async function saveInCache({ name, text, base64, uri }) {
  const file = new File(Paths.cache, name);
  if (uri) {
    await new File(uri).copy(file, { overwrite: true });
  } else {
    file.create({ overwrite: true });
    file.write(text ?? base64, { encoding: text === undefined ? "base64" : "utf8" });
  }
  return file;
}

/** Hands a file to the system share sheet. Its content is `text`, `base64` or the file at `uri`. */
export async function shareFile({ mimeType, ...content }) {
  const { uri } = await saveInCache(content);
  await shareAsync(uri, { mimeType, dialogTitle: content.name });
}

/** Android only. Offers the apps that can open the file, or the share sheet if there is none. */
export async function openFile({ mimeType, ...content }) {
  const { contentUri } = await saveInCache(content);
  const intent = { data: contentUri, type: mimeType, flags: GRANT_READ_URI_PERMISSION };
  await startActivityAsync("android.intent.action.VIEW", intent).catch(() =>
    shareFile({ mimeType, ...content }),
  );
}
