import { Router } from "express";
import { DEFAULT_SETTINGS, findRecord } from "#core";
import { createLimiter, requireParent, requirePlan } from "../middleware/index.js";
import { calendarFile } from "../services/calendarExport/calendarFile.js";

export default function calendarRoutes(context) {
  const limiter = createLimiter(context, { limit: 30, minutes: 15 });
  return Router().get("/calendar.ics", requireParent, requirePlan, limiter, async (req, res) => {
    const data = await context.families.read(req.family.id, ["schoolDays"]);
    const { language } = findRecord(data.settings, req.member.id) ?? DEFAULT_SETTINGS;
    res.attachment("family-planner.ics").send(calendarFile(data, context.now(), language));
  });
}
