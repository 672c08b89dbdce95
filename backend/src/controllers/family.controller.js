import { z } from "zod";
import { accountSchemas, byJoining, field } from "#core";
import { userOf } from "../services/auth/accounts.service.js";
import { checkAccess, findMembership } from "../services/auth/sessions.service.js";
import { CODE_FIELDS, haveCodesLapsed, replaceLapsedCodes } from "../services/family/invites.js";
import { leaveFamily, removeMember } from "../services/family/leaving.service.js";
import * as members from "../services/family/members.service.js";
import { planOf, purchasePlan } from "../services/family/plan.service.js";
import { presenterFor } from "../services/family/present.js";
import { parseInput, refusal } from "../utils/ApiError.js";
import { reply } from "../utils/reply.js";

const inviteSchema = z.object({ role: field.oneOf(Object.keys(CODE_FIELDS)) });

export default function createFamilyController(context) {
  async function userWithoutFamily({ session }) {
    if (session.familyId) throw refusal("alreadyInFamily");
    return userOf(context, session);
  }

  function presentMembership({ family, member }) {
    const present = presenterFor(member, family, context.now());
    return { family: present("family", family), member: present("members", member) };
  }

  return {
    async create(req, res) {
      const { name } = parseInput(accountSchemas.createFamily, req.body);
      const user = await userWithoutFamily(req);
      await members.checkSignUpOpen(context);
      const membership = await members.createFamily(context, user, name);
      reply(res, presentMembership(membership), 201);
    },

    async join(req, res) {
      const { inviteCode } = parseInput(accountSchemas.joinFamily, req.body);
      const user = await userWithoutFamily(req);
      reply(res, presentMembership(await members.joinFamily(context, user, inviteCode)));
    },

    async show(req, res) {
      // The job that replaces lapsed codes may not have had its turn yet.
      const family = haveCodesLapsed(req.family, context.now())
        ? await context.families.write(req.family.id, replaceLapsedCodes)
        : req.family;
      const present = presenterFor(req.member, family, context.now());
      reply(res, {
        family: present("family", family),
        members: req.members.toSorted(byJoining).map((member) => present("members", member)),
      });
    },

    async invite(req, res) {
      const { role } = parseInput(inviteSchema, req.body);
      reply(res, await members.invite(context, req.family.id, req.member.id, role));
    },

    // An expired guardian can still leave, so this route cannot stand behind requireMember.
    async removeOrLeave(req, res) {
      const { member, family } = (await findMembership(context, req.session)) ?? {};
      if (member?.id === req.params.id) {
        const eraseIfLast = req.query.eraseFamily === "true";
        await leaveFamily(context, req.session, { eraseIfLast });
      } else {
        checkAccess(member, family, context.now());
        if (member.role !== "parent") throw refusal("parentsOnly");
        const removal = { familyId: family.id, parentId: member.id, memberId: req.params.id };
        await removeMember(context, removal);
      }
      reply(res);
    },

    showPlan(req, res) {
      reply(res, planOf(req.family, context.now()));
    },

    async purchase(req, res) {
      const seen = parseInput(accountSchemas.purchase, req.body);
      const family = await purchasePlan(context, req.family.id, req.member.id, seen);
      reply(res, presenterFor(req.member, family, context.now())("family", family));
    },
  };
}
