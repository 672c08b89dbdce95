import { absenceStatus, canRead, findRecord, koreanDate, makeupFor } from "#core";
import { presenterFor } from "../services/family/present.js";
import { createRecord, updateRecord } from "../services/records.service.js";
import { refusal } from "../utils/ApiError.js";
import { reply } from "../utils/reply.js";

const withProgress = (absence, data, today) => ({
  ...absence,
  status: absenceStatus(absence, data, today),
  makeupEventId: makeupFor(absence, data)?.id ?? null,
});

export default function createRecordsController(context, collection) {
  const targetOf = (req) => ({ familyId: req.family.id, memberId: req.member.id, collection });

  function present(req, data, record) {
    const nowMs = context.now();
    const whole =
      collection === "absences" ? withProgress(record, data, koreanDate(nowMs)) : record;
    return presenterFor(req.member, data.family, nowMs)(collection, whole);
  }

  return {
    checkReader(req, res, next) {
      if (!canRead(req.member, collection)) throw refusal("parentsOnly");
      next();
    },

    async list(req, res) {
      const data = await context.families.read(req.family.id, [collection]);
      reply(
        res,
        data[collection].map((record) => present(req, data, record)),
      );
    },

    async show(req, res) {
      const data = await context.families.read(req.family.id, [collection]);
      const record = findRecord(data[collection], req.params.id);
      if (!record) throw refusal("notFound");
      reply(res, present(req, data, record));
    },

    async create(req, res) {
      const { record, data } = await createRecord(context, targetOf(req), req.body);
      reply(res, present(req, data, record), 201);
    },

    async update(req, res) {
      const { record, data } = await updateRecord(context, targetOf(req), req.params.id, req.body);
      reply(res, present(req, data, record));
    },

    async remove(req, res) {
      const { id } = req.params;
      const { record, data } = await updateRecord(context, targetOf(req), id, { deleted: true });
      reply(res, { ...present(req, data, record), deleted: true });
    },
  };
}
