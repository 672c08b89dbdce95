import { datesBetween, koreanDate } from "#core";
import { canFetch, dueAt, sourceOf, withinYear } from "./freshness.js";
import { schoolCacheOf } from "./schoolCache.js";

const recordOf = (childId, day) => ({ ...day, id: `${childId}:${day.date}`, childId });

const isReal = (day) => !day.sample && !day.schoolNotFound && day.state !== "unknown";

function storeDays(draft, childId, days) {
  const today = koreanDate(draft.now);
  const child = draft.get("children", childId);
  // The child may have been changed or deleted while the school service was answering.
  if (!child || sourceOf(child, today) !== days[0].source) return;
  for (const day of days) {
    const record = recordOf(childId, day);
    const stored = draft.get("schoolDays", record.id);
    // The past stays as the child had it, at whichever school that was.
    const isHistory = stored && day.date < today && stored.source !== day.source;
    if (isHistory) continue;
    // An empty reply also comes from a passing fault, so it never replaces what was known.
    const isEmptied = stored?.source === day.source && isReal(stored) && !isReal(day);
    const fields = isEmptied ? { askedAt: day.fetchedAt } : record;
    draft.put("schoolDays", record.id, stored?.askedAt ? { askedAt: null, ...fields } : fields);
  }
}

/**
 * Fetches the days of every child who is due or, given `maxAgeMs`, whose days are older than that.
 * Resolves to whether the school service failed for any of them; their stored days then stay.
 */
export async function refreshSchoolDays(context, familyId, { maxAgeMs } = {}) {
  const { families, now } = context;
  const tried = new Set();
  let anyFailed = false;

  async function refreshChild(child, data) {
    const cache = schoolCacheOf(context);
    const source = sourceOf(child, koreanDate(now()));
    // A start without the key knows no real school, which is an outage and not news of the school.
    if (cache.sample && data.schoolDays.some((day) => day.source === source && isReal(day))) {
      anyFailed = true;
      return;
    }
    const { value: days, failed } = await cache.days(familyId, child, { maxAgeMs });
    anyFailed ||= failed;
    if (days) await families.write(familyId, (draft) => storeDays(draft, child.id, days));
  }

  // Looks again after each round, for a child saved in the meantime.
  for (;;) {
    const data = await families.read(familyId, ["schoolDays"]);
    const today = koreanDate(now());
    const attemptOf = (child) => child.id + sourceOf(child, today);
    const isWanted = (child) =>
      maxAgeMs ? canFetch(child, today) : dueAt(data, child, now()) <= now();
    const children = data.children.filter(
      (child) => !tried.has(attemptOf(child)) && isWanted(child),
    );
    if (children.length === 0) return anyFailed;
    for (const child of children) tried.add(attemptOf(child));
    await Promise.all(children.map((child) => refreshChild(child, data)));
  }
}

/** `{ days, failed }` for any range. Dates that the family does not keep are fetched, not stored. */
export async function schoolDaysBetween(context, familyId, child, range) {
  let failed = await refreshSchoolDays(context, familyId);
  const { schoolDays } = await context.families.read(familyId, ["schoolDays"]);
  const byDate = new Map(
    schoolDays.filter(({ childId }) => childId === child.id).map((day) => [day.date, day]),
  );
  const { from, to } = child.schoolYear ? withinYear(range, child.schoolYear) : range;
  const missing = datesBetween(from, to).filter((date) => !byDate.has(date));
  if (child.schoolCode && missing.length > 0 && !failed) {
    const more = await schoolCacheOf(context).days(familyId, child, {
      range: { from: missing[0], to: missing.at(-1) },
    });
    failed = more.failed;
    for (const day of more.value ?? []) {
      if (!byDate.has(day.date)) byDate.set(day.date, recordOf(child.id, day));
    }
  }
  const days = datesBetween(range.from, range.to).flatMap((date) => byDate.get(date) ?? []);
  return { days, failed };
}
