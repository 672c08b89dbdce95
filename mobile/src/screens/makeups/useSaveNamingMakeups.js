import { formatDate, makeupsRemovedBy } from "@family-planner/core";
import { useFamilyData } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { saveWithUndo } from "@/services/edits.service";

/** `saveWithUndo` for an edit to `eventId`, which also says if a make-up goes with it. */
export default function useSaveNamingMakeups(eventId) {
  const { t, language } = useText();
  const data = useFamilyData();
  return (changes, message) => {
    const date = makeupsRemovedBy(data, changes)
      .filter(({ id }) => id !== eventId)
      .map((makeup) => formatDate(makeup.date ?? makeup.startsOn, language))
      .join(", ");
    saveWithUndo(changes, date ? t("makeups.alsoRemoved", { message, date }) : message);
  };
}
