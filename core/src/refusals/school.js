export default {
  schoolServiceDown: {
    status: 503,
    en: "The school service is not answering. Try again later.",
    ko: "학교 정보 서비스가 응답하지 않아요. 잠시 뒤에 다시 해 주세요.",
  },
};
