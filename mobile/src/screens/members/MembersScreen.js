import { founderOf, LIMITS } from "@family-planner/core";
import { router } from "expo-router";
import { useState } from "react";

import LinkRow from "@/components/LinkRow";
import RenameForm from "@/components/RenameForm";
import RequestProblem from "@/components/RequestProblem";
import { confirm, IconButton, Row, Screen, Section, showToast } from "@/components/ui";
import { useMe, useRecords } from "@/hooks/useFamily";
import useRequest from "@/hooks/useRequest";
import { useText } from "@/i18n";
import { prepareInvite, removeMember } from "@/services/family.service";
import { colors } from "@/theme";
import InviteSheet from "./InviteSheet";
import LeaveFamilyButton from "./LeaveFamilyButton";

function MemberRow({ member, isFounder, onRemove }) {
  const { t } = useText();
  const { member: me, isParent, plus } = useMe();
  const isMe = member.id === me.id;
  const paused = member.role === "guardian" && !plus;
  const notes = [
    t(`members.role.${member.role}`),
    isMe && t("members.me"),
    paused && t("members.paused"),
  ];
  return (
    <Row
      icon={member.role === "parent" ? "person" : "heart"}
      color={paused ? colors.textMuted : colors.primary}
      title={member.displayName}
      subtitle={notes.filter(Boolean).join(" · ")}
      right={
        isParent && !isMe && !isFounder ? (
          <IconButton
            icon="person-remove-outline"
            color={colors.danger}
            label={t("members.removeLabel", { name: member.displayName })}
            onPress={() => onRemove(member)}
          />
        ) : null
      }
    />
  );
}

function Invites({ members }) {
  const { t } = useText();
  const { family, plus } = useMe();
  const [invited, setInvited] = useState(null);
  const request = useRequest();
  const parents = members.filter(({ role }) => role === "parent").length;
  const codes = { parent: family.inviteCode, guardian: family.guardianInviteCode };
  const refusals = {
    parent: parents >= LIMITS.parents && "parentSeatsFull",
    guardian: !plus && "guardianNeedsPlan",
  };

  const handleInvite = (role) => {
    const reason = refusals[role];
    if (reason) return router.push({ pathname: "/plan", params: { reason } });
    setInvited(role);
    return request.run(() => prepareInvite(role));
  };
  return (
    <Section title={t("members.invites")}>
      {Object.keys(codes).map((role) => (
        <Row
          key={role}
          icon="person-add"
          title={t(`members.invite.${role}`)}
          subtitle={t(`members.can.${role}`)}
          onPress={() => handleInvite(role)}
        />
      ))}
      {codes[invited] ? (
        <InviteSheet
          role={invited}
          code={codes[invited]}
          request={request}
          onClose={() => setInvited(null)}
        />
      ) : null}
    </Section>
  );
}

export default function MembersScreen() {
  const { t } = useText();
  const { family, isParent } = useMe();
  const members = useRecords("members");
  const request = useRequest();

  const handleRemove = async ({ id, displayName: name }) => {
    if (!(await confirm(t("members.remove", { name, returnObjects: true })))) return;
    await request.run(async () => {
      await removeMember(id);
      showToast(t("members.removed", { name }));
    });
  };
  return (
    <Screen back title={t("more.links.members")} subtitle={isParent ? undefined : family.name}>
      {isParent ? (
        <RenameForm
          collection="family"
          record={family}
          name="name"
          label={t("account.family.create.label")}
        />
      ) : null}
      <RequestProblem request={request} />
      <Section title={t("members.title")}>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isFounder={member === founderOf(members)}
            onRemove={handleRemove}
          />
        ))}
      </Section>
      <LinkRow to="busy" />
      {isParent ? <Invites members={members} /> : null}
      <LeaveFamilyButton variant="danger" />
    </Screen>
  );
}
