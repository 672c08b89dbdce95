import { groupSeries, resolveSeries } from "./series.js";

/**
 * What bounds the items of a day from `today` on: the `weekly` series that have not ended, and the
 * most one-off events on a date (`onDate`). A class's ride counts as its class does.
 */
export function crowdingOf(events, today) {
  const series = new Map();
  for (const [id, records] of groupSeries(events)) series.set(id, resolveSeries(records));
  const isWeekly = (event) => !event.date && !(event.endsOn < today);
  const byDate = new Map();
  let weekly = 0;

  for (const segments of series.values()) {
    const last = segments.at(-1);
    if (!last) continue;
    const lesson = last.kind === "ride" && isWeekly(last) && series.get(last.forEventId);
    const when = lesson?.length ? lesson : segments;
    const isRunning = (event, index) => isWeekly(event) && !(when[index + 1]?.startsOn <= today);
    if (when.some(isRunning)) weekly += 1;
    for (const { date } of when) if (date >= today) byDate.set(date, (byDate.get(date) ?? 0) + 1);
  }
  return { weekly, onDate: Math.max(0, ...byDate.values()) };
}
