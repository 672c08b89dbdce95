import api from "./api";
import { shareFile } from "./shareFile";
import { syncNow } from "./sync.service";

/** The server makes the file, so this phone's unsent edits go up first. */
export async function exportCalendar() {
  await syncNow();
  const { data: text } = await api.get("/calendar.ics");
  await shareFile({ name: "family-planner.ics", mimeType: "text/calendar", text });
}
