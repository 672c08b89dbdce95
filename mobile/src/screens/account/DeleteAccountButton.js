import { accountSchemas } from "@family-planner/core";
import { useState } from "react";

import { useCheckedForm } from "@/components/form";
import RequestProblem from "@/components/RequestProblem";
import { Button, Sheet, Text } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { deleteAccount } from "@/services/session.service";
import useIsLastParent from "../members/useIsLastParent";
import PasswordField from "./PasswordField";

function DeleteAccountSheet({ onClose }) {
  const { t } = useText();
  const isLastParent = useIsLastParent();
  const form = useCheckedForm(accountSchemas.deleteAccount, { password: "" });
  const request = useRequest(form);
  const handleDelete = form.handleSubmit((values) => request.run(() => deleteAccount(values)));
  return (
    <Sheet title={t("account.remove.title")} onClose={onClose}>
      <Text>{t(isLastParent ? "account.remove.withFamily" : "account.remove.message")}</Text>
      <PasswordField control={form.control} name="password" label={t("account.signIn.password")} />
      <RequestProblem request={request} />
      <Button
        variant="danger"
        title={t("account.remove.action")}
        busy={request.busy}
        onPress={handleDelete}
      />
    </Sheet>
  );
}

export default function DeleteAccountButton({ variant = "plain" }) {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant={variant} title={t("account.remove.title")} onPress={() => setOpen(true)} />
      {open ? <DeleteAccountSheet onClose={() => setOpen(false)} /> : null}
    </>
  );
}
