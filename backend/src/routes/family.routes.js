import { Router } from "express";
import createFamilyController from "../controllers/family.controller.js";
import {
  byAddress,
  createLimiter,
  requireMember,
  requireParent,
  requireUser,
} from "../middleware/index.js";

export default function familyRoutes(context) {
  const family = createFamilyController(context);
  const wrongCodes = [
    createLimiter(context, { limit: 10, minutes: 15, countOnly: [404] }),
    createLimiter(context, { limit: 300, minutes: 15, key: byAddress, countOnly: [404] }),
  ];

  return Router()
    .post("/families", requireUser, family.create)
    .post("/families/join", requireUser, wrongCodes, family.join)
    .get("/family", requireMember, family.show)
    .post("/family/invites", requireParent, family.invite)
    .delete("/members/:id", requireUser, family.removeOrLeave)
    .get("/plan", requireParent, family.showPlan)
    .post("/plan/purchase", requireParent, family.purchase);
}
