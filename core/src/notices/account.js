const TEXTS = {
  en: {
    joined: {
      title: "New family member",
      parent: (who) => `${who} joined the family as a parent`,
      guardian: (who) => `${who} joined the family as a guardian`,
    },
    ntfyTest: { title: "Test", body: "It works. Arrivals will show up like this." },
    ntfyChanged: {
      title: "Subscribe in ntfy again",
      body: "Your password changed, so your ntfy topic did too. Subscribe to the new one.",
    },
  },
  ko: {
    joined: {
      title: "새 구성원",
      parent: (who) => `${who} 님이 부모로 참여했어요`,
      guardian: (who) => `${who} 님이 보호자로 참여했어요`,
    },
    ntfyTest: { title: "테스트", body: "잘 연결됐어요. 도착 알림이 이렇게 와요." },
    ntfyChanged: {
      title: "ntfy를 다시 구독해 주세요",
      body: "비밀번호가 바뀌어서 ntfy 주제도 바뀌었어요. 새 주제를 구독해 주세요.",
    },
  },
};

function joined({ who, role }, language) {
  const texts = TEXTS[language].joined;
  return { title: texts.title, body: texts[role](who) };
}

const fixed = (type) => (params, language) => TEXTS[language][type];

export default { joined, ntfyTest: fixed("ntfyTest"), ntfyChanged: fixed("ntfyChanged") };
