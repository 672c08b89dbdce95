import { Router } from "express";
import createSchoolsController from "../controllers/schools.controller.js";
import { createLimiter, requireMember, requireParent } from "../middleware/index.js";

export default function schoolRoutes(context) {
  const schools = createSchoolsController(context);
  // Every family draws on one key's daily allowance at the school service.
  const limiter = createLimiter(context, { limit: 200, minutes: 15 });
  return Router()
    .get("/schools", requireParent, limiter, schools.search)
    .get("/school-days", requireMember, limiter, schools.listDays)
    .post("/school-days/refresh", requireMember, limiter, schools.refreshDays);
}
