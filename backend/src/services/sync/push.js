import { z } from "zod";
import { correctedTime, field } from "#core";
import { ApiError, parseInput } from "../../utils/ApiError.js";
import { breathe } from "../../utils/breathe.js";
import { editAs } from "./editor.js";

const revision = z.int("range:0:9007199254740991").min(0, "range:0:9007199254740991").nullish();
const changeSchema = z.object({
  collection: z.string("required"),
  id: field.recordId,
  baseRev: revision,
  seenRev: revision,
  editedAt: field.instant.nullish(),
  fields: z.record(z.string(), z.unknown(), "required"),
});

/**
 * Applies a phone's queued changes in one transaction, each at most once, and gives a result for
 * each, with the family's new `rev`. `position` is the phone's cursor, if it holds.
 */
export async function push({ families, now }, { familyId, memberId, call, position }) {
  const { deviceId, cursor, changes } = call;
  const receivedAt = now();
  // Revisions from before a restore say nothing about what the phone has seen of this database.
  const sharesHistory = !cursor || position !== null;
  const sentAt = call.sentAt ?? new Date(receivedAt).toISOString();
  const receiptIdOf = ({ changeId }) => `${memberId}:${changeId}`;

  function resultOf(apply, input) {
    try {
      const { baseRev, seenRev, editedAt, ...change } = parseInput(changeSchema, input);
      const at = correctedTime({ editedAt: editedAt ?? sentAt, sentAt }, receivedAt);
      const seen = sharesHistory ? { baseRev: baseRev ?? 0, seenRev } : { baseRev: 0 };
      apply({ at, ...change, ...seen });
      return { ok: true };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { ok: false, error: error.body };
    }
  }

  async function applyAll(draft, receipts) {
    const known = new Map(receipts.map(({ id, result }) => [id, result]));
    const author = { memberId, deviceId, seenRev: position?.rev };
    await editAs(draft, author, changes, async (apply) => {
      for (const change of changes) {
        const receiptId = receiptIdOf(change);
        if (known.has(receiptId)) continue;
        // A refusal is kept too: sent again, the change could overtake the ones behind it.
        known.set(receiptId, resultOf(apply, change));
        draft.keepReceipt(receiptId, known.get(receiptId));
        await breathe();
      }
    });
    const results = changes.map((change) => ({
      changeId: change.changeId,
      ...known.get(receiptIdOf(change)),
    }));
    return { results, draft };
  }

  const receiptIds = changes.map(receiptIdOf);
  const { results, draft } = await families.write(familyId, applyAll, { reads: [], receiptIds });
  return { results, rev: draft.rev };
}
