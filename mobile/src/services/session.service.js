import { setLanguage } from "@/i18n";
import { client, store } from "@/store";
import { sessionUpdated } from "@/store/slices/session";
import api from "./api";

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
export function chooseLanguage(language) {
  store.dispatch(sessionUpdated({ language }));
  setLanguage(language);
}

async function startSession(path, credentials) {
  const { token } = (await api.post(path, credentials)).data.data;
  await client.signIn(token);
}

export const signIn = (credentials) => startSession("/auth/login", credentials);
export const register = (account) => startSession("/auth/register", account);

/** Signs out at once, also offline. If the server can be reached, it ends the token too. */
export async function signOut() {
  const headers = { Authorization: `Bearer ${store.getState().session.token}` };
  await client.signOut();
  await Promise.allSettled([api.post("/auth/logout", undefined, { headers })]);
}

export const changePassword = (passwords) => api.post("/auth/password", passwords);

export async function deleteAccount(confirmation) {
  await api.delete("/auth/account", { data: confirmation });
  await client.signOut();
}
