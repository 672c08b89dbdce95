import { client, store } from "@/store";
import api from "./api";
import { syncNow } from "./sync.service";

/** Membership is the server's to decide, so these calls need it, and a pull brings the result. */
async function callThenSync(request) {
  const { data } = (await request).data;
  await syncNow();
  return data;
}

export const createFamily = (fields) => callThenSync(api.post("/families", fields));
export const joinFamily = (fields) => callThenSync(api.post("/families/join", fields));
export const removeMember = (memberId) => callThenSync(api.delete(`/members/${memberId}`));

/** The last parent's leaving deletes the family, which the server does only if `eraseFamily`. */
export async function leaveFamily({ eraseFamily }) {
  await syncNow();
  const { memberId } = store.getState().session.account;
  await api.delete(`/members/${memberId}`, { params: { eraseFamily } });
  await client.leaveFamily();
}
