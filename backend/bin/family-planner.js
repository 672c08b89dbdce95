#!/usr/bin/env node
import fs from "node:fs";
import { program } from "commander";
import dotenv from "dotenv";
import { readConfig } from "../src/config/env.js";
import { placeOf } from "../src/db/index.js";
import { backUp, issueNewPassword, restore } from "../src/operator.js";

const { version } = JSON.parse(fs.readFileSync(new URL("../../package.json", import.meta.url)));

dotenv.config({ quiet: true });

/** DATA_DIR and .env depend on the working folder, so each command says where it landed. */
function config() {
  const settings = readConfig(process.env);
  console.log(`Data: ${placeOf(settings)}`);
  return settings;
}

program
  .name("family-planner")
  .description("The Family Planner server. Settings come from the environment, or from ./.env.")
  .version(version);

program
  .command("serve", { isDefault: true })
  .description("serve the app and the API (the default)")
  .action(() => import("../src/main.js"));

program
  .command("backup <folder>")
  .description("copy all data into a new folder, also while the server runs")
  .action(async (folder) => {
    await backUp(config(), folder);
    console.log(`Backed up to ${folder}`);
  });

program
  .command("restore <folder>")
  .description("put a backup in place; phones reload and keep their unsent edits")
  .action(async (folder) => {
    const kept = await restore(config(), folder);
    console.log(`Restored ${folder}`);
    console.log(
      kept
        ? `The data it replaced is kept in ${kept}`
        : "There was no database there, so this made a new one.",
    );
  });

program
  .command("reset-password <email>")
  .description("give an account a new random password, and sign it out everywhere")
  .action(async (email) => console.log(`New password: ${await issueNewPassword(config(), email)}`));

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error.message}`);
}
