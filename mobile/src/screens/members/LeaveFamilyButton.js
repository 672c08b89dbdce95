import RequestProblem from "@/components/RequestProblem";
import { Button, confirm } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { leaveFamily } from "@/services/family.service";
import useIsLastParent from "./useIsLastParent";

export default function LeaveFamilyButton({ variant }) {
  const { t } = useText();
  const isLastParent = useIsLastParent();
  const request = useRequest();

  const handlePress = async () => {
    const key = isLastParent ? "members.leaveLast" : "members.leave";
    if (!(await confirm(t(key, { returnObjects: true })))) return;
    await request.run(() => leaveFamily({ eraseFamily: isLastParent }));
  };
  return (
    <>
      <RequestProblem request={request} />
      <Button
        variant={variant}
        title={t("members.leaveFamily")}
        busy={request.busy}
        onPress={handlePress}
      />
    </>
  );
}
