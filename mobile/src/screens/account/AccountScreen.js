import { accountSchemas } from "@family-planner/core";
import { useState } from "react";

import { useCheckedForm } from "@/components/form";
import RenameForm from "@/components/RenameForm";
import RequestProblem from "@/components/RequestProblem";
import { Button, Row, Screen, Sheet, showToast, Text } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useSession } from "@/hooks/useSession";
import { useText } from "@/i18n";
import { changePassword } from "@/services/session.service";
import DeleteAccountButton from "./DeleteAccountButton";
import PasswordField from "./PasswordField";
import SignOutButton from "./SignOutButton";

function PasswordSheet({ onClose }) {
  const { t } = useText();
  const form = useCheckedForm(accountSchemas.changePassword, { password: "", newPassword: "" });
  const request = useRequest(form);
  const handleSave = form.handleSubmit((values) =>
    request.run(async () => {
      await changePassword(values);
      onClose();
      showToast(t("account.password.changed"));
    }),
  );
  return (
    <Sheet title={t("account.password.title")} onClose={onClose}>
      <Text>{t("account.password.message")}</Text>
      <PasswordField control={form.control} name="password" label={t("account.password.current")} />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t("account.password.new")}
        onSubmitEditing={handleSave}
      />
      <RequestProblem request={request} />
      <Button title={t("common.save")} busy={request.busy} onPress={handleSave} />
    </Sheet>
  );
}

export default function AccountScreen() {
  const { t } = useText();
  const { member } = useMe();
  const { account } = useSession();
  const [changing, setChanging] = useState(false);
  return (
    <Screen back title={t("more.links.account")} subtitle={account.email}>
      <RenameForm
        collection="members"
        record={member}
        name="displayName"
        label={t("account.displayName")}
        hint={t("account.displayNameHint")}
      />
      <Row icon="key" title={t("account.password.title")} onPress={() => setChanging(true)} />
      <SignOutButton variant="secondary" />
      <DeleteAccountButton variant="danger" />
      {changing ? <PasswordSheet onClose={() => setChanging(false)} /> : null}
    </Screen>
  );
}
