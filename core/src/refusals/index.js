import { errorText } from "../records/errorText.js";
import account from "./account.js";
import calendarExport from "./calendarExport.js";
import records from "./records.js";
import request from "./request.js";
import scan from "./scan.js";
import school from "./school.js";

/** Why the server said no, by the error's `reason`, with the HTTP status that goes with it. */
export const REFUSALS = {
  ...account,
  ...calendarExport,
  ...records,
  ...request,
  ...scan,
  ...school,
};

/** The text for any `reason` that the server sends, a field's included. */
export const refusalText = (reason, language) =>
  REFUSALS[reason]?.[language] ?? errorText(reason, language);
