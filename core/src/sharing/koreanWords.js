// Parts of regular expressions that tell a name in Korean text from an ordinary word.

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join("|")})`;

/** What a class or an errand is called. */
export const ACTIVITY =
  anyOf(`국어 영어 수학 과학 미술 음악 예술 체육 수영 축구 농구 발레 피아노 태권도 논술
  독서 코딩 로봇 놀이 돌봄 늘봄 방과후 동아리 픽업 등원 하원 등교 하교`);

/** What is written straight after a child's name, as theirs. */
export const BELONGING =
  anyOf(`엄마 아빠 맘 친구 생일 담임 선생님 쌤 상담 학교 학원 유치원 어린이집 수업 보강 숙제 시험 준비물
  가방 간식 병원 치과 안과 소아과 데리러 데려다 네집 꺼`);

/** Says what sort of school or class is meant, and not which. */
export const SORT = `(?:${ACTIVITY}|${anyOf(`병설 공립 사립 국공립 종일 오전 오후 아침 저녁 기초 심화 초급
  중급 고급 예비 일`)})`;

const LONG_PARTICLE = anyOf(`한테 에게 에서 하고 보다 처럼 부터 까지 이랑 으로 밖에`);

export const PARTICLE = `(?:(?:${LONG_PARTICLE}|[에께네랑와과])[서는도만의]{0,2}|[은는이가을를의도만])`;

export const WORD_STARTS = "(?<![가-힣])";

export const WORD_ENDS = `(?=${PARTICLE}?(?![가-힣])|${LONG_PARTICLE}|${ACTIVITY})`;

const escapeForRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

/** "민 준" and "Min-jun" are the same names as "민준" and "Minjun". */
export const loosely = (text) =>
  [...text.replace(/[\s-]/g, "")].map(escapeForRegExp).join("[\\s-]?");
