// Steps and records for flows that start on Today. The fixtures' clock starts on this Wednesday.
export const TODAY = "2027-03-10";

export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
export const textbox = (page, name) => page.getByRole("textbox", { name, exact: true });
export const choose = (page, group, name) =>
  button(page.getByRole("group", { name: group, exact: true }), name).click();
/** Screens beneath the open one stay in the page, hidden. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const child = (id, name, fields) => ({
  collection: "children",
  id,
  fields: { name, ...fields },
});

export function weekly(id, childId, span, fields) {
  const [start, end] = span.split("-");
  const usual = { kind: "academy", title: id, weekdays: [3], startsOn: "2027-03-01" };
  return { collection: "events", id, fields: { ...usual, childId, start, end, ...fields } };
}

export const ride = (id, childId, span, driver, fields) =>
  weekly(id, childId, span, { kind: "ride", driverMemberId: driver?.member.id, ...fields });

/** Fills the event form for a ride, from Today, without saving it. */
export async function fillRide(page, { name, title, start, end, driver, travel }) {
  await button(page, name).click();
  await button(page, "Add event").click();
  await choose(page, "Kind", "Ride");
  await textbox(page, "Title").fill(title);
  await textbox(page, "Start").fill(start);
  await textbox(page, "End").fill(end);
  const chip = button(page.getByRole("group", { name: "Driver" }), driver);
  await chip.click();
  await textbox(page, "Travel minutes").fill(travel ?? "");
}

/** Where a time is on the clock, `depth` of the way in from the rim to the centre. */
export async function clockPoint(page, time, depth = 0.35) {
  const { x, y, width } = await shown(page, "clock").boundingBox();
  const [hours, minutes] = time.split(":").map(Number);
  const angle = ((hours * 60 + minutes) / 1440) * 2 * Math.PI;
  const radius = (width / 2) * (1 - depth);
  return [x + width / 2 + radius * Math.sin(angle), y + width / 2 - radius * Math.cos(angle)];
}
