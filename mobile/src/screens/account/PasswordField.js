import { useState } from "react";

import { TextField } from "@/components/form";
import { IconButton } from "@/components/ui";
import { useText } from "@/i18n";

/** `isNew` lets the phone suggest and save a password. */
export default function PasswordField({ isNew, ...props }) {
  const { t } = useText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? t("account.signIn.passwordHint") : undefined}
      accessory={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          fill="transparent"
          label={t(shown ? "account.signIn.hide" : "account.signIn.show")}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
