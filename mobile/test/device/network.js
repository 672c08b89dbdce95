import path from "node:path";

// Jest's React Native resolver would pick the browser build, which needs XMLHttpRequest.
export const axios = require(
  path.join(path.dirname(require.resolve("axios/package.json")), "dist/node/axios.cjs"),
);

const sendOverHttp = axios.getAdapter("http");

const failure = (config, code) => new axios.AxiosError("The request failed", code, config);

/** A phone's connection. `mode` is "up", "down", "hanging", or "losingReplies". */
export default class Network {
  mode = "up";
  /** Each `{ url, data }` that the app tried to send. */
  requests = [];

  async #send(config) {
    this.requests.push({ url: config.url, data: config.data });
    const { mode } = this;
    if (mode === "down") throw failure(config, "ERR_NETWORK");
    const reply = await sendOverHttp({ ...config, proxy: false });
    if (mode === "losingReplies") throw failure(config, "ERR_NETWORK");
    return reply;
  }

  /** The axios module for one process. `bridge` wraps calls that leave the process. */
  moduleFor(bridge) {
    const send = bridge((config) => this.#send(config));
    const hang = (config) =>
      new Promise((resolve, reject) => {
        setTimeout(() => reject(failure(config, "ECONNABORTED")), config.timeout).unref();
      });
    const adapter = (config) => (this.mode === "hanging" ? hang(config) : send(config));
    return { ...axios, create: (options) => axios.create({ ...options, adapter }) };
  }
}
