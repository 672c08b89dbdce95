import { setImmediate as nextTurn } from "node:timers/promises";

const SLICE_MS = 10;

let sliceStart = null;
let line = Promise.resolve();

/**
 * Await it between the steps of long work. Once this turn of the event loop has used up its slice,
 * the caller lines up for a later turn, and requests are read in between.
 */
export async function breathe() {
  if (sliceStart !== null && performance.now() - sliceStart > SLICE_MS) {
    await (line = line.then(() => nextTurn()));
  }
  if (sliceStart !== null) return;
  sliceStart = performance.now();
  setImmediate(() => (sliceStart = null));
}
