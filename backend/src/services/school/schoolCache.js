import { DAY_MS, koreanDate } from "#core";
import { createAllowance } from "./allowance.js";
import { keptRange, sourceOf, staleAt } from "./freshness.js";
import { SchoolServiceError, createNeisClient } from "./neisClient.js";
import { fetchSchoolDays, searchSchools } from "./neisQueries.js";
import { sampleClient } from "./sampleSchools.js";

const CACHE_LIFE_MS = 60 * DAY_MS;
const REQUESTS_PER_FETCH = 4;
const caches = new WeakMap();

function createSchoolCache({ config, log, now, stopping, store }) {
  const { neisApiKey: apiKey, neisBaseUrl: baseUrl } = config;
  const client = apiKey ? createNeisClient({ baseUrl, apiKey, now, stopping }) : sampleClient;
  const lookups = new Map();
  const take = client.sample ? () => true : createAllowance(now);

  async function lookUp(key, { isFresh, isAllowed, fetchValue }) {
    const entry = await store.cacheGet(key);
    if (entry && isFresh(entry)) return { value: entry.value, failed: false };
    if (!isAllowed()) return { value: entry?.value, failed: true, limited: true };
    try {
      const at = now();
      const value = await fetchValue(at);
      await store.cacheSet(key, { at, value }, at + CACHE_LIFE_MS);
      return { value, failed: false };
    } catch (error) {
      if (!(error instanceof SchoolServiceError)) throw error;
      log.error(error.message);
      return { value: entry?.value, failed: true };
    }
  }

  /**
   * `{ value, failed, limited }`. On a failure, or past the family's share (`limited`), the value is
   * the old one, if there is any.
   */
  function cached(name, request) {
    const key = `${client.sample ? "sample" : "neis"}:${name}`;
    // Families that ask for one class at the same moment share one fetch.
    if (!lookups.has(key)) {
      lookups.set(
        key,
        lookUp(key, request).finally(() => lookups.delete(key)),
      );
    }
    return lookups.get(key);
  }

  return {
    sample: client.sample,

    search: (familyId, name) =>
      cached(`search:${name}`, {
        isFresh: ({ at }) => Math.abs(now() - at) < DAY_MS,
        isAllowed: () => take(familyId, 1),
        fetchValue: async () => ({ ...(await searchSchools(client, name)), sample: client.sample }),
      }),

    /** The days of a child's class: over `range`, or else those that a family keeps. */
    days(familyId, child, { range, maxAgeMs = Infinity } = {}) {
      const today = koreanDate(now());
      const source = sourceOf(child, today);
      return cached(range ? `days:${source}:${range.from}:${range.to}` : `days:${source}`, {
        isFresh: ({ at, value }) =>
          Math.abs(now() - at) < maxAgeMs && now() < staleAt(value, now()),
        isAllowed: () => take(familyId, REQUESTS_PER_FETCH),
        async fetchValue(at) {
          const days = await fetchSchoolDays(client, child, range ?? keptRange(child, today));
          return days.map((day) => ({ ...day, source, fetchedAt: new Date(at).toISOString() }));
        },
      });
    },
  };
}

/** The server's one way to the school service, cached for all families. */
export function schoolCacheOf(context) {
  if (!caches.has(context)) caches.set(context, createSchoolCache(context));
  return caches.get(context);
}
