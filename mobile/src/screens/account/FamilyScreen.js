import { accountSchemas } from "@family-planner/core";
import { StyleSheet, View } from "react-native";

import { TextField, useCheckedForm } from "@/components/form";
import RequestProblem from "@/components/RequestProblem";
import { Banner, Button, Card } from "@/components/ui";
import useRequest from "@/hooks/useRequest";
import { useSession } from "@/hooks/useSession";
import { useText } from "@/i18n";
import { createFamily, joinFamily } from "@/services/family.service";
import { space } from "@/theme";
import DeleteAccountButton from "./DeleteAccountButton";
import EntryFrame from "./EntryFrame";
import SignOutButton from "./SignOutButton";

const PAYMENT_REQUIRED = 402;

function EntryCard({ schema, name, action, texts, variant, ...inputProps }) {
  const { t } = useText();
  const form = useCheckedForm(schema, { [name]: "" });
  const request = useRequest(form);
  const handleSubmit = form.handleSubmit((values) => request.run(() => action(values)));
  return (
    <Card style={styles.card}>
      <TextField
        control={form.control}
        name={name}
        label={t(`${texts}.label`)}
        hint={t(`${texts}.hint`)}
        returnKeyType="go"
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
      {request.error?.response?.status === PAYMENT_REQUIRED ? (
        <Banner
          role="alert"
          icon="star"
          title={request.problem}
          message={t("account.family.planOffer")}
        />
      ) : (
        <RequestProblem request={request} />
      )}
      <Button
        variant={variant}
        title={t(`${texts}.action`)}
        busy={request.busy}
        onPress={handleSubmit}
      />
    </Card>
  );
}

export default function FamilyScreen() {
  const { t } = useText();
  const { account, ended } = useSession();
  return (
    <EntryFrame
      title={t("account.family.title")}
      message={t("account.family.signedInAs", { email: account.email })}
    >
      {ended === "removed" ? <Banner tone="warning" title={t("account.family.removed")} /> : null}
      <EntryCard
        schema={accountSchemas.createFamily}
        name="name"
        action={createFamily}
        texts="account.family.create"
      />
      <EntryCard
        schema={accountSchemas.joinFamily}
        name="inviteCode"
        action={joinFamily}
        texts="account.family.join"
        variant="secondary"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View style={styles.links}>
        <SignOutButton />
        <DeleteAccountButton />
      </View>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
