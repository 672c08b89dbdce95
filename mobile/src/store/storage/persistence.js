import { copyLoaded } from "../slices/copy.js";
import { changesAdded } from "../slices/outbox.js";
import { sessionUpdated } from "../slices/session.js";
import { statusChanged } from "../slices/status.js";
import { createCopyStorage } from "./copy.js";
import { createOutboxStorage } from "./outbox.js";

const VERSION = 1;
const SESSION_KEY = "planner/session";
const DEVICE_KEY = "planner/device";
const SLICES = ["session", "copy", "outbox"];

const outboxOwner = ({ account, ended }) => (account?.memberId && !ended ? account : null);

/** Mirrors the store in AsyncStorage. Every read and write takes its turn in one queue. */
export function createPersistence({ store, storage, newId }) {
  const copies = createCopyStorage(storage);
  const outboxes = createOutboxStorage(storage);
  let queue = Promise.resolve();
  let saved = store.getState();
  let deviceId = null;

  const report = (storageFailed) => store.dispatch(statusChanged({ storageFailed }));

  const differsFrom = (state) => SLICES.some((name) => store.getState()[name] !== state[name]);

  function enqueue(task) {
    queue = queue.then(task).catch(() => report(true));
    return queue;
  }

  async function write() {
    if (!differsFrom(saved)) return;
    const { session, copy, outbox } = store.getState();
    const { opened, ...kept } = session;
    const account = outboxOwner(session);
    const changes = [...outbox.pending, ...outbox.refused];

    // Edits go first: they are the one thing that the server cannot give back.
    if (account) await outboxes.add(account, changes);
    if (copy !== saved.copy && !copy.cursor) await copies.clear();
    if (session !== saved.session) {
      await storage.setItem(SESSION_KEY, JSON.stringify({ version: VERSION, ...kept }));
    }
    if (copy !== saved.copy && copy.cursor) await copies.save(session.account.memberId, copy);
    // A sent change goes only once its result is stored. Sending it again is harmless.
    if (account) await outboxes.keepOnly(account, changes);
    else outboxes.release();

    saved = { session, copy, outbox };
    report(false);
  }

  async function adoptChanges() {
    const account = outboxOwner(store.getState().session);
    if (!account) return;
    const changes = await outboxes.takeUnknown(account);
    const stillTheirs = outboxOwner(store.getState().session)?.memberId === account.memberId;
    if (changes.length > 0 && stillTheirs) store.dispatch(changesAdded(changes));
  }

  async function read() {
    const [[, storedSession], [, storedDevice]] = await storage.multiGet([SESSION_KEY, DEVICE_KEY]);
    deviceId = storedDevice;
    const { version, ...session } = JSON.parse(storedSession) ?? {};
    if (version !== VERSION) return {};
    // A copy that cannot be read is fetched again; it must not cost the session or the outbox.
    const copy = await copies.load(session.account?.memberId).catch(copies.clear);
    if (copy) store.dispatch(copyLoaded(copy));
    return session;
  }

  function watch() {
    let seen = store.getState();
    saved = seen;
    store.subscribe(() => {
      if (!differsFrom(seen)) return;
      seen = store.getState();
      enqueue(write);
    });
  }

  async function open() {
    await enqueue(async () => {
      store.dispatch(sessionUpdated(await read()));
      await adoptChanges();
    });
    store.dispatch(sessionUpdated({ opened: true }));
    watch();
    if (deviceId) return;
    deviceId = newId();
    await enqueue(() => storage.setItem(DEVICE_KEY, deviceId));
  }

  /** Waits for all writes, trying a failed one again. Resolves to whether all is stored. */
  async function flush() {
    await enqueue(write);
    if (!differsFrom(saved)) return true;
    return store.getState().status.storageFailed ? false : flush();
  }

  return {
    open,
    deviceId: () => deviceId,
    flush,
    adoptChanges: () => enqueue(adoptChanges),
    dropOtherMemberships: (account) => enqueue(() => outboxes.dropOtherMemberships(account)),
  };
}
