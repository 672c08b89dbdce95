import { Button } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { syncNow } from "@/services/sync.service";
import LeaveFamilyButton from "../members/LeaveFamilyButton";
import DeleteAccountButton from "./DeleteAccountButton";
import EntryFrame from "./EntryFrame";
import SignOutButton from "./SignOutButton";

/** All that a guardian sees once the family's plan has ended. */
export default function PlanEndedScreen() {
  const { t } = useText();
  const request = useRequest();
  return (
    <EntryFrame title={t("account.planEnded.title")} message={t("account.planEnded.message")}>
      <Button
        title={t("account.planEnded.check")}
        busy={request.busy}
        onPress={() => request.run(syncNow)}
      />
      <LeaveFamilyButton variant="secondary" />
      <SignOutButton />
      <DeleteAccountButton />
    </EntryFrame>
  );
}
