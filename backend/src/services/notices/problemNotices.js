// Tells each member once of each overlap or uncovered ride, and takes the notice back once it is
// fixed. A problem that comes back is announced again.
import {
  activeMembers,
  datesToCheck,
  instantOf,
  isUncovered,
  koreanDate,
  LIMITS,
  MINUTE_MS,
  problemParams,
  problemsOn,
} from "#core";
import { INTERNAL } from "../../engine/state.js";
import { breathe } from "../../utils/breathe.js";
import { plannerFrom } from "../school/outline.js";
import { withdrawNotice } from "./inbox.service.js";

const ANNOUNCED_ID = "overlaps";
const TYPES = ["overlap", "uncovered"];
// Of each type. Together they fit an inbox, with the ride notice of the edit that caused them.
const MOST_SOONEST = LIMITS.problemNotices;
const MOST_CAUSED = 4;
const MOST_FOLLOWED = 200;

const typeOf = (problem) => (isUncovered(problem) ? "uncovered" : "overlap");

const concerns = (member, problem) => member.role === "parent" || problem.memberId === member.id;

/** Nobody can be sent for what is over, so no fix could ever withdraw its notice. */
const isTooLate = (problem, now) =>
  isUncovered(problem) && instantOf(problem.date) + problem.endMinute * MINUTE_MS <= now;

/**
 * `note(date)` adds a day's problems to `found`, which holds each one's first date by its key. Of very
 * many it takes the soonest, those already announced, and those that the plan `before` did not have.
 * The others are announced as these are fixed or pass.
 */
export function collectProblems(draft, planner, before) {
  const announced = draft.get(INTERNAL, ANNOUNCED_ID)?.dates ?? {};
  const found = new Map();
  const tallies = { overlap: { all: 0, caused: 0 }, uncovered: { all: 0, caused: 0 } };

  function note(date) {
    let oldKeys;
    const isCaused = ({ key }) =>
      before && !(oldKeys ??= new Set(problemsOn(before, date).map((old) => old.key))).has(key);
    for (const problem of problemsOn(planner, date)) {
      if (problem.type === "child" || found.has(problem.key)) continue;
      if (isTooLate(problem, draft.now)) continue;
      const tally = tallies[typeOf(problem)];
      if (tally.all >= (problem.key in announced ? MOST_FOLLOWED : MOST_SOONEST)) {
        if (tally.caused >= MOST_CAUSED || !isCaused(problem)) continue;
        tally.caused += 1;
      }
      tally.all += 1;
      found.set(problem.key, problem);
    }
  }

  return { found, note };
}

const noticesAbout = (draft, tag) =>
  draft.data.notifications.filter(
    ({ type, memberId, params, withdrawn }) =>
      TYPES.includes(type) && !withdrawn && `${memberId}/${params.key}` === tag,
  );

function noticeOf(draft, memberId, problem) {
  const type = typeOf(problem);
  return { memberId, type, params: problemParams(draft.data, problem), date: problem.date };
}

/** Its day was fixed and it returns later, or it now comes sooner, which is news again. */
async function redate(draft, tag, notice, isSooner) {
  await draft.load(["notifications"]);
  const [old] = noticesAbout(draft, tag);
  if (isSooner) draft.notify({ ...notice, id: old?.id });
  else if (old) {
    draft.notify({ ...notice, id: old.id, quiet: true });
    draft.put("notifications", old.id, { read: old.read, createdAt: old.createdAt });
  }
}

/** Squares the members' inboxes with what `collectProblems` has found. */
export async function announceProblems(draft, found, { plus, quiet = false }) {
  const today = koreanDate(draft.now);
  const note = draft.get(INTERNAL, ANNOUNCED_ID);
  const known = new Set(note?.announced);
  const problems = [...found.values()];
  const announced = [];
  const dates = {};

  for (const member of activeMembers(draft.data.members, plus)) {
    // One edit can uncover a week of rides. One of them pops up, and the inbox has the rest.
    let hasBanner = quiet;
    for (const problem of problems.filter((candidate) => concerns(member, candidate))) {
      const tag = `${member.id}/${problem.key}`;
      const named = note?.dates?.[problem.key] ?? problem.date;
      announced.push(tag);
      dates[problem.key] = named < today ? named : problem.date;
      if (known.delete(tag)) {
        if (named < today || named === problem.date) continue;
        await redate(
          draft,
          tag,
          { ...noticeOf(draft, member.id, problem), quiet },
          problem.date < named,
        );
      } else {
        draft.notify({
          ...noticeOf(draft, member.id, problem),
          quiet: hasBanner || problem.estimated,
        });
        hasBanner ||= !problem.estimated;
      }
    }
  }

  if (known.size > 0) await draft.load(["notifications"]);
  for (const tag of known) {
    for (const { id } of noticesAbout(draft, tag)) withdrawNotice(draft, id);
    await breathe();
  }
  if (note || announced.length > 0) {
    draft.put(INTERNAL, ANNOUNCED_ID, { announced: announced.sort(), dates });
  }
}

/** For when time alone has changed something. */
export async function checkProblems(draft, { quiet }) {
  const today = koreanDate(draft.now);
  const planner = plannerFrom(draft, today, { keptDays: 1 });
  const { found, note } = collectProblems(draft, planner);
  for (const date of datesToCheck(draft.data, today)) {
    note(date);
    await breathe();
  }
  await announceProblems(draft, found, { plus: planner.plus, quiet });
}
