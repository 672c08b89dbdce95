import api from "./api";

// The server may wait on the school service, and retry it.
const SEARCH_TIMEOUT_MS = 30_000;

/** `{ schools, more, sample }` */
export async function searchSchools(name, signal) {
  const response = await api.get("/schools", {
    params: { name },
    signal,
    timeout: SEARCH_TIMEOUT_MS,
  });
  return response.data.data;
}
