import AsyncStorage from "@react-native-async-storage/async-storage";

import { store } from "@/store";
import { statusChanged } from "@/store/slices/status";

const VERSION = 1;

const currentMemberId = () => store.getState().session.account?.memberId;

const reportFailure = () => store.dispatch(statusChanged({ storageFailed: true }));

/**
 * A small stored object, apart from the family's data so that a background task can save it in
 * one write. It belongs to the member who wrote it: for anyone else it is `empty`.
 */
export function createMemberValue(key, empty) {
  const listeners = new Set();
  let kept = null;
  let loading = null;
  let writes = Promise.resolve();

  const get = () => (kept?.memberId && kept.memberId === currentMemberId() ? kept.value : empty);

  function keep(next) {
    kept = next;
    listeners.forEach((listener) => listener());
  }

  async function read() {
    const stored = JSON.parse(await AsyncStorage.getItem(key));
    if (stored?.version === VERSION) keep(stored);
  }

  const load = () => (loading ??= read().catch(reportFailure));

  function write(task) {
    writes = writes.then(task).catch(reportFailure);
    return writes;
  }

  return {
    load,
    get,

    /** Takes effect at once, and resolves when it is stored. `load` must have finished. */
    async update(fields) {
      if (!currentMemberId()) return;
      keep({ version: VERSION, memberId: currentMemberId(), value: { ...get(), ...fields } });
      const text = JSON.stringify(kept);
      await write(() => AsyncStorage.setItem(key, text));
    },

    async clear() {
      await load();
      keep(null);
      await write(() => AsyncStorage.removeItem(key));
    },

    subscribe(listener) {
      listeners.add(listener);
      load();
      return () => listeners.delete(listener);
    },
  };
}
