import {
  activeMembers,
  findRecord,
  formatDate,
  koreanDate,
  koreanTime,
} from "@family-planner/core";

import RequestProblem from "@/components/RequestProblem";
import { Banner, Button, Row, Section, Text } from "@/components/ui";
import { useArrivalState } from "@/hooks/useArrivals";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { explainRefusal } from "@/services/api";
import { sendArrivals } from "@/services/arrivals/outbox";
import { arrivalState } from "@/services/arrivals/state";
import { newId } from "@/services/edits.service";
import { send } from "@/services/notification.service";
import { colors } from "@/theme";

/** To the sender too, whose own banner is the proof that it went all the way. */
function TestAlertButton() {
  const { t } = useText();
  const { members } = useFamilyData();
  const { plus } = useMe();
  const request = useRequest();
  const sendToAll = () =>
    Promise.all(
      activeMembers(members, plus).map(({ id }) => send(id, { id: newId(), type: "arrival" })),
    );
  return (
    <>
      <Button
        variant="secondary"
        icon="paper-plane"
        title={t("arrivals.status.test")}
        busy={request.busy}
        onPress={() => request.run(sendToAll)}
      />
      <RequestProblem request={request} />
    </>
  );
}

/** The last arrival that went, and any that has not. */
export default function Deliveries() {
  const { t, language } = useText();
  const { academies, events } = useFamilyData();
  const { unsent, lastSent, refused } = useArrivalState();
  const retry = useRequest();

  function describe({ academyId, rideId, arrivedAt, undo }) {
    const at = Date.parse(arrivedAt);
    const name = findRecord(academies, academyId)?.name ?? findRecord(events, rideId)?.title;
    const when = `${formatDate(koreanDate(at), language)} ${koreanTime(at)}`;
    return [undo && t("common.undo"), name, when].filter(Boolean).join(" · ");
  }
  const explain = (error) =>
    t(`arrivals.refusals.${error.reason}`, { defaultValue: explainRefusal(error, language) });

  return (
    <Section title={t("arrivals.status.deliveries")}>
      {unsent.length > 0 ? (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t("arrivals.status.unsent")}
          message={unsent.map(describe).join("\n")}
        >
          <Button
            variant="plain"
            title={t("arrivals.status.sendNow")}
            busy={retry.busy}
            onPress={() => retry.run(sendArrivals)}
          />
        </Banner>
      ) : null}
      {refused ? (
        <Banner
          tone="danger"
          title={t("arrivals.status.refused")}
          message={`${describe(refused)}\n${explain(refused.error)}`}
        >
          <Button
            variant="plain"
            title={t("common.close")}
            onPress={() => arrivalState.update({ refused: null })}
          />
        </Banner>
      ) : null}
      <Row
        icon={lastSent ? "checkmark-done" : "time"}
        color={lastSent ? colors.success : colors.textMuted}
        title={t("arrivals.status.lastSent")}
        subtitle={lastSent ? describe(lastSent) : t("arrivals.status.noneSent")}
      />
      <TestAlertButton />
      <Text variant="caption">{t("arrivals.status.lateHint")}</Text>
    </Section>
  );
}
