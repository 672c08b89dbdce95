import os from "node:os";

const EVERY_ADDRESS = ["0.0.0.0", "::"];

/** What a phone on the same network can type to reach the server at `url`, listening on `host`. */
export function networkUrls(url, host, interfaces = os.networkInterfaces) {
  if (!EVERY_ADDRESS.includes(host)) return [];
  return Object.values(interfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `http://${address}:${new URL(url).port || 80}`);
}
