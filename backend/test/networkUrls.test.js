import assert from "node:assert/strict";
import { test } from "node:test";
import { networkUrls } from "../src/utils/networkUrls.js";

const interfaces = () => ({
  lo: [{ family: "IPv4", internal: true, address: "127.0.0.1" }],
  wifi: [
    { family: "IPv6", internal: false, address: "fe80::1" },
    { family: "IPv4", internal: false, address: "192.0.2.7" },
  ],
});

test("phones are given an address only when the server listens for them", () => {
  const url = "http://127.0.0.1:4000";
  assert.deepEqual(networkUrls(url, "0.0.0.0", interfaces), ["http://192.0.2.7:4000"]);
  assert.deepEqual(networkUrls(url, "127.0.0.1", interfaces), []);
});
