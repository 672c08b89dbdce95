import { readdir } from "node:fs/promises";

/** The default exports of the files in `folder` (a URL) that end in `suffix`, in name order. */
export async function loadModules(folder, suffix) {
  const names = (await readdir(folder)).filter((name) => name.endsWith(suffix)).sort();
  return Promise.all(names.map(async (name) => (await import(new URL(name, folder))).default));
}
