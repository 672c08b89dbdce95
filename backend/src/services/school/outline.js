// Planning a day needs a few facts of each school day, and not its subjects and dishes, which are
// most of a family's bytes. One note holds those facts, so that a write need not load the days.
// It is text, which costs next to nothing to load until a day of it is wanted.
import { findRecord, plannerFor } from "#core";
import { INTERNAL } from "../../engine/state.js";

const OUTLINE_ID = "schoolOutline";

function pack({ date, state, periods, meals, sample }) {
  const lastPeriod = Math.max(0, ...periods.map(({ period }) => period));
  return [date, state, lastPeriod, meals.length, sample ? "sample" : ""].join(" ");
}

function unpack(childId, line) {
  const [date, state, lastPeriod, meals, sample] = line.split(" ");
  return {
    childId,
    date,
    state,
    periods: [{ period: Number(lastPeriod) }],
    meals: meals === "0" ? [] : [""],
    sample: Boolean(sample),
  };
}

/** Belongs in every transaction that writes school days. */
export function updateOutline(draft) {
  const { schoolDays } = draft.data;
  const children = [...new Set(schoolDays.map(({ childId }) => childId))].map((id) => ({
    id,
    days: schoolDays
      .filter(({ childId }) => childId === id)
      .map(pack)
      .join("\n"),
  }));
  draft.put(INTERNAL, OUTLINE_ID, { children });
}

// An outline outlasts many edits, each of which plans from it twice.
const unpacked = new WeakMap();

function outlinedSchoolDays(data, from) {
  const outline = findRecord(data[INTERNAL], OUTLINE_ID);
  if (!outline) return [];
  if (unpacked.get(outline)?.from !== from) {
    const days = outline.children.flatMap(({ id, days: lines }) =>
      lines
        .split("\n")
        .filter((line) => line >= from)
        .map((line) => unpack(id, line)),
    );
    unpacked.set(outline, { from, days });
  }
  return unpacked.get(outline).days;
}

/** The family's data, with as much of its school days as planning from `from` on needs. */
export const withOutline = (data, from) => ({
  ...data,
  schoolDays: outlinedSchoolDays(data, from),
});

export const plannerFrom = ({ data, now }, from, options) =>
  plannerFor(withOutline(data, from), now, options);
