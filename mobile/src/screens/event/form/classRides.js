// The two questions of the class form, "Getting there" and "Getting back", as rides to add.
import { NONE, RIDE_MINUTES } from "@family-planner/core";

export const ANCHORS = ["start", "end"];

/** An answer is null for no ride, a mode, or `carOf(memberId)`. */
export const carOf = (memberId) => `car ${memberId}`;

const noRide = () => ({ by: null, differs: false, byWeekday: {}, minutes: String(RIDE_MINUTES) });

export const NO_RIDES = { start: noRide(), end: noRide() };

/** Only a car ride is worded as someone taking the child. */
export const rideTitle = ({ anchor, mode }, title, t) =>
  t(`event.${mode === "car" ? "rideTitle" : "wayTitle"}.${anchor}`, { title });

function read(answer) {
  const [mode, driverMemberId = null] = answer.split(" ");
  return { mode, driverMemberId };
}

/** One ride for each way of travelling, on the weekdays that it is used. */
function ridesByWeekday(answers, weekdays) {
  const rides = {};
  for (const weekday of weekdays.filter((day) => answers[day])) {
    const { mode, driverMemberId } = read(answers[weekday]);
    rides[mode] ??= {
      mode,
      driverMemberId,
      weekdays: [],
      driversByWeekday: mode === "car" ? {} : null,
    };
    rides[mode].weekdays.push(weekday);
    if (mode === "car") rides.car.driversByWeekday[weekday] = driverMemberId ?? NONE;
  }
  return Object.values(rides);
}

/** `answers` are the form's, and `checked` what its schema made of it. */
export const ridesOf = (answers, checked, t) =>
  ANCHORS.flatMap((anchor) => {
    const { by, differs, byWeekday } = answers[anchor];
    const varies = differs && checked.weekdays?.length > 1;
    const rides = varies ? ridesByWeekday(byWeekday, checked.weekdays) : by ? [read(by)] : [];
    return rides.map((ride) => ({
      ...ride,
      ...checked.rides[anchor],
      anchor,
      title: rideTitle({ anchor, mode: ride.mode }, checked.title, t),
    }));
  });
