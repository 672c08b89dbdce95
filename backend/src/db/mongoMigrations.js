import { randomUUID } from "node:crypto";
import { DAY_MS } from "#core";
import { NO_DAY } from "./mongoModels.js";

// Entry n turns format n + 1 into the next. Each can run twice, or in two processes at once.
const MIGRATIONS = [
  async ({ Record }) => {
    for await (const { _id, body } of Record.find({ rev: null }).lean().cursor()) {
      await Record.updateOne({ _id, rev: null }, { rev: JSON.parse(body).rev });
    }
  },
  async ({ Family, Record, Session }, now) => {
    await Session.updateMany({ usedAt: null }, { usedAt: now });
    const undated = Record.find({ kind: "exceptions", day: null }).lean().cursor();
    for await (const { _id, key, body } of undated) {
      const day = key.slice(-10);
      const update = { day, body: JSON.stringify({ ...JSON.parse(body), day }) };
      await Record.updateOne({ _id, day: null }, update);
    }
    await Record.updateMany({ day: null }, { day: NO_DAY });
    for await (const { _id, wakeAt } of Family.find({ size: null }).lean().cursor()) {
      const size = await Record.countDocuments({ familyId: _id });
      await Family.updateOne({ _id, size: null }, { size, plannedAt: wakeAt - DAY_MS });
    }
  },
];
const FORMAT = MIGRATIONS.length + 1;

/** Brings the database up to this version's format, and counts the start. */
export async function migrate(models, now) {
  const newEpoch = randomUUID();
  const { epoch, format, starts } = await models.Meta.findByIdAndUpdate(
    "database",
    { $setOnInsert: { epoch: newEpoch, format: FORMAT }, $inc: { starts: 1 } },
    { upsert: true, returnDocument: "after" },
  );
  if (format > FORMAT) {
    throw new Error(`The database has the newer format ${format}. Upgrade the server.`);
  }
  for (let step = format; step < FORMAT; step += 1) {
    await MIGRATIONS[step - 1](models, now);
    await models.Meta.updateOne({ _id: "database" }, { $max: { format: step + 1 } });
  }
  return { epoch, start: starts, isNew: epoch === newEpoch };
}
