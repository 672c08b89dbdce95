import { useSyncExternalStore } from "react";
import { Banner, ButtonPair, ignoreSecondTap } from "@/components/ui";
import { createMemberValue } from "@/services/background/memberValue";

/** A yes-or-no card that goes for good once the member has answered it on this phone. */
export default function createOneTimeQuestion(storageKey) {
  const stored = createMemberValue(storageKey, { answered: false });
  // Read ahead, so that an answered card does not flash as the app starts.
  stored.load();

  async function markAnswered() {
    await stored.load();
    await stored.update({ answered: true });
  }

  const answering = ({ title, onPress }) => ({
    title,
    async onPress() {
      ignoreSecondTap();
      await markAnswered();
      await onPress?.();
    },
  });

  function Question({ yes, no, ...banner }) {
    const { answered } = useSyncExternalStore(stored.subscribe, stored.get);
    if (answered) return null;
    return (
      <Banner {...banner}>
        <ButtonPair quiet={answering(no)} main={{ ...answering(yes), variant: "primary" }} />
      </Banner>
    );
  }

  return { Question, markAnswered };
}
