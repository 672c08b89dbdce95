import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const onPath = (name) => which.sync(name, { nothrow: true });

export const findChromium = () => process.env.CHROMIUM || CHROMIUM_NAMES.map(onPath).find(Boolean);

export const findMongod = () => process.env.MONGOD || onPath("mongod");
