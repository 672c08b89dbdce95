// ./released was saved by running commit 8d2b3fb: a family's database, a phone with unsent edits,
// and the days and tuition that it gave for the server, for that phone, and once that had synced.
// The family has whole-copy segments, rides that copy their class, days with clock times, a shared
// car, breaks, absences, a make-up, and bills that are paid, skipped and overdue.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import mongoose from "mongoose";
import { createPlanner, tuitionOverview } from "#core";
import { editOf } from "../../core/test/support/families.js";
import { openPhone } from "./phones/phone.js";
import { temporaryFolder } from "./support/processes.js";
import { startTestServer } from "./support/server.js";
import { mongoSettings, onMongo } from "./support/storage.js";

const unzip = (name) =>
  gunzipSync(fs.readFileSync(path.join(import.meta.dirname, "released", `${name}.gz`)));
const saved = JSON.parse(unzip(onMongo ? "mongodb.json" : "sqlite.json"));

async function restoreMongo(uri) {
  const connection = await mongoose.createConnection(uri).asPromise();
  const collections = mongoose.mongo.BSON.EJSON.parse(saved.collections);
  for (const [name, { indexes, documents }] of Object.entries(collections)) {
    if (indexes.length > 0) await connection.collection(name).createIndexes(indexes);
    if (documents.length > 0) await connection.collection(name).insertMany(documents);
  }
  await connection.close();
}

async function openReleased(t) {
  const DATA_DIR = temporaryFolder();
  if (onMongo) await restoreMongo(mongoSettings(DATA_DIR).MONGODB_URI);
  else fs.writeFileSync(path.join(DATA_DIR, "planner.db"), unzip("planner.db"));
  const env = { DATA_DIR, JWT_SECRET: saved.JWT_SECRET };
  const server = await startTestServer(t, { env, time: saved.time });
  const disk = new Map(Object.entries(saved.disk));
  return {
    mom: await openPhone(server, null, { disk, online: false }),
    dad: await openPhone(server, { token: saved.token }),
  };
}

function assertAsReleased(phone, stage) {
  const { total, paid, arrears } = tuitionOverview(phone.data(), "2027-03-10");
  assert.deepEqual({ total, paid, arrears }, saved.tuition[stage]);
  const planner = createPlanner(phone.data());
  for (const [date, lines] of Object.entries(saved.days[stage])) {
    const { items, overlaps } = planner.day(date);
    const planned = [
      ...items.map((i) =>
        [
          i.eventId,
          i.childId,
          i.title,
          i.start,
          i.end,
          i.status,
          i.driverMemberId,
          i.tripId,
        ].join(),
      ),
      ...overlaps.map(({ type, eventIds, minutes }) => [type, ...eventIds, minutes].join()),
    ];
    assert.deepEqual({ date, lines: planned }, { date, lines });
  }
}

test("what the first release stored gives the same days, before and after its outbox is sent", async (t) => {
  const { mom, dad } = await openReleased(t);
  assertAsReleased(dad, "stored");
  assertAsReleased(mom, "offline");

  mom.online = true;
  assert.ok((await mom.sync()) && (await dad.sync()));
  assert.deepEqual(mom.state().outbox, { pending: [], refused: [] });
  for (const phone of [mom, dad]) assertAsReleased(phone, "synced");
});

test("its copied rides and segments follow a new edit", async (t) => {
  const { dad } = await openReleased(t);
  const fields = { title: "첼로", weekdays: [2, 3], end: "17:00" };
  dad.client.edit(editOf(dad.data(), "piano", "2027-03-15", "from", fields));
  await dad.sync();
  assert.deepEqual(dad.state().outbox, { pending: [], refused: [] });
  const planner = createPlanner(dad.data());
  const lineOn = (eventId, date) => {
    const { title, start, driverMemberId } = planner.item(eventId, date);
    return [title, start, dad.data().members.find(({ id }) => id === driverMemberId).displayName];
  };
  assert.deepEqual(lineOn("from-piano", "2027-03-08"), ["피아노 데려오기", "16:00", "엄마"]);
  assert.deepEqual(lineOn("from-piano", "2027-04-06"), ["첼로 데려오기", "17:00", "엄마"]);
  assert.deepEqual(lineOn("to-piano", "2027-04-06"), ["첼로 데려다주기", "15:10", "아빠"]);
});
