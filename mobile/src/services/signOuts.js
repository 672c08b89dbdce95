// Tokens that this phone has signed out of, kept until the server has ended them too.
import AsyncStorage from "@react-native-async-storage/async-storage";

import api from "./api";

const PREFIX = "account/signOut/";

export const queueSignOut = (token) => AsyncStorage.setItem(PREFIX + token, "1");

async function deliver(key) {
  const headers = { Authorization: `Bearer ${key.slice(PREFIX.length)}` };
  // A 401 says that it has already ended.
  const validateStatus = (status) => status === 200 || status === 401;
  await api.post("/auth/logout", undefined, { headers, validateStatus });
  await AsyncStorage.removeItem(key);
}

/** Never rejects: what could not be delivered waits for the next call. */
export async function deliverSignOuts() {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  await Promise.allSettled(keys.filter((key) => key.startsWith(PREFIX)).map(deliver));
}
