import { instantOf } from "../../src/index.js";

/** A Wednesday. */
export const TODAY = "2027-03-10";
export const NOW = instantOf(TODAY, "14:00");
export const PLUS = { id: "family", plan: "plus", planExpiresAt: "2028-03-01T00:00:00Z" };

export const weekly = (id, weekdays, start, end, fields) => ({
  ...{ id, weekdays, start, end, childId: "minjun", kind: "academy", title: id },
  ...fields,
});

/** Two parents and two children, one of whom has piano on Mondays. */
export const familyWith = (records) => ({
  family: { id: "family", plan: "free" },
  members: [
    { id: "mom", role: "parent", displayName: "엄마" },
    { id: "dad", role: "parent", displayName: "아빠" },
  ],
  children: [
    { id: "minjun", name: "김민준" },
    { id: "seoyeon", name: "김서연" },
  ],
  academies: [{ id: "keys", name: "Keys", monthlyFee: 150_000, dueDay: 25, feesFrom: "2027-03" }],
  events: [weekly("piano", [1], "16:00", "17:00", { academyId: "keys" })],
  settings: [],
  exceptions: [],
  breaks: [],
  absences: [],
  payments: [],
  exams: [],
  schoolDays: [],
  ...records,
});
