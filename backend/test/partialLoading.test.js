// A write loads only the collections that it reads, and must decide as it would with all of them.
import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { createPlanner, datesBetween } from "#core";
import { createFamilies } from "../src/services/family/families.service.js";
import { Draft } from "../src/engine/draft.js";
import { COLLECTIONS, emptyState, withRows } from "../src/engine/state.js";
import { plannerFrom, updateOutline } from "../src/services/school/outline.js";
import { pull } from "../src/services/sync/pull.js";
import { push } from "../src/services/sync/push.js";
import { noticesOf, ride, setUpTwoPhones } from "./support/index.js";

/** The server as after a restart, with nothing cached, and the collections that it then reads. */
function restarted(t, { context }) {
  const readRows = t.mock.method(context.store, "readRows");
  const job = { name: "idle", watches: [], nextAt: () => Infinity };
  return {
    ...context,
    families: createFamilies({ ...context, jobs: [job] }),
    loaded: () => readRows.mock.calls.flatMap((call) => call.arguments[1]),
  };
}

test("an edit that announces an overlap loads no inbox, school day or arrival", async (t) => {
  const { server, id, mom, child } = await setUpTwoPhones(t);
  await mom.post("/events", ride(child, mom, "15:00", "15:30"));
  const context = restarted(t, server);
  const fields = ride(child, mom, "15:20", "15:50");
  const changes = [{ changeId: "1", collection: "events", id: "second", fields }];
  const call = { deviceId: "phone", changes };
  await push(context, { familyId: id, memberId: mom.member.id, call, position: null });

  assert.ok(context.loaded().includes("events"));
  const heavy = ["notifications", "schoolDays", "arrivals", "payments"];
  assert.deepEqual(
    context.loaded().filter((name) => heavy.includes(name)),
    [],
  );
  assert.equal((await noticesOf(mom, "overlap")).length, 1);
});

test("an edit that adds to a collection and then reads it sees all of it, once", async (t) => {
  const { server, id, mom } = await setUpTwoPhones(t);
  const notice = {
    memberId: mom.member.id,
    type: "lostEdit",
    params: { name: "수학", deleted: true },
  };
  await server.context.families.write(id, (draft) => draft.notify(notice));

  const seen = await restarted(t, server).families.write(
    id,
    async (draft) => {
      draft.notify(notice);
      assert.throws(() => draft.data.notifications.length, /not loaded/);
      await draft.load(["notifications"]);
      return draft.data.notifications.length;
    },
    { reads: [] },
  );
  // The third says that Dad joined.
  assert.deepEqual([seen, (await mom.get("/notifications")).length], [3, 3]);
});

test("a pull that was let in just before a removal gets none of the new codes", async (t) => {
  const { server, mom, dad } = await setUpTwoPhones(t);
  const { family } = await dad.get("/family");
  const { rev } = await server.context.store.readHead(family.id);
  await mom.delete(`/members/${dad.member.id}`);

  const late = pull(server.context, { family, rev, member: dad.member, position: null });
  await assert.rejects(late, ({ body }) => body.code === "noFamily");
});

test("the school outline plans the same days as the stored school days", () => {
  const dates = datesBetween("2027-03-08", "2027-03-14");
  const content = fc.record({
    state: fc.constantFrom("open", "closed", "unknown"),
    periods: fc.subarray([1, 2, 3, 4, 5, 7].map((period) => ({ period, subject: "국어" }))),
    meals: fc.subarray(["밥", "국"]),
    sample: fc.boolean(),
  });
  const summary = ({ items }) =>
    items.map(({ schoolDay, ...item }) => ({ ...item, sample: schoolDay?.sample }));

  const plansAlike = (schoolKind, days) => {
    const draft = new Draft(withRows(emptyState(0), COLLECTIONS, []), 0);
    draft.put("children", "child", { name: "민준", schoolCode: "1", schoolKind, grade: 1 });
    days.forEach((day, n) =>
      draft.put("schoolDays", `${n}`, { ...day, childId: "child", date: dates[n] }),
    );
    updateOutline(draft);
    const [outlined, whole] = [plannerFrom(draft, dates[0]), createPlanner(draft.data)];
    for (const date of dates)
      assert.deepEqual(summary(outlined.day(date)), summary(whole.day(date)));
  };
  const kinds = fc.constantFrom("초등학교", "중학교", "고등학교");
  fc.assert(fc.property(kinds, fc.array(content, { maxLength: 7 }), plansAlike), { seed: 5 });
});
