import { Piscina } from "piscina";
import { DEFAULT_SETTINGS, findRecord, PLANNER_COLLECTIONS, valuesOf } from "#core";

// Years of history take most of a second to write out, which no one else's edit should wait for.
const pool = new Piscina({
  filename: new URL("./export.worker.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

/** The family's .ics file, in this member's language. */
export async function exportCalendar({ families, now }, familyId, memberId) {
  const data = await families.readWithPast(familyId, PLANNER_COLLECTIONS);
  const { language } = findRecord(data.settings, memberId) ?? DEFAULT_SETTINGS;
  return pool.run({ data: valuesOf(data, PLANNER_COLLECTIONS), nowMs: now(), language });
}
