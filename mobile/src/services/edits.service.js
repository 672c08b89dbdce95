import { showToast } from "@/components/ui";
import { i18n } from "@/i18n";
import { client, selectMe, store } from "@/store";

/** Ids sort in the order they were made. */
export const newId = () => client.newId();

/**
 * Saves `[{ collection, id, fields }]` on this phone at once and sends them when it can. Only
 * fields that differ are sent. Returns the changes that undo them.
 */
export const saveChanges = (changes) => client.edit(changes);

export function saveMySettings(fields) {
  const { member } = selectMe(store.getState());
  saveChanges([{ collection: "settings", id: member.id, fields }]);
}

export function saveWithUndo(changes, message) {
  const undo = saveChanges(changes);
  const offer = { action: i18n.t("common.undo"), onPress: () => saveChanges(undo) };
  showToast(message, undo.length > 0 ? offer : undefined);
  return undo;
}
