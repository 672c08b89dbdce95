import assert from "node:assert/strict";
import test from "node:test";
import { createPlanner } from "#core";
import { editOf, family } from "../../../core/test/support/families.js";
import { noticesOf, setUpTwoPhones } from "./index.js";

export const exceptionOn = (date, fields) => () => [
  { collection: "exceptions", id: `piano:${date}`, fields },
];
export const from = (date, fields) => (data) => editOf(data, "piano", date, "from", fields);

/** Mom edits offline, then Dad. Checks the outcome for both orders of coming back online. */
export function testConflict(name, { momEdits, dadEdits, ...options }, check) {
  for (const first of ["mom", "dad"]) {
    test(`${name} (${first} syncs first)`, async (t) => {
      const world = await setUpTwoPhones(t, options);
      const { momPhone, dadPhone, later } = world;
      for (const [phone, edits] of [
        [momPhone, momEdits],
        [dadPhone, dadEdits],
      ]) {
        const changes =
          typeof edits === "function"
            ? edits(family({ events: phone.list("events"), children: phone.list("children") }))
            : [{ collection: "events", id: "piano", fields: edits }];
        for (const { collection, id, fields } of changes) phone.edit(collection, id, fields);
        await later();
      }
      const order = first === "mom" ? [momPhone, dadPhone] : [dadPhone, momPhone];
      for (const phone of [...order, order[0]]) {
        for (const result of (await phone.sync()).results)
          assert.ok(result.ok, result.error?.message);
      }

      assert.deepEqual(momPhone.get("events", "piano"), dadPhone.get("events", "piano"));
      const { children, events, exceptions } = await world.server.context.families.read(world.id);
      const planner = createPlanner({ children, events, exceptions });
      await check({
        ...world,
        piano: momPhone.get("events", "piano"),
        on: (date) => planner.day(date).items.map((i) => `${i.title} ${i.start} ${i.status}`)[0],
        momLost: await noticesOf(world.mom, "lostEdit"),
        dadLost: await noticesOf(world.dad, "lostEdit"),
      });
    });
  }
}
