// Who may see what. Every route, the sync call and the socket ask here.
import { isPlusActive } from "../records/records.js";
import { FAMILY_COLLECTIONS } from "../records/schemas.js";

const words = (text) => text.trim().split(/\s+/);

// What the planner needs, and the places. A field that is not named here stays with the parents.
const GUARDIAN_FIELDS = {
  family: words("name plan planExpiresAt createdAt"),
  members: words("displayName role joinedAt unseenRideIds"),
  children: words(`name color grade classNo regionCode schoolCode schoolName schoolKind schoolYear
    bell dismissalByWeekday`),
  academies: words("name address lat lng color leftOn"),
  events: words(`childId kind title academyId date weekdays startsOn endsOn seriesId start end
    location source makeupOfAbsenceId mode driverMemberId driversByWeekday travelMinutes tripId
    forEventId anchor offsetMinutes`),
  exceptions: words("eventId date cancelled start end driverMemberId tripId doneAt"),
  breaks: words("title from to childId academyId eventId"),
  absences: words("childId eventId date status makeupEventId"),
  schoolDays: words(
    "childId date state periods meals calendarItems fetchedAt sample schoolNotFound",
  ),
  arrivals: words("memberId academyId arrivedAt date eventIds quiet"),
};

const PARENT_COLLECTIONS = ["family", "members", ...FAMILY_COLLECTIONS, "schoolDays", "arrivals"];

// Records that only one member sees, with the field that names that member.
const OWNER_FIELDS = { settings: "id", notifications: "memberId" };

const pick = (record, names) =>
  Object.fromEntries(names.filter((name) => name in record).map((name) => [name, record[name]]));

/** Guardians lose access when the plan ends. */
export const hasAccess = (member, family, nowMs) =>
  member.role === "parent" || isPlusActive(family, nowMs);

/** Whether the member's role opens a collection that the family shares. */
export const canRead = (member, collection) =>
  member.role === "parent"
    ? PARENT_COLLECTIONS.includes(collection)
    : collection in GUARDIAN_FIELDS;

export const isVisibleTo = (member, collection, record) =>
  collection in OWNER_FIELDS
    ? record[OWNER_FIELDS[collection]] === member.id
    : canRead(member, collection);

/** The fields that the member may see of a record that is visible to them. */
export function visibleFields(member, collection, record, plus) {
  if (collection in OWNER_FIELDS) return record;
  if (member.role !== "parent") {
    return pick(record, ["id", "deleted", ...GUARDIAN_FIELDS[collection]]);
  }
  if (collection !== "family" || plus) return record;
  const { guardianInviteCode, ...rest } = record;
  return rest;
}
