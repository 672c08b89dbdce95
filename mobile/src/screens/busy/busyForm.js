// The busy-time form's values, and the one or two records that they stand for.
import { isWeeklyBusyTime, recordSchemas, splitOvernight } from "@family-planner/core";
import * as z from "zod";

const WORKDAYS = [1, 2, 3, 4, 5];

export function busyValues(busyTime, { memberId, kind }) {
  const isWeekly = busyTime ? isWeeklyBusyTime(busyTime) : kind === "weekly";
  return {
    kind: isWeekly ? "weekly" : "away",
    memberId: busyTime?.memberId ?? memberId,
    title: busyTime?.title ?? "",
    weekdays: isWeekly && busyTime ? busyTime.weekdays : WORKDAYS,
    from: busyTime?.from ?? "",
    to: busyTime?.to ?? "",
    allDay: busyTime ? !busyTime.start : !isWeekly,
    start: busyTime?.start ?? "",
    end: busyTime?.end ?? "",
    overnight: false,
    onHolidays: Boolean(busyTime?.onHolidays),
    freeDates: busyTime?.freeDates ?? [],
  };
}

function missingIn({ memberId, kind, from, weekdays, allDay, start, end }, memberIds) {
  return [
    !memberIds.includes(memberId) && ["memberId", "badChoice"],
    kind === "away" && !from.trim() && ["from", "required"],
    kind === "weekly" && weekdays.length === 0 && ["weekdays", "noWeekday"],
    !allDay && !start && ["start", "required"],
    !allDay && !end && ["end", "required"],
  ].filter(Boolean);
}

/** Gives a busy time's fields, with the next `morning`'s beside them for an overnight span. */
export const busyFormSchema = (memberIds) =>
  z.any().transform((values, { issues }) => {
    const { kind, allDay, overnight, from, to, start, end } = values;
    const splits = !allDay && overnight && end < start;
    const [first, last] = splits ? [end, start] : [start, end];
    const checked = recordSchemas.busyTimes.safeParse({
      ...values,
      ...(kind === "away" && { weekdays: null, to: to || from, onHolidays: null }),
      ...(allDay ? { start: null, end: null } : { start: first, end: last }),
    });
    const refuse = (name, message) =>
      issues.push({ code: "custom", path: [name], message, input: values });
    for (const [name, reason] of missingIn(values, memberIds)) {
      refuse(name, reason);
    }
    const swapped = splits ? { start: "end", end: "start" } : {};
    for (const { path, message } of checked.error?.issues ?? []) {
      refuse(swapped[path[0]] ?? path[0], message);
    }
    if (issues.length > 0) return z.NEVER;
    if (!splits) return checked.data;
    const [evening, morning] = splitOvernight({ ...checked.data, start, end });
    return { ...evening, morning };
  });
