import { accountSchemas } from "@family-planner/core";
import { useState } from "react";

import { TextField, useCheckedForm } from "@/components/form";
import RequestProblem from "@/components/RequestProblem";
import { Banner, Button } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useSession } from "@/hooks/useSession";
import { useText } from "@/i18n";
import { refusalOf } from "@/services/api";
import { chooseLanguage, register, signIn } from "@/services/session.service";
import EntryFrame from "./EntryFrame";
import PasswordField from "./PasswordField";

export default function SignInScreen() {
  const { t, language } = useText();
  const { account, ended } = useSession();
  const [isNew, setIsNew] = useState(false);
  // Only a server that has closed sign-up asks for the code this early.
  const [needsCode, setNeedsCode] = useState(false);
  const form = useCheckedForm(isNew ? accountSchemas.register : accountSchemas.login, {
    displayName: "",
    email: account?.email ?? "",
    password: "",
    inviteCode: "",
  });
  const request = useRequest(form);

  const createAccount = (values) =>
    register(values).catch((error) => {
      if (refusalOf(error)?.code === "inviteRequired") setNeedsCode(true);
      throw error;
    });
  const handleSubmit = form.handleSubmit((values) =>
    request.run(() => (isNew ? createAccount(values) : signIn(values))),
  );
  const handleSwitch = () => {
    form.clearErrors();
    setIsNew(!isNew);
  };

  return (
    <EntryFrame title={t("account.appName")} message={t("account.signIn.tagline")}>
      {ended === "expired" ? (
        <Banner
          tone="warning"
          title={t("account.signIn.expired")}
          message={t("account.signIn.editsKept")}
        />
      ) : null}
      {isNew ? (
        <TextField
          control={form.control}
          name="displayName"
          label={t("account.displayName")}
          hint={t("account.displayNameHint")}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("email")}
        />
      ) : null}
      <TextField
        control={form.control}
        name="email"
        label={t("account.signIn.email")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("account.signIn.password")}
        isNew={isNew}
        {...(isNew ? null : { hint: t("account.signIn.forgot") })}
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
      />
      {isNew && needsCode ? (
        <TextField
          control={form.control}
          name="inviteCode"
          label={t("account.family.join.label")}
          hint={t("account.family.join.hint")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
      ) : null}
      <RequestProblem request={request} />
      <Button
        testID="sign-in-submit"
        title={t(isNew ? "account.signIn.register" : "account.signIn.submit")}
        busy={request.busy}
        onPress={handleSubmit}
      />
      <Button
        variant="secondary"
        title={t(isNew ? "account.signIn.toSignIn" : "account.signIn.toRegister")}
        onPress={handleSwitch}
      />
      <Button
        variant="plain"
        icon="language"
        title={t(`account.languages.${language === "ko" ? "en" : "ko"}`)}
        onPress={() => chooseLanguage(language === "ko" ? "en" : "ko")}
      />
    </EntryFrame>
  );
}
