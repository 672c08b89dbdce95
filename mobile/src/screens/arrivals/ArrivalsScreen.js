import ArrivalToggle from "@/components/arrivals/ArrivalToggle";
import NotificationsOffBanner from "@/components/arrivals/NotificationsOffBanner";
import { Screen } from "@/components/ui";
import { useText } from "@/i18n";
import Deliveries from "./Deliveries";
import WatchList from "./WatchList";

export default function ArrivalsScreen() {
  const { t } = useText();
  return (
    <Screen back title={t("arrivals.title")}>
      <ArrivalToggle />
      <NotificationsOffBanner />
      <Deliveries />
      <WatchList />
    </Screen>
  );
}
