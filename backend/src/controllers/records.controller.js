import { absenceStatus, canRead, findRecord, koreanDate, makeupFor, overdueFeesOf } from "#core";
import { presenterFor } from "../services/family/present.js";
import { createRecord, updateRecord } from "../services/records.service.js";
import { refusal } from "../utils/ApiError.js";
import { reply } from "../utils/reply.js";

/** Fields that a reply works out from other records, and the bulky collections that it `needs`. */
const DERIVED = {
  absences: {
    fieldsOf: (absence, data, today) => ({
      status: absenceStatus(absence, data, today),
      makeupEventId: makeupFor(absence, data)?.id ?? null,
    }),
  },
  academies: {
    needs: ["payments"],
    fieldsOf: (academy, data) => ({ overdueFees: overdueFeesOf(data, academy) }),
  },
};

export default function createRecordsController(context, collection) {
  const targetOf = (req) => ({ familyId: req.family.id, memberId: req.member.id, collection });
  const { needs = [], fieldsOf } = DERIVED[collection] ?? {};
  const read = (req) => context.families.read(req.family.id, [collection, ...needs]);

  function present(req, data, record) {
    const nowMs = context.now();
    const whole = { ...record, ...fieldsOf?.(record, data, koreanDate(nowMs)) };
    return presenterFor(req.member, data.family, nowMs)(collection, whole);
  }

  return {
    checkReader(req, res, next) {
      if (!canRead(req.member, collection)) throw refusal("parentsOnly");
      next();
    },

    async list(req, res) {
      const data = await read(req);
      reply(
        res,
        data[collection].map((record) => present(req, data, record)),
      );
    },

    async show(req, res) {
      const data = await read(req);
      const record = findRecord(data[collection], req.params.id);
      if (!record) throw refusal("notFound");
      reply(res, present(req, data, record));
    },

    async create(req, res) {
      const record = await createRecord(context, targetOf(req), req.body);
      reply(res, present(req, await read(req), record), 201);
    },

    async update(req, res) {
      const record = await updateRecord(context, targetOf(req), req.params.id, req.body);
      reply(res, present(req, await read(req), record));
    },

    async remove(req, res) {
      const { id } = req.params;
      const record = await updateRecord(context, targetOf(req), id, { deleted: true });
      reply(res, { ...present(req, await read(req), record), deleted: true });
    },
  };
}
