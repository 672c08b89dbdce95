import { LANGUAGES, recordSchemas } from "@family-planner/core";

import ArrivalToggle from "@/components/arrivals/ArrivalToggle";
import LeaveReminderSetting from "@/components/arrivals/LeaveReminderSetting";
import NotificationsOffBanner from "@/components/arrivals/NotificationsOffBanner";
import { ExactAlarmRow } from "@/components/ExactAlarms";
import { SwitchRow, TimeField, useCheckedForm, useLeaveGuard } from "@/components/form";
import LinkRow from "@/components/LinkRow";
import { Button, Card, Chip, Chips, Screen, Section, showToast } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useSession } from "@/hooks/useSession";
import { useText } from "@/i18n";
import { saveMySettings } from "@/services/edits.service";
import { chooseLanguage } from "@/services/session.service";

const TIMES_SCHEMA = recordSchemas.settings.pick({ briefingTime: true, radarTime: true });

function NoticeTimes() {
  const { t } = useText();
  const { settings, plus } = useMe();
  const { briefingTime, radarTime } = settings;
  const form = useCheckedForm(TIMES_SCHEMA, { briefingTime, radarTime });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const handleSave = form.handleSubmit((times, changed) => {
    saveMySettings(changed);
    form.reset(times);
    showToast(t("common.saved"));
  });
  return (
    <Section title={t("settings.notices")}>
      <TimeField
        control={form.control}
        literal
        name="briefingTime"
        label={t("settings.briefing")}
        hint={t("settings.briefingHint")}
      />
      {plus ? (
        <TimeField
          control={form.control}
          name="radarTime"
          label={t("settings.radar")}
          hint={t("settings.radarHint")}
        />
      ) : null}
      {isDirty ? <Button title={t("common.save")} onPress={handleSave} /> : null}
      {plus ? null : (
        <LinkRow to="plan" icon="moon" title={t("settings.radar")} subtitle={t("plan.needed")} />
      )}
    </Section>
  );
}

function Sharing() {
  const { t } = useText();
  const { settings, plus } = useMe();
  return (
    <Section title={t("settings.sharing")}>
      <Card>
        <SwitchRow
          label={t("settings.mask")}
          hint={t("settings.maskHint")}
          value={settings.maskNames}
          onChange={(maskNames) => saveMySettings({ maskNames })}
        />
      </Card>
      <LinkRow to="export" subtitle={plus ? undefined : t("plan.needed")} />
    </Section>
  );
}

function LanguageChoice() {
  const { t } = useText();
  const { language: chosen } = useSession();
  return (
    <Section title={t("settings.language")}>
      <Chips>
        {[null, ...LANGUAGES].map((language) => (
          <Chip
            key={String(language)}
            title={t(`account.languages.${language ?? "phone"}`)}
            selected={language === chosen}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </Chips>
    </Section>
  );
}

export default function SettingsScreen() {
  const { t } = useText();
  const { settings, isParent } = useMe();
  return (
    <Screen back title={t("more.links.settings")}>
      <NotificationsOffBanner />
      <LeaveReminderSetting />
      {isParent ? (
        <>
          <NoticeTimes />
          <Section title={t("more.links.arrivals")}>
            <ArrivalToggle />
            <LinkRow to="arrivals" title={t("settings.arrivalStatus")} />
          </Section>
        </>
      ) : null}
      <Section title={t("settings.delivery")}>
        <LinkRow to="closedPhone" subtitle={t(`closedPhone.${settings.ntfy ? "on" : "off"}`)} />
        <ExactAlarmRow />
      </Section>
      {isParent ? <Sharing /> : null}
      <LanguageChoice />
      <Section title={t("more.family")}>
        <LinkRow to="members" />
        {isParent ? <LinkRow to="plan" subtitle={t("settings.planHint")} /> : null}
        <LinkRow to="account" />
      </Section>
    </Screen>
  );
}
