import { formatDate, koreanDate, LIMITS, REFUSALS, refusalText } from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { useSyncExternalStore } from "react";

import RequestProblem from "@/components/RequestProblem";
import { Banner, Button, Row, Screen, Section, showToast, Text } from "@/components/ui";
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

function PlanState({ plan: { active, expiresAt, scansLeft } }) {
  const { t, language } = useText();
  const date = expiresAt && formatDate(koreanDate(Date.parse(expiresAt)), language, "full");
  if (active) {
    const message = t("plan.until", { date, scansLeft });
    return <Banner tone="success" title={t("plan.on")} message={message} />;
  }
  const message = date ? t("plan.ended", { date }) : t("plan.freeMessage");
  return <Banner tone="neutral" title={t("plan.free")} message={message} />;
}

function Actions({ active }) {
  const { t } = useText();
  const purchase = useRequest();
  const restore = useRequest();
  const handle = (request, action) => () =>
    request.run(async () => {
      const plan = await action();
      showToast(t(plan.active ? "plan.confirmed" : "plan.nothingToRestore"));
    });
  return (
    <>
      <RequestProblem request={purchase.problem ? purchase : restore} />
      <Text variant="caption">{t("plan.noPayment")}</Text>
      <Button
        variant={active ? "secondary" : "primary"}
        title={t(active ? "plan.renew" : "plan.purchase")}
        busy={purchase.busy}
        onPress={handle(purchase, BillingService.purchase)}
      />
      <Button
        variant="plain"
        title={t("plan.restore")}
        busy={restore.busy}
        onPress={handle(restore, BillingService.restore)}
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
      footer={isParent ? <Actions active={plan.active} /> : <Text>{t("plan.askParent")}</Text>}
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
