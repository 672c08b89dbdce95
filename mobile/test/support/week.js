// A small family for the schedule's screens. The clock stands at Wednesday 10 March 2027, 14:00.
import { renderApp } from "./renderApp";

import { checkRecord } from "@family-planner/core";
import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { selectPlanner, store } from "@/store";
import { child } from "../../../e2e/support/today.js";
import { press } from "./forms";

export { child, weekly } from "../../../e2e/support/today.js";

export const march = (day) => `2027-03-${String(day).padStart(2, "0")}`;

export const SCHOOL = {
  regionCode: "B10",
  schoolCode: "7000001",
  schoolKind: "초등학교",
  grade: 3,
  classNo: 1,
  schoolYear: 2027,
};

export const record = (collection, id, fields) => ({ collection, id, fields });

/** Mom drives it, after `lesson` unless `fields` say otherwise. */
export function pickup(id, lesson, span, fields) {
  const [start, end] = span.split("-");
  const link = { forEventId: lesson.id, anchor: "end", offsetMinutes: 0 };
  const ride = { kind: "ride", title: `From ${lesson.id}`, mode: "car", driverMemberId: "mom" };
  return record("events", id, { ...lesson.fields, ...ride, ...link, start, end, ...fields });
}

const withDefaults = (one) => ({ ...one, fields: checkRecord(one.collection, one.fields).fields });

export const openWeek = (url, records, options) =>
  renderApp(url, {
    sample: false,
    records: [child("ann", "Ann"), child("ben", "Ben"), ...records].map(withDefaults),
    ...options,
  });

export const go = (url) => act(async () => router.push(url));

export const chips = (group) => within(screen.getByLabelText(group));

export const choose = (group, name) => press(name, chips(group));

/** By label, as the testing library knows only iOS's switch by role. Android's `value` is `on`. */
export const toggle = (label) =>
  act(async () => {
    const box = screen.getByLabelText(label);
    fireEvent(box, "valueChange", !(box.props.value ?? box.props.on));
  });

export async function saveFor(scope) {
  await press("Save");
  await press(new RegExp(`^${scope}`));
}

export const itemsOn = (date) => selectPlanner(store.getState()).day(date).items;

/** What is on that date, such as "From piano 17:00-17:20 mom". */
export const dayOf = (date) =>
  itemsOn(date)
    .filter(({ status, event }) => event && status === "on")
    .map(({ title, start, end, mode, driverMemberId }) =>
      [title, `${start}-${end}`, driverMemberId ?? mode].filter(Boolean).join(" "),
    );
