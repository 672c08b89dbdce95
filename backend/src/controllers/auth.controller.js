import { accountSchemas } from "#core";
import * as accounts from "../services/auth/accounts.service.js";
import { endSession, findMembership } from "../services/auth/sessions.service.js";
import { presenterFor } from "../services/family/present.js";
import { parseInput } from "../utils/ApiError.js";
import { reply } from "../utils/reply.js";

export default function createAuthController(context) {
  return {
    async register(req, res) {
      const token = await accounts.register(context, parseInput(accountSchemas.register, req.body));
      reply(res, { token }, 201);
    },

    async login(req, res) {
      const token = await accounts.signIn(context, parseInput(accountSchemas.login, req.body));
      reply(res, { token });
    },

    async logout(req, res) {
      await endSession(context, req.session.id);
      reply(res);
    },

    async me(req, res) {
      const { id, email, displayName } = await accounts.userOf(context, req.session);
      const { member, family } = (await findMembership(context, req.session)) ?? {};
      reply(res, {
        user: { id, email, displayName },
        member: member ? presenterFor(member, family, context.now())("members", member) : null,
      });
    },

    async changePassword(req, res) {
      const passwords = parseInput(accountSchemas.changePassword, req.body);
      await accounts.changePassword(context, req.session, passwords);
      reply(res);
    },

    async deleteAccount(req, res) {
      const confirmation = parseInput(accountSchemas.deleteAccount, req.body);
      await accounts.deleteAccount(context, req.session, confirmation);
      reply(res);
    },
  };
}
