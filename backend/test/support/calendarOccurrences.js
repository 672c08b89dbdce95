import ICAL from "ical.js";
import { datesBetween, findRecord, instantOf, koreanDate, koreanTime } from "#core";

/** What a calendar app would show from `from` to `to`, as sorted "date start-end summary" lines. */
export function occurrencesIn(file, from, to) {
  const lines = [];
  const msOf = (time) => time.toUnixTime() * 1000;
  for (const component of new ICAL.Component(ICAL.parse(file)).getAllSubcomponents("vevent")) {
    const event = new ICAL.Event(component, { exceptions: [] });
    const starts = event.iterator();
    for (
      let next = starts.next();
      next && msOf(next) <= instantOf(to, "23:59");
      next = starts.next()
    ) {
      const [start, end] = [msOf(next), msOf(next) + event.duration.toSeconds() * 1000];
      if (start < instantOf(from)) continue;
      lines.push(`${koreanDate(start)} ${koreanTime(start)}-${koreanTime(end)} ${event.summary}`);
    }
  }
  return lines.sort();
}

/** The planner's items that are on, in the same form. */
export function plannedOccurrences(data, planner, from, to) {
  const lineOf = (date, { start, end, childId, title }) =>
    `${date} ${start}-${end} ${findRecord(data.children, childId).name} · ${title}`;
  return datesBetween(from, to)
    .flatMap((date) =>
      planner
        .day(date)
        .items.filter(({ status }) => status === "on")
        .map((item) => lineOf(date, item)),
    )
    .sort();
}
