const TEXTS = {
  en: {
    joined: {
      title: "New family member",
      parent: (who) => `${who} joined the family as a parent`,
      guardian: (who) => `${who} joined the family as a guardian`,
    },
  },
  ko: {
    joined: {
      title: "새 구성원",
      parent: (who) => `${who} 님이 부모로 참여했어요`,
      guardian: (who) => `${who} 님이 보호자로 참여했어요`,
    },
  },
};

function joined({ who, role }, language) {
  const texts = TEXTS[language].joined;
  return { title: texts.title, body: texts[role](who) };
}

export default { joined };
