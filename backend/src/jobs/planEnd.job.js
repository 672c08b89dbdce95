// When the plan ends, guardians stop counting as drivers, though no record changes.
import { DAY_MS } from "#core";
import { checkProblems } from "../services/notices/problemNotices.js";

const endOf = ({ data }) => Date.parse(data.family.planExpiresAt);

export default {
  name: "planEnd",
  watches: ["family"],

  nextAt: (draft) => (endOf(draft) > draft.now ? endOf(draft) : Infinity),

  async run(draft) {
    if (endOf(draft) <= draft.now)
      await checkProblems(draft, { quiet: draft.now - endOf(draft) > DAY_MS });
  },
};
