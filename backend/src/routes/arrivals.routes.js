import { Router } from "express";
import { z } from "zod";
import { field } from "#core";
import { createLimiter, parseInput, reply, requireParent } from "../middleware/index.js";
import { relayArrival, sendTestAlert, undoArrival } from "../services/arrivals.service.js";

const FLOOD = { limit: 30, minutes: 10 };

const shortId = field.recordId.max(64, "badId");

// Any other field is dropped, so a position cannot be stored even if one is sent.
const arrivalSchema = z
  .object({
    id: shortId,
    academyId: field.optional(field.recordId),
    arrivedAt: field.instant,
    sentAt: field.optional(field.instant),
    rideId: field.optional(field.recordId),
  })
  .check(field.rule("academyId", "required", (r) => Boolean(r.academyId || r.rideId)));

const noticeSchema = z.object({
  id: shortId,
  memberId: field.recordId,
  type: field.oneOf(["arrival"]),
});

export default function arrivalRoutes(context) {
  async function handleArrival(req, res) {
    const arrival = parseInput(arrivalSchema, req.body);
    reply(res, await relayArrival(context, req.family.id, req.member.id, arrival));
  }

  async function handleUndo(req, res) {
    await undoArrival(context, req.family.id, req.member.id, req.params.id);
    reply(res, { undone: true });
  }

  async function handleTestAlert(req, res) {
    const notice = parseInput(noticeSchema, req.body);
    await sendTestAlert(context, req.family.id, req.member.id, notice);
    reply(res, { sent: true });
  }

  return Router()
    .post("/arrivals", requireParent, createLimiter(context, FLOOD), handleArrival)
    .delete("/arrivals/:id", requireParent, createLimiter(context, FLOOD), handleUndo)
    .post("/notifications/test", requireParent, createLimiter(context, FLOOD), handleTestAlert);
}
