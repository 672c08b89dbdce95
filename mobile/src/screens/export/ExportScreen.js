import { Platform } from "react-native";

import RequestProblem from "@/components/RequestProblem";
import PlanNeeded from "@/components/PlanNeeded";
import { Button, Row, Screen } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { openCalendar, shareCalendar } from "@/services/calendarExport.service";

const FACTS = { contents: "calendar", copy: "copy", howTo: "download" };

export default function ExportScreen() {
  const { t } = useText();
  const { plus } = useMe();
  const request = useRequest();

  const buttons = (
    <>
      <Button
        icon="calendar-outline"
        title={t("calendarExport.action")}
        busy={request.busy}
        onPress={() => request.run(openCalendar)}
      />
      {Platform.OS === "web" ? null : (
        <Button
          variant="plain"
          title={t("calendarExport.share")}
          onPress={() => request.run(shareCalendar)}
        />
      )}
    </>
  );
  return (
    <Screen back title={t("calendarExport.title")} footer={plus ? buttons : null}>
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
