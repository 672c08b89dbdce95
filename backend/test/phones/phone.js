// The app's own data layer as a phone in Node: real store, real axios, storage in memory.
import { getRandomValues } from "node:crypto";
import { AxiosError, create, getAdapter } from "axios";
import { createClient } from "../../../mobile/src/store/client.js";
import { selectFamilyData, selectStage } from "../../../mobile/src/store/selectors.js";
import { createFamily, startTestServer } from "../support/index.js";

const sendOverHttp = getAdapter("http");

export const networkError = (config) => new AxiosError("Network Error", "ERR_NETWORK", config);

/** AsyncStorage over a Map. `beforeWrite(key)` hears each key that is set or removed, and may throw. */
function storageOver(disk, beforeWrite) {
  const set = (key, value) => {
    beforeWrite(key);
    if (value === null) disk.delete(key);
    else disk.set(key, value);
  };
  return {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key) => disk.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    setItem: async (key, value) => set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => set(key, null)),
  };
}

/**
 * Starts the app on `disk`, signing `person` in if given. Tests change the phone's world through
 * `online`, `server`, `network(config, deliver)` and `beforeWrite(key)`.
 */
export async function openPhone(
  server,
  person,
  { disk = new Map(), clockErrorMs = 0, ...world } = {},
) {
  const phone = {
    server,
    disk,
    online: true,
    network: (config, deliver) => deliver(),
    beforeWrite() {},
    timers: new Set(),
    ...world,

    state: () => phone.client.store.getState(),
    data: () => selectFamilyData(phone.state()),
    stage: () => selectStage(phone.state(), server.now()),
    sync: () => phone.client.sync(),

    /** One edit, stored and, if the network allows, sent. Gives its undo. */
    async save(collection, id, fields) {
      const undo = phone.client.edit([{ collection, id, fields }]);
      await phone.sync();
      await phone.client.flush();
      return undo;
    },

    /** Kills the app without warning, and starts it from what is on the disk. */
    async restart() {
      const client = launch();
      phone.client = client;
      await client.open();
    },
  };

  function launch() {
    const isRunning = () => phone.client === client;
    async function adapter(config) {
      if (!phone.online || !isRunning()) throw networkError(config);
      const baseURL = `${phone.server.url}/api`;
      return phone.network(config, () => sendOverHttp({ ...config, baseURL }));
    }
    const client = createClient({
      storage: storageOver(disk, (key) => {
        if (!isRunning()) throw new Error("The app was killed.");
        phone.beforeWrite(key);
      }),
      transport: create({ adapter, proxy: false }),
      clock: {
        now: () => phone.server.now() + clockErrorMs,
        setTimeout(callback, ms) {
          const timer = { callback, ms };
          phone.timers.add(timer);
          return timer;
        },
        clearTimeout: (timer) => phone.timers.delete(timer),
      },
      getRandomValues,
    });
    return client;
  }

  await phone.restart();
  if (person) await phone.client.signIn(person.token);
  await phone.client.flush();
  return phone;
}

export const pianoFor = (childId, fields) => ({
  childId,
  kind: "academy",
  title: "피아노",
  weekdays: [1, 3],
  start: "15:00",
  end: "16:00",
  ...fields,
});

/** A server, and both parents' phones, holding the child "minjun" and the event "piano". */
export async function startFamily(t, { env, plus } = {}) {
  const server = await startTestServer(t, { env });
  const family = await createFamily(server, { plus });
  await family.mom.post("/children", { id: "minjun", name: "민준" });
  await family.mom.post("/events", { id: "piano", ...pianoFor("minjun") });
  const mom = await openPhone(server, family.mom);
  const dad = await openPhone(server, family.dad);
  return { server, family, mom, dad };
}
