import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Hands a file to the system share sheet. Its content is `text`, `base64` or the file at `uri`.
 * It goes through the cache folder so that the receiving app sees `name`.
 */
export async function shareFile({ name, mimeType, text, base64, uri }) {
  const file = new File(Paths.cache, name);
  if (uri) {
    await new File(uri).copy(file, { overwrite: true });
  } else {
    file.create({ overwrite: true });
    file.write(text ?? base64, { encoding: text === undefined ? "base64" : "utf8" });
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
