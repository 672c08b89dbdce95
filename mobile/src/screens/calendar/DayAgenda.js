import { formatDate, koreanDate } from "@family-planner/core";
import { DayNotes, ItemRow } from "@/components/day";
import { Badge, IconButton, Row, Section, Text } from "@/components/ui";
import { usePlanner, useRecords } from "@/hooks/useFamily";
import { useText } from "@/i18n";

function SchoolNews({ child, schoolDay }) {
  const { t, language } = useText();
  const { meals, calendarItems, fetchedAt, sample } = schoolDay;
  const fetchedOn = formatDate(koreanDate(Date.parse(fetchedAt)), language, "day");
  return (
    <Row
      icon="restaurant"
      color={child.color}
      title={[child.name, child.schoolName].filter(Boolean).join(" · ")}
      subtitle={t("calendar.fetched", { date: fetchedOn })}
    >
      {calendarItems.length > 0 ? (
        <Text>{t("calendar.schoolCalendar", { items: calendarItems.join(", ") })}</Text>
      ) : null}
      {meals.length > 0 ? <Text>{t("calendar.meals", { items: meals.join(", ") })}</Text> : null}
      {sample ? <Badge title={t("common.item.sample")} /> : null}
    </Row>
  );
}

/** The chosen day's items, meals and school calendar, for the `shown` children. */
export default function DayAgenda({ date, shown, onAdd }) {
  const { t, language } = useText();
  const isShown = ({ childId }) => shown.some(({ id }) => id === childId);
  const items = usePlanner().day(date).items.filter(isShown);
  const schoolDays = useRecords("schoolDays").filter(
    (day) => day.date === date && day.meals.length + day.calendarItems.length > 0,
  );
  const news = shown.flatMap((child) =>
    schoolDays
      .filter(({ childId }) => childId === child.id)
      .map((schoolDay) => ({ child, schoolDay })),
  );

  return (
    <>
      <Section
        title={formatDate(date, language, "long")}
        right={onAdd && <IconButton icon="add" label={t("calendar.add")} onPress={onAdd} />}
      >
        <DayNotes date={date} shown={shown} />
        {items.length === 0 ? <Text>{t("common.nothingOn")}</Text> : null}
        {items.map((item) => (
          <ItemRow key={item.eventId} item={item} date={date} />
        ))}
      </Section>
      {news.length > 0 ? (
        <Section title={t("calendar.fromSchool")}>
          {news.map((entry) => (
            <SchoolNews key={entry.child.id} {...entry} />
          ))}
        </Section>
      ) : null}
    </>
  );
}
