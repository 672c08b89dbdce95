// A family, their phones and the real backend, all on one clock that stands still until it is set.
import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { instantOf } from "@family-planner/core";

import { axios } from "./network";
import Phone from "./Phone";

/** A Wednesday. */
export const TODAY = "2027-03-10";

const QUIET_TURNS = 4;
const TURN_MS = 5;
const PATIENCE_TURNS = 6000;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve, TURN_MS));

function apiFor(url, token) {
  const headers = { Authorization: `Bearer ${token}` };
  const http = axios.create({ baseURL: `${url}/api`, headers, proxy: false });
  const call = (method) => async (route, body) => (await http[method](route, body)).data.data;
  return {
    token,
    get: call("get"),
    post: call("post"),
    patch: call("patch"),
    delete: call("delete"),
  };
}

/** Starts a backend for the tests of one file. Returns `createWorld(startTime)`, to call in each. */
export function setUpWorlds() {
  let backend;
  let url;
  let now = instantOf(TODAY);
  let phones = [];

  beforeAll(async () => {
    backend = fork(path.join(__dirname, "backendProcess.mjs"), [String(now)], { execArgv: [] });
    [url] = await once(backend, "message");
    jest.spyOn(Date, "now").mockImplementation(() => now);
  });
  afterEach(() => {
    const faults = phones.flatMap((phone) => phone.faults);
    phones.forEach((phone) => phone.kill());
    phones = [];
    expect(faults).toEqual([]);
  });
  afterAll(() => backend.disconnect());

  /** Waits until no phone has a task, a native call or a request under way. */
  async function settle() {
    for (let quiet = 0; quiet < QUIET_TURNS;) {
      await nextTurn();
      quiet = phones.some((phone) => phone.isBusy()) ? 0 : quiet + 1;
    }
  }

  /** Waits for something that a socket or a retry timer brings. */
  async function until(holds) {
    for (let turn = 0; !(await holds()); turn += 1) {
      if (turn === PATIENCE_TURNS) throw new Error(`Never came true: ${holds}`);
      await nextTurn();
    }
    await settle();
  }

  /** Moves every clock, runs the server's jobs and fires the alarms that fall due. */
  async function setTime(time, date = TODAY) {
    const [hours, minutes, seconds = 0] = time.split(":");
    now = instantOf(date, `${hours}:${minutes}`) + seconds * 1000;
    backend.send(now);
    await once(backend, "message");
    phones.forEach((phone) => phone.notifications.fireDue());
    await settle();
  }

  async function signUp(displayName) {
    const account = { email: `${randomUUID()}@example.com`, password: "correct horse" };
    const { token } = await apiFor(url).post("/auth/register", { ...account, displayName });
    return { account, api: apiFor(url, token) };
  }

  /** An open phone, signed in as the person. `position` is where it is. */
  async function phoneOf(person, position) {
    const phone = new Phone({ url, position, settle });
    phones.push(phone);
    await phone.open();
    await phone.signIn(person);
    return phone;
  }

  return async function createWorld(startTime = "14:00") {
    await setTime(startTime);
    const [mom, dad] = await Promise.all([signUp("Mom"), signUp("Dad")]);
    const { family, member } = await mom.api.post("/families", { name: "Kim" });
    mom.member = member;
    dad.member = (await dad.api.post("/families/join", { inviteCode: family.inviteCode })).member;
    await mom.api.post("/notifications/read-all");
    return { mom, dad, phoneOf, signUp, setTime, settle, until };
  };
}
