import { client, store } from "@/store";
import api, { refusalOf } from "./api";
import { syncNow } from "./sync.service";

/** Membership is the server's to decide, so these calls need it, and a pull brings the result. */
async function callThenSync(request) {
  const { data } = (await request).data;
  await syncNow();
  return data;
}

/** An earlier try may have worked and lost only its reply. The pull then opens that family. */
async function enterFamily(path, fields) {
  await api.post(path, fields).catch((error) => {
    if (refusalOf(error)?.code !== "alreadyInFamily") throw error;
  });
  await syncNow();
}

export const createFamily = (fields) => enterFamily("/families", fields);
export const joinFamily = (fields) => enterFamily("/families/join", fields);

/** Has the codes hold for a full term from now. */
export const prepareInvite = (role) => callThenSync(api.post("/family/invites", { role }));

export const removeMember = (memberId) => callThenSync(api.delete(`/members/${memberId}`));

/** The last parent's leaving deletes the family, which the server does only if `eraseFamily`. */
export async function leaveFamily({ eraseFamily }) {
  await syncNow();
  const { memberId } = store.getState().session.account;
  await api.delete(`/members/${memberId}`, { params: { eraseFamily } });
  await client.leaveFamily();
}
