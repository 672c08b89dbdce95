export default {
  en: {
    title: "Arrival alerts",
    toggle: "Arrival alerts",
    toggleHint: "Tell the family when I come within 150 m of an academy",
    openSettings: "Open Settings",
    explain: {
      title: "Turn on arrival alerts",
      what: "When you reach an academy that has a pin, your family gets one notice. If nothing is on there, it goes quietly to their inbox.",
      privacy: "Only the academy and the time are sent. Your position never leaves this phone.",
      phone: "This needs precise location, also while the app is closed. You will be asked next.",
      browser:
        "In a browser this works only while the page is open. You will be asked for location next.",
      continue: "Continue",
      always: {
        title: "One more step",
        message:
          "To notice an arrival with the app closed, choose “Always” or “Allow all the time” next.",
        action: "Continue",
      },
    },
    problems: {
      denied: {
        title: "Location permission is off",
        message:
          "Arrival alerts and “Use my location” need it. Allow it in Settings, then try again.",
      },
      notAlways: {
        title: "Location is allowed only while using the app",
        message:
          "An arrival would be missed with the app closed. Set location to “Always”, then turn alerts on again.",
      },
      approximate: {
        title: "Precise location is off",
        message:
          "An approximate location cannot tell 150 m. Turn on precise location, then try again.",
      },
      locationOff: {
        title: "This phone's location is off",
        message: "Turn on location services, then try again.",
      },
      browserDenied: {
        title: "Location permission is off",
        message:
          "Allow location for this site from the icon beside the address bar, then try again.",
      },
      insecure: {
        title: "This address cannot use location",
        message:
          "A browser gives location only to an https address. “I've arrived” on a ride still works.",
      },
      expoGo: {
        title: "Expo Go cannot watch in the background",
        message:
          "Arrival alerts need a development or release build. “I've arrived” on a ride still works.",
      },
      failed: {
        title: "This phone could not start watching",
        message: "It tries again whenever you open the app.",
      },
      noFix: {
        title: "Your location could not be found",
        message: "Try again outdoors, or pin it on the map.",
      },
    },
    byHand: {
      action: "I've arrived",
      sending: "Telling your family…",
      undo: "Undo arrival",
      sent: "Your family has been told",
      arrivedAt: "You arrived at {{time}}.",
      notNear: {
        title: "Have you arrived for this ride?",
        message: "It is at {{start}}–{{end}}, and it is {{now}} now. Your family will be told.",
        action: "Tell them",
      },
      waiting: "Arrival saved. It goes as soon as there is a connection.",
      refused: "This could not be sent. Arrival alerts says why.",
    },
    pinHere: {
      title: "{{name}} has no pin yet",
      message: "Pin it where you are, and arrival alerts can notice you here next time.",
      action: "Pin it here",
      pinned: "{{name}} is pinned",
    },
    stopped: {
      title: "Arrival alerts have stopped",
      fixed: "Location is allowed again.",
      turnOn: "Turn on again",
      leaveOff: "Leave off",
    },
    leave: {
      title: "Time to leave",
      toggle: "Remind me before my rides",
      hint: "A ride's travel time is added. Driver changes count once this phone has synced.",
      lead: "{{minutes}} min before",
      question: "Want to hear when to leave for your rides?",
      yes: "Remind me",
      no: "No thanks",
      offer: "Remind me when to leave",
      accepted: "You will be reminded {{minutes}} min before your rides. Settings can change that.",
    },
    status: {
      deliveries: "Sending",
      lastSent: "Last arrival sent",
      noneSent: "None from this phone yet",
      unsent: "Not sent yet",
      sendNow: "Send now",
      refused: "This arrival was not accepted",
      test: "Send a test alert",
      lateHint:
        "Your family hears at once while their app is open. With it closed, the notice comes late or when they next open it, with the time you arrived.",
    },
    refusals: {
      futureArrival: "Its time is in the future. Check this phone's clock.",
      staleArrival: "It is more than 60 days old.",
      unknownReference: "The academy or ride has been deleted.",
    },
    watch: {
      watched: "Watching",
      off: "Pinned · alerts are off",
      muted: "Muted for you",
      noPin: "No pin. Tap to add one.",
      overLimit: "Over this phone's limit of {{limit}} places. Watched as its class gets closer.",
      mute: "Mute",
      unmute: "Unmute",
      muteHint: "Mute an academy next to home or work. Only your own arrivals there stop.",
      emptyHint: "Add an academy and pin it on the map.",
    },
  },
  ko: {
    title: "도착 알림",
    toggle: "도착 알림",
    toggleHint: "내가 학원 150m 안에 들어서면 가족에게 알려요",
    openSettings: "설정 열기",
    explain: {
      title: "도착 알림 켜기",
      what: "핀을 놓은 학원에 도착하면 가족에게 한 번만 알려요. 그 시간에 일정이 없으면 알림함에만 조용히 남겨요.",
      privacy: "학원 이름과 시각만 보내요. 내 위치는 이 휴대폰 밖으로 나가지 않아요.",
      phone: "앱이 꺼져 있을 때도 정확한 위치가 필요해요. 이어서 권한을 요청할게요.",
      browser: "브라우저에서는 이 페이지가 열려 있을 때만 동작해요. 이어서 위치 권한을 요청할게요.",
      continue: "계속",
      always: {
        title: "한 단계만 더 남았어요",
        message: "앱이 꺼져 있어도 도착을 알 수 있게, 다음 화면에서 ‘항상 허용’을 골라 주세요.",
        action: "계속",
      },
    },
    problems: {
      denied: {
        title: "위치 권한이 꺼져 있어요",
        message: "도착 알림과 현재 위치를 쓰려면 필요해요. 설정에서 허용한 뒤 다시 해 주세요.",
      },
      notAlways: {
        title: "앱을 쓰는 동안에만 위치가 허용돼 있어요",
        message: "앱이 꺼져 있으면 도착을 놓쳐요. 설정에서 ‘항상 허용’으로 바꾼 뒤 다시 켜 주세요.",
      },
      approximate: {
        title: "정확한 위치가 꺼져 있어요",
        message: "대략적인 위치로는 150m를 가릴 수 없어요. 정확한 위치를 켠 뒤 다시 해 주세요.",
      },
      locationOff: {
        title: "휴대폰의 위치 서비스가 꺼져 있어요",
        message: "위치 서비스를 켠 뒤 다시 해 주세요.",
      },
      browserDenied: {
        title: "위치 권한이 꺼져 있어요",
        message: "주소창 옆 아이콘에서 이 사이트의 위치를 허용한 뒤 다시 해 주세요.",
      },
      insecure: {
        title: "이 주소에서는 위치를 쓸 수 없어요",
        message:
          "브라우저는 https 주소에만 위치를 알려 줘요. 라이드의 ‘도착했어요’는 쓸 수 있어요.",
      },
      expoGo: {
        title: "Expo Go에서는 도착을 감지할 수 없어요",
        message: "개발 빌드나 정식 빌드가 필요해요. 라이드의 ‘도착했어요’는 쓸 수 있어요.",
      },
      failed: { title: "도착 감지를 시작하지 못했어요", message: "앱을 열 때마다 다시 시도해요." },
      noFix: {
        title: "현재 위치를 찾지 못했어요",
        message: "실외에서 다시 해 보거나 지도에서 골라 주세요.",
      },
    },
    byHand: {
      action: "도착했어요",
      sending: "가족에게 알리는 중…",
      undo: "도착 취소",
      sent: "가족에게 도착을 알렸어요",
      arrivedAt: "{{time}}에 도착했어요.",
      notNear: {
        title: "이 라이드 장소에 도착한 게 맞나요?",
        message: "라이드는 {{start}}–{{end}}, 지금은 {{now}}. 가족에게 알림이 가요.",
        action: "알리기",
      },
      waiting: "도착을 저장했어요. 연결되는 대로 보낼게요.",
      refused: "보내지 못했어요. 도착 알림 화면에서 이유를 확인해 주세요.",
    },
    pinHere: {
      title: "{{name}}에는 아직 핀이 없어요",
      message: "지금 있는 곳에 핀을 놓으면 다음부터는 도착을 자동으로 알릴 수 있어요.",
      action: "여기에 핀 놓기",
      pinned: "{{name}}에 핀을 놓았어요",
    },
    stopped: {
      title: "도착 알림이 꺼졌어요",
      fixed: "이제 다시 위치를 쓸 수 있어요.",
      turnOn: "다시 켜기",
      leaveOff: "꺼 두기",
    },
    leave: {
      title: "출발 알림",
      toggle: "내 라이드 전에 알려 주기",
      hint: "이동 시간만큼 더 일찍 알려요. 담당이 바뀌면 이 휴대폰이 동기화된 뒤에 반영돼요.",
      lead: "{{minutes}}분 전",
      question: "라이드 출발 시간을 알려 드릴까요?",
      yes: "알림 받기",
      no: "받지 않기",
      offer: "출발할 때 알려 주기",
      accepted: "내 라이드 {{minutes}}분 전에 알려 드릴게요. 설정에서 바꿀 수 있어요.",
    },
    status: {
      deliveries: "전송 상태",
      lastSent: "마지막으로 보낸 도착",
      noneSent: "이 휴대폰에서는 아직 없어요",
      unsent: "아직 보내지 못했어요",
      sendNow: "지금 보내기",
      refused: "이 도착은 전달되지 않았어요",
      test: "테스트 알림 보내기",
      lateHint:
        "가족이 앱을 열어 두었으면 바로 전해져요. 앱이 꺼져 있으면 늦게 오거나 다음에 열 때 도착 시각과 함께 보여요.",
    },
    refusals: {
      futureArrival: "도착 시각이 미래로 되어 있어요. 휴대폰 시계를 확인해 주세요.",
      staleArrival: "60일이 넘은 도착이에요.",
      unknownReference: "학원이나 라이드가 삭제됐어요.",
    },
    watch: {
      watched: "도착 감지 중",
      off: "핀 있음 · 도착 알림 꺼짐",
      muted: "내 도착은 알리지 않아요",
      noPin: "핀이 없어요. 눌러서 놓아 주세요.",
      overLimit: "이 휴대폰은 {{limit}}곳까지 감지해요. 수업이 가까워지면 감지해요.",
      mute: "제외",
      unmute: "제외 해제",
      muteHint: "집이나 직장 옆 학원은 제외해 두세요. 내 도착에만 적용돼요.",
      emptyHint: "학원을 추가하고 지도에 핀을 놓아 주세요.",
    },
  },
};
