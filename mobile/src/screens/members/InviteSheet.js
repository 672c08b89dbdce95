import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { Platform, Share, StyleSheet } from "react-native";

import { Button, Sheet, Text } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, radius, space } from "@/theme";

export default function InviteSheet({ role, code, onClose }) {
  const { t } = useText();
  const { family } = useMe();
  const [copied, setCopied] = useState(false);
  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;

  const handleCopy = async () => setCopied(await setStringAsync(code));
  const handleShare = () =>
    Share.share({
      message: t("members.invitation", { family: family.name, code: spaced }),
    });

  return (
    <Sheet title={t(`members.invite.${role}`)} onClose={onClose}>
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
