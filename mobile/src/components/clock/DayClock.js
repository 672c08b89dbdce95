import { findRecord, formatDuration } from "@family-planner/core";
import { useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { itemTitle } from "@/components/day";
import { useFamilyData, useMe } from "@/hooks/useFamily";
import { useMinuteOn } from "@/hooks/useNow";
import { useText } from "@/i18n";
import Centre from "./Centre";
import { centreLines } from "./centreLines";
import { Lettering, NowHand, Rings } from "./Dial";
import { layOutDial } from "./dialLayout";
import { findTapped } from "./hitTest";
import useDialGestures from "./useDialGestures";

function rideWord({ driverMemberId, mode }, { members, memberId, t }) {
  if (!driverMemberId) return mode === "car" ? "?" : t(`common.mode.${mode}`);
  if (driverMemberId === memberId) return t("today.me");
  return findRecord(members, driverMemberId).displayName;
}

/** One ring for each of `shownChildren`. `onPick` gets what `findTapped` finds. */
export default function DayClock({ size, date, day, problems, shownChildren, onPick, onSwipe }) {
  const { t, language } = useText();
  const data = useFamilyData();
  const { members } = data;
  const memberId = useMe().member?.id;
  const minute = useMinuteOn(date);

  const dial = useMemo(() => {
    const words = {
      item: (item) => itemTitle(item, t),
      ride: (item) => rideWord(item, { members, memberId, t }),
      gap: (length) => formatDuration(length, language),
    };
    return layOutDial({ size, children: shownChildren, day, problems, memberId, words });
  }, [size, shownChildren, day, problems, members, memberId, t, language]);

  const centre = centreLines({ day, date, minute, shownChildren, memberId, data, t, language });
  const spoken = centre.lines.map(({ text, suffix = "" }) => `${text} ${suffix}`.trim());

  const gestures = useDialGestures({
    onSwipe,
    onTap({ x, y }) {
      const tapped = findTapped(dial, { x: x - size / 2, y: y - size / 2 });
      if (tapped) onPick(tapped);
    },
  });

  return (
    <View
      testID="clock"
      accessible
      role="img"
      aria-label={[t("today.clock"), centre.headline, ...spoken].join(". ")}
      style={[styles.clock, { width: size, height: size }]}
      {...gestures}
    >
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Rings dial={dial} />
        {minute === null ? null : <NowHand dial={dial} minute={minute} />}
        <Lettering dial={dial} />
      </Svg>
      <Centre radius={dial.hole} {...centre} />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    alignSelf: "center",
    // Touches must land on this view, since their position is measured from the view they hit.
    pointerEvents: "box-only",
    ...Platform.select({ web: { touchAction: "pan-y", userSelect: "none", cursor: "pointer" } }),
  },
});
