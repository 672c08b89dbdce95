import { Router } from "express";
import { reply, requireMember } from "../middleware/index.js";
import { presenterFor } from "../services/family/present.js";
import { inboxOf, markAllRead } from "../services/notices/inbox.service.js";

export default function notificationRoutes(context) {
  async function handleList(req, res) {
    const present = presenterFor(req.member, req.family, context.now());
    const data = await context.families.read(req.family.id, ["notifications"]);
    const inbox = inboxOf(data, req.member.id);
    reply(
      res,
      inbox.map((notice) => present("notifications", notice)),
    );
  }

  async function handleReadAll(req, res) {
    reply(res, { marked: await markAllRead(context, req.family.id, req.member.id) });
  }

  return Router()
    .get("/notifications", requireMember, handleList)
    .post("/notifications/read-all", requireMember, handleReadAll);
}
