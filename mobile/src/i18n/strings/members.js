export default {
  en: {
    title: "Members",
    role: { parent: "Parent", guardian: "Guardian" },
    me: "You",
    paused: "No access without the plan",
    invites: "Invites",
    invite: { parent: "Invite parent", guardian: "Invite guardian" },
    can: {
      parent: "Edits everything, as you do. Two parents a family.",
      guardian: "Sees schedules and marks rides done. With the family plan.",
    },
    howToJoin: "They create an account, then enter this code. Send it only to people you trust.",
    validUntil: "It works until {{until}}.",
    lapsed: "The last code has lapsed. A new one shows here once the server is reached.",
    copy: "Copy code",
    copied: "Copied",
    share: "Share invitation",
    invitation:
      "Join {{family}} on Family Planner. Create an account and enter the code {{code}} by {{until}}.",
    removeLabel: "Remove {{name}}",
    remove: {
      title: "Remove {{name}}?",
      message:
        "They lose access at once, their rides need a new driver, and the invite codes change.",
      action: "Remove",
    },
    removed: "{{name}} was removed",
    leaveFamily: "Leave family",
    leave: {
      title: "Leave this family?",
      message: "Its schedules are cleared from this phone. You need a new invite to come back.",
      action: "Leave",
    },
    leaveLast: {
      title: "Leave and delete this family?",
      message: "You are the only parent, so the family and all its schedules are deleted for good.",
      action: "Delete family",
    },
  },
  ko: {
    title: "구성원",
    role: { parent: "부모", guardian: "보호자" },
    me: "나",
    paused: "플랜이 없어 이용 중지",
    invites: "초대",
    invite: { parent: "부모 초대", guardian: "보호자 초대" },
    can: {
      parent: "모든 일정을 함께 수정해요. 부모는 두 명까지예요.",
      guardian: "일정을 보고 라이드 완료를 표시해요. 패밀리 플랜 전용이에요.",
    },
    howToJoin: "계정을 만든 뒤 이 코드를 입력하면 돼요. 믿을 수 있는 분에게만 보내 주세요.",
    validUntil: "{{until}}까지 쓸 수 있어요.",
    lapsed: "지난 코드는 기간이 끝났어요. 서버에 연결되면 새 코드가 나와요.",
    copy: "코드 복사",
    copied: "복사했어요",
    share: "초대장 보내기",
    invitation:
      "‘우리집 하루’에서 {{family}} 일정을 함께 봐요. 가입한 뒤 초대 코드를 입력해 주세요: {{code}} ({{until}}까지)",
    removeLabel: "{{name}} 내보내기",
    remove: {
      title: "{{name}} 님을 내보낼까요?",
      message:
        "바로 일정을 볼 수 없게 되고, 맡은 라이드는 운전자를 다시 정해야 해요. 초대 코드도 바뀌어요.",
      action: "내보내기",
    },
    removed: "{{name}} 님을 내보냈어요",
    leaveFamily: "가족에서 나가기",
    leave: {
      title: "가족에서 나갈까요?",
      message: "이 휴대폰에서 일정이 지워져요. 돌아오려면 다시 초대받아야 해요.",
      action: "나가기",
    },
    leaveLast: {
      title: "가족을 삭제하고 나갈까요?",
      message: "다른 부모가 없어서 가족과 모든 일정이 삭제돼요. 되돌릴 수 없어요.",
      action: "가족 삭제",
    },
  },
};
