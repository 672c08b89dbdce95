import { formatDate, invitesExpireAt, koreanDate, koreanTime } from "@family-planner/core";
import { useState } from "react";
import { Platform, Share, StyleSheet } from "react-native";

import RequestProblem from "@/components/RequestProblem";
import { Button, Sheet, Text } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { copyText } from "@/services/copyText";
import { colors, radius, space } from "@/theme";

function Code({ code, family }) {
  const { t, language } = useText();
  const expiresAt = invitesExpireAt(family);
  const until = `${formatDate(koreanDate(expiresAt), language)} ${koreanTime(expiresAt)}`;
  const [copied, setCopied] = useState(false);
  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;

  const handleCopy = async () => setCopied(await copyText(code));
  const handleShare = () =>
    Share.share({
      message: t("members.invitation", { family: family.name, code: spaced, until }),
    });

  return (
    <>
      <Text>{t("members.howToJoin")}</Text>
      <Text
        variant="title"
        selectable
        testID="invite-code"
        maxFontSizeMultiplier={1.2}
        style={styles.code}
      >
        {spaced}
      </Text>
      <Text variant="caption">{t("members.validUntil", { until })}</Text>
      <Button
        icon={copied ? "checkmark" : "copy-outline"}
        title={t(copied ? "members.copied" : "members.copy")}
        onPress={handleCopy}
      />
      {Platform.OS === "web" ? null : (
        <Button
          variant="secondary"
          icon="share-outline"
          title={t("members.share")}
          onPress={handleShare}
        />
      )}
    </>
  );
}

/** `request` is the call that renews the code. Without an answer, this phone's copy may do. */
export default function InviteSheet({ role, code, request, onClose }) {
  const { t } = useText();
  const { family } = useMe();
  const { now } = useNow();
  const isCurrent = invitesExpireAt(family) > now;
  const isUsable = isCurrent && !request.error?.response;
  return (
    <Sheet title={t(`members.invite.${role}`)} onClose={onClose}>
      {isCurrent ? null : <Text>{t("members.lapsed")}</Text>}
      {isUsable ? <Code code={code} family={family} /> : <RequestProblem request={request} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
    color: colors.primary,
    fontSize: 28,
    letterSpacing: 3,
    textAlign: "center",
  },
});
