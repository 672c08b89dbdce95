import {
  formatDate,
  koreanDate,
  LIMITS,
  planYearEnd,
  REFUSALS,
  refusalText,
} from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useSyncExternalStore } from "react";

import RequestProblem from "@/components/RequestProblem";
import { Banner, Button, confirm, Row, Screen, Section, showToast, Text } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { BillingService } from "@/services/billing.service";

const BENEFITS = {
  radar: "moon",
  travel: "speedometer",
  guardians: "heart",
  scans: "scan",
  export: "download",
};

const dayOf = (ms, language) => formatDate(koreanDate(ms), language, "full");

function PlanState({ plan: { active, expiresAt, scansLeft } }) {
  const { t, language } = useText();
  const date = expiresAt && dayOf(Date.parse(expiresAt), language);
  if (active) {
    const message = t("plan.until", { date, scansLeft });
    return <Banner tone="success" title={t("plan.on")} message={message} />;
  }
  const message = date ? t("plan.ended", { date }) : t("plan.freeMessage");
  return <Banner tone="neutral" title={t("plan.free")} message={message} />;
}

function Actions({ plan }) {
  const { t, language } = useText();
  const { active } = plan;
  const purchase = useRequest();
  const restore = useRequest();
  const report = (after) => showToast(t(after.active ? "plan.confirmed" : "plan.nothingToRestore"));

  async function handlePurchase() {
    const date = dayOf(planYearEnd({ planExpiresAt: plan.expiresAt }, Date.now()), language);
    const question = t("plan.askRenew", { date, scans: LIMITS.scansPerYear, returnObjects: true });
    if (active && !(await confirm({ ...question, destructive: false }))) return;
    report(await BillingService.purchase(plan));
  }
  const handleRestore = async () => report(await BillingService.restore());

  return (
    <>
      <RequestProblem request={purchase.problem ? purchase : restore} />
      <Text variant="caption">{t("plan.noPayment")}</Text>
      <Button
        variant={active ? "secondary" : "primary"}
        title={t(active ? "plan.renew" : "plan.purchase")}
        busy={purchase.busy}
        onPress={() => purchase.run(handlePurchase)}
      />
      <Button
        variant="plain"
        title={t("plan.restore")}
        busy={restore.busy}
        onPress={() => restore.run(handleRestore)}
      />
    </>
  );
}

export default function PlanScreen() {
  const { t, language } = useText();
  const { reason } = useLocalSearchParams();
  const { isParent } = useMe();
  const plan = useSyncExternalStore(BillingService.onChange, BillingService.getPlan);
  // No plan makes room for a third parent, so that refusal stays.
  const refused =
    reason === "parentSeatsFull" || (REFUSALS[reason]?.status === 402 && !plan.active);

  return (
    <Screen
      back
      title={t("more.links.plan")}
      footer={isParent ? <Actions plan={plan} /> : <Text>{t("plan.askParent")}</Text>}
    >
      {refused ? (
        <Banner tone="warning" role="alert" title={refusalText(reason, language)} />
      ) : null}
      <PlanState plan={plan} />
      <Section title={t("plan.adds")}>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`plan.benefits.${name}.title`, { scans: LIMITS.scansPerYear })}
            subtitle={t(`plan.benefits.${name}.message`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
