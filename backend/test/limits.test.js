import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import test from "node:test";
import { addDays, LIMITS, recordSchemas } from "#core";
import { parseInput } from "../src/utils/ApiError.js";
import { noticesOf, ride, setUpTwoPhones, weeklyClass } from "./support/index.js";
import { times } from "./support/largeFamilies.js";

const copies = (fields, count) =>
  times(count, () => ({ collection: "events", id: randomUUID(), fields }));

test("an over-long list in any field is refused before its entries are checked", () => {
  const entries = Array.from({ length: LIMITS.listEntries + 1 }, (_, n) => [n, "x"]);
  const schema = { safeParse: () => assert.fail("The entries were checked.") };
  for (const { shape } of Object.values(recordSchemas)) {
    for (const name of Object.keys(shape)) {
      for (const list of [entries, Object.fromEntries(entries)]) {
        const isNamed = ({ body }) => body.code === "listTooLong" && body.field === name;
        assert.throws(() => parseInput(schema, { [name]: list }), isNamed);
      }
    }
  }
});

test("490,000 weekdays are refused by name, and the next change goes through", async (t) => {
  const { mom, momPhone } = await setUpTwoPhones(t);
  const weekdays = Array(490_000).fill(9);
  const { status, error } = await mom.request("PATCH", "/events/piano", { weekdays });
  assert.deepEqual([status, error.code, error.field], [400, "listTooLong", "weekdays"]);

  momPhone.edit("events", "piano", { weekdays });
  momPhone.edit("events", "piano", { title: "첼로" });
  const { results } = await momPhone.sync();
  assert.deepEqual(
    results.map((result) => result.error?.field),
    ["weekdays", undefined],
  );
});

test("one repeating event too many, or one too many on a date, is refused", async (t) => {
  const { mom, momPhone, child } = await setUpTwoPhones(t);
  const weekly = weeklyClass(child);
  const oneOff = { ...weekly, weekdays: null, date: "2027-04-01" };
  await mom.save([
    ...copies(weekly, LIMITS.weeklyEvents - 1),
    ...copies(oneOff, LIMITS.eventsOnDate),
  ]);
  const errorOf = async (id, fields) => (await momPhone.save("events", id, fields)).error?.code;

  assert.equal(await errorOf("weekly", weekly), "tooManyWeeklyEvents");
  assert.equal(await errorOf("once", oneOff), "tooManyEventsOnDate");
  assert.equal(await errorOf("once", { ...oneOff, date: "2027-04-02" }), undefined);
  assert.equal(await errorOf("once", { date: oneOff.date }), "tooManyEventsOnDate");
  assert.equal(await errorOf("piano", { endsOn: "2027-03-09" }), undefined);
  assert.equal(await errorOf("weekly", weekly), undefined);
});

test("ended events and a series' segments have their limits too", async (t) => {
  const { mom, child } = await setUpTwoPhones(t);
  const ended = { ...weeklyClass(child), startsOn: "2027-01-01", endsOn: "2027-02-01" };
  await mom.save(copies(ended, LIMITS.weeklyEventsInYear - 1));
  await assert.rejects(mom.save(copies(ended, 1)), /tooManyEventsInYear/);

  const [last, ...segments] = times(LIMITS.segments + 1, (n) => {
    const startsOn = addDays("2027-04-01", n);
    return {
      collection: "events",
      id: `piano@${startsOn}`,
      fields: { seriesId: "piano", startsOn },
    };
  });
  await mom.save(segments);
  await assert.rejects(mom.save([last]), /tooManySegments/);
  await mom.patch(`/events/${segments[0].id}`, { title: "첼로" });
});

test("a deletion is undone only while there is room for what went with it", async (t) => {
  const { server, mom, momPhone, child } = await setUpTwoPhones(t);
  const sister = await mom.post("/children", { name: "서연" });
  await mom.delete(`/children/${child.id}`);
  const classes = copies(weeklyClass(sister), LIMITS.weeklyEvents);
  await mom.save(classes);
  const undo = async () =>
    (await momPhone.save("children", child.id, { deleted: false })).error?.code;

  assert.equal(await undo(), "tooManyWeeklyEvents");
  await server.setTime(server.now() + 1000);
  await mom.delete(`/events/${classes[0].id}`);
  assert.equal(await undo(), undefined);
  assert.equal((await mom.get("/events/piano")).childId, child.id);
});

test("a day of 150 rides still has its overlap, ride and morning notices", async (t) => {
  const { server, mom, dad, child } = await setUpTwoPhones(t);
  await mom.save(copies({ ...ride(child, dad, "15:00", "15:30"), weekdays: [4] }, 150));
  const { length } = await noticesOf(mom, "overlap");
  assert.ok(length >= LIMITS.problemNotices);

  const date = "2027-03-20";
  await mom.save(copies({ ...ride(child, mom, "10:00", "10:30"), weekdays: null, date }, 2));
  await mom.patch("/events/piano", { title: "첼로" });
  const overlaps = await noticesOf(mom, "overlap");
  assert.deepEqual(
    [overlaps.length, overlaps.find((notice) => notice.date === date).read],
    [length + 1, false],
  );
  await server.setTime("2027-03-11T07:00:00+09:00");

  assert.equal((await noticesOf(dad, "ride"))[0].params.more, 149);
  const [{ params, body }] = await noticesOf(dad, "briefing");
  assert.equal(params.rides.length + params.moreRides, 150);
  assert.ok(body.endsWith(`외 ${params.moreRides}건`));
});
