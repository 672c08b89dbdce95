import { Linking } from "react-native";

import RequestProblem from "@/components/RequestProblem";
import { Button, IconButton, Row, Section, showToast, Text } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { copyText } from "@/services/copyText";
import { sendNtfyTest, subscribeLink } from "@/services/ntfy.service";

function CopyRow({ name, value }) {
  const { t } = useText();
  const title = t(`closedPhone.${name}`);
  const handleCopy = async () => (await copyText(value)) && showToast(t("members.copied"));
  const label = t("closedPhone.copy", { name: title });
  return (
    <Row
      title={title}
      subtitle={value}
      right={<IconButton icon="copy-outline" label={label} onPress={handleCopy} />}
    />
  );
}

export default function NtfySteps({ ntfy }) {
  const { t } = useText();
  const test = useRequest();
  const handleOpen = () =>
    Linking.openURL(subscribeLink(ntfy)).catch(() => showToast(t("closedPhone.notInstalled")));
  const handleTest = () =>
    test.run(async () => {
      await sendNtfyTest();
      showToast(t("closedPhone.testSent"));
    });
  return (
    <Section title={t("closedPhone.setUp")}>
      <Text>{t("closedPhone.steps.install")}</Text>
      <Text>{t("closedPhone.steps.subscribe")}</Text>
      <Button icon="open-outline" title={t("closedPhone.open")} onPress={handleOpen} />
      <CopyRow name="server" value={ntfy.url} />
      <CopyRow name="topic" value={ntfy.topic} />
      <Text>{t("closedPhone.steps.test")}</Text>
      <RequestProblem request={test} />
      <Button
        variant="secondary"
        icon="paper-plane"
        title={t("closedPhone.test")}
        busy={test.busy}
        onPress={handleTest}
      />
    </Section>
  );
}
