// Three phones edit one family over a bad network, then settle. Everything follows from the seed.
import assert from "node:assert/strict";
import fc from "fast-check";
import { addDays, FAMILY_COLLECTIONS, toClock, unitsOf, valuesOf } from "#core";
import { signUp } from "../support/index.js";
import { networkError, openPhone, pianoFor } from "./phone.js";

const STEPS = 50;
const HOUR_MS = 3_600_000;
const CHILD = "child";

function createRandom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 20 });
  const below = (limit) => numbers.pop() % limit;
  return { below, pick: (choices) => choices[below(choices.length)] };
}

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

async function checkOutcome({ server, familyId, phones, newPhone, edits }) {
  const truth = await server.context.families.read(familyId);
  for (const phone of [...phones, newPhone]) {
    assert.deepEqual(phone.state().outbox.pending, []);
    for (const collection of FAMILY_COLLECTIONS) {
      const records = truth[collection].toSorted((a, b) => (a.id < b.id ? -1 : 1));
      assert.deepEqual(phone.data()[collection], JSON.parse(JSON.stringify(records)));
    }
  }
  assert.deepEqual(phones[0].data(), newPhone.data());

  const refused = phones.flatMap((phone) => phone.state().outbox.refused);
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
  return refusedIds.size;
}

async function play(server, { mom, dad }, familyId, seed) {
  const random = createRandom(seed);
  const tally = { edits: 0, dropped: 0, repeated: 0, restarts: 0, editsDuringPush: 0 };
  const edits = [];
  const delivered = [];
  let calm = true;
  let serial = 0;

  async function edit(phone) {
    await server.setTime(server.now() + 1000 * (1 + random.below(600)));
    const [collection, id, fields] = chooseEdit(random, phone, (serial += 1));
    const entries = () => Object.values(phone.state().outbox).flat();
    const before = new Set(entries());
    phone.client.edit([{ collection, id, fields }]);
    edits.push(...entries().filter((change) => !before.has(change)));
    await phone.client.flush();
  }

  const badNetwork = (phone) => async (config, deliver) => {
    if (calm) return deliver();
    const fate = random.pick(["lost", "unanswered", "twice", "edit", "fine", "fine"]);
    if (fate === "lost" || fate === "unanswered") tally.dropped += 1;
    if (fate === "lost") throw networkError(config);
    let reply = await deliver();
    delivered.push(deliver);
    if (fate === "unanswered") throw networkError(config);
    if (fate === "twice") reply = await deliver();
    if (fate === "edit") await edit(phone);
    tally.repeated += fate === "twice";
    tally.editsDuringPush += fate === "edit";
    return reply;
  };

  /** The app dies at one of the writes that follow a sync. */
  async function crash(phone) {
    let writesLeft = random.below(5);
    calm = true;
    phone.beforeWrite = () => assert.ok((writesLeft -= 1) >= 0);
    await phone.sync();
    await phone.client.flush();
    phone.beforeWrite = () => {};
    await phone.restart();
    calm = false;
    tally.restarts += 1;
  }

  const phones = [
    await openPhone(server, mom),
    await openPhone(server, dad, { clockErrorMs: HOUR_MS }),
    await openPhone(server, mom, { clockErrorMs: -HOUR_MS }),
  ];
  for (const phone of phones) phone.network = badNetwork(phone);

  const actions = {
    edit,
    crash,
    rest() {},
    toggle: (phone) => (phone.online = random.below(3) === 0),
    lateRepeat: () => random.pick(delivered)?.(),
  };
  calm = false;
  phones[1].online = false;
  for (let step = 0; step < STEPS; step += 1) {
    const phone = random.pick(phones);
    const action = random.pick([...Array(5).fill("edit"), ...Object.keys(actions), "toggle"]);
    await actions[action](phone);
    // An edit made during a push starts another, which must end within this step.
    for (let made; made !== serial; await phone.sync()) made = serial;
  }

  calm = true;
  for (const phone of [...phones, ...phones]) {
    phone.online = true;
    assert.ok(await phone.sync());
    await phone.client.flush();
    await phone.restart();
  }
  const newPhone = await openPhone(server, mom);
  const refused = await checkOutcome({ server, familyId, phones, newPhone, edits });
  return { ...tally, edits: edits.length, refused };
}

/** Gives `run(seed)`, which plays a new family, throws if anything was lost, and gives a tally. */
export async function createSimulation(server) {
  const mom = await signUp(server, "엄마");
  const dad = await signUp(server, "아빠");
  return async function run(seed) {
    const { family, member } = await mom.post("/families", { name: "민준이네" });
    const joined = await dad.post("/families/join", { inviteCode: family.inviteCode });
    await mom.post("/children", { id: CHILD, name: "민준" });
    await mom.post("/events", { id: "event-0", ...pianoFor(CHILD) });
    try {
      return await play(server, { mom, dad }, family.id, seed);
    } catch (error) {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    } finally {
      await dad.delete(`/members/${joined.member.id}`);
      await mom.delete(`/members/${member.id}?eraseFamily=true`);
    }
  };
}
