import { DUPLICATE_KEY, NO_DAY } from "./mongoModels.js";

const PAGE_SIZE = 500;
// Left to itself, MongoDB may search by day, and so read a whole collection for each row.
const BY_KEY = { familyId: 1, kind: 1, key: 1 };

export function familyMethods(connection, { Family, Record, Receipt }) {
  async function* pagesOf(filter, options) {
    const cursor = Record.collection.find(filter, {
      projection: { _id: 0, body: 1 },
      batchSize: PAGE_SIZE,
      ...options,
    });
    try {
      while (await cursor.hasNext()) {
        yield cursor.readBufferedDocuments().map(({ body }) => JSON.parse(body));
      }
    } finally {
      await cursor.close();
    }
  }

  // One snapshot, or another process's commit could be seen in part.
  const rowsWhere = (filter, options) =>
    connection.transaction(
      async (session) => {
        const rows = [];
        for await (const page of pagesOf(filter, { ...options, session })) rows.push(...page);
        return rows;
      },
      { readConcern: "snapshot" },
    );

  async function swapHead({ familyId, baseRev, head, links }, session) {
    const { matchedCount, upsertedCount } = await Family.updateOne(
      { _id: familyId, rev: baseRev },
      { ...head, ...links },
      { session, upsert: baseRev === 0 },
    );
    return matchedCount + upsertedCount > 0;
  }

  async function writeInPages(rows, session, operationFor) {
    for (let from = 0; from < rows.length; from += PAGE_SIZE) {
      const operations = rows.slice(from, from + PAGE_SIZE).map(operationFor);
      await Record.collection.bulkWrite(operations, { session });
    }
  }

  async function commit(write, session) {
    if (!(await swapHead(write, session))) return "stale";
    const { familyId, rows, dropped, receipts } = write;
    const filterFor = ({ collection, id }) => ({ familyId, kind: collection, key: id });
    await writeInPages(rows, session, (row) => ({
      updateOne: {
        filter: filterFor(row),
        update: { $set: { day: row.day ?? NO_DAY, rev: row.rev, body: JSON.stringify(row) } },
        upsert: true,
        hint: BY_KEY,
      },
    }));
    await writeInPages(dropped, session, (key) => ({
      deleteOne: { filter: filterFor(key), hint: BY_KEY },
    }));
    await Receipt.insertMany(
      receipts.map(({ id, at, result }) => ({
        familyId,
        key: id,
        at,
        result: JSON.stringify(result),
      })),
      { session, lean: true },
    );
    return "saved";
  }

  return {
    readHead: (familyId) =>
      Family.findById(familyId, "-_id rev wakeAt plannedAt size").lean().exec(),

    listRows: (familyId, collections) => pagesOf({ familyId, kind: { $in: collections } }),

    readRows: (familyId, collections, fromDay = "") =>
      rowsWhere({ familyId, kind: { $in: collections }, day: { $gte: fromDay } }),

    async findRows(familyId, keys) {
      const $or = keys.map(({ collection, id }) => ({ familyId, kind: collection, key: id }));
      const records = await Record.find({ $or }, "body").lean();
      return records.map(({ body }) => JSON.parse(body));
    },

    countRows: (familyId, kind) => Record.countDocuments({ familyId, kind }).exec(),

    readRowsAfter: (familyId, rev, limit) =>
      rowsWhere({ familyId, rev: { $gt: rev } }, { sort: { rev: 1 }, limit }),

    async findReceipts(familyId, ids) {
      const receipts = await Receipt.find({ familyId, key: { $in: ids } }).lean();
      return receipts.map(({ key, result }) => ({ id: key, result: JSON.parse(result) }));
    },

    async commit(write) {
      try {
        return await connection.transaction((session) => commit(write, session));
      } catch (error) {
        if (error.code !== DUPLICATE_KEY || !error.keyPattern) throw error;
        return error.keyPattern._id ? "stale" : "taken";
      }
    },

    eraseFamily: (familyId, baseRev) =>
      connection.transaction(async (session) => {
        const head = await Family.deleteOne({ _id: familyId, rev: baseRev }, { session });
        if (head.deletedCount === 0) return "stale";
        await Record.deleteMany({ familyId }, { session });
        await Receipt.deleteMany({ familyId }, { session });
        return "saved";
      }),

    findFamilyIdByCode: async (code) => (await Family.exists({ codes: code }))?._id ?? null,
    findFamilyIdByUser: async (userId) => (await Family.exists({ userIds: userId }))?._id ?? null,

    hasFamilies: async () => Boolean(await Family.exists({})),

    async findDueFamilyIds({ now, plannedAfter, limit }) {
      const $or = [{ wakeAt: { $lte: now } }, { plannedAt: { $gt: plannedAfter } }];
      const due = await Family.find({ $or }, "_id").sort("wakeAt").limit(limit).lean();
      return due.map((family) => family._id);
    },
  };
}
