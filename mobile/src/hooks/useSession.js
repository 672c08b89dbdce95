import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";

import { showToast } from "@/components/ui";
import { phoneLanguage, useText } from "@/i18n";
import { explainRefusal } from "@/services/api";
import { saveChanges } from "@/services/edits.service";
import { followDevice, followFamily } from "@/services/live.service";
import { showInLanguage } from "@/services/session.service";
import { selectMe, selectStage } from "@/store";
import { sessionUpdated } from "@/store/slices/session";
import { statusChanged } from "@/store/slices/status";

export const useStage = () => useSelector((state) => selectStage(state));
export const useSession = () => useSelector((state) => state.session);

export function useLiveUpdates() {
  const ready = useStage() === "ready";
  const { token } = useSession();
  useEffect(() => followDevice(), []);
  useEffect(() => (ready ? followFamily(token) : undefined), [ready, token]);
}

/**
 * Follows the language that the member chose on any phone, and tells the server which to write
 * notices in. A phone speaks up only when its own language changes, so a member's two devices do
 * not keep overwriting each other.
 */
export function useMemberLanguage() {
  const dispatch = useDispatch();
  const ready = useStage() === "ready";
  const { account, language: chosenHere, reportedLanguage } = useSession();
  const chosen = useSelector((state) => selectMe(state).settings.chosenLanguage);
  useEffect(() => {
    if (!ready) return;
    // A choice made before signing in stands until the member has one.
    const choice = chosen === "phone" ? null : (chosen ?? chosenHere);
    if (choice !== chosenHere) showInLanguage(choice);
    const language = choice ?? phoneLanguage();
    const isNewChoice = choice && !chosen;
    if (language === reportedLanguage && !isNewChoice) return;
    const fields = isNewChoice ? { language, chosenLanguage: choice } : { language };
    saveChanges([{ collection: "settings", id: account.memberId, fields }]);
    dispatch(sessionUpdated({ reportedLanguage: language }));
  }, [ready, chosen, chosenHere, reportedLanguage, account, dispatch]);
}

/** Opens the plan offer when the server refuses something for want of the plan. */
export function usePlanOffer() {
  const dispatch = useDispatch();
  const pathname = usePathname();
  const refusal = useSelector((state) => state.status.planRefusal);
  useEffect(() => {
    if (!refusal) return;
    dispatch(statusChanged({ planRefusal: null }));
    if (pathname !== "/plan")
      router.push({ pathname: "/plan", params: { reason: refusal.reason } });
  }, [refusal, pathname, dispatch]);
}

/** SyncStatus stands on Today and More. This says the same at once, on whatever screen is open. */
export function useSaveWarnings() {
  const { t, language } = useText();
  const warning = useSelector(({ outbox: { refused }, status }) => {
    if (status.storageFailed) return t("sync.storageFailed");
    if (refused.length === 0) return null;
    const title = t("sync.refused", { refused: refused.length });
    return `${title}\n${explainRefusal(refused.at(-1).error, language)}`;
  });
  const shown = useRef(warning);
  useEffect(() => {
    if (warning && warning !== shown.current) showToast(warning);
    shown.current = warning;
  }, [warning]);
}
