// The REST routes' edits. Each is made now, by someone who has seen everything.
import { randomUUID } from "node:crypto";
import { z } from "zod";
import { derivedId, field, valuesOf } from "#core";
import { parseInput, refusal } from "../utils/ApiError.js";
import { editAs } from "./sync/editor.js";
import { cleanFields } from "./sync/validation.js";

const idSchema = z.object({ id: field.recordId });

function write({ families }, { familyId, memberId, collection }, id, fieldsFor) {
  const edit = (draft) =>
    editAs(draft, { memberId }, [{ collection, id }], (apply) => {
      apply({ collection, id, fields: fieldsFor(draft), baseRev: draft.rev, at: draft.now });
      return draft.row(collection, id)?.record ?? { id };
    });
  return families.write(familyId, edit, { reads: [] });
}

/** Posting a record that is there already, by its own or its derived id, updates it. */
export function createRecord(context, target, { id: givenId, ...fields }) {
  const { collection } = target;
  const chosenId = givenId ?? derivedId(collection, cleanFields(collection, fields));
  const { id } = parseInput(idSchema, { id: chosenId ?? randomUUID() });

  return write(context, target, id, (draft) => {
    const { id: sameId, deleted, ...old } = draft.row(collection, id)?.record ?? {};
    // What a deleted record held must not come back with a new one.
    const isCleared = collection === "exceptions" || Boolean(fields.seriesId);
    const cleared = deleted && !isCleared ? valuesOf({}, Object.keys(old)) : {};
    return { ...cleared, ...fields, deleted: false };
  });
}

export function updateRecord(context, target, id, fields) {
  return write(context, target, id, (draft) => {
    if (!draft.get(target.collection, id)) throw refusal("notFound");
    return fields;
  });
}
