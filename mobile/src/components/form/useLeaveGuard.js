import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { confirm, goBack, ignoreSecondTap } from "@/components/ui";
import { useText } from "@/i18n";
import useBrowserExits from "./useBrowserExits";

/**
 * Asks before unsaved typing is lost. Returns `leave(navigate = goBack)`, which leaves without
 * asking, for after a save or delete.
 */
export default function useLeaveGuard(hasUnsavedInput) {
  const { t } = useText();
  const navigation = useNavigation();
  const finished = useRef(false);
  const question = t("common.discard", { returnObjects: true });

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useBrowserExits(hasUnsavedInput, {
    question,
    losesInput: () => !finished.current && navigation.isFocused(),
    onDiscard: () => (finished.current = true),
  });

  return function leave(navigate = goBack) {
    if (finished.current) return;
    finished.current = true;
    ignoreSecondTap();
    navigate();
  };
}
