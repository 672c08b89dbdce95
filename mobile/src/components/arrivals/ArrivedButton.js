import { isRideDue, koreanTime, MINUTE_MS } from "@family-planner/core";
import { useState } from "react";

import { Banner, Button, confirm, ignoreSecondTap, showToast } from "@/components/ui";
import { useOwnArrival } from "@/hooks/useArrivals";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { arriveByHand, undoArrival } from "@/services/arrival.service";
import PinHereOffer from "./PinHereOffer";

/** For how long after arriving the parent is taken to be still at the door. */
const STILL_THERE_MS = 10 * MINUTE_MS;

function ArrivalMade({ arrival, sending }) {
  const { t } = useText();
  const state = arrival.isTold ? "sent" : sending ? "sending" : "waiting";
  function handleUndo() {
    ignoreSecondTap();
    undoArrival(arrival);
  }
  return (
    <Banner
      role="status"
      tone={arrival.isTold ? "success" : "neutral"}
      icon={arrival.isTold ? undefined : "time"}
      title={t(`arrivals.byHand.${state}`)}
      message={t("arrivals.byHand.arrivedAt", { time: koreanTime(Date.parse(arrival.arrivedAt)) })}
    >
      <Button variant="plain" title={t("arrivals.byHand.undo")} onPress={handleUndo} />
    </Banner>
  );
}

function Arrival({ item, date, now }) {
  const { t } = useText();
  const planner = usePlanner();
  const arrival = useOwnArrival(item.eventId, date);
  const [sending, setSending] = useState(false);
  const isNear = isRideDue(planner, item, now);

  async function handleArrive() {
    const times = { start: item.start, end: item.end, now: koreanTime(now) };
    const question = t("arrivals.byHand.notNear", { ...times, returnObjects: true });
    if (!isNear && !(await confirm({ ...question, destructive: false }))) return;
    ignoreSecondTap();
    setSending(true);
    if ((await arriveByHand(item)) === "refused") showToast(t("arrivals.byHand.refused"));
    setSending(false);
  }

  const arrivedAt = arrival && Date.parse(arrival.arrivedAt);
  // A tap made hours early must not stand in the way of the real one.
  if (!arrival || (isNear && !isRideDue(planner, item, arrivedAt))) {
    const title = t("arrivals.byHand.action");
    return <Button variant="secondary" icon="location" title={title} onPress={handleArrive} />;
  }
  return (
    <>
      <ArrivalMade arrival={arrival} sending={sending} />
      {now - arrivedAt < STILL_THERE_MS ? <PinHereOffer academyId={item.academyId} /> : null}
    </>
  );
}

/** A parent's "I've arrived" on one of today's rides, and afterwards what became of it. */
export default function ArrivedButton({ item, date }) {
  const { now, today } = useNow();
  const applies = useMe().isParent && item.kind === "ride" && item.status === "on";
  return applies && date === today ? <Arrival item={item} date={date} now={now} /> : null;
}
