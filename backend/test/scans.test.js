import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import sharp from "sharp";
import { LIMITS } from "#core";
import { addGuardian, createFamily, startTestServer } from "./support/index.js";
import { ACADEMY_TABLE, NO_KOREAN_FONT, drawTable } from "./support/timetablePictures.js";

const needsFont = { skip: NO_KOREAN_FONT };
const table = await drawTable(ACADEMY_TABLE.rows);
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();

function formWith(bytes, name = "photo") {
  const form = new FormData();
  form.append(name, new Blob([bytes]), "photo.jpg");
  return form;
}

async function setUp(t, scansUsed = 0) {
  const server = await startTestServer(t);
  const family = await createFamily(server, { plus: true });
  const { families } = server.context;
  await families.write(family.id, (draft) => draft.put("family", family.id, { scansUsed }));
  const scan = (bytes, person = family.mom) => person.request("POST", "/scans", formWith(bytes));
  const used = async () => (await family.mom.get("/plan")).scansUsed;
  return { server, family, scan, used };
}

async function untilProgress(person, isReached) {
  while (!isReached(await person.get("/scans/progress"))) await delay(20);
}

test(
  "a tilted photo held sideways is read, with progress, and counts once",
  needsFont,
  async (t) => {
    const { family, scan, used } = await setUp(t);
    const tilted = await sharp(table).rotate(5, { background: "#887766" }).blur(0.6).toBuffer();
    const photo = await sharp(tilted)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const scanning = scan(photo);
    await untilProgress(family.mom, (status) => status?.progress > 0);
    assert.equal(await family.dad.get("/scans/progress"), null);
    assert.deepEqual((await scanning).data, { events: ACADEMY_TABLE.events, remaining: 49 });
    assert.equal(await used(), 1);
  },
);

test(
  "a photo that lies on its side or head with no EXIF tag reads the same",
  needsFont,
  async (t) => {
    const { scan } = await setUp(t);
    for (const degrees of [90, 180, 270]) {
      const { data } = await scan(await sharp(table).rotate(degrees).jpeg().toBuffer());
      assert.deepEqual(data?.events, ACADEMY_TABLE.events, `turned by ${degrees}°`);
    }
  },
);

test("two at once cannot pass the limit, and renewal resets it", needsFont, async (t) => {
  const { family, scan, used } = await setUp(t, LIMITS.scansPerYear - 1);
  const answers = await Promise.all([scan(table), scan(table, family.dad)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 402]);
  assert.equal(await used(), LIMITS.scansPerYear);
  assert.equal((await scan(table)).error.code, "noScansLeft");
  await family.mom.post("/plan/purchase");
  assert.equal(await used(), 0);
});

test("a photo that cannot be used says why and does not count", async (t) => {
  const { family, scan, used } = await setUp(t);
  for (const [bytes, code] of [
    [Buffer.from("월 16:00~17:00 영어"), "notPicture"],
    [Buffer.alloc(0), "notPicture"],
    [table.subarray(0, 400), "notPicture"],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), "notPicture"],
    [Buffer.alloc(LIMITS.photoBytes + 1), "photoTooLarge"],
    [await blank(8000, 5001), "photoTooLarge"],
    [await blank(1, 1), "unreadablePhoto"],
    [await blank(9000, 1), "unreadablePhoto"],
  ]) {
    assert.equal((await scan(bytes)).error.code, code);
  }
  for (const body of [{}, formWith(table, "file")]) {
    assert.equal((await family.mom.request("POST", "/scans", body)).error.code, "noPhoto");
  }
  assert.equal(await used(), 0);
});

test("a scan that its caller gives up on is stopped and does not count", async (t) => {
  const { server, family, used } = await setUp(t);
  const caller = new AbortController();
  const headers = { Authorization: `Bearer ${family.mom.token}` };
  const options = { method: "POST", headers, body: formWith(table), signal: caller.signal };
  const scanning = fetch(`${server.url}/api/scans`, options);
  await untilProgress(family.mom, (status) => status?.step === "reading");
  caller.abort();
  await assert.rejects(scanning);
  await untilProgress(family.mom, (status) => status === null);
  assert.deepEqual([await used(), server.errors], [0, []]);
});

test("scans and the calendar file are for parents on the plan", async (t) => {
  const { server, family, scan } = await setUp(t);
  const free = (await createFamily(server)).mom;
  const guardian = await addGuardian(server, family);
  for (const [person, status] of [
    [free, 402],
    [guardian, 403],
  ]) {
    assert.equal((await scan(table, person)).status, status);
    assert.equal((await person.request("GET", "/calendar.ics")).status, status);
  }
  const { headers } = await family.mom.request("GET", "/calendar.ics");
  assert.equal(headers.get("Content-Type"), "text/calendar; charset=utf-8");
});

test("a family that queues many photos takes only its own share", async (t) => {
  const { server, family, scan } = await setUp(t);
  const neighbour = (await createFamily(server, { plus: true })).mom;
  const answered = [];
  const send = async (person) => {
    const { error } = await scan(Buffer.from("not a picture"), person);
    answered.push(person === neighbour ? `neighbour ${error.code}` : error.code);
  };
  const flood = Array.from({ length: 12 }, () => send(family.mom));
  await Promise.race(flood);
  await Promise.all([...flood, send(neighbour)]);
  assert.ok(answered.includes("busy"));
  assert.ok(answered.includes("neighbour notPicture"));
  assert.equal(answered.at(-1), "notPicture");
});

test("scans are rate limited, failed ones too", async (t) => {
  const { family } = await setUp(t);
  const statuses = [];
  for (let sent = 0; sent < 21; sent++) {
    statuses.push((await family.mom.request("POST", "/scans", {})).status);
  }
  assert.deepEqual(statuses.slice(-2), [400, 429]);
});
