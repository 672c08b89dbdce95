// Plain edits to records. In the end each field holds its truly latest edit that was not refused.
import assert from "node:assert/strict";
import { addDays, toClock, unitsOf, valuesOf } from "#core";
import { pianoFor } from "./phone.js";

const CHILD = "child";

/** Edits whose values are unique to `serial`, so that the end shows whose edit won. */
function chooseEdit(random, phone, serial) {
  const times = { start: toClock(420 + serial), end: toClock(480 + serial) };
  const create = (fields) => ["events", `event-${serial}`, pianoFor(CHILD, fields)];
  // Most edits go to one event, so that phones do collide.
  const { events } = phone.data();
  const event = random.pick([events[0], events[0], random.pick(events)]);
  if (!event) return create();
  const deleted = Object.values(phone.state().copy.collections.events).filter(
    ({ record }) => record.deleted,
  );
  const date = addDays("2027-03-15", random.pick([0, 2]));
  const exception = (fields) => [
    "exceptions",
    `${event.id}:${date}`,
    { eventId: event.id, date, deleted: false, ...fields },
  ];
  return random.pick([
    create(),
    create({ childId: "of-another-family" }),
    ["events", event.id, { title: `수업 ${serial}` }],
    ["events", event.id, { title: `수업 ${serial}`, travelMinutes: serial }],
    ["events", event.id, times],
    ["events", event.id, { end: "00:01" }],
    ["events", event.id, { deleted: true }],
    ["events", random.pick(deleted)?.record.id ?? event.id, { deleted: false }],
    exception(times),
    exception({ cancelled: serial % 2 === 0 }),
    ["children", CHILD, { name: `민준 ${serial}` }],
  ]);
}

/** What each field must be in the end: the value of its truly latest edit that was not refused. */
function expectedUnits(edits, refusedIds) {
  const latest = new Map();
  for (const { changeId, collection, id, fields } of edits) {
    if (refusedIds.has(changeId)) continue;
    for (const unit of unitsOf(collection, Object.keys(fields))) {
      latest.set(`${collection}/${id}/${unit}`, { collection, id, values: valuesOf(fields, unit) });
    }
  }
  return [...latest.values()];
}

function check({ truth, newPhone, edits, refused }) {
  for (const { id, fields, error } of refused) {
    const isForeign = (edit) => edit.fields.childId === "of-another-family";
    const orphaned = edits.some((edit) => isForeign(edit) && edit.id === id.split(":")[0]);
    assert.ok(orphaned || fields.end === "00:01", `A good edit was refused: ${error.message}`);
  }
  const refusedIds = new Set(refused.map(({ changeId }) => changeId));
  for (const { collection, id, values } of expectedUnits(edits, refusedIds)) {
    const record = newPhone.state().copy.collections[collection]?.[id]?.record;
    // Deleting what the server never had is agreed to, and leaves nothing.
    if (!record && values.deleted) continue;
    // A day's changes go with their event.
    const isOrphan =
      collection === "exceptions" && !truth.events.some((event) => event.id === record.eventId);
    if (isOrphan && "deleted" in values) values.deleted = true;
    assert.deepEqual({ id, ...valuesOf(record ?? {}, Object.keys(values)) }, { id, ...values });
  }
}

export const fieldScript = () => ({
  edit(random, phone, serial) {
    const [collection, id, fields] = chooseEdit(random, phone, serial);
    phone.client.edit([{ collection, id, fields }]);
  },
  check,
});
