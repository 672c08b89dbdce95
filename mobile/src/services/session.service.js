import { phoneLanguage, setLanguage } from "@/i18n";
import { client, selectMe, store } from "@/store";
import { sessionUpdated } from "@/store/slices/session";
import api from "./api";
import { deliverSignOuts, queueSignOut } from "./signOuts";

/** Loads the store from the phone's storage, once. It needs no screen and no network. */
export async function openStore() {
  await client.open();
  setLanguage(store.getState().session.language);
}

/** Resolves, to whether it worked, once everything in the store is in the phone's storage. */
export const flushStore = () => client.flush();

/** Hears each time that this phone stops holding a family's data. Returns how to stop hearing. */
export const onSignOut = (listener) => client.onSignOut(listener);

/** "ko", "en", or null to follow the phone. */
export function showInLanguage(language) {
  store.dispatch(sessionUpdated({ language }));
  setLanguage(language);
}

/** The same for all of the member's phones. */
export function chooseLanguage(language) {
  const { member } = selectMe(store.getState());
  const fields = { chosenLanguage: language ?? "phone", language: language ?? phoneLanguage() };
  if (member) client.edit([{ collection: "settings", id: member.id, fields }]);
  showInLanguage(language);
}

async function startSession(path, credentials) {
  const { token } = (await api.post(path, credentials)).data.data;
  deliverSignOuts();
  await client.signIn(token);
}

export const signIn = (credentials) => startSession("/auth/login", credentials);
export const register = (account) => startSession("/auth/register", account);

/** Signs out at once, also offline. The server ends the token when it can next be reached. */
export async function signOut() {
  const { token } = store.getState().session;
  await client.signOut();
  await queueSignOut(token);
  await deliverSignOuts();
}

export const changePassword = (passwords) => api.post("/auth/password", passwords);

export async function deleteAccount(confirmation) {
  await api.delete("/auth/account", { data: confirmation });
  await client.signOut();
}
