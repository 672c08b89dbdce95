import { z } from "zod";
import { MINUTE_MS, daysBetween, errorText, field, findRecord, koreanDate } from "#core";
import { presenterFor } from "../services/family/present.js";
import { keptRange } from "../services/school/freshness.js";
import { schoolCacheOf } from "../services/school/schoolCache.js";
import { refreshSchoolDays, schoolDaysBetween } from "../services/school/schoolDays.service.js";
import { ApiError, parseInput, refusal } from "../utils/ApiError.js";
import { reply } from "../utils/reply.js";

const LONGEST_RANGE_DAYS = 366;
// The service caps each key's daily requests, so repeated pulls share one fetch.
const PULL_MAX_AGE_MS = MINUTE_MS;

// School names are written without spaces.
const searchSchema = z.object({ name: field.text.transform((name) => name.replace(/\s/g, "")) });
const daysSchema = z
  .object({
    childId: field.recordId,
    from: field.optional(field.date),
    to: field.optional(field.date),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ["to"], error: "endsBeforeStart" });

function schoolNotFound() {
  const reason = "schoolNotFound";
  return new ApiError(404, reason, errorText(reason, "en"), { field: "schoolCode", reason });
}

function rangeOf(query, child, today) {
  const kept = keptRange(child, today);
  const range = { from: query.from ?? kept.from, to: query.to ?? kept.to };
  if (daysBetween(range.from, range.to) > LONGEST_RANGE_DAYS) throw refusal("rangeTooLong", "to");
  return range;
}

export default function createSchoolsController(context) {
  return {
    async search(req, res) {
      const { name } = parseInput(searchSchema, req.query);
      const { value, limited } = await schoolCacheOf(context).search(req.family.id, name);
      if (!value) throw refusal(limited ? "tooManyRequests" : "schoolServiceDown");
      reply(res, value);
    },

    async listDays(req, res) {
      const query = parseInput(daysSchema, req.query);
      const child = findRecord(
        (await context.families.read(req.family.id, [])).children,
        query.childId,
      );
      if (!child) throw refusal("notFound", "childId");
      const range = rangeOf(query, child, koreanDate(context.now()));
      const { days, failed } = await schoolDaysBetween(context, req.family.id, child, range);
      if (failed && days.length === 0) throw refusal("schoolServiceDown");
      if (days.at(-1)?.schoolNotFound) throw schoolNotFound();
      const present = presenterFor(req.member, req.family, context.now());
      reply(
        res,
        days.map((day) => present("schoolDays", day)),
      );
    },

    async refreshDays(req, res) {
      const failed = await refreshSchoolDays(context, req.family.id, { maxAgeMs: PULL_MAX_AGE_MS });
      reply(res, { fresh: !failed });
    },
  };
}
