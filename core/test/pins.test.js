import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePin, pinDoubt } from "../src/index.js";

const PLACE = { lat: 37.4946, lng: 127.0633 };
const GOOGLE = "https://www.google.com/maps";

test("a position is read in the forms that maps give it", () => {
  for (const text of [
    " 37.4946, 127.0633 ",
    "(37.4946 127.0633)",
    "127.0633,37.4946",
    "３７.４９４６，１２７.０６３３",
    "37.4946° N, 127.0633° E",
    `37°29'40.56"N 127°03'47.88"E`,
    "37º29′40.56″N 127º03′47.88″E",
    "위도 37.4946 경도 127.0633",
    "북 37.49460°, 동 127.06330°",
    "북위 37도 29분 40.56초 동경 127도 3분 47.88초",
    "\u200e37.4946, 127.0633\u200b",
    "[37.4946, 127.0633].",
    "google.co.kr/maps/place/Piano/@37.4990,127.0550,16z/data=!3d37.4946!4d127.0633",
    "https://maps.example/@37.4946,127.0633,17z",
    `${GOOGLE}/place/Piano/@37.4990,127.0550,16z/data=!3m1!4b1!4m6!8m2!3d37.4946!4d127.0633!16s`,
    `${GOOGLE}/search/?api=1&query=37.4946%2C127.0633`,
    "https://map.naver.com/?lng=127.0633&lat=37.4946&title=Piano",
    "https://map.kakao.com/link/map/소리샘 피아노,37.4946,127.0633",
    "https://maps.apple.com/?sll=37.4990,127.0550&ll=37.4946,127.0633&spn=0.004,0.005",
    "https://www.openstreetmap.org/?mlat=37.4946&mlon=127.0633#map=16/37.4990/127.0550",
    "여기예요 geo:37.4946,127.0633",
  ]) {
    assert.deepEqual(parsePin(text), { pin: PLACE }, text);
  }
});

test("a link's labelled position may have lost its trailing zeros", () => {
  for (const text of [
    "https://map.naver.com/?lng=127.06&lat=37.5",
    `${GOOGLE}/place/Piano/@37.4990,127.0550,16z/data=!3d37.5!4d127.06`,
  ]) {
    assert.deepEqual(parsePin(text), { pin: { lat: 37.5, lng: 127.06 } }, text);
  }
});

test("text that is not one position says why", () => {
  for (const [text, problem] of [
    ["95, 127", "outOfRange"],
    ["37, 181", "outOfRange"],
    ["대치동", "unreadable"],
    ["목동 917-9, 3층 301", "unreadable"],
    [`37°29'40.6"N`, "unreadable"],
    ["[네이버 지도] 소리샘 피아노 https://naver.me/5abcDEF1", "noPosition"],
    ["https://map.naver.com/v5/?c=14144612.123,4508345.456,15", "noPosition"],
    [`${GOOGLE}/place/Piano/@37.4990,127.0550,16z`, "ambiguous"],
    [`${GOOGLE}/dir/37.51,127.01/Piano/@37.4990,127.0550,16z`, "ambiguous"],
    [`${GOOGLE}/place/A/data=!3d37.5100!4d127.0100!3m5!3d37.4946!4d127.0633`, "ambiguous"],
  ]) {
    assert.deepEqual(parsePin(text), { problem }, text);
  }
});

test("a pin outside Korea or far from the others is doubted", () => {
  const doubt = (text, others = [PLACE]) => pinDoubt(parsePin(text).pin, others);
  assert.deepEqual(doubt("0,0", []), { reason: "outsideKorea" });
  assert.deepEqual(doubt("37.4979, 12.70605"), { reason: "outsideKorea" });
  assert.deepEqual(doubt("37.4979, 127.605"), { reason: "far", km: 48 });
  assert.equal(doubt("37.5301, 126.8712"), null);
  assert.equal(doubt("33.4996, 126.5312", []), null);
});
