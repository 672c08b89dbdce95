// Each folder in ./formats was saved by scripts/save-format.js when that format was current.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import Database from "libsql";
import { createClient, signIn } from "../../scripts/lib/client.js";
import { FORMAT } from "../src/db/sqliteSchema.js";
import { layOutFormat, savedFormats } from "./support/formats.js";
import { startTestServer } from "./support/server.js";
import { onMongo } from "./support/storage.js";

const sqliteOnly = { skip: onMongo && "needs an SQLite file" };

for (const format of savedFormats) {
  test(`a database of format ${format} opens whole`, async (t) => {
    const { env, phone } = await layOutFormat(format);
    const { time, email, password } = phone;
    const server = await startTestServer(t, { env, time });
    const api = createClient(server.url, phone.token);

    const { records } = await (await signIn(server.url, { email, password })).api.sync();
    const opened = new Map(records.map((row) => [`${row.collection}/${row.id}`, row.fields]));
    assert.ok(phone.records.length > 100);
    for (const { collection, id, fields } of phone.records) {
      const now = opened.get(`${collection}/${id}`);
      assert.deepEqual(now, { ...now, ...fields }, `${collection}/${id}`);
    }

    await api.patch("/events/piano", { end: "16:20" });
    const reply = await api.sync({ cursor: phone.cursor, changes: [phone.appliedChange] });
    assert.equal(reply.reset, false, "a phone carries on from its cursor");
    assert.equal(reply.records.find(({ id }) => id === "piano").fields.end, "16:20");
    assert.equal((await api.get("/exams/midterm")).title, "1학기 중간고사", "a resend is known");

    await server.setTime("2027-06-01T12:00:00+09:00");
    const past = await api.patch("/exceptions/math:2027-03-15", { start: "10:00", end: "11:00" });
    assert.equal(past.cancelled, true, "a day that has since become past is found");
  });
}

test("today's format is saved, and a newer one is refused", sqliteOnly, async () => {
  assert.ok(savedFormats.includes(String(FORMAT)), "run node scripts/save-format.js");
  const { env } = await layOutFormat(String(FORMAT));
  const db = new Database(path.join(env.DATA_DIR, "planner.db"));
  db.exec(`PRAGMA user_version = ${FORMAT + 1}`);
  db.close();
  await assert.rejects(startTestServer(null, { env }), /Upgrade the server/);
});

test("the upgrade wipes what format 2 had deleted but left in the file", sqliteOnly, async () => {
  const { env, phone } = await layOutFormat("2");
  const file = path.join(env.DATA_DIR, "planner.db");
  const db = new Database(file);
  db.exec(`
    PRAGMA secure_delete = OFF;
    INSERT INTO users VALUES ('gone', 'gone@example.com', 'Gone', '');
    DELETE FROM users WHERE id = 'gone';
  `);
  db.close();
  assert.ok(fs.readFileSync(file).includes("gone@example.com"));

  await (await startTestServer(null, { env, time: phone.time })).close();
  assert.ok(!fs.readFileSync(file).includes("gone@example.com"));
});
