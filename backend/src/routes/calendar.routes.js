import { Router } from "express";
import { createLimiter, requireParent, requirePlan } from "../middleware/index.js";
import { exportCalendar } from "../services/calendarExport/export.service.js";

export default function calendarRoutes(context) {
  const limiter = createLimiter(context, { limit: 30, minutes: 15 });
  return Router().get("/calendar.ics", requireParent, requirePlan, limiter, async (req, res) => {
    const file = await exportCalendar(context, req.family.id, req.member.id);
    res.attachment("family-planner.ics").send(file);
  });
}
