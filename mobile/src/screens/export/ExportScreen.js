import { useState } from "react";
import ParentsOnly from "@/components/school/ParentsOnly";
import PlanNeeded from "@/components/school/PlanNeeded";
import { Banner, Button, Row, Screen } from "@/components/ui";
import { useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { apiErrorText } from "@/services/api";
import { exportCalendar } from "@/services/calendarExport.service";

const FACTS = { contents: "calendar", copy: "copy", howTo: "download" };

export default function ExportScreen() {
  const { t, language } = useText();
  const { plus } = useMe();
  const [status, setStatus] = useState({});

  const handleExport = async () => {
    setStatus({ busy: true });
    try {
      await exportCalendar();
      setStatus({});
    } catch (error) {
      setStatus({ error });
    }
  };

  const exportButton = (
    <Button
      icon="share-outline"
      title={t("school.export.action")}
      busy={status.busy}
      onPress={handleExport}
    />
  );
  return (
    <ParentsOnly>
      <Screen back title={t("school.export.title")} footer={plus ? exportButton : null}>
        {status.error ? (
          <Banner
            role="alert"
            tone="danger"
            title={t("school.export.failed")}
            message={apiErrorText(status.error, language)}
          />
        ) : null}
        {plus ? (
          Object.entries(FACTS).map(([fact, icon]) => (
            <Row
              key={fact}
              icon={icon}
              title={t(`school.export.${fact}.title`)}
              subtitle={t(`school.export.${fact}.text`)}
            />
          ))
        ) : (
          <PlanNeeded icon="calendar" message={t("school.export.offer")} />
        )}
      </Screen>
    </ParentsOnly>
  );
}
