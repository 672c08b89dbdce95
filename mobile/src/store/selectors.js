import {
  byJoining,
  checkRecord,
  COLLECTIONS,
  DEFAULT_SETTINGS,
  findRecord,
  hasAccess,
  isPlusActive,
  PLANNER_COLLECTIONS,
  plannerFor,
  stamped,
  withFields,
} from "@family-planner/core";
import { lruMemoize } from "@reduxjs/toolkit";

// Of the family record, the planner reads only whether the plan runs.
const PLANNER_INPUTS = PLANNER_COLLECTIONS.filter((name) => name !== "family");

const byId = (a, b) => (a.id < b.id ? -1 : 1);
const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** One collection of the server's copy with the outbox replayed over it, deleted records too. */
export function replay(collection, entriesById = {}, changes) {
  const records = new Map(Object.values(entriesById).map(({ record }) => [record.id, record]));
  for (const { id, fields, editedAt } of changes) {
    const before = records.get(id);
    const after = stamped(
      collection,
      before,
      { ...withFields(before, fields), id },
      Date.parse(editedAt),
    );
    // An edit to a record that the server has since lost must not show as half a record.
    const appears = !after.deleted && (!before || before.deleted);
    if (!appears || checkRecord(collection, after).ok) records.set(id, after);
  }
  return records;
}

function createListSelector(collection) {
  // The server makes members' ids, and those do not sort by age.
  const inOrder = collection === "members" ? (a, b) => byJoining(a, b) || byId(a, b) : byId;
  const sameInputs = (a, b) => (Array.isArray(a) ? sameItems(a, b) : a === b);
  const list = lruMemoize(
    (entriesById, changes) =>
      [...replay(collection, entriesById, changes).values()]
        .filter((record) => !record.deleted)
        .sort(inOrder),
    { equalityCheck: sameInputs, resultEqualityCheck: sameItems },
  );
  return (collections, pending) =>
    list(
      collections[collection],
      pending.filter((change) => change.collection === collection),
    );
}

const listSelectors = COLLECTIONS.map(createListSelector);

const assemble = lruMemoize((...lists) => {
  const data = Object.fromEntries(COLLECTIONS.map((name, index) => [name, lists[index]]));
  return { ...data, family: data.family[0] ?? null };
});

const familyDataOf = lruMemoize((collections, pending) =>
  assemble(...listSelectors.map((select) => select(collections, pending))),
);

/** What screens show. A list keeps its identity until its own collection changes. */
export const selectFamilyData = (state) =>
  familyDataOf(state.copy.collections, state.outbox.pending);

const settingsOf = lruMemoize((stored) => ({ ...DEFAULT_SETTINGS, ...stored }));

const meOf = lruMemoize((member, family, settings, plus) => ({
  member,
  family,
  settings,
  isParent: member?.role === "parent",
  plus,
}));

/** `member` and `family` are null until a family's data is on this phone. */
export function selectMe(state, nowMs = Date.now()) {
  const { family, members, settings } = selectFamilyData(state);
  const memberId = state.session.account?.memberId;
  return meOf(
    findRecord(members, memberId) ?? null,
    family,
    settingsOf(findRecord(settings, memberId)),
    isPlusActive(family, nowMs),
  );
}

const plannerOf = lruMemoize(({ data, nowMs }) => plannerFor(data, nowMs), {
  equalityCheck: (a, b) =>
    a.plus === b.plus && PLANNER_INPUTS.every((name) => a.data[name] === b.data[name]),
});

export function selectPlanner(state, nowMs = Date.now()) {
  const data = selectFamilyData(state);
  return plannerOf({ data, nowMs, plus: isPlusActive(data.family, nowMs) });
}

/** How far this phone is from showing a family. */
export function selectStage(state, nowMs = Date.now()) {
  const { opened, token, account, ended } = state.session;
  if (!opened) return "opening";
  if (!token) return "signedOut";
  if (ended === "planEnded") return "planEnded";
  if (account && !account.memberId) return "noFamily";
  const { member, family } = selectMe(state, nowMs);
  if (!member) return "connecting";
  return hasAccess(member, family, nowMs) ? "ready" : "planEnded";
}
