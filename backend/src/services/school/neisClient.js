import { setTimeout as delay } from "node:timers/promises";
import { koreanDate } from "#core";

const PAGE_SIZE = 1000;
const TIMEOUT_MS = 8000;
const RETRY_DELAYS_MS = [300, 1200];
const NO_ROWS = "INFO-200";
const DAILY_CAP = "ERROR-337";
const PASSING_FAULTS = ["ERROR-500", "ERROR-600", "ERROR-601", "UNREACHABLE", "UNREADABLE"];

/** Carries a result code and a cause, and nothing of the request, whose address holds the key. */
export class SchoolServiceError extends Error {
  constructor(code, detail) {
    super(`The school service failed: ${code}${detail ? ` (${detail})` : ""}`);
    this.code = code;
  }
}

// An error's message may quote the address. Its code, such as ENOTFOUND, never does.
const causeOf = (error) =>
  error.name === "TimeoutError"
    ? `no answer in ${TIMEOUT_MS / 1000} s`
    : (error.cause?.code ?? error.name);

/** Results and refusals alike come as HTTP 200 of any content type; an outage may come as HTML. */
async function readReply(url, stopping) {
  // Held here, since a combined signal does not keep a timeout from being collected.
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  let response;
  try {
    // Asking for application/json gets HTTP 500.
    const options = { headers: { Accept: "*/*" }, signal: AbortSignal.any([timeout, stopping]) };
    response = await fetch(url, options);
    return await response.json();
  } catch (error) {
    if (stopping.aborted) throw new SchoolServiceError("STOPPED");
    if (error instanceof SyntaxError) {
      throw new SchoolServiceError("UNREADABLE", `HTTP ${response.status}`);
    }
    throw new SchoolServiceError("UNREACHABLE", causeOf(timeout.reason ?? error));
  }
}

function pageIn(reply, endpoint) {
  const head = reply?.[endpoint]?.[0]?.head;
  const rows = reply?.[endpoint]?.[1]?.row;
  const total = head?.[0]?.list_total_count;
  const result = reply?.RESULT ?? head?.[1]?.RESULT;
  if (Array.isArray(rows) && Number.isInteger(total)) return { rows, total };
  if (result?.CODE === NO_ROWS) return { rows: [], total: 0 };
  throw new SchoolServiceError(
    /^(INFO|ERROR)-\d+$/.test(result?.CODE) ? result.CODE : "UNREADABLE",
  );
}

/** The NEIS open API as rows, until the signal `stopping`. `sampleClient` has the same shape. */
export function createNeisClient({
  baseUrl,
  apiKey,
  now,
  stopping = new AbortController().signal,
  retryDelaysMs = RETRY_DELAYS_MS,
}) {
  let cappedOn = null;

  async function page(endpoint, params, { index = 1, size = PAGE_SIZE } = {}) {
    if (cappedOn === koreanDate(now())) throw new SchoolServiceError(DAILY_CAP);
    const query = { KEY: apiKey, Type: "json", pIndex: index, pSize: size, ...params };
    const url = `${baseUrl.replace(/\/$/, "")}/${endpoint}?${new URLSearchParams(query)}`;
    for (let attempt = 0; ; attempt++) {
      try {
        return pageIn(await readReply(url, stopping), endpoint);
      } catch (error) {
        if (error.code === DAILY_CAP) cappedOn = koreanDate(now());
        if (!PASSING_FAULTS.includes(error.code) || attempt === retryDelaysMs.length) throw error;
        await delay(retryDelaysMs[attempt]);
      }
    }
  }

  async function allRows(endpoint, params) {
    const first = await page(endpoint, params);
    const rows = [...first.rows];
    for (let index = 2; rows.length < first.total; index++) {
      // A short page before the end means cut-off data: a request whose key the service ignores
      // gets the same five rows for every page.
      if (rows.length < (index - 1) * PAGE_SIZE) throw new SchoolServiceError("INCOMPLETE");
      rows.push(...(await page(endpoint, params, { index })).rows);
    }
    return rows;
  }

  return { sample: false, page, allRows };
}
