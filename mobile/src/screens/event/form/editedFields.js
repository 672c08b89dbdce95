import { addDays } from "@family-planner/core";

/** The fields for `editEvent`, from what the form says has `changed`. */
export function editedFields({ checked, changed, values }, date) {
  const { academyName: _name, rides: _rides, ...fields } = changed;
  // Rows by weekday and the single value stand in for each other: only those on show count.
  for (const [map, names] of [
    ["timesByWeekday", ["start", "end"]],
    ["driversByWeekday", ["driverMemberId"]],
  ]) {
    for (const name of names) {
      if (checked[map]) delete fields[name];
      else if (map in changed) fields[name] = checked[name];
    }
  }
  if (checked.everyWeeks && (values.shiftsWeek || "everyWeeks" in changed)) {
    fields.rhythmFrom = values.shiftsWeek ? addDays(date, 7) : date;
  }
  return fields;
}
