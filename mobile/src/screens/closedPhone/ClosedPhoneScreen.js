import { Platform } from "react-native";

import { SwitchRow } from "@/components/form";
import RequestProblem from "@/components/RequestProblem";
import { Banner, Card, Screen, Text } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { switchNtfy } from "@/services/ntfy.service";
import NtfySteps from "./NtfySteps";

export default function ClosedPhoneScreen() {
  const { t } = useText();
  const { ntfy } = useMe().settings;
  const request = useRequest();
  // On an iPhone it can still be turned off, for the member's other phone.
  const isOffered = Platform.OS !== "ios" || Boolean(ntfy);
  return (
    <Screen back title={t("more.links.closedPhone")}>
      <Text>{t("closedPhone.why")}</Text>
      <Banner tone="neutral" title={t("closedPhone.iphone")} message={t("closedPhone.iphoneWhy")} />
      {isOffered ? (
        <Card>
          <SwitchRow
            label={t("closedPhone.switch")}
            hint={t("closedPhone.switchHint")}
            value={ntfy}
            disabled={request.busy}
            onChange={(isOn) => request.run(() => switchNtfy(isOn))}
          />
        </Card>
      ) : null}
      <RequestProblem request={request} />
      {ntfy ? <NtfySteps ntfy={ntfy} /> : null}
    </Screen>
  );
}
