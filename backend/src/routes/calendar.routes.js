import { Router } from "express";
import { createLimiter, reply, requireParent, requirePlan } from "../middleware/index.js";
import { authenticateTicket } from "../services/auth/sessions.service.js";
import { exportCalendar } from "../services/calendarExport/export.service.js";

const FILE_PATH = "/calendar.ics";

export default function calendarRoutes(context) {
  const limiter = createLimiter(context, { limit: 30, minutes: 15 });

  // An iPhone offers its calendar only for a file that Safari fetched, which sends no token.
  function handleLink(req, res) {
    const ticket = context.tokens.signTicket(req.session.id, FILE_PATH, context.now());
    reply(res, { path: `${FILE_PATH}?ticket=${ticket}` });
  }

  async function acceptTicket(req, res, next) {
    const { ticket } = req.query;
    if (ticket) req.session = await authenticateTicket(context, ticket, FILE_PATH);
    next();
  }

  async function handleFile(req, res) {
    const file = await exportCalendar(context, req.family.id, req.member.id);
    res.attachment("family-planner.ics").send(file);
  }

  return Router()
    .post("/calendar/link", requireParent, requirePlan, handleLink)
    .get(FILE_PATH, acceptTicket, requireParent, requirePlan, limiter, handleFile);
}
