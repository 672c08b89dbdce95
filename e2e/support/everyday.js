// A small family for the calendar, make-up, tuition, exam, briefing and share flows.
export const record = (collection, id, fields) => ({ collection, id, fields });

export const weekly = (id, childId, title, weekdays, [start, end], fields) =>
  record("events", id, { childId, kind: "academy", title, weekdays, start, end, ...fields });

export const CHILDREN = [
  record("children", "minjun", { name: "김민준", color: "#2563EB" }),
  record("children", "seoyeon", { name: "김서연", color: "#7C3AED" }),
];

export const PIANO = [
  record("academies", "keys", { name: "Keys Academy", monthlyFee: 150_000, dueDay: 25 }),
  weekly("piano", "minjun", "Piano", [1], ["16:00", "17:00"], { academyId: "keys" }),
];

export const openTab = (page, name) => page.getByRole("tab", { name }).click();
export const button = (scope, name) => scope.getByRole("button", { name });
export const textbox = (scope, name) => scope.getByRole("textbox", { name });
