import absences from "./absences.js";
import academies from "./academies.js";
import acceptedProblems from "./acceptedProblems.js";
import arrivals from "./arrivals.js";
import breaks from "./breaks.js";
import busyTimes from "./busyTimes.js";
import children from "./children.js";
import events from "./events.js";
import exams from "./exams.js";
import exceptions from "./exceptions.js";
import family from "./family.js";
import members from "./members.js";
import notifications from "./notifications.js";
import payments from "./payments.js";
import schoolDays from "./schoolDays.js";
import settings from "./settings.js";

export { EVENT_KINDS, RIDE_MODES } from "./events.js";
export { NONE } from "./exceptions.js";
export { DEFAULT_SETTINGS } from "./settings.js";

/**
 * All that routes, storage, sync and the phone know about one kind of record.
 *
 * @typedef {object} Kind
 * @property {object} [schema] The fields that members may write. The server's own are in no schema.
 * @property {(record: object) => object} [schemaOf] Where not every record has `schema`.
 * @property {boolean} [serverMade] Only the server makes and ends one. Other kinds have CRUD routes.
 * @property {string[][]} [groups] Fields that only make sense together, and so merge as one.
 * @property {(fields: object) => string | null} [idOf] The id that every phone reaches for it.
 * @property {(before: object | undefined, after: object, date: string) => object} [stamp] Adds the
 *   fields that follow from the date of an edit, on the server and in a phone's outbox alike.
 * @property {string[]} [guardianFields] What a guardian sees: what the planner needs, and places.
 * @property {string[]} [ownFields] What a guardian also sees of one whose `memberId` is theirs.
 * @property {string} [privateTo] The field that names the one member who sees it.
 * @property {string[]} [owners] Id fields, of which the first that is set names what it is deleted with.
 * @property {"family" | "series"} [plans] A change may move any item, or those of one series.
 * @property {boolean} [bulky] Much of a family's bytes, which most edits never look at.
 * @property {boolean} [dated] Its id ends in its date. Those of past days are loaded only by id.
 * @property {boolean} [shortLived] No phone can edit it back to life, so its tombstone can go.
 */

/**
 * A family's live records: a list for each kind, except that `family` is the one record.
 *
 * @typedef {{ family: object } & Record<string, object[]>} FamilyData
 */

/** @type {Record<string, Kind>} */
export const KINDS = {
  family,
  members,
  settings,
  children,
  academies,
  events,
  exceptions,
  breaks,
  absences,
  busyTimes,
  acceptedProblems,
  payments,
  exams,
  schoolDays,
  arrivals,
  notifications,
};

export const COLLECTIONS = Object.keys(KINDS);

export const collectionsWhere = (holds) => COLLECTIONS.filter((name) => holds(KINDS[name]));

/** The collections that parents edit. */
export const FAMILY_COLLECTIONS = collectionsWhere((kind) => !kind.serverMade);

export const PLANNER_COLLECTIONS = collectionsWhere((kind) => kind.plans);

export const recordSchemas = Object.fromEntries(
  collectionsWhere((kind) => kind.schema).map((name) => [name, KINDS[name].schema]),
);
