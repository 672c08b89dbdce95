import { Router } from "express";
import createScansController from "../controllers/scans.controller.js";
import { createLimiter, requireParent, requirePlan } from "../middleware/index.js";

export default function scanRoutes(context) {
  const scans = createScansController(context);
  // Failed scans are free, so only this bounds the work that one person can ask for.
  const limiter = createLimiter(context, { limit: 20, minutes: 15 });
  return Router()
    .post("/scans", requireParent, requirePlan, limiter, scans.receivePhoto, scans.scan)
    .get("/scans/progress", requireParent, scans.progress);
}
