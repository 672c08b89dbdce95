// "That's fine": child overlaps and missing pickups that a parent has said are meant.
import { weekdayOf } from "../time/dates.js";

export const canBeAccepted = ({ type }) => type === "child" || type === "noPickup";

/** What an `acceptedProblems` record keeps of the one or two items, in order of start. */
export function acceptedFields([first, second]) {
  const { childId } = first;
  if (!second) return { childId, eventId: first.eventId, start: first.end };
  const [eventId, otherEventId] = [first.eventId, second.eventId].sort();
  const end = first.end < second.end ? first.end : second.end;
  return { childId, eventId, otherEventId, start: second.start, end };
}

export const signatureOf = ({ eventId, otherEventId, start, end }) =>
  otherEventId
    ? `${[eventId, otherEventId].sort().join("|")} ${start}-${end}`
    : `${eventId} ${start}`;

/** Moves what was accepted from the day's lists to `accepted`, each with its `records`. */
export function setAcceptedAside(day, date, acceptedProblems) {
  const weekday = weekdayOf(date);
  const bySignature = new Map();
  for (const record of acceptedProblems) {
    if (record.date ? record.date !== date : !record.weekdays.includes(weekday)) continue;
    const signature = signatureOf(record);
    if (!bySignature.has(signature)) bySignature.set(signature, []);
    bySignature.get(signature).push(record);
  }
  if (bySignature.size === 0) return day;

  const itemById = new Map(day.items.map((item) => [item.eventId, item]));
  const accepted = [];
  const stands = (found) => {
    if (!canBeAccepted(found)) return true;
    const items = found.eventIds.map((id) => itemById.get(id));
    const records = bySignature.get(signatureOf(acceptedFields(items)));
    if (records) accepted.push({ ...found, records });
    return !records;
  };
  const [overlaps, uncovered] = [day.overlaps.filter(stands), day.uncovered.filter(stands)];
  return { ...day, overlaps, uncovered, accepted };
}
