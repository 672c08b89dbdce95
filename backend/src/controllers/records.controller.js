import {
  absenceStatus,
  canRead,
  isSparse,
  koreanDate,
  makeupFor,
  overdueFeesOf,
  resolvedEvents,
} from "#core";
import { presenterFor } from "../services/family/present.js";
import { createRecord, updateRecord } from "../services/records.service.js";
import { refusal } from "../utils/ApiError.js";
import { reply, replyInPages } from "../utils/reply.js";

/** Gives `(id) =>` that event with what it inherits. Most replies hold no segment, and never ask. */
function wholeEventFinder({ events }) {
  let wholes;
  return (id) => {
    wholes ??= new Map(resolvedEvents(events).map((event) => [event.id, event]));
    return wholes.get(id);
  };
}

/** Fields that a reply works out from other records, and how to `read` those. */
const DERIVED = {
  events: {
    read: async (families, familyId) => wholeEventFinder(await families.read(familyId, [])),
    fieldsOf: (event, findWhole) => isSparse(event) && findWhole(event.id),
  },
  absences: {
    read: (families, familyId) => families.readMakeups(familyId),
    fieldsOf: (absence, data, today) => ({
      status: absenceStatus(absence, data, today),
      makeupEventId: makeupFor(absence, data)?.id ?? null,
    }),
  },
  academies: {
    read: (families, familyId) => families.read(familyId, ["payments"]),
    fieldsOf: (academy, data) => ({ overdueFees: overdueFeesOf(data, academy) }),
  },
};

export default function createRecordsController(context, collection) {
  const targetOf = (req) => ({ familyId: req.family.id, memberId: req.member.id, collection });
  const { read, fieldsOf } = DERIVED[collection] ?? {};

  async function presenterOf(req) {
    const data = await read?.(context.families, req.family.id);
    const nowMs = context.now();
    const present = presenterFor(req.member, req.family, nowMs);
    const today = koreanDate(nowMs);
    return (record) => present(collection, { ...record, ...fieldsOf?.(record, data, today) });
  }

  const presented = async (req, record) => (await presenterOf(req))(record);

  return {
    checkReader(req, res, next) {
      if (!canRead(req.member, collection)) throw refusal("parentsOnly");
      next();
    },

    async list(req, res) {
      const present = await presenterOf(req);
      await replyInPages(res, context.families.list(req.family.id, collection), present);
    },

    async show(req, res) {
      const record = await context.families.find(req.family.id, collection, req.params.id);
      if (!record) throw refusal("notFound");
      reply(res, await presented(req, record));
    },

    async create(req, res) {
      const record = await createRecord(context, targetOf(req), req.body);
      reply(res, await presented(req, record), 201);
    },

    async update(req, res) {
      const record = await updateRecord(context, targetOf(req), req.params.id, req.body);
      reply(res, await presented(req, record));
    },

    async remove(req, res) {
      const { id } = req.params;
      const record = await updateRecord(context, targetOf(req), id, { deleted: true });
      reply(res, { ...(await presented(req, record)), deleted: true });
    },
  };
}
