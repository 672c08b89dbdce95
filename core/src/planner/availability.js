import { activeMembers } from "../records/records.js";
import { busySpanDuring } from "./busy.js";
import { ridesClash } from "./overlaps.js";
import { tripOf } from "./upcoming.js";

/**
 * Who could take this ride's whole car: `{ member, reason }` for each active member. The reason is
 * null, "busy" (with that `span`) or "driving" (with that `other` ride).
 */
export function availability(data, planner, ride, date) {
  const day = planner.day(date);
  const car = tripOf(day, ride);
  const isInTheWay = (other) =>
    other.status === "on" &&
    !car.includes(other) &&
    car.some((rider) => ridesClash(rider, other, planner.plus));

  return activeMembers(data.members, planner.plus).map((member) => {
    const span = car
      .map((rider) => busySpanDuring(planner.busy(date), member.id, rider))
      .find(Boolean);
    if (span) return { member, reason: "busy", span };
    const other = day.items.find((item) => item.driverMemberId === member.id && isInTheWay(item));
    return other ? { member, reason: "driving", other } : { member, reason: null };
  });
}
