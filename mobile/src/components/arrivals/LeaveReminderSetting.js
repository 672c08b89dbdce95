import { instantOf, memberTrips } from "@family-planner/core";

import createOneTimeQuestion from "@/components/createOneTimeQuestion";
import { SwitchRow } from "@/components/form";
import { Button, Card, Chip, Chips, ignoreSecondTap, Section, showToast } from "@/components/ui";
import { useMe, usePlanner } from "@/hooks/useFamily";
import { useNow } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { saveMySettings } from "@/services/edits.service";
import { askToNotify } from "@/services/notification.service";
import { runChores } from "@/services/wakeup.service";

const USUAL_MINUTES = 10;
const CHOICES = [5, 10, 15, 20, 30, 60];

async function turnOn() {
  saveMySettings({ leaveMinutes: USUAL_MINUTES });
  if (await askToNotify()) runChores("data");
}

function acceptOffer(t) {
  turnOn();
  showToast(t("arrivals.leave.accepted", { minutes: USUAL_MINUTES }));
}

const { Question } = createOneTimeQuestion("notices/leaveReminders");

/** For Today: asks once, on a day when the member has a ride. */
export function LeaveReminderQuestion({ today }) {
  const { t } = useText();
  const { member, settings } = useMe();
  const trips = memberTrips(usePlanner().day(today), member?.id);
  if (trips.length === 0 || settings.leaveMinutes != null) return null;
  return (
    <Question
      testID="leave-question"
      icon="alarm"
      title={t("arrivals.leave.question")}
      no={{ title: t("arrivals.leave.no") }}
      yes={{ title: t("arrivals.leave.yes"), onPress: () => acceptOffer(t) }}
    />
  );
}

/** On a member's own coming ride, while they get no reminders. */
export function LeaveReminderOffer({ item, date }) {
  const { t } = useText();
  const { now } = useNow();
  const { member, settings } = useMe();
  const isOwn = item.driverMemberId === member.id && item.status === "on" && !item.doneAt;
  if (!isOwn || settings.leaveMinutes != null || instantOf(date, item.start) <= now) return null;

  function handlePress() {
    ignoreSecondTap();
    acceptOffer(t);
  }
  return (
    <Button variant="plain" icon="alarm" title={t("arrivals.leave.offer")} onPress={handlePress} />
  );
}

export default function LeaveReminderSetting() {
  const { t } = useText();
  const { leaveMinutes } = useMe().settings;
  const isOn = leaveMinutes != null;
  return (
    <Section title={t("arrivals.leave.title")}>
      <Card>
        <SwitchRow
          label={t("arrivals.leave.toggle")}
          hint={t("arrivals.leave.hint")}
          value={isOn}
          onChange={(on) => (on ? turnOn() : saveMySettings({ leaveMinutes: null }))}
        />
        {isOn ? (
          <Chips>
            {CHOICES.map((minutes) => (
              <Chip
                key={minutes}
                title={t("arrivals.leave.lead", { minutes })}
                selected={minutes === leaveMinutes}
                onPress={() => saveMySettings({ leaveMinutes: minutes })}
              />
            ))}
          </Chips>
        ) : null}
      </Card>
    </Section>
  );
}
