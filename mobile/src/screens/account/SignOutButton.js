import { useState } from "react";

import { Button, confirm } from "@/components/ui";
import { useText } from "@/i18n";
import { signOut } from "@/services/session.service";
import { syncNow } from "@/services/sync.service";
import { store } from "@/store";

const countUnsent = () => store.getState().outbox.pending.length;

export default function SignOutButton({ variant = "plain" }) {
  const { t } = useText();
  const [busy, setBusy] = useState(false);

  const handlePress = async () => {
    setBusy(true);
    if (countUnsent() > 0) await syncNow();
    setBusy(false);
    const unsent = countUnsent();
    const question = t("account.signOut.unsent", { unsent, returnObjects: true });
    if (unsent === 0 || (await confirm(question))) await signOut();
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
