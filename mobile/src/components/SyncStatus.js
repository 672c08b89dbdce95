import { useSelector } from "react-redux";

import { Banner } from "@/components/ui";
import useIsSlow from "@/hooks/useIsSlow";
import { useText } from "@/i18n";
import { flushStore } from "@/services/session.service";
import { syncNow } from "@/services/sync.service";
import RefusedEdits from "./RefusedEdits";

// An edit usually leaves within a blink, and a sign that flashed would only distract.
const SLOW_MS = 3000;

/** Renders nothing while all is stored and sent. */
export default function SyncStatus() {
  const { t } = useText();
  const { offline, otherServer, storageFailed } = useSelector((state) => state.status);
  const unsent = useSelector((state) => state.outbox.pending.length);
  const slow = useIsSlow(unsent > 0, SLOW_MS);
  const parts = [offline && t("sync.offline"), unsent && t("sync.unsent", { unsent })];

  return (
    <>
      {storageFailed ? (
        <Banner
          tone="danger"
          testID="storage-failed"
          title={t("sync.storageFailed")}
          message={t("sync.storageAdvice")}
          action={t("account.retry")}
          onPress={flushStore}
        />
      ) : null}
      <RefusedEdits />
      {offline || slow ? (
        <Banner
          tone={offline ? "warning" : "neutral"}
          icon={offline ? "cloud-offline" : "cloud-upload"}
          testID="sync-status"
          title={parts.filter(Boolean).join(" · ")}
          message={otherServer ? t("sync.otherServer") : undefined}
          action={t("account.retry")}
          onPress={syncNow}
        />
      ) : null}
    </>
  );
}
