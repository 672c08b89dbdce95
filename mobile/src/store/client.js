import { configureStore } from "@reduxjs/toolkit";

import { prepareChanges } from "./edits.js";
import { exchange } from "./exchange.js";
import { createIdMaker } from "./ids.js";
import { selectMe, selectStage } from "./selectors.js";
import copy, { exchanged } from "./slices/copy.js";
import outbox, { changesAdded } from "./slices/outbox.js";
import session, { familyForgotten, sessionUpdated, signedIn } from "./slices/session.js";
import status, { statusChanged } from "./slices/status.js";
import { createPersistence } from "./storage/persistence.js";
import { createSyncLoop } from "./syncLoop.js";

const bearer = (token) => `Bearer ${token}`;

/**
 * One phone's data layer, with nothing of the platform in it.
 *
 * @param storage AsyncStorage, or anything with its methods
 * @param transport an axios instance whose base is the server's /api
 * @param clock `{ now, setTimeout, clearTimeout }`
 */
export function createClient({ storage, transport, clock, getRandomValues }) {
  const store = configureStore({
    reducer: { session, copy, outbox, status },
    // These development checks walk every record on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
  const { dispatch, getState } = store;
  const { now } = clock;
  const newId = createIdMaker({ now, getRandomValues });
  const persistence = createPersistence({ store, storage, newId });
  const loop = createSyncLoop({ attempt, clock });
  const signOutListeners = new Set();
  let opening = null;

  const open = () => (opening ??= persistence.open());

  /** False once the person or membership that `earlier` held has left this phone. */
  function isStill(earlier) {
    const { token, account } = getState().session;
    return token === earlier.token && account?.memberId === earlier.account?.memberId;
  }

  /** A server that has lost its data knows no token, and this phone may hold the only copy. */
  function isOwnDatabase(databaseId) {
    const { cursor } = getState().copy;
    return !cursor || cursor.startsWith(databaseId);
  }

  async function forget(sessionFields) {
    dispatch(familyForgotten(sessionFields));
    const told = [...signOutListeners].map(async (listener) => listener());
    await Promise.allSettled([...told, persistence.flush()]);
  }

  /** Clears the family from this phone, but leaves its outbox in storage for a return. */
  async function suspend(sessionFields) {
    const earlier = getState().session;
    await persistence.flush();
    if (isStill(earlier)) await forget(sessionFields);
  }

  /** Clears the family and its outbox for good. */
  function end(sessionFields) {
    const { account } = getState().session;
    const withoutFamily = account && { ...account, memberId: null };
    const forgotten = forget({ account: withoutFamily, ...sessionFields });
    return Promise.all([forgotten, account && persistence.dropOtherMemberships(withoutFamily)]);
  }

  async function identify() {
    const earlier = getState().session;
    const { user, member } = (await transport.get("/auth/me")).data.data;
    if (!isStill(earlier)) return;
    const { id: userId, email, displayName } = user;
    const account = { userId, email, displayName, memberId: member?.id ?? null };
    dispatch(sessionUpdated(member ? { account, ended: null } : { account }));
    await persistence.dropOtherMemberships(account);
  }

  async function exchangeAll(earlier) {
    do {
      await persistence.adoptChanges();
      if (!isStill(earlier)) return;
      const result = await exchange({
        transport,
        now,
        deviceId: persistence.deviceId(),
        memberId: earlier.account.memberId,
        cursor: getState().copy.cursor,
        pending: getState().outbox.pending,
      });
      if (!isStill(earlier)) return;
      // A notice that has since been cleared away needs no marking as read.
      const refused = result.refused.filter(({ collection }) => collection !== "notifications");
      dispatch(exchanged({ ...result, refused }));
      if (getState().session.ended) {
        dispatch(sessionUpdated({ ended: null }));
        await persistence.adoptChanges();
      }
    } while (getState().outbox.pending.length > 0);
  }

  async function syncMembership() {
    if (!getState().session.account?.memberId) await identify();
    const earlier = getState().session;
    if (!earlier.token || !earlier.account?.memberId) return;
    try {
      await exchangeAll(earlier);
    } catch (error) {
      const code = error.response?.data?.error?.code;
      if (!isStill(earlier)) return;
      if (code === "guardianExpired") {
        if (!earlier.ended) await suspend({ ended: "planEnded" });
      } else if (code === "noFamily") {
        await end({ ended: "removed" });
        // They may have joined another family on another device.
        await identify();
      } else throw error;
      if (getState().session.ended === null) loop.request();
    }
  }

  async function attempt() {
    await open();
    if (!getState().session.token) return true;
    const failure = await syncMembership().catch((error) => error);
    if (failure && !failure.isAxiosError) console.error(failure);
    const offline = Boolean(failure && getState().session.token);
    dispatch(statusChanged({ offline, otherServer: offline && failure.response?.status === 401 }));
    return !failure;
  }

  transport.interceptors.request.use((config) => {
    const { token } = getState().session;
    if (token) config.headers.set("Authorization", bearer(token), false);
    return config;
  });

  transport.interceptors.response.use(undefined, async (error) => {
    const { status: httpStatus, data, config } = error.response ?? {};
    // A late refusal of an earlier token says nothing about this one.
    if (config?.headers.Authorization === bearer(getState().session.token)) {
      if (httpStatus === 401 && isOwnDatabase(data?.error?.databaseId)) {
        await suspend({ token: null, ended: "expired" });
      }
      if (httpStatus === 402 && selectMe(getState(), now()).isParent) {
        dispatch(statusChanged({ planRefusal: data?.error }));
      }
    }
    throw error;
  });

  return {
    store,
    newId,
    open,
    flush: persistence.flush,
    /** Never rejects. Resolves to whether the server was reached. */
    sync: loop.request,
    setActive: loop.setActive,

    /** Shows the edits at once and sends them when it can. Returns the edits that undo them. */
    edit(edits) {
      if (selectStage(getState(), now()) !== "ready") return [];
      const { changes, undo } = prepareChanges(getState(), edits, { newId, now });
      if (changes.length > 0) {
        dispatch(changesAdded(changes));
        loop.request();
      }
      return undo;
    },

    async signIn(token) {
      await open();
      const before = getState().session.account;
      dispatch(signedIn(token));
      await loop.request();
      // Removal ends a member's sessions, so only now can they be told why they were signed out.
      const after = getState().session.account;
      if (before?.memberId && after?.userId === before.userId && !after.memberId) {
        dispatch(sessionUpdated({ ended: "removed" }));
      }
    },

    signOut: () => end({ token: null, account: null, ended: null }),
    leaveFamily: () => end({ ended: null }),

    onSignOut(listener) {
      signOutListeners.add(listener);
      return () => signOutListeners.delete(listener);
    },
  };
}
