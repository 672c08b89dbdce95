import { errorText } from "@family-planner/core";
import { showToast } from "@/components/ui";
import { i18n } from "@/i18n";

/** A text field scrolls into view with its error; chips cannot take focus, so theirs is said too. */
export default function showFirstError({ childId, weekdays }) {
  const reason = childId ? "noChild" : weekdays?.message;
  if (reason) showToast(errorText(reason, i18n.language));
}
