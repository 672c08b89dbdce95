import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { field } from "#core";
import { readTimetable, whyNoEvents } from "../src/services/scan/timetable.js";

/** Lays cells out as the reader would find them. "\n" makes two lines in a cell. */
function linesOf(rows) {
  const lines = rows.flatMap((row, rowIndex) =>
    row.flatMap((cell, columnIndex) =>
      cell.split("\n").map((text, index, all) => {
        const top = rowIndex * 120 + (index - all.length / 2) * 40;
        return { text, left: columnIndex * 300, top, width: 200, height: 36 };
      }),
    ),
  );
  return lines.filter(({ text }) => text);
}

const eventsIn = (rows) =>
  readTimetable(linesOf(rows)).events.map(
    ({ title, weekdays, start, end }) => `${title} ${weekdays.join("")} ${start}-${end}`,
  );

for (const [line, ...events] of [
  ["월ㆍ수ㆍ금오후 4:00~5:30 영어", "영어 135 16:00-17:30"],
  ["월 초등 4:00~5:00 영어", "초등 영어 1 16:00-17:00"],
  ["수학 화목 3:00-4:30", "수학 24 15:00-16:30"],
  ["목공 토론 (월~금) 오전 11시~1시 반", "목공 토론 12345 11:00-13:30"],
  ["매주 토요일 9:30~11:00 농구", "농구 6 09:30-11:00"],
  ["1. 줄넘기 화-목 5~6시", "줄넘기 24 17:00-18:00"],
  ["주말 07:00~08:00 수영", "수영 06 07:00-08:00"],
  ["3월 특강 일 저녁 8시부터 9시 20분까지", "3월 특강 0 20:00-21:20"],
  ["Piano Tue/Thu 9:00-9:50 PM", "Piano 24 21:00-21:50"],
  ["낮 12:10~1:00 중국어", "중국어  12:10-13:00"],
  ["피아노 월 16:00~17:00 / 수 17:00~18:00", "피아노 1 16:00-17:00", "피아노 3 17:00-18:00"],
  ["피아노 월 4~5시 수,금 5~6시", "피아노 1 16:00-17:00", "피아노 35 17:00-18:00"],
  ["월 4:00~5:00 미술, 수/금 5:00~6:00 바둑", "미술 1 16:00-17:00", "바둑 35 17:00-18:00"],
  ["월 4:00~5:00 미술 수 5:00~6:00 바둑", "미술 1 16:00-17:00", "바둑 3 17:00-18:00"],
  ["수영 목 5시 (50분)", "수영 4 17:00-17:50"],
  ["수영 화 4시 (50분) 목 5시 (50분)", "수영 2 16:00-16:50", "수영 4 17:00-17:50"],
  ["축구 토 10:00 1시간 30분", "축구 6 10:00-11:30"],
  ["논술 금 16:00~16:50 (50분)", "논술 5 16:00-16:50"],
  ["10분 독서 금 16:00~16:50", "10분 독서 5 16:00-16:50"],
  ["영어 월 04:30~06:00", "영어 1 16:30-18:00"],
  ["영어 월 ４：３０ ～ ５：２０", "영어 1 16:30-17:20"],
  ["영어 월 4–5시", "영어 1 16:00-17:00"],
  ["영어 월 3.15~4.20", "영어 1 15:15-16:20"],
  ["영어 월 4:00~5:00 / 수 3.15~4.20", "영어 3 15:15-16:20", "영어 1 16:00-17:00"],
  ["특강 월 16:00~17:00 (3.15~4.20)", "특강 (3/15~4/20) 1 16:00-17:00"],
  ["특강 월 16:00~17:00 3.15 ~ 4.20", "특강 3/15 ~ 4/20 1 16:00-17:00"],
  ["3.2-4.20 특강 월 4~5시", "3/2-4/20 특강 1 16:00-17:00"],
]) {
  test(`the line "${line}"`, () => assert.deepEqual(eventsIn([[line]]), events));
}

test("a grid joins a class's weekdays, leaves out lunch and runs on into the evening", () => {
  const rows = [
    ["", "월", "", "수", "목"],
    ["1교시\n11:00~11:40", "국 어", "수학", "국어", ""],
    ["12:00\n~12:50", "", "점심시간", "", ""],
    ["7:00~7:50", "", "", "", "사고력\n수학"],
    ["8:00~8:50", "논술", "", "", ""],
  ];
  assert.deepEqual(eventsIn(rows), [
    "국어 13 11:00-11:40",
    "수학 2 11:00-11:40",
    "사고력 수학 4 19:00-19:50",
    "논술 1 20:00-20:50",
  ]);
});

test("a grid may hold its times in the cells, or only the hour at the side", () => {
  const inCells = [
    ["월", "화"],
    ["발레\n2:30~3:20", "축구\n4:00~5:30"],
  ];
  assert.deepEqual(eventsIn(inCells), ["발레 1 14:30-15:20", "축구 2 16:00-17:30"]);
  const byHour = [
    ["", "월", "화"],
    ["2시", "미술", ""],
    ["3시", "", "바둑"],
  ];
  assert.deepEqual(eventsIn(byHour), ["미술 1 14:00-15:00", "바둑 2 15:00-16:00"]);
});

test("a grid may have its weekdays down the side", () => {
  const rows = [
    ["", "1:00~1:40", "1:50~2:30"],
    ["월", "로봇", ""],
    ["화", "", "요리"],
  ];
  assert.deepEqual(eventsIn(rows), ["로봇 1 13:00-13:40", "요리 2 13:50-14:30"]);
});

test("a table's title comes from its subject column", () => {
  const rows = [
    ["강사", "강좌명", "요일", "시작", "종료"],
    ["김하늘", "창의 미술", "월", "13:50", "14:30"],
    ["박지훈", "한자", "화, 목", "14:40", "15:20"],
  ];
  assert.deepEqual(eventsIn(rows), ["창의 미술 1 13:50-14:30", "한자 24 14:40-15:20"]);
});

test("a table's column of dates gives no times", () => {
  const rows = [
    ["미술", "월", "3.15~4.20", "13:50~14:30"],
    ["한자", "화", "2027.3.16.~6.30", "14:40~15:20"],
  ];
  assert.deepEqual(eventsIn(rows), ["미술 1 13:50-14:30", "한자 2 14:40-15:20"]);
});

test("a weekday or a title may head the lines below it", () => {
  const rows = [["월요일"], ["15:00~16:00 영어"], ["코딩"], ["금 17:00~18:00"]];
  assert.deepEqual(eventsIn(rows), ["영어 1 15:00-16:00", "코딩 5 17:00-18:00"]);
});

test("opening hours are no class, and what was not understood is given back", () => {
  const rows = [
    ["영어 월 4~5시"],
    ["수영 목 5시"],
    ["운영시간 13:00~22:00"],
    ["상담 시간", "평일 2~6시"],
  ];
  assert.deepEqual(eventsIn(rows), ["영어 1 16:00-17:00"]);
  assert.deepEqual(readTimetable(linesOf(rows)).unread, [
    "수영 목 5시",
    "운영시간 13:00~22:00",
    "상담 시간 평일 2~6시",
  ]);
});

for (const footer of [
  "평일 13:00~22:00 운영",
  "※ 차량운행 14:00~19:00",
  "OPEN 13:00 ~ CLOSE 22:00",
  "TEL 02-555-0142 (10:00~18:00)",
  "기간 3.10~6.30",
]) {
  test(`the footer "${footer}" is no class`, () => {
    const { events, unread } = readTimetable(linesOf([["수학 월 5~6시"], [footer]]));
    assert.deepEqual([events.map(({ title }) => title), unread], [["수학"], [footer]]);
  });
}

test("a footer under a grid takes no class with it", () => {
  const rows = [
    ["시간", "월", "화"],
    ["2:00~2:50", "미술", ""],
    ["3:00~3:50", "", ""],
    ["", "운영시간 13:00~22:00", ""],
  ];
  assert.deepEqual(eventsIn(rows), ["미술 1 14:00-14:50"]);
  assert.deepEqual(readTimetable(linesOf(rows)).unread, ["운영시간 13:00~22:00"]);
});

test("a timetable that gives no event is refused for its real cause", () => {
  const periods = [
    ["", "월", "화"],
    ["1", "국어", "수학"],
  ];
  const withLunch = [["1교시 국어"], ["점심 12:10~13:00"], ["5교시 체육"]];
  const pictures = [periods, withLunch, [["수영 목 5시"]], [["ㅁㄴ 뷁"]], []];
  assert.deepEqual(pictures.map(linesOf).map(whyNoEvents), [
    "noClockTimes",
    "noClockTimes",
    "noEndTimes",
    "unreadablePhoto",
    "unreadablePhoto",
  ]);
});

test("dates, prices and phone numbers are not classes", () => {
  assert.deepEqual(
    eventsIn([["2027.03.10 ~ 2027.04.20 월"], ["수강료 150,000원 02-555-0142"]]),
    [],
  );
});

test("any jumble of lines gives only events with a title and an end after their start", () => {
  const words = "월 화 수~금 영어 11시 12:00 23:59 0:00 4:00~5:30 오전 오후 밤 PM 과목 ( ~".split(
    " ",
  );
  const text = fc.array(fc.constantFrom(...words), { maxLength: 3 }).map((some) => some.join(" "));
  const place = fc.integer({ min: 0, max: 4 }).map((step) => step * 100);
  const line = fc.record({ text, left: place, top: place, width: place, height: fc.constant(30) });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 25, size: "max" }), (lines) =>
      readTimetable(lines).events.every(
        ({ title, start, end }) =>
          title && start < end && [start, end].every((time) => field.time.safeParse(time).success),
      ),
    ),
    { seed: 4, numRuns: 2000 },
  );
});
