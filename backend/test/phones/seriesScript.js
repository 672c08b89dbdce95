// Edits as the screens make them: scopes, rides, new weekdays, moves, endings, deletions and Undo. In the
// end each one shows, was replaced by someone who had it on their screen, or its author was told.
import assert from "node:assert/strict";
import * as core from "#core";
import { pianoFor } from "./phone.js";

const DATES = core.datesBetween("2027-03-15", "2027-04-11");
const WIDER_DATES = core.datesBetween("2027-03-08", "2027-04-25");
const NARROW = ["day", "weekday"];

const plannerOf = (phone) => core.createPlanner(phone.data());
function heldOn(planner, eventId, date) {
  const item = planner.item(eventId, date);
  return planner.item(item?.forEventId ?? eventId, date)?.movedTo ? undefined : item;
}
const valueOn = (planner, { eventId, name }, date) => heldOn(planner, eventId, date)?.[name];
const datesShowing = (planner, claim, dates = DATES) =>
  dates.filter((date) => valueOn(planner, claim, date) === claim.value);

/** `{ changes, claim }`. A claim's value is unique to `serial`, so that the end shows whose it is. */
function chooseEdit(random, phone, serial) {
  const [data, planner] = [phone.data(), plannerOf(phone)];
  const days = DATES.flatMap((date) =>
    planner
      .day(date)
      .items.filter(({ eventId }) => heldOn(planner, eventId, date))
      .map((item) => ({ item, date })),
  );
  const newId = () => `event-${serial}`;
  const title = `수업 ${serial}`;
  const add = (request) => ({
    changes: core.addClass(data, planner, { childIds: ["child"], ...request }, newId),
    claim: { eventId: newId(), name: "title", value: title },
  });
  if (days.length === 0) return add({ fields: pianoFor("child", { title }) });

  // Few dates are opened, so that phones do collide.
  const { item, date } = random.pick([days[0], random.pick(days.slice(0, 6)), random.pick(days)]);
  const { eventId } = item;
  const save = (fields) => {
    const scope = random.pick(core.editScopes(item.event, fields));
    const edit = { item, date, scope, fields, to: core.addDays(date, 8) };
    const last = { day: date, between: edit.to }[scope];
    const covers = (day) => scope === "all" || (date <= day && !(last < day));
    return { changes: core.editEvent(data, planner, edit), scope, covers };
  };
  const set = (name, value) => () => {
    const { changes, scope, covers } = save({ [name]: value });
    // Opened on a weekday with times of its own, any scope changes only that weekday.
    const isWide = changes.some(({ fields }) => fields[name] === value);
    return {
      changes,
      covers: (day) => covers(day) && (isWide || core.weekdayOf(day) === core.weekdayOf(date)),
      claim: { eventId, name, value, scope: isWide ? scope : "weekday" },
    };
  };
  const addRide = () => {
    const times = { start: item.end, end: core.toClock(item.endMinute + 10) };
    const fields = {
      kind: "ride",
      title: `라이드 ${serial}`,
      ...times,
      weekdays: item.event.weekdays,
      startsOn: date,
    };
    const { changes, claim } = add({ fields, link: { lesson: item, anchor: "end", date } });
    return { changes, claim: { ...claim, value: fields.title } };
  };
  const move = () => {
    const end = core.toClock(1000 + serial);
    const { changes } = save({ date: core.addDays(date, 2), end });
    return { changes, claim: { eventId: changes[0].id, name: "end", value: end } };
  };
  const reschedule = random.pick([
    () =>
      save({
        weekdays: random.pick([
          [1, 3],
          [2, 3],
          [1, 4],
        ]),
      }),
    () => save({ weekdays: [2, 3] }),
    () => save({ startsOn: date }),
    move,
  ]);
  const removes = [eventId, ...core.rideIdsFor(data, eventId)];
  const remove = random.pick([
    () => ({ changes: core.endSeries(data, eventId, date), removes, covers: (day) => date <= day }),
    () => ({ changes: core.deleteSeries(data, eventId), removes, covers: () => true }),
    set("memo", `메모 ${serial}`),
  ]);
  const forRide = [set("travelMinutes", serial)];
  const forClass = [
    set("end", core.toClock(1000 + serial)),
    set("end", core.toClock(1000 + serial)),
    set("title", title),
    addRide,
    item.event.date ? move : reschedule,
  ];
  return random.pick([
    set("memo", `메모 ${serial}`),
    remove,
    ...(item.kind === "ride" ? forRide : forClass),
  ])();
}

export function seriesScript() {
  const claims = [];
  const undos = new Map();

  function edit(random, phone, serial) {
    const before = plannerOf(phone);
    const isUndo = undos.has(phone) && random.below(8) === 0;
    const held = JSON.stringify(phone.data().events);
    const { changes, claim, covers, removes } = isUndo
      ? { changes: undos.get(phone) }
      : chooseEdit(random, phone, serial);
    undos.clear();
    const undo = phone.client.edit(changes);
    if (!isUndo) undos.set(phone, undo);
    if (isUndo && claims.at(-1)?.serial === serial - 1) claims.pop();
    const after = plannerOf(phone);

    for (const earlier of claims) {
      const left = datesShowing(after, earlier);
      const replaced = datesShowing(before, earlier).filter((date) => !left.includes(date));
      // It may also lie unseen on the phone, under a day's own value or on a day with no class.
      const isSameField = claim?.eventId === earlier.eventId && claim.name === earlier.name;
      const overwrites = removes
        ? removes.includes(earlier.eventId)
        : isSameField && (!NARROW.includes(claim.scope) || claim.scope === earlier.scope);
      if (overwrites && held.includes(`"${earlier.name}":${JSON.stringify(earlier.value)}`)) {
        replaced.push(...earlier.dates.filter((date) => covers?.(date) && !left.includes(date)));
      }
      earlier.dates = earlier.dates.filter((date) => !replaced.includes(date));
      earlier.wasReplaced ||= replaced.length > 0;
    }
    if (!claim) return;
    const dates = datesShowing(after, claim);
    claims.push({ ...claim, dates, memberId: phone.state().session.account.memberId, serial });
  }

  function check({ truth, phones, refused }) {
    // One phone's first day may lie after another's last day, and its author sees that refused.
    assert.deepEqual(
      refused.filter(({ error }) => error.reason !== "endsBeforeStart"),
      [],
    );
    const planner = core.createPlanner(truth);
    const notices = phones.flatMap((phone) => phone.data().notifications);
    const wasTold = ({ memberId, name, value }) =>
      notices
        .filter((notice) => notice.type === "lostEdit" && notice.memberId === memberId)
        .flatMap(({ params: { lost } }) => [lost, ...Object.values(lost.timesByWeekday ?? {})])
        .some((lost) => lost?.[name] === value);
    // A day or a weekday keeps its own value under a wider edit.
    const isDaysOwn = (claim, date) =>
      claims.some(
        (other) =>
          NARROW.includes(other.scope) &&
          other.scope !== claim.scope &&
          claim.scope !== "day" &&
          other.value === valueOn(planner, claim, date),
      );

    const tally = { shown: 0, told: 0 };
    for (const claim of claims.filter(({ dates }) => dates.length > 0)) {
      const held = claim.dates.filter((date) => heldOn(planner, claim.eventId, date));
      const holds = (date) =>
        valueOn(planner, claim, date) === claim.value || isDaysOwn(claim, date);
      // When its class has moved to other weekdays, or has ended, it shows on the days that it has.
      const shows =
        held.length > 0
          ? held.every(holds)
          : claim.wasReplaced || datesShowing(planner, claim, WIDER_DATES).length > 0;
      assert.ok(shows || wasTold(claim), `Lost without a word: ${JSON.stringify(claim)}`);
      tally[shows ? "shown" : "told"] += 1;
    }
    return tally;
  }

  return { edit, check };
}
