import AsyncLock from "async-lock";
import { DEFAULT_SETTINGS, findRecord, PLANNER_COLLECTIONS } from "#core";
import { calendarFile } from "./calendarFile.js";

// A family's exports wait for each other, so it has one share of the server however many it asks for.
const turns = new AsyncLock();

/** The family's .ics file, in this member's language. */
export const exportCalendar = ({ families, now }, familyId, memberId) =>
  turns.acquire(familyId, async () => {
    const data = await families.readWithPast(familyId, PLANNER_COLLECTIONS);
    const { language } = findRecord(data.settings, memberId) ?? DEFAULT_SETTINGS;
    return calendarFile(data, now(), language);
  });
