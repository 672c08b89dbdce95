import { LIMITS } from "../records/limits.js";

const megabytes = LIMITS.photoBytes / 1e6;
const megapixels = LIMITS.photoPixels / 1e6;

export default {
  noScansLeft: {
    status: 402,
    en: `All ${LIMITS.scansPerYear} scans of this plan year are used.`,
    ko: `이번 이용 기간의 스캔 ${LIMITS.scansPerYear}회를 모두 썼어요.`,
  },
  noPhoto: {
    status: 400,
    en: "Send one picture as the multipart field photo.",
    ko: "사진 한 장을 보내 주세요.",
  },
  photoTooLarge: {
    status: 413,
    en: `The photo is too large. Choose one under ${megabytes} MB and ${megapixels} megapixels.`,
    ko: `사진이 너무 커요. ${megabytes}MB, ${megapixels * 100}만 화소 이하의 사진을 골라 주세요.`,
  },
  notPicture: {
    status: 415,
    en: "This file is not a picture that can be opened. Choose a JPEG, PNG or WebP.",
    ko: "열 수 있는 사진이 아니에요. JPEG, PNG, WebP 사진을 골라 주세요.",
  },
  tooMuchText: {
    status: 422,
    en: "There is too much text in this photo. Crop it to the timetable.",
    ko: "사진에 글자가 너무 많아요. 시간표 부분만 잘라서 다시 해 주세요.",
  },
  noClockTimes: {
    status: 422,
    en: "This timetable shows periods or subjects but no clock times. Choose one with times. School lessons are filled in from the child's school.",
    ko: "교시나 과목만 있고 시각이 없는 시간표예요. 시각이 적힌 시간표를 골라 주세요. 학교 수업은 아이의 학교를 등록하면 자동으로 채워져요.",
  },
  noEndTimes: {
    status: 422,
    en: "This timetable shows when classes start, but not when they end. Add them from the calendar.",
    ko: "시작 시각만 있고 끝나는 시각이 없는 시간표예요. 달력에서 직접 추가해 주세요.",
  },
  unreadablePhoto: {
    status: 422,
    en: "No classes with times could be read. Try a sharper, straight-on photo that shows the times.",
    ko: "시간이 적힌 수업을 읽지 못했어요. 시간이 또렷하게 나온 반듯한 사진으로 다시 해 주세요.",
  },
};
