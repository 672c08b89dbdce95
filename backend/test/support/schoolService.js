import { once } from "node:events";
import { createServer } from "node:http";

// A loopback double of the school service. Every row built here is invented.

export const API_KEY = "invented-secret-key";
export const SCHOOL = {
  regionCode: "B10",
  schoolCode: "7000001",
  schoolName: "지어낸초등학교",
  schoolKind: "초등학교",
};

export const resultReply = (CODE) => ({ RESULT: { CODE, MESSAGE: "" } });

/** The page of `rows` that a request asks for, in the service's envelope. */
export function rowsReply({ endpoint, pIndex, pSize }, rows) {
  const row = rows.slice((pIndex - 1) * pSize, pIndex * pSize);
  if (row.length === 0) return resultReply("INFO-200");
  const head = [{ list_total_count: rows.length }, resultReply("INFO-000")];
  return { [endpoint]: [{ head }, { row }] };
}

export const schoolRow = (fields) => ({
  ATPT_OFCDC_SC_CODE: SCHOOL.regionCode,
  SD_SCHUL_CODE: SCHOOL.schoolCode,
  SCHUL_NM: SCHOOL.schoolName,
  SCHUL_KND_SC_NM: SCHOOL.schoolKind,
  ORG_RDNMA: "서울특별시 가상구 1",
  ...fields,
});

export const lessonRows = (ymd, subjects, fields) =>
  subjects.map((ITRT_CNTNT, index) => ({
    ALL_TI_YMD: ymd,
    PERIO: String(index + 1),
    ITRT_CNTNT,
    ...fields,
  }));

/**
 * Serves `service.tables[endpoint]` (rows, or a function of the request), unless `service.answer`
 * gives a body for the request. `service.requests` lists each one's endpoint and parameters.
 */
export async function startSchoolService(t, tables = {}) {
  const service = { tables: { schoolInfo: [schoolRow()], ...tables }, requests: [], answer() {} };
  const server = createServer(async (req, res) => {
    const url = new URL(req.url, "http://localhost");
    const endpoint = url.pathname.split("/").at(-1);
    const request = { endpoint, ...Object.fromEntries(url.searchParams) };
    service.requests.push(request);
    if (req.headers.accept.includes("json")) return res.writeHead(500).end();
    const table = service.tables[endpoint] ?? [];
    const body =
      (await service.answer(request, res)) ??
      rowsReply(request, Array.isArray(table) ? table : table(request));
    res.setHeader("Content-Type", "text/html");
    return res.end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  service.url = `http://127.0.0.1:${server.address().port}/hub`;
  service.env = { NEIS_API_KEY: API_KEY, NEIS_BASE_URL: service.url };
  return service;
}
