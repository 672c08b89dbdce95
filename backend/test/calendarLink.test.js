import assert from "node:assert/strict";
import test from "node:test";
import { MINUTE_MS } from "#core";
import {
  addOneOfEach,
  assertRefused,
  createClient,
  createFamily,
  startTestServer,
} from "./support/index.js";

test("a link gives the calendar with no token, for two minutes, and opens nothing else", async (t) => {
  const server = await startTestServer(t);
  const { mom, dad } = await createFamily(server, { plus: true });
  await addOneOfEach(mom);
  const open = (path) => createClient(server).request("GET", path);
  const { path } = await mom.post("/calendar/link");
  const ticket = path.split("=")[1];

  const file = await open(path);
  assert.match(file.headers.get("Content-Type"), /^text\/calendar/);
  assert.match(file.text, /BEGIN:VEVENT/);
  await assertRefused(open(`/family?ticket=${ticket}`), 401, "signedOut");
  await assertRefused(createClient(server, ticket).request("GET", "/family"), 401, "signedOut");
  await assertRefused(open(`/calendar.ics?ticket=${mom.token}`), 401, "signedOut");

  const his = await dad.post("/calendar/link");
  await dad.post("/auth/logout");
  await assertRefused(open(his.path), 401, "signedOut");
  await server.setTime(server.now() + 2 * MINUTE_MS);
  await assertRefused(open(path), 401, "signedOut");
});
