import { ActivityIndicator, StyleSheet } from "react-native";
import { Field, Input } from "@/components/form";
import { Badge, Banner, Chips, IconButton, Row, Text } from "@/components/ui";
import { useText } from "@/i18n";
import { colors, space } from "@/theme";
import useSchoolSearch from "./useSchoolSearch";

const SHOWN_SCHOOLS = 30;

function Results({ found: { schools, more, sample }, onChoose }) {
  const { t } = useText();
  return (
    <>
      {schools.slice(0, SHOWN_SCHOOLS).map((school) => (
        <Row
          key={school.regionCode + school.schoolCode}
          title={school.schoolName}
          subtitle={school.address}
          onPress={() => onChoose(school)}
        >
          {sample ? (
            <Chips>
              <Badge tone="warning" title={t("common.item.sample")} />
            </Chips>
          ) : null}
        </Row>
      ))}
      {more || schools.length > SHOWN_SCHOOLS ? (
        <Text variant="caption">{t("child.search.more")}</Text>
      ) : null}
      {sample && schools.length === 0 ? <Banner title={t("child.search.samplesOnly")} /> : null}
    </>
  );
}

/** `unchosen` is set when the form was saved with a name typed and no school picked. */
export default function SchoolSearch({ typed, unchosen, onType, onChoose }) {
  const { t } = useText();
  const { searching, found, error, retry } = useSchoolSearch(typed);
  const isNotFound = found?.schools.length === 0;
  const message = unchosen ? t("child.search.unchosen") : isNotFound && "schoolNotFound";
  const clearButton = typed ? (
    <IconButton
      icon="close"
      fill="transparent"
      label={t("child.search.clear")}
      onPress={() => onType("")}
    />
  ) : null;
  return (
    <>
      <Field
        label={t("child.form.school")}
        hint={found ? null : t("child.search.hint")}
        error={message ? { message } : undefined}
      >
        <Input
          label={t("child.form.school")}
          placeholder={t("child.search.placeholder")}
          value={typed}
          invalid={Boolean(message)}
          autoCorrect={false}
          returnKeyType="search"
          accessory={clearButton}
          onChangeText={onType}
        />
      </Field>
      {searching ? (
        <ActivityIndicator
          aria-label={t("child.search.searching")}
          color={colors.primary}
          style={styles.spinner}
        />
      ) : null}
      {error ? (
        <Banner
          tone="warning"
          title={t("child.search.failed")}
          message={t("child.search.later")}
          action={t("child.search.retry")}
          onPress={retry}
        />
      ) : null}
      {found ? <Results found={found} onChoose={onChoose} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.sm } });
