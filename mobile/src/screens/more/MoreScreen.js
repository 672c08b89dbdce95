import LinkRow from "@/components/LinkRow";
import SyncStatus from "@/components/SyncStatus";
import { Screen, Section } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import { useUnreadCount } from "@/hooks/useInbox";
import { useText } from "@/i18n";

const NAMES_SHOWN = 4;

function listNames(names) {
  const rest = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).join(", ") + (rest > 0 ? ` +${rest}` : "");
}

function ParentSections() {
  const { t } = useText();
  const { plus } = useMe();
  const children = useRecords("children");
  const academies = useRecords("academies");
  const needsPlan = plus ? undefined : t("plan.needed");
  return (
    <>
      <Section title={t("more.schedule")}>
        <LinkRow to="children" subtitle={listNames(children.map(({ name }) => name))} />
        <LinkRow to="classes" />
        <LinkRow to="academies" subtitle={listNames(academies.map(({ name }) => name))} />
        <LinkRow to="breaks" />
        <LinkRow to="exams" />
      </Section>
      <Section title={t("more.tools")}>
        <LinkRow to="arrivals" />
        <LinkRow to="share" />
        <LinkRow to="scan" subtitle={needsPlan} />
        <LinkRow to="export" subtitle={needsPlan} />
      </Section>
    </>
  );
}

export default function MoreScreen() {
  const { t } = useText();
  const { member, family, isParent, plus } = useMe();
  const members = useRecords("members");
  const unread = useUnreadCount();
  return (
    <Screen title={t("shell.tabs.more")} subtitle={family.name}>
      <SyncStatus />
      <LinkRow to="inbox" subtitle={t("inbox.unread", { unread })} />
      {isParent ? <ParentSections /> : <LinkRow to="share" />}
      <Section title={t("more.family")}>
        <LinkRow to="members" subtitle={listNames(members.map(({ displayName }) => displayName))} />
        <LinkRow to="busy" />
        {isParent ? <LinkRow to="plan" subtitle={t(plus ? "plan.on" : "plan.free")} /> : null}
        <LinkRow to="settings" />
        <LinkRow to="account" subtitle={member.displayName} />
        <LinkRow to="licences" />
      </Section>
    </Screen>
  );
}
