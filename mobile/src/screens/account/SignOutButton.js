import { useState } from "react";

import { Button, confirm } from "@/components/ui";
import { useText } from "@/i18n";
import { sendArrivals } from "@/services/arrivals/outbox";
import { arrivalState } from "@/services/arrivals/state";
import { signOut } from "@/services/session.service";
import { syncNow } from "@/services/sync.service";
import { store } from "@/store";

/** One question for each kind of thing that signing out would lose. */
function questions(t) {
  const unsent = store.getState().outbox.pending.length;
  const texts = { unsent, returnObjects: true };
  return [
    unsent > 0 && t("account.signOut.unsent", texts),
    arrivalState.get().unsent.length > 0 && t("account.signOut.unsentArrival", texts),
  ].filter(Boolean);
}

export default function SignOutButton({ variant = "plain" }) {
  const { t } = useText();
  const [busy, setBusy] = useState(false);

  const handlePress = async () => {
    setBusy(true);
    await arrivalState.load();
    if (questions(t).length > 0) await Promise.allSettled([syncNow(), sendArrivals()]);
    setBusy(false);
    for (const question of questions(t)) if (!(await confirm(question))) return;
    await signOut();
  };
  return (
    <Button
      variant={variant}
      title={t("account.signOut.action")}
      busy={busy}
      onPress={handlePress}
    />
  );
}
