// Parents title a class with its academy's name, of which only the subject says what it is.
const SUBJECTS =
  `국어 영어 수학 과학 사회 역사 한국사 논술 독서 한자 중국어 일본어 어학원 코딩 로봇 바둑
  체스 주산 연산 웅변 스피치 피아노 바이올린 첼로 플루트 드럼 우쿨렐레 성악 합창 음악 미술 공예 요리
  태권도 합기도 검도 유도 주짓수 복싱 수영 축구 농구 야구 배구 탁구 테니스 배드민턴 줄넘기 스케이트
  발레 댄스 무용 체조 체육 돌봄 늘봄 방과후 유치원 어린이집 공부방 독서실 치과 병원
  english maths math science coding reading writing chess piano violin cello art music ballet dance
  taekwondo swimming swim soccer football tennis care`.split(/\s+/);
// Korean runs a name and its subject together; in English a subject is a word of its own.
const SUBJECT = new RegExp(
  SUBJECTS.map((word) => (/^[a-z]/.test(word) ? `\\b${word}\\b` : word)).join("|"),
  "gi",
);
const KIND_OF_PLACE = /(학원|교습소|교실|센터|클럽|수업|^(academy|class|lessons?|club))$/i;

/**
 * The word of a title that says what it is: "피아노" of "소리샘 피아노". The academy's own name
 * comes first, so the last known subject wins, and failing that the last word.
 */
export function subjectOf(title) {
  const known = title.match(SUBJECT)?.at(-1);
  if (known) return known;
  const words = title.split(/\s+/).map((word) => word.replace(KIND_OF_PLACE, ""));
  return words.findLast((word) => word && !/\d/.test(word)) ?? title;
}
