import { useText } from "@/i18n";
import EmptyState from "./EmptyState";
import goBack from "./goBack";
import Screen from "./Screen";

/** For a link to a record that has since been deleted. */
export default function GoneScreen({ title }) {
  const { t } = useText();
  return (
    <Screen back title={title}>
      <EmptyState
        icon="search"
        title={t("common.gone.title")}
        message={t("common.gone.message")}
        action={t("common.close")}
        onPress={goBack}
      />
    </Screen>
  );
}
