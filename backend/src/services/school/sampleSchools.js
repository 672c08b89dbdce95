// Fictional schools with one fixed week, served when there is no key for the school service.
import { datesBetween, holidayName, weekdayOf } from "#core";

const sampleSchool = (schoolCode, schoolName, schoolKind, street) => ({
  regionCode: "X00",
  schoolCode,
  schoolName,
  schoolKind,
  address: `가상시 샘플구 ${street}`,
});

export const SAMPLE_SCHOOLS = [
  sampleSchool("9900001", "무지개샘플초등학교", "초등학교", "무지개로 1"),
  sampleSchool("9900002", "구름샘플초등학교", "초등학교", "구름로 2"),
  sampleSchool("9900003", "별빛샘플중학교", "중학교", "별빛로 3"),
  sampleSchool("9900004", "은하수샘플고등학교", "고등학교", "은하수로 4"),
];

// Each list runs from Monday to Friday.
const LOWER_GRADES = [
  "국어 수학 바른생활 즐거운생활",
  "국어 국어 수학 슬기로운생활 즐거운생활",
  "수학 국어 슬기로운생활 즐거운생활 창체",
  "국어 수학 바른생활 즐거운생활 창체",
  "국어 수학 슬기로운생활 즐거운생활",
];
const WEEKS = {
  elsTimetable: [
    "국어 수학 사회 과학 체육",
    "수학 국어 영어 미술 미술 도덕",
    "국어 과학 수학 음악 창체",
    "사회 국어 수학 영어 체육 음악",
    "국어 사회 과학 체육 창체",
  ],
  misTimetable: [
    "국어 수학 영어 과학 체육 도덕",
    "수학 사회 국어 영어 미술 미술 정보",
    "영어 과학 수학 국어 음악 체육",
    "과학 국어 사회 수학 기술·가정 영어 진로활동",
    "사회 영어 과학 체육 국어 동아리활동",
  ],
  hisTimetable: [
    "국어 수학 영어 통합과학 한국사 체육 정보",
    "수학 통합사회 국어 영어 미술 미술 통합과학",
    "영어 통합과학 수학 국어 자율활동 동아리활동",
    "한국사 국어 통합사회 수학 음악 영어 진로활동",
    "통합사회 영어 통합과학 체육 국어 수학 한국사",
  ],
};
const LUNCHES = [
  "현미밥 쇠고기미역국 달걀말이 배추김치",
  "카레라이스 유부장국 깍두기 사과",
  "잔치국수 주먹밥 열무김치 요구르트",
  "보리밥 된장찌개 제육볶음 상추쌈",
  "비빔밥 콩나물국 군만두 귤",
];

const dashed = (ymd) => ymd.replace(/(\d{4})(\d\d)(\d\d)/, "$1-$2-$3");

function everySchoolDay(week, from, to, rowsFor) {
  return datesBetween(dashed(from), dashed(to)).flatMap((date) => {
    const words = week[weekdayOf(date) - 1]?.split(" ");
    return words && !holidayName(date) ? rowsFor(date.replaceAll("-", ""), words) : [];
  });
}

function schoolsMatching({ SCHUL_NM: name, ATPT_OFCDC_SC_CODE, SD_SCHUL_CODE }) {
  return SAMPLE_SCHOOLS.filter((school) =>
    name
      ? `${school.schoolName} sample`.includes(name.toLowerCase())
      : school.regionCode === ATPT_OFCDC_SC_CODE && school.schoolCode === SD_SCHUL_CODE,
  );
}

async function allRows(endpoint, params) {
  const schools = schoolsMatching(params);
  if (endpoint === "schoolInfo") {
    return schools.map((school) => ({
      ATPT_OFCDC_SC_CODE: school.regionCode,
      SD_SCHUL_CODE: school.schoolCode,
      SCHUL_NM: school.schoolName,
      SCHUL_KND_SC_NM: school.schoolKind,
      ORG_RDNMA: school.address,
    }));
  }
  if (!schools.length) return [];
  if (endpoint === "mealServiceDietInfo") {
    return everySchoolDay(LUNCHES, params.MLSV_FROM_YMD, params.MLSV_TO_YMD, (ymd, dishes) => [
      { MLSV_YMD: ymd, MMEAL_SC_CODE: "2", MMEAL_SC_NM: "중식", DDISH_NM: dishes.join("<br/>") },
    ]);
  }
  const week = endpoint === "elsTimetable" && params.GRADE <= 2 ? LOWER_GRADES : WEEKS[endpoint];
  if (!week) return [];
  return everySchoolDay(week, params.TI_FROM_YMD, params.TI_TO_YMD, (ymd, subjects) =>
    subjects.map((subject, index) => ({
      ALL_TI_YMD: ymd,
      PERIO: String(index + 1),
      ITRT_CNTNT: subject,
    })),
  );
}

/** Answers in the service's own rows, so that everything past the HTTP client is the same code. */
export const sampleClient = {
  sample: true,
  allRows,
  async page(endpoint, params) {
    const rows = await allRows(endpoint, params);
    return { rows, total: rows.length };
  },
};
