// One class of a series held on another date is a one-off that names the day it stands in for.
// That day is off for as long as the one-off exists.
import { recordSchemas } from "../records/kinds/index.js";
import { valuesOf } from "../sync/merge.js";
import { pick } from "./editValues.js";
import { patchEvent } from "./seriesEdits.js";
import { ownTimes } from "./timeEdits.js";

const EVENT_FIELDS = Object.keys(recordSchemas.events.shape);
const OF_THE_DAY = ["childId", "kind", "title", "memo", "mode", "driverMemberId", "travelMinutes"];

// Both parents' phones reach the same id. One whose day has marks from an earlier move is passed over.
function idPrefix(data, date) {
  const marked = [...data.exceptions, ...data.absences].map(({ eventId }) => eventId);
  const isUsed = (prefix) => marked.some((id) => id.startsWith(prefix));
  let attempt = 1;
  while (isUsed(`moved${attempt}:${date}:`)) attempt += 1;
  return `moved${attempt}:${date}:`;
}

export function movedCopy({ data, planner, item, date, fields }) {
  const prefix = idPrefix(data, date);
  // Every field is sent: the id may be that of a move that was undone.
  const copy = (source, own) =>
    patchEvent(prefix + source.eventId, {
      ...valuesOf({}, EVENT_FIELDS),
      ...valuesOf(source, OF_THE_DAY),
      location: source.event?.location ?? null,
      // Siblings who are moved together still share a car, and join nobody else's.
      tripId: source.tripId && `${source.tripId.slice(0, 100)}:${date}`,
      source: "manual",
      deleted: false,
      ...own,
    });
  const rides = planner
    .day(date)
    .items.filter((ride) => ride.forEventId === item.eventId)
    .filter(({ status, offBecause }) => status === "on" || offBecause === "class");

  return [
    copy(item, {
      academyId: item.academyId,
      ...pick(fields, (name) => name !== "timesByWeekday"),
      ...pick(ownTimes(planner, item, date, fields), (name) => name !== "offsetMinutes"),
      movedFromId: item.eventId,
      movedFromDate: date,
    }),
    ...rides.map((ride) =>
      copy(ride, {
        ...ownTimes(planner, ride, date),
        forEventId: prefix + item.eventId,
        anchor: ride.event.anchor ?? null,
        namedAfter: ride.title.includes(item.title) ? item.title : null,
      }),
    ),
  ];
}
