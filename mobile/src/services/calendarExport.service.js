// The server makes the file, so this phone's unsent edits go up first.
import { Linking, Platform } from "react-native";

import api from "./api";
import { openFile, shareFile } from "./shareFile";
import { syncNow } from "./sync.service";

async function fetchFile() {
  await syncNow();
  const { data: text } = await api.get("/calendar.ics");
  return { name: "family-planner.ics", mimeType: "text/calendar", text };
}

async function openInSafari() {
  await syncNow();
  const { path } = (await api.post("/calendar/link")).data.data;
  await Linking.openURL(api.getUri({ url: path }));
}

/** No share sheet lists the calendar: Android must be asked to open the file, and iOS its link. */
export const openCalendar = async () =>
  Platform.OS === "ios" ? openInSafari() : openFile(await fetchFile());

export const shareCalendar = async () => shareFile(await fetchFile());
