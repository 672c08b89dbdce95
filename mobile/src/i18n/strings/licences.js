export default {
  en: {
    title: "Licences",
    map: "Map",
    mapNote:
      "The map is OpenStreetMap data, filtered and simplified, under the Open Database Licence. A build without map tiles takes town names from GeoNames.",
    school: "Timetables, meals and school calendars",
    scan: "Timetable scan",
    app: "App",
  },
  ko: {
    title: "라이선스",
    map: "지도",
    mapNote:
      "지도는 OpenStreetMap 데이터를 간추린 것으로, Open Database License를 따라요. 지도 타일이 없는 빌드는 GeoNames의 지명을 써요.",
    school: "시간표 · 급식 · 학사일정",
    scan: "시간표 스캔",
    app: "앱",
  },
};
