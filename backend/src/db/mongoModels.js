import mongoose from "mongoose";

const CONNECTION_OPTIONS = {
  // A write is acknowledged only once it is on disk, and would outlive the primary.
  w: "majority",
  journal: true,
  readPreference: "primary",
  // While MongoDB is away, a request fails soon and the phone tries again.
  serverSelectionTimeoutMS: 3000,
  // One that goes silent is noticed after these two together, which by default is 40 seconds.
  heartbeatFrequencyMS: 2000,
  connectTimeoutMS: 6000,
  bufferCommands: false,
};

export const DUPLICATE_KEY = 11000;

/** Sorts after every date, so that a row without a day is read from any day on. */
export const NO_DAY = "~";

// Rows, receipts and cache values are kept as JSON text, so MongoDB's rules for keys never apply.
const SCHEMAS = {
  Meta: { fields: { _id: String, epoch: String, format: Number, starts: Number } },
  User: {
    fields: { _id: String, email: String, displayName: String, passwordHash: String },
    indexes: [[{ email: 1 }, { unique: true }]],
  },
  Session: { fields: { _id: String, userId: String, usedAt: Number }, indexes: [[{ userId: 1 }]] },
  Family: {
    fields: {
      _id: String,
      rev: Number,
      wakeAt: Number,
      plannedAt: Number,
      size: Number,
      userIds: [String],
      codes: [String],
    },
    indexes: [
      [{ wakeAt: 1 }],
      [{ plannedAt: 1 }],
      // A user or an invite code belongs to one family only.
      [{ userIds: 1 }, { unique: true, partialFilterExpression: { userIds: { $gte: "" } } }],
      [{ codes: 1 }, { unique: true, partialFilterExpression: { codes: { $gte: "" } } }],
    ],
  },
  Record: {
    fields: { familyId: String, kind: String, key: String, day: String, rev: Number, body: String },
    indexes: [
      [{ familyId: 1, kind: 1, key: 1 }, { unique: true }],
      [{ familyId: 1, kind: 1, day: 1 }],
      [{ familyId: 1, rev: 1 }],
    ],
  },
  Receipt: {
    fields: { familyId: String, key: String, at: Number, result: String },
    indexes: [[{ familyId: 1, key: 1 }, { unique: true }], [{ at: 1 }]],
  },
  Cache: { fields: { _id: String, expiresAt: Number, value: String } },
  // Written by the socket.io adapter, and needed only until every process has seen it.
  SocketEvent: {
    fields: { createdAt: Date },
    indexes: [[{ createdAt: 1 }, { expireAfterSeconds: 3600 }]],
  },
};

/** Connects, and resolves with the models once their collections and indexes exist. */
export async function connectMongo(uri) {
  const connection = await mongoose.createConnection(uri, CONNECTION_OPTIONS).asPromise();
  const { setName, msg } = await connection.db.command({ hello: 1 });
  if (!setName && msg !== "isdbgrid") {
    await connection.close();
    throw new Error("MONGODB_URI: transactions need a replica set. One node is enough.");
  }
  const models = {};
  for (const [name, { fields, indexes = [] }] of Object.entries(SCHEMAS)) {
    const schema = new mongoose.Schema(fields, { versionKey: false });
    for (const index of indexes) schema.index(...index);
    models[name] = connection.model(name, schema);
  }
  await Promise.all(Object.values(models).map((model) => model.init()));
  return { connection, models };
}
