import { Router } from "express";
import { FAMILY_COLLECTIONS } from "#core";
import createRecordsController from "../controllers/records.controller.js";
import { requireMember, requireParent } from "../middleware/index.js";

export default function recordRoutes(context) {
  const router = Router();
  for (const collection of FAMILY_COLLECTIONS) {
    const records = createRecordsController(context, collection);
    const requireReader = [requireMember, records.checkReader];
    // Guardians mark rides done on exceptions. The write path holds them to that one field.
    const requireWriter = collection === "exceptions" ? requireMember : requireParent;
    router
      .route(`/${collection}`)
      .get(requireReader, records.list)
      .post(requireWriter, records.create);
    router
      .route(`/${collection}/:id`)
      .get(requireReader, records.show)
      .patch(requireWriter, records.update)
      .delete(requireParent, records.remove);
  }
  return router;
}
