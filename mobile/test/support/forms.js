import { act, fireEvent, screen } from "expo-router/testing-library";
import { selectFamilyData, store } from "@/store";
import { exchanged } from "@/store/slices/copy";

export const stored = () => selectFamilyData(store.getState());

/** The edits waiting to be sent, without the phone's report of its language. */
export const unsent = () =>
  store.getState().outbox.pending.filter(({ fields }) => !("language" in fields));

export const field = (label) => screen.getByLabelText(label);

export const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));

/** `within` narrows the search, as to one group of chips. */
export async function press(name, within = screen) {
  const button = await within.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

/** A sync brings the other parent's edit of a record. */
export function otherPhoneSaves(collection, id, fields) {
  const { rev, record } = store.getState().copy.collections[collection][id];
  const records = [{ collection, id, rev: rev + 1, fields: { ...record, ...fields } }];
  const exchange = { records, cursor: "later", syncedAt: Date.now(), settled: [], refused: [] };
  return act(async () => void store.dispatch(exchanged(exchange)));
}
