import { randomUUID } from "node:crypto";

// Entry n turns format n + 1 into the next. Each can run twice, or in two processes at once.
const MIGRATIONS = [
  async ({ Record }) => {
    for await (const { _id, body } of Record.find({ rev: null }).lean().cursor()) {
      await Record.updateOne({ _id, rev: null }, { rev: JSON.parse(body).rev });
    }
  },
];
const FORMAT = MIGRATIONS.length + 1;

/** Brings the database up to this version's format, and gives its `{ epoch }`. */
export async function migrate(models) {
  const { epoch, format } = await models.Meta.findByIdAndUpdate(
    "database",
    { $setOnInsert: { epoch: randomUUID(), format: FORMAT } },
    { upsert: true, returnDocument: "after" },
  );
  if (format > FORMAT) {
    throw new Error(`The database has the newer format ${format}. Upgrade the server.`);
  }
  for (let step = format; step < FORMAT; step += 1) {
    await MIGRATIONS[step - 1](models);
    await models.Meta.updateOne({ _id: "database" }, { $max: { format: step + 1 } });
  }
  return { epoch };
}
