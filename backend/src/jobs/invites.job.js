import { invitesExpireAt } from "#core";
import { haveCodesLapsed, replaceLapsedCodes } from "../services/family/invites.js";

export default {
  name: "invites",
  watches: ["family"],
  nextAt: ({ data: { family }, now }) =>
    haveCodesLapsed(family, now) ? now : invitesExpireAt(family),
  run: replaceLapsedCodes,
};
