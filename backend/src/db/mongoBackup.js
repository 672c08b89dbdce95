// A backup is one file a collection, with one Extended JSON document a line.
import fs from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import mongoose from "mongoose";
import { epochAfter } from "./epoch.js";
import { connectMongo } from "./mongoModels.js";

const { EJSON } = mongoose.mongo.BSON;
const BATCH_SIZE = 1000;

async function withCollections({ mongodbUri }, folder, work) {
  const { connection, models } = await connectMongo(mongodbUri);
  const { SocketEvent, ...kept } = models;
  const parts = Object.values(kept).map(({ collection: { name } }) => ({
    collection: connection.db.collection(name),
    file: path.join(folder, `${name}.jsonl`),
  }));
  try {
    await work({ connection, models, parts });
  } finally {
    await connection.close();
  }
}

async function load({ collection, file }) {
  let batch = [];
  for await (const line of createInterface({ input: fs.createReadStream(file) })) {
    if (batch.push(EJSON.parse(line)) < BATCH_SIZE) continue;
    await collection.insertMany(batch);
    batch = [];
  }
  if (batch.length > 0) await collection.insertMany(batch);
}

/** Writes every collection into `folder`, as of one instant. */
export const backUp = (config, folder) =>
  withCollections(config, folder, async ({ connection, models, parts }) => {
    if (!(await models.Meta.exists({}))) throw new Error("MONGODB_URI names an unused database.");
    const session = await connection.startSession({ snapshot: true });
    for (const { collection, file } of parts) {
      await pipeline(
        collection.find({}, { session }).map((document) => `${EJSON.stringify(document)}\n`),
        fs.createWriteStream(file, { flush: true }),
      );
    }
  });

/** Fills an unused database, so a running server's data is never mixed with a backup's. */
export const restore = (config, folder) =>
  withCollections(config, folder, async ({ models, parts }) => {
    const missing = parts.find(({ file }) => !fs.existsSync(file));
    if (missing) throw new Error(`This is not a MongoDB backup: ${missing.file} is missing.`);
    if (await models.Meta.exists({})) {
      throw new Error("That database is in use. Name a new one in MONGODB_URI.");
    }
    for (const part of parts) await load(part);
    const { epoch } = await models.Meta.findOne().lean();
    await models.Meta.updateOne({}, { epoch: epochAfter(epoch) });
  });
