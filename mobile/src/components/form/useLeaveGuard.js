import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { confirm, goBack, ignoreSecondTap } from "@/components/ui";
import { useText } from "@/i18n";

/**
 * Asks before unsaved typing is lost. Returns `leave(navigate = goBack)`, which leaves without
 * asking, for after a save or delete.
 */
export default function useLeaveGuard(hasUnsavedInput) {
  const { t } = useText();
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const question = t("common.discard", { returnObjects: true });
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return function leave(navigate = goBack) {
    if (finished.current) return;
    finished.current = true;
    ignoreSecondTap();
    navigate();
  };
}
