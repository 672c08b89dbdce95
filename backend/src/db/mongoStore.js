import { createAdapter } from "@socket.io/mongo-adapter";
import { migrate } from "./mongoMigrations.js";
import { connectMongo } from "./mongoModels.js";

const DUPLICATE_KEY = 11000;

function familyMethods(connection, { Family, Record, Receipt }) {
  // One snapshot, or another process's commit could be seen in part.
  async function findRows(filter, options) {
    const records = await connection.transaction(
      (session) =>
        Record.find(filter, "-_id body", { ...options, session })
          .lean()
          .exec(),
      { readConcern: "snapshot" },
    );
    return records.map(({ body }) => JSON.parse(body));
  }

  async function swapHead({ familyId, baseRev, rev, wakeAt, links }, session) {
    const { matchedCount, upsertedCount } = await Family.updateOne(
      { _id: familyId, rev: baseRev },
      { rev, wakeAt, ...links },
      { session, upsert: baseRev === 0 },
    );
    return matchedCount + upsertedCount > 0;
  }

  async function commit(write, session) {
    if (!(await swapHead(write, session))) return "stale";
    const { familyId, rows, dropped, receipts } = write;
    const filterFor = ({ collection, id }) => ({ familyId, kind: collection, key: id });
    const operations = [
      ...rows.map((row) => ({
        updateOne: {
          filter: filterFor(row),
          update: { rev: row.rev, body: JSON.stringify(row) },
          upsert: true,
        },
      })),
      ...dropped.map((row) => ({ deleteOne: { filter: filterFor(row) } })),
    ];
    await Record.bulkWrite(operations, { session });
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
    readHead: (familyId) => Family.findById(familyId, "-_id rev wakeAt").lean().exec(),

    readRows: (familyId, collections) =>
      findRows({ familyId, ...(collections && { kind: { $in: collections } }) }),

    async readRow(familyId, kind, key) {
      const record = await Record.findOne({ familyId, kind, key }).lean();
      return record && JSON.parse(record.body);
    },

    readRowsAfter: (familyId, rev, limit) =>
      findRows({ familyId, rev: { $gt: rev } }, { sort: { rev: 1 }, limit }),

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

    async findDueFamilyIds(now, limit) {
      const due = await Family.find({ wakeAt: { $lte: now } }, "_id")
        .sort("wakeAt")
        .limit(limit)
        .lean();
      return due.map((family) => family._id);
    },
  };
}

function accountMethods({ Family, Session, User }) {
  async function userWhere(filter) {
    const found = await User.findOne(filter).lean();
    if (!found) return null;
    const { _id: id, ...user } = found;
    return { id, ...user };
  }

  return {
    async createUser({ id, ...user }) {
      try {
        await User.create({ _id: id, ...user });
        return true;
      } catch (error) {
        if (error.code !== DUPLICATE_KEY) throw error;
        return false;
      }
    },
    findUser: (id) => userWhere({ _id: id }),
    findUserByEmail: (email) => userWhere({ email }),
    setPasswordHash: (id, passwordHash) => User.updateOne({ _id: id }, { passwordHash }).exec(),
    deleteUser: (id) => User.deleteOne({ _id: id }).exec(),

    createSession: ({ id, userId }) => Session.create({ _id: id, userId }),
    async findSession(id) {
      const session = await Session.findById(id).lean();
      if (!session) return null;
      const family = await Family.findOne({ userIds: session.userId }, "rev").lean();
      return { userId: session.userId, familyId: family?._id ?? null, rev: family?.rev ?? null };
    },
    deleteSession: (id) => Session.deleteOne({ _id: id }).exec(),
    deleteSessions: (userId, keptSessionId = "") =>
      Session.deleteMany({ userId, _id: { $ne: keptSessionId } }).exec(),
  };
}

/** The store of ./README.md in a MongoDB replica set, which several processes can share. */
export async function openMongoStore({ mongodbUri }) {
  const { connection, models } = await connectMongo(mongodbUri);
  const { Cache, Receipt, SocketEvent } = models;
  const { epoch } = await migrate(models).catch(async (error) => {
    await connection.close();
    throw error;
  });

  return {
    epoch,
    ...familyMethods(connection, models),
    ...accountMethods(models),
    socketAdapter: createAdapter(connection.db.collection(SocketEvent.collection.name), {
      addCreatedAtField: true,
    }),

    async cacheGet(key) {
      const entry = await Cache.findById(key).lean();
      return entry && JSON.parse(entry.value);
    },
    cacheSet: (key, value, expiresAt) =>
      Cache.updateOne(
        { _id: key },
        { expiresAt, value: JSON.stringify(value) },
        { upsert: true },
      ).exec(),
    async dropExpired({ now, receiptsBefore }) {
      await Receipt.deleteMany({ at: { $lt: receiptsBefore } });
      await Cache.deleteMany({ expiresAt: { $lte: now } });
    },

    close: () => connection.close(),
  };
}
