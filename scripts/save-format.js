// Saves a database in today's format to backend/test/formats, for every later version to open.
// Beside it goes what a parent's phone holds, which is also what the database must still give.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import Database from "libsql";
import { koreanDate } from "#core";
import { backUp } from "../backend/src/operator.js";
import { temporaryFolder } from "../backend/test/support/processes.js";
import { startBackend } from "../e2e/support/backend.js";
import { ROOT } from "./lib/project.js";
import { addGuardian, createFamily } from "./sample/accounts.js";
import { seedSample } from "./sample/records.js";

const JWT_SECRET = "signs only this file's tokens";

const backend = await startBackend({ env: { DATA_DIR: temporaryFolder(), JWT_SECRET } });
const family = await createFamily(backend.url, { plus: true });
const { api, email, password } = family.mom;
const today = koreanDate(backend.now());
await addGuardian(backend.url, family);
await seedSample(family, { today });
await api.post("/breaks", { title: "봄 여행", from: "2027-05-03", to: "2027-05-05" });
await api.post("/exceptions", { eventId: "math", date: "2027-03-15", cancelled: true });
await api.delete("/exams/dictation");
const arrivedAt = new Date(backend.now()).toISOString();
await family.dad.api.post("/arrivals", { id: randomUUID(), academyId: "piano", arrivedAt });
const rename = (title) => ({ collection: "exams", id: "midterm", fields: { title } });
const appliedChange = { changeId: randomUUID(), ...rename("중간") };
await api.save([appliedChange, rename("1학기 중간고사")]);
await backend.context.scheduler.tick();
const { records, cursor } = await api.sync();

const backup = path.join(temporaryFolder(), "backup");
await backUp(backend.context.config, backup);
await backend.close();

const database = path.join(backup, "planner.db");
const format = new Database(database).prepare("PRAGMA user_version").get().user_version;
const folder = path.join(ROOT, "backend/test/formats", String(format));
const phone = { time: backend.now(), JWT_SECRET, email, password, token: api.token };
// This fails if the format is already saved.
fs.mkdirSync(folder);
fs.writeFileSync(path.join(folder, "planner.db.gz"), gzipSync(fs.readFileSync(database)));
fs.writeFileSync(
  path.join(folder, "phone.json.gz"),
  gzipSync(JSON.stringify({ ...phone, cursor, appliedChange, records })),
);
console.log(`Saved ${records.length} records in ${folder}`);
