// Each folder in ./formats was saved by scripts/save-format.js when that format was current.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import Database from "libsql";
import { field } from "#core";
import { createClient, signIn } from "../../scripts/lib/client.js";
import { connectMongo } from "../src/db/mongoModels.js";
import { addOneOfEach, createFamily } from "./support/index.js";
import { temporaryFolder } from "./support/processes.js";
import { startTestServer } from "./support/server.js";
import { onMongo } from "./support/storage.js";

const FORMATS = path.join(import.meta.dirname, "formats");
const saved = fs.readdirSync(FORMATS);
const SAVED_COLLECTIONS = field.names(`children academies events exceptions breaks absences payments
  exams schoolDays arrivals notifications`);
const options = { skip: onMongo && "these are SQLite files" };

const unzip = (format, name) =>
  gunzipSync(fs.readFileSync(path.join(FORMATS, format, `${name}.gz`)));
const openFile = (folder) => new Database(path.join(folder, "planner.db"));

for (const format of saved) {
  test(`a database of format ${format} opens whole`, options, async (t) => {
    const DATA_DIR = temporaryFolder();
    fs.writeFileSync(path.join(DATA_DIR, "planner.db"), unzip(format, "planner.db"));
    const { time, JWT_SECRET, email, password, ...phone } = JSON.parse(unzip(format, "phone.json"));
    const { url } = await startTestServer(t, { env: { DATA_DIR, JWT_SECRET }, time });
    const api = createClient(url, phone.token);

    const { records } = await (await signIn(url, { email, password })).api.sync();
    const opened = new Map(records.map((row) => [`${row.collection}/${row.id}`, row.fields]));
    for (const { collection, id, fields } of phone.records) {
      const now = opened.get(`${collection}/${id}`);
      assert.deepEqual(now, { ...now, ...fields }, `${collection}/${id}`);
    }
    for (const collection of SAVED_COLLECTIONS) {
      assert.ok(
        phone.records.some((row) => row.collection === collection),
        collection,
      );
    }

    const reply = await api.sync({ cursor: phone.cursor, changes: [phone.appliedChange] });
    assert.equal(reply.reset, false, "a phone carries on from its cursor");
    assert.equal((await api.get("/exams/midterm")).title, "1학기 중간고사", "a resend is known");
    assert.equal((await api.patch("/events/piano", { end: "16:20" })).end, "16:20");
  });
}

test("today's format is saved, and a newer one is refused", options, async () => {
  const env = { DATA_DIR: temporaryFolder() };
  await (await startTestServer(null, { env })).close();
  const db = openFile(env.DATA_DIR);
  const format = db.prepare("PRAGMA user_version").get().user_version;
  assert.ok(saved.includes(String(format)), "run node scripts/save-format.js");

  db.exec(`PRAGMA user_version = ${format + 1}`);
  db.close();
  await assert.rejects(startTestServer(null, { env }), /Upgrade the server/);
});

test("a MongoDB of format 1 opens whole", { skip: !onMongo && "needs MongoDB" }, async (t) => {
  const env = { DATA_DIR: temporaryFolder() };
  const first = await startTestServer(null, { env });
  const { mom } = await createFamily(first);
  await addOneOfEach(mom);
  const { records } = await mom.sync();
  await first.close();

  // Format 1 kept a row's revision only inside its JSON text.
  const { connection, models } = await connectMongo(first.context.config.mongodbUri);
  await models.Record.updateMany({}, { $unset: { rev: "" } });
  await models.Meta.updateOne({}, { format: 1 });
  await connection.close();

  const { url } = await startTestServer(t, { env });
  assert.deepEqual((await createClient(url, mom.token).sync()).records, records);
});
