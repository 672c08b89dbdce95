import fs from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import mongoose from "mongoose";
import { lastingStorage } from "./processes.js";
import { onMongo } from "./storage.js";

const FORMATS = path.join(import.meta.dirname, "../formats");

export const savedFormats = fs.readdirSync(FORMATS);

const unzip = (format, name) =>
  gunzipSync(fs.readFileSync(path.join(FORMATS, format, `${name}.gz`)));

async function fillMongo(uri, documentsByName) {
  const client = new mongoose.mongo.MongoClient(uri);
  for (const [name, documents] of Object.entries(
    mongoose.mongo.BSON.EJSON.deserialize(documentsByName),
  )) {
    if (documents.length > 0) await client.db().collection(name).insertMany(documents);
  }
  await client.close();
}

/** Lays out a saved database in the store under test. Gives its `env`, and what a phone held of it. */
export async function layOutFormat(format) {
  const mongo = onMongo && JSON.parse(unzip(format, "mongo.json"));
  const phone = mongo ? mongo.phone : JSON.parse(unzip(format, "phone.json"));
  const env = { ...lastingStorage(), JWT_SECRET: phone.JWT_SECRET };
  if (mongo) await fillMongo(env.MONGODB_URI, mongo.documents);
  else fs.writeFileSync(path.join(env.DATA_DIR, "planner.db"), unzip(format, "planner.db"));
  return { env, phone };
}
