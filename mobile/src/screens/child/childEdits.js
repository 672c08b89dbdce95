// What the child form starts with, and the changes that it saves.
import {
  KINDS,
  nextColor,
  SPECIAL_SCHOOL,
  needsNewClass,
  schoolLevel,
  schoolYearOf,
  usuallyNeedsPickup,
} from "@family-planner/core";

const [SCHOOL_FIELDS] = KINDS.children.groups;

export const topGrade = (schoolKind) =>
  schoolKind === SPECIAL_SCHOOL || schoolLevel({ schoolKind }) === "elementary" ? 6 : 3;

/** The form's fields for a search result, or for no school. */
export const schoolFields = (school) => ({
  regionCode: school?.regionCode ?? null,
  schoolCode: school?.schoolCode ?? null,
  schoolName: school?.schoolName ?? null,
  schoolKind: school?.schoolKind ?? null,
  schoolAddress: school?.address || null,
  department: null,
});

export function newChildValues(children) {
  return {
    name: "",
    color: nextColor(children),
    grade: null,
    classNo: "",
    needsPickup: null,
    ...schoolFields(),
  };
}

/** In a new school year the grade goes up and the class is asked afresh. */
export function editedChildValues(child, today) {
  const values = { ...newChildValues([]), ...child, classNo: String(child.classNo ?? "") };
  if (!needsNewClass(child, today)) return values;
  const grade = child.grade + schoolYearOf(today) - child.schoolYear;
  return { ...values, grade: grade <= topGrade(child.schoolKind) ? grade : null, classNo: "" };
}

/** Confirmed hours belong to one school and grade; kept for another they would raise false alarms. */
export const losesHours = (child, values) =>
  Boolean(child.bell || child.dismissalByWeekday) &&
  (child.schoolCode !== values.schoolCode || child.grade !== values.grade);

/** Until the switch is touched, a new child's follows their school and grade. */
export const needsPickupOf = (child, values) =>
  values.needsPickup ?? (child ? null : usuallyNeedsPickup(values));

/** Only what differs is sent, so that the other parent's edit to another field survives. */
export function fieldsToSave(child, values, today) {
  const next = {
    ...values,
    classNo: /^[1-9]\d?$/.test(values.classNo) ? Number(values.classNo) : values.classNo,
    needsPickup: needsPickupOf(child, values),
    schoolYear: values.schoolCode ? schoolYearOf(today) : null,
  };
  const differs = (name) => (child?.[name] ?? null) !== (next[name] ?? null);
  const names = [
    ...["name", "color", "needsPickup"].filter(differs),
    ...(SCHOOL_FIELDS.some(differs) ? SCHOOL_FIELDS : []),
  ];
  return {
    ...Object.fromEntries(names.map((name) => [name, next[name] ?? null])),
    ...(child && losesHours(child, values) && { bell: null, dismissalByWeekday: null }),
  };
}
