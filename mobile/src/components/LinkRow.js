import { router } from "expo-router";

import { Row } from "@/components/ui";
import { useText } from "@/i18n";

const LINKS = {
  inbox: { href: "/inbox", icon: "notifications" },
  children: { href: "/child", icon: "happy" },
  classes: { href: "/classes", icon: "book" },
  academies: { href: "/academy", icon: "business" },
  breaks: { href: "/breaks", icon: "airplane" },
  busy: { href: "/busy", icon: "briefcase" },
  exams: { href: "/exam", icon: "school" },
  share: { href: "/share", icon: "share-social" },
  scan: { href: "/scan", icon: "scan" },
  export: { href: "/export", icon: "download" },
  arrivals: { href: "/arrivals", icon: "location" },
  closedPhone: { href: "/closed-phone", icon: "phone-portrait" },
  members: { href: "/members", icon: "people" },
  plan: { href: "/plan", icon: "star" },
  settings: { href: "/settings", icon: "settings" },
  account: { href: "/account", icon: "person-circle" },
  licences: { href: "/licences", icon: "document-text" },
};

/** A row that opens one of the app's screens, the same in More and in Settings. */
export default function LinkRow({ to, ...props }) {
  const { t } = useText();
  const { href, icon } = LINKS[to];
  return (
    <Row icon={icon} title={t(`more.links.${to}`)} onPress={() => router.push(href)} {...props} />
  );
}
