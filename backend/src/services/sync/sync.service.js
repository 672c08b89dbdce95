import { refusal } from "../../utils/ApiError.js";
import { pull, readCursor } from "./pull.js";
import { push } from "./push.js";

/** Push, then pull. `rev` is the family's revision when the request was authorised. */
export async function sync(context, { family, rev, member, call }) {
  const { cursor, changes, memberId } = call;
  // An outbox from an earlier membership must not land in the family that the user has joined since.
  if (memberId && memberId !== member.id) throw refusal("noFamily");
  const roster = await context.families.roster(family.id, rev);
  const position = cursor ? readCursor(context.store, roster, member, cursor) : null;
  // Most calls have nothing to say and nothing to hear, and are answered without a further read.
  if (changes.length === 0 && position?.rev === rev) {
    return { results: [], records: [], cursor, more: false, reset: false };
  }

  const pushed =
    changes.length > 0
      ? await push(context, { familyId: family.id, memberId: member.id, call, position })
      : { results: [], rev };
  const pulled = await pull(context, { family, rev: pushed.rev, member, cursor, position });
  return { results: pushed.results, ...pulled };
}
