// Saves a database of each kind in today's format to backend/test/formats, for every later version to
// open. Beside each goes what a parent's phone holds, which is also what it must still give.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { koreanDate } from "#core";
import { FORMAT } from "../backend/src/db/sqliteSchema.js";
import { backUp } from "../backend/src/operator.js";
import { temporaryFolder } from "../backend/test/support/processes.js";
import { startBackend } from "../e2e/support/backend.js";
import { startMongod } from "./lib/mongod.js";
import { ROOT } from "./lib/project.js";
import { addGuardian, createFamily } from "./sample/accounts.js";
import { seedSample } from "./sample/records.js";

const JWT_SECRET = "signs only this file's tokens";

async function backUpSample(env) {
  const backend = await startBackend({ env: { ...env, JWT_SECRET } });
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
  const phone = { time: backend.now(), JWT_SECRET, email, password, token: api.token };
  return { backup, phone: { ...phone, cursor, appliedChange, records } };
}

function documentsIn(backup) {
  const linesOf = (name) =>
    fs.readFileSync(path.join(backup, name), "utf8").split("\n").slice(0, -1);
  const collectionOf = (name) => [
    path.parse(name).name,
    linesOf(name).map((line) => JSON.parse(line)),
  ];
  return Object.fromEntries(fs.readdirSync(backup).map(collectionOf));
}

const sqlite = await backUpSample({ DATA_DIR: temporaryFolder() });
const mongod = await startMongod();
const mongo = await backUpSample({ MONGODB_URI: mongod.getUri("planner") }).finally(() =>
  mongod.stop(),
);

const folder = path.join(ROOT, "backend/test/formats", String(FORMAT));
const save = (name, content) =>
  fs.writeFileSync(path.join(folder, `${name}.gz`), gzipSync(content));
// This fails if the format is already saved.
fs.mkdirSync(folder);
save("planner.db", fs.readFileSync(path.join(sqlite.backup, "planner.db")));
save("phone.json", JSON.stringify(sqlite.phone));
save("mongo.json", JSON.stringify({ phone: mongo.phone, documents: documentsIn(mongo.backup) }));
console.log(`Saved ${folder}`);
