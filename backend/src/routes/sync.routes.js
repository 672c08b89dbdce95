import { Router } from "express";
import { z } from "zod";
import { field, LIMITS } from "#core";
import { parseInput, refusal, reply, requireMember } from "../middleware/index.js";
import { sync } from "../services/sync/sync.service.js";

const opaqueId = z.string("required").regex(/^[ -~]{1,200}$/, "badId");

// The rest of a change is checked on its own, so that a bad one does not block those behind it.
const callSchema = z.object({
  deviceId: opaqueId,
  memberId: field.recordId.nullish(),
  cursor: z.string("notText").max(LIMITS.text, "tooLong").nullish(),
  sentAt: field.instant.nullish(),
  changes: z.array(z.looseObject({ changeId: opaqueId }, "required"), "required").default([]),
});

export default function syncRoutes(context) {
  async function handleSync(req, res) {
    const { changes } = req.body;
    if (Array.isArray(changes) && changes.length > LIMITS.changesPerCall) {
      throw refusal("tooManyChanges", "changes");
    }
    const { family, member, session } = req;
    const call = parseInput(callSchema, req.body);
    reply(res, await sync(context, { family, rev: session.rev, member, call }));
  }

  return Router().post("/sync", requireMember, handleSync);
}
