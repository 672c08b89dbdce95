import { Router } from "express";
import { createLimiter, reply, requireMember } from "../middleware/index.js";
import { sendTest, turnOff, turnOn } from "../services/ntfy/topics.service.js";

export default function ntfyRoutes(context) {
  const handle = (action) => async (req, res) =>
    reply(res, await action(context, { familyId: req.family.id, memberId: req.member.id }));
  const tests = createLimiter(context, { limit: 10, minutes: 15 });

  return Router()
    .post("/ntfy", requireMember, handle(turnOn))
    .delete("/ntfy", requireMember, handle(turnOff))
    .post("/ntfy/test", requireMember, tests, handle(sendTest));
}
