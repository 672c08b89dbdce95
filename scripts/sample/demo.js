// The demo's family: the sample week with its adults' time, covered but for one evening.
import {
  addDays,
  datesBetween,
  holidayName,
  instantOf,
  koreanDate,
  schoolEventId,
  weekdayOf,
} from "#core";
import { sampleChanges } from "./records.js";

const WEEKDAYS = [1, 2, 3, 4, 5];
const DINNER = ["19:00", "22:00"];

const change = (collection, id, fields) => ({ collection, id, fields });

function busyTimes({ mom, dad, grandma }, now) {
  const today = koreanDate(now);
  const isWorkday = (date) => WEEKDAYS.includes(weekdayOf(date)) && !holidayName(date);
  const dinner = datesBetween(today, addDays(today, 10)).find(
    (date) => isWorkday(date) && now < instantOf(date, DINNER[0]),
  );
  const busy = (id, memberId, title, [start, end], when) =>
    change("busyTimes", id, { memberId, title, start, end, ...when });
  return [
    busy("mom-work", mom, "근무", ["09:00", "14:30"], { weekdays: WEEKDAYS }),
    busy("dad-work", dad, "회사", ["08:00", "19:00"], { weekdays: WEEKDAYS }),
    busy("grandma-choir", grandma, "노래 교실", ["10:00", "12:00"], { weekdays: [2, 4] }),
    // The one problem: Dad fetches Minjun every evening.
    busy("dad-dinner", dad, "회식", DINNER, { from: dinner, to: dinner }),
  ];
}

function moreRides({ mom, grandma }, startsOn) {
  const ride = (id, childId, forEventId, fields) =>
    change("events", id, { kind: "ride", childId, forEventId, startsOn, ...fields });
  const toSchool = (childId) =>
    ride(`school-${childId}`, childId, schoolEventId(childId), {
      title: "등교",
      weekdays: WEEKDAYS,
      start: "08:30",
      end: "08:50",
      anchor: "start",
      offsetMinutes: -30,
      tripId: "to-school",
      driverMemberId: mom,
    });
  return [
    toSchool("seoyeon"),
    toSchool("hajun"),
    ride("art-pickup", "seoyeon", "art", {
      title: "미술 하원",
      mode: "walk",
      weekdays: [3],
      start: "19:00",
      end: "19:20",
      anchor: "end",
      offsetMinutes: 0,
      driverMemberId: grandma,
    }),
  ];
}

/** Takes the member ids `mom`, `dad` and `grandma`. */
function demoChanges(members, now) {
  const sample = sampleChanges({ today: koreanDate(now), ...members }).filter(
    ({ collection }) => collection !== "busyTimes",
  );
  const { startsOn } = sample.find(({ collection }) => collection === "events").fields;
  const { mom, grandma } = members;
  const differences = {
    "children/minjun": { needsPickup: false },
    "children/seoyeon": { needsPickup: false },
    "children/hajun": { needsPickup: true },
    "events/care": { kind: "school", startsAtDismissal: true },
    "events/english-pickup": { driverMemberId: mom, driversByWeekday: null },
    "events/taekwondo-pickup": { driverMemberId: grandma, memo: "1층 현관에서 만나요" },
  };
  return [
    ...sample.map(({ collection, id, fields }) =>
      change(collection, id, { ...fields, ...differences[`${collection}/${id}`] }),
    ),
    ...moreRides(members, startsOn),
    ...busyTimes(members, now),
  ];
}

/** Fills a family made by createFamily, with its guardian as `grandma`. */
export async function seedDemo({ mom, dad, grandma }, now) {
  const ids = { mom: mom.member.id, dad: dad.member.id, grandma: grandma.member.id };
  await mom.api.save(demoChanges(ids, now));
  await mom.api.post("/school-days/refresh");
}
