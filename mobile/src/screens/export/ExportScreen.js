import RequestProblem from "@/components/RequestProblem";
import PlanNeeded from "@/components/PlanNeeded";
import { Button, Row, Screen } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { exportCalendar } from "@/services/calendarExport.service";

const FACTS = { contents: "calendar", copy: "copy", howTo: "download" };

export default function ExportScreen() {
  const { t } = useText();
  const { plus } = useMe();
  const request = useRequest();

  const exportButton = (
    <Button
      icon="share-outline"
      title={t("calendarExport.action")}
      busy={request.busy}
      onPress={() => request.run(exportCalendar)}
    />
  );
  return (
    <Screen back title={t("calendarExport.title")} footer={plus ? exportButton : null}>
      <RequestProblem request={request} />
      {plus ? (
        Object.entries(FACTS).map(([fact, icon]) => (
          <Row
            key={fact}
            icon={icon}
            title={t(`calendarExport.${fact}.title`)}
            subtitle={t(`calendarExport.${fact}.text`)}
          />
        ))
      ) : (
        <PlanNeeded icon="calendar" message={t("calendarExport.offer")} />
      )}
    </Screen>
  );
}
