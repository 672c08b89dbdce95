import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { SHORTEST_SECRET } from "./tokenKey.js";

const IN_MEMORY = ":memory:";
const WEB_DIR = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));

const RANGE_NAME = z.enum(["loopback", "linklocal", "uniquelocal"]);
const PROXY = z.union([RANGE_NAME, z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function proxiesIn(value) {
  if (/^(off|false)$/i.test(value)) return false;
  return /^\d+$/.test(value) ? Number(value) : value.split(/\s*,\s*/);
}

const settingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default("data"),
    MONGODB_URI: z.string().optional(),
    JWT_SECRET: z
      .string()
      .min(
        SHORTEST_SECRET,
        `use at least ${SHORTEST_SECRET} characters, such as from: openssl rand -hex 32`,
      )
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform(proxiesIn)
      .refine(
        (value) => !Array.isArray(value) || z.array(PROXY).safeParse(value).success,
        'give "off", the number of proxies, or their addresses',
      )
      .default(false),
    RATE_LIMITS: z.enum(["on", "off"]).default("on"),
    SIGN_UP: z.enum(["open", "invite"]).default("open"),
    NTFY_URL: z.url({ protocol: /^https?$/ }).optional(),
    NTFY_TOKEN: z.string().optional(),
    NEIS_API_KEY: z.string().optional(),
    NEIS_BASE_URL: z.url().default("https://open.neis.go.kr/hub"),
  })
  .refine((settings) => !settings.MONGODB_URI || settings.JWT_SECRET, {
    path: ["JWT_SECRET"],
    error: "required with MONGODB_URI, so that every process accepts the same tokens",
  });

/** The settings in `env`, checked. A blank one counts as not set. */
export function readConfig(env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, String(value ?? "").trim()])
    .filter(([, value]) => value);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path}: ${message}`).join("\n"));
  }
  return {
    port: settings.PORT,
    host: settings.HOST,
    // Null keeps everything in memory.
    dataDir: settings.DATA_DIR === IN_MEMORY ? null : path.resolve(settings.DATA_DIR),
    mongodbUri: settings.MONGODB_URI,
    jwtSecret: settings.JWT_SECRET,
    trustProxy: settings.TRUST_PROXY,
    rateLimits: settings.RATE_LIMITS === "on",
    signUp: settings.SIGN_UP,
    ntfy: settings.NTFY_URL
      ? { url: settings.NTFY_URL.replace(/\/+$/, ""), token: settings.NTFY_TOKEN }
      : null,
    neisApiKey: settings.NEIS_API_KEY,
    neisBaseUrl: settings.NEIS_BASE_URL,
    webDir: WEB_DIR,
  };
}
