import { createAdapter } from "@socket.io/mongo-adapter";
import { familyMethods } from "./mongoFamilies.js";
import { migrate } from "./mongoMigrations.js";
import { connectMongo, DUPLICATE_KEY } from "./mongoModels.js";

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
    setDisplayName: (id, displayName) => User.updateOne({ _id: id }, { displayName }).exec(),
    deleteUser: (id) => User.deleteOne({ _id: id }).exec(),

    createSession: ({ id, ...session }) => Session.create({ _id: id, ...session }),
    touchSession: (id, usedAt) => Session.updateOne({ _id: id }, { usedAt }).exec(),
    async findSession(id) {
      const session = await Session.findById(id).lean();
      if (!session) return null;
      const family = await Family.findOne({ userIds: session.userId }, "rev").lean();
      const { userId, usedAt } = session;
      return { userId, usedAt, familyId: family?._id ?? null, rev: family?.rev ?? null };
    },
    deleteSession: (id) => Session.deleteOne({ _id: id }).exec(),
    deleteSessions: (userId, keptSessionId = "") =>
      Session.deleteMany({ userId, _id: { $ne: keptSessionId } }).exec(),
  };
}

/** The store of ./README.md in a MongoDB replica set, which several processes can share. */
export async function openMongoStore({ mongodbUri }, { now, guest }) {
  const { connection, models } = await connectMongo(mongodbUri);
  const { Cache, Meta, Receipt, Session, SocketEvent } = models;
  if (guest && !(await Meta.exists({}))) {
    await connection.close();
    throw new Error("MONGODB_URI names an unused database.");
  }
  const opened = await migrate(models, now).catch(async (error) => {
    await connection.close();
    throw error;
  });

  return {
    ...opened,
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
    async dropExpired({ now, receiptsBefore, sessionsBefore }) {
      await Session.deleteMany({ usedAt: { $lt: sessionsBefore } });
      await Receipt.deleteMany({ at: { $lt: receiptsBefore } });
      await Cache.deleteMany({ expiresAt: { $lte: now } });
    },

    // What MongoDB has deleted is for MongoDB to overwrite.
    async scrub() {},
    check: () => Meta.findOne().lean().exec(),
    close: () => connection.close(),
  };
}
