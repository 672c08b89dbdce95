// A new driver for a ride, and for the siblings who share its car.
import { createPlanner } from "../planner/planner.js";
import { segmentOn } from "../planner/series.js";
import { tripOf } from "../planner/upcoming.js";
import { NONE } from "../records/kinds/index.js";
import { overlaid, weekdayKey, WEEKDAYS } from "../records/patches.js";
import { addDays, datesBetween, weekdayOf } from "../time/dates.js";
import { changeDay, clearDay } from "./dayEdits.js";
import { allAgree, isEmpty, rideWeekdays, usualDriver } from "./editValues.js";
import { changeSeries, isInRange } from "./seriesEdits.js";

export const driverKey = (weekday) => weekdayKey("driversByWeekday", weekday);

/** The values that an edit's driver fields set on the series. */
export function driverValues({ data, item, date, scope, fields }) {
  const { event } = item;
  const weekday = weekdayOf(date);
  const days = rideWeekdays(data, event, date);
  const usual = "driverMemberId" in fields ? { driverMemberId: fields.driverMemberId } : {};
  if ("driversByWeekday" in fields) {
    const shown = (day) =>
      day === weekday ? (item.driverMemberId ?? NONE) : usualDriver(event, day);
    const entries = WEEKDAYS.flatMap((day) => {
      const memberId = fields.driversByWeekday?.[day] ?? null;
      const isKept = memberId
        ? days.includes(day) && memberId === shown(day)
        : !event.driversByWeekday?.[day];
      return isKept && fields.driversByWeekday && isEmpty(usual)
        ? []
        : [[driverKey(day), memberId]];
    });
    return { ...usual, ...Object.fromEntries(entries) };
  }
  if (isEmpty(usual)) return {};
  if (scope === "weekday") return { [driverKey(weekday)]: usual.driverMemberId ?? NONE };
  // A weekday's own driver would hide the change where the form showed it.
  const shownDays = allAgree(event, days, usualDriver) ? days : [];
  const owned = shownDays.filter((day) => event.driversByWeekday?.[day]);
  const cleared = [weekday, ...owned].map((day) => [driverKey(day), null]);
  return { ...usual, ...Object.fromEntries(cleared) };
}

/** Who drives on a weekday after the edit, or undefined if the edit leaves that weekday alone. */
export function newDriver({ item: { event } }, values, weekday) {
  const after = overlaid(event, values);
  const isNamed = driverKey(weekday) in values;
  const takesUsual = "driverMemberId" in values && !after.driversByWeekday?.[weekday];
  return isNamed || takesUsual ? usualDriver(after, weekday) : undefined;
}

/** By ride, the weekdays on which it usually shares this ride's car. */
function usualCompanions({ data, item, date }) {
  const companions = new Map();
  const { tripId } = item.event;
  if (!tripId) return companions;
  // Rides are parted only while they are on, so nothing here may be off.
  const usual = createPlanner({ ...data, exceptions: [], breaks: [], absences: [], academies: [] });
  for (const day of datesBetween(date, addDays(date, 13))) {
    const ride = usual.item(item.eventId, day);
    if (ride?.status !== "on" || ride.event.tripId !== tripId) continue;
    for (const { eventId } of tripOf(usual.day(day), ride)) {
      companions.set(eventId, new Set(companions.get(eventId)).add(weekdayOf(day)));
    }
  }
  companions.delete(item.eventId);
  return companions;
}

function companionValues(edit, values, eventId, sharedDays) {
  const event = segmentOn(edit.data, eventId, edit.date);
  const alwaysShares = rideWeekdays(edit.data, event, edit.date).every((day) =>
    sharedDays.has(day),
  );
  const usual = alwaysShares && "driverMemberId" in values;
  const entries = [...sharedDays].flatMap((day) => {
    const memberId = newDriver(edit, values, day);
    if (memberId === undefined) return [];
    const isUsual = usual && memberId === (values.driverMemberId ?? NONE);
    return [[driverKey(day), isUsual ? null : memberId]];
  });
  return {
    ...(usual && { driverMemberId: values.driverMemberId }),
    ...Object.fromEntries(entries),
  };
}

/** Siblings change driver together on the days that they are one car, and on no others. */
export function changeCompanions(edit, values) {
  const { data, planner, item, date, range, fields } = edit;
  if (isEmpty(values) || "tripId" in fields) return [];
  const companions = usualCompanions(edit);
  const weekly = [...companions].flatMap(([eventId, sharedDays]) =>
    changeSeries(data, eventId, range, () => companionValues(edit, values, eventId, sharedDays)),
  );
  const driverMemberId = newDriver(edit, values, weekdayOf(date));
  if (driverMemberId === undefined || !isInRange(range, date)) return weekly;

  const car = tripOf(planner.day(date), item);
  const thatDay = planner.day(date).items.flatMap((ride) => {
    const [usually, today] = [
      companions.get(ride.eventId)?.has(weekdayOf(date)),
      car.includes(ride),
    ];
    if (ride.eventId === item.eventId || ride.status !== "on" || !(usually || today)) return [];
    if (usually && today) return clearDay(data, ride.eventId, date, ["driverMemberId"]);
    const own = today ? driverMemberId : (ride.driverMemberId ?? NONE);
    return [changeDay(ride.eventId, date, { driverMemberId: own })];
  });
  return [...weekly, ...thatDay];
}
