import { router } from "expo-router";
import { Banner } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";

/** What a new family does next, until its first event is in. */
export default function FirstSteps() {
  const { t } = useText();
  const isAlone = useRecords("members").length === 1;
  if (useRecords("events").length > 0) return null;
  const steps = [
    { name: "event", icon: "add-circle", link: "/event/add" },
    { name: "sibling", icon: "person-add", link: "/child/add" },
    isAlone && { name: "invite", icon: "mail", link: "/members" },
  ];
  return steps
    .filter(Boolean)
    .map(({ name, icon, link }) => (
      <Banner
        key={name}
        icon={icon}
        title={t(`today.first.${name}`)}
        onPress={() => router.push(link)}
      />
    ));
}
