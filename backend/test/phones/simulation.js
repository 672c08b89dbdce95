// Three phones edit one family over a bad network, then settle. Everything follows from the seed.
import assert from "node:assert/strict";
import fc from "fast-check";
import { FAMILY_COLLECTIONS } from "#core";
import { signUp, START_TIME } from "../support/index.js";
import { fieldScript } from "./fieldScript.js";
import { networkError, openPhone, pianoFor } from "./phone.js";
import { seriesScript } from "./seriesScript.js";

const STEPS = 50;
const HOUR_MS = 3_600_000;
const CHILD = "child";

function createRandom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 40 });
  const below = (limit) => numbers.pop() % limit;
  return { below, pick: (choices) => choices[below(choices.length)] };
}

async function checkOutcome({ server, familyId, phones, newPhone, edits, script }) {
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
  return { refused: refused.length, ...script.check({ truth, newPhone, phones, edits, refused }) };
}

async function play(server, { mom, dad }, familyId, seed) {
  const random = createRandom(seed);
  const tally = { edits: 0, dropped: 0, repeated: 0, restarts: 0, editsDuringPush: 0 };
  const script = seed % 2 ? fieldScript() : seriesScript();
  const edits = [];
  const delivered = [];
  let calm = true;
  let serial = 0;

  async function edit(phone) {
    await server.setTime(server.now() + 1000 * (1 + random.below(600)));
    const entries = () => Object.values(phone.state().outbox).flat();
    const before = new Set(entries());
    script.edit(random, phone, (serial += 1));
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
  const outcome = await checkOutcome({ server, familyId, phones, newPhone, edits, script });
  return { ...tally, edits: edits.length, shown: 0, told: 0, ...outcome };
}

/** Gives `run(seed)`, which plays a new family, throws if anything was lost, and gives a tally. */
export async function createSimulation(server) {
  const mom = await signUp(server, "엄마");
  const dad = await signUp(server, "아빠");
  return async function run(seed) {
    await server.setTime(START_TIME);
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
