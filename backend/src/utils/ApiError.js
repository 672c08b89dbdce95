import { checkInput, REFUSALS } from "#core";
import { overLongField } from "./longLists.js";

/** An error meant for the caller. `details` may hold the `field` at fault and a `reason`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

/** One of core's REFUSALS, whose key is both the code and the reason. */
export function refusal(reason, field) {
  const { status, en } = REFUSALS[reason];
  return new ApiError(status, reason, field ? `${field}: ${en}` : en, { field, reason });
}

/** The input as the zod schema cleans it, or a 400 that names the field. */
export function parseInput(schema, input) {
  const overLong = overLongField(input);
  if (overLong) throw refusal("listTooLong", overLong);
  const { ok, fields, error } = checkInput(schema, input);
  if (!ok) throw new ApiError(400, error.code, error.message, error);
  return fields;
}

/** What to tell the caller about any error. The server's own faults are logged, not shown. */
export function toApiError(error, log) {
  if (error instanceof ApiError) return error;
  // Express, its body parser and its file server mark the caller's faults with a status.
  if (error.status === 404) return refusal("notFound");
  if (error.status === 413) return refusal("callTooLarge");
  if (error.status >= 400 && error.status < 500) return refusal("badRequest");
  log.error(error);
  return refusal("serverError");
}
