import { setImmediate as nextTurn } from "node:timers/promises";

const SLICE_MS = 10;

let sliceStart = null;

/** Await it between the steps of long work: other requests get a turn once the slice is used up. */
export async function breathe() {
  if (sliceStart !== null && performance.now() - sliceStart > SLICE_MS) await nextTurn();
  if (sliceStart !== null) return;
  sliceStart = performance.now();
  setImmediate(() => (sliceStart = null));
}
