import { client } from "@/store";
import api from "./api";

/** Pushes and pulls. Never rejects: resolves to whether the server was reached. */
export const syncNow = () => client.sync();

/** Pull-to-refresh. If the school service fails, the cached days stay, shown with their date. */
export async function refreshAll() {
  if (!(await syncNow())) return false;
  await Promise.allSettled([api.post("/school-days/refresh")]);
  return syncNow();
}
