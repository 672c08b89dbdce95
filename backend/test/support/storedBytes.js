import { execFileSync } from "node:child_process";
import { connectMongo } from "../../src/db/mongoModels.js";

// In a process of its own: closing a file drops every lock that the process holds on it.
const PRINT_FILES = `for (const name of fs.readdirSync(".")) process.stdout.write(fs.readFileSync(name))`;

/** Every byte of the data folder, free pages and the WAL included, or every MongoDB document. */
export async function storedBytes({ dataDir, mongodbUri }) {
  if (!mongodbUri) {
    const options = { cwd: dataDir, maxBuffer: Infinity };
    return execFileSync(process.execPath, ["-e", PRINT_FILES], options);
  }
  const { connection } = await connectMongo(mongodbUri);
  const collections = await connection.db.collections();
  const documents = await Promise.all(collections.map((one) => one.find().toArray()));
  await connection.close();
  return JSON.stringify(documents);
}
