import { activeMembers, formatDate, SEARCH_LIMITS } from "@family-planner/core";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { memberName, riderNames } from "@/components/adults/adultText";
import { Banner, Button, Card, Sheet, Text, Touchable } from "@/components/ui";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useText } from "@/i18n";
import { colors, space, TOUCH_SIZE } from "@/theme";
import SortOutLine from "./SortOutLine";

const standsOut = ({ changes, memberId, pinned }) => changes.length > 0 || !memberId || pinned;

function MemberSheet({ title, note, members, chosenId, canReset, onChoose, onClose }) {
  const { t } = useText();
  const choose = (memberId) => {
    onClose();
    onChoose(memberId);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="caption">{members.length > 0 ? note : t("sortOut.noneFree")}</Text>
      {members.map(({ id, displayName }) => (
        <Button
          key={id}
          variant={id === chosenId ? "primary" : "secondary"}
          title={displayName}
          onPress={() => choose(id)}
        />
      ))}
      {canReset ? (
        <Button variant="plain" title={t("sortOut.reset")} onPress={() => choose(undefined)} />
      ) : null}
    </Sheet>
  );
}

function LinkText({ title, ...props }) {
  return (
    <Touchable style={styles.link} {...props}>
      <Text variant="label" color={colors.primary}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A day's changes and the rides that nobody can take. The rest unfold on a tap. */
export default memo(function SortOutDay({ day, startsOpen, onPin, onHandOver }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { plus } = useMe();
  const [unfolded, setUnfolded] = useState(startsOpen);
  const [pickedId, setPickedId] = useState(null);
  const [handing, setHanding] = useState(false);
  const { date, lines, takerId } = day;
  const title = formatDate(date, language);
  if (day.tooLarge) {
    return <Banner tone="warning" title={title} message={t("sortOut.tooLarge", SEARCH_LIMITS)} />;
  }

  const shown = unfolded ? lines : lines.filter(standsOut);
  const picked = lines.find(({ rides }) => rides[0].eventId === pickedId);
  const canTakeSome = (member) =>
    lines.some(({ started, freeMembers }) => !started && freeMembers.includes(member));
  const taker = memberName(data.members, takerId);
  const handTitle = taker ? t("sortOut.handed", { name: taker }) : t("sortOut.handOver");
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <LinkText
          title={handTitle}
          label={`${title}: ${handTitle}`}
          onPress={() => setHanding(true)}
        />
      </View>
      {shown.map((line) => (
        <SortOutLine
          key={line.rides[0].eventId}
          {...{ line, data, date }}
          onPress={() => setPickedId(line.rides[0].eventId)}
        />
      ))}
      {shown.length < lines.length ? (
        <LinkText
          title={t("sortOut.unchanged", { rides: lines.length - shown.length })}
          onPress={() => setUnfolded(true)}
        />
      ) : null}
      {picked ? (
        <MemberSheet
          title={`${picked.rides[0].start} ${riderNames(data.children, picked.rides)}`}
          note={t("sortOut.pinNote")}
          members={picked.freeMembers}
          chosenId={picked.memberId}
          canReset={picked.pinned}
          onChoose={(memberId) => onPin(date, picked, memberId)}
          onClose={() => setPickedId(null)}
        />
      ) : null}
      {handing ? (
        <MemberSheet
          title={title}
          note={t("sortOut.handNote")}
          members={activeMembers(data.members, plus).filter(canTakeSome)}
          chosenId={takerId}
          canReset={Boolean(taker)}
          onChoose={(memberId) => onHandOver(date, memberId)}
          onClose={() => setHanding(false)}
        />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  link: { minHeight: TOUCH_SIZE, justifyContent: "center" },
});
