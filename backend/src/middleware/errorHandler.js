import { databaseIdOf } from "../db/epoch.js";
import { refusal, toApiError } from "../utils/ApiError.js";

export function handleUnknownRoute() {
  throw refusal("notFound");
}

export function handleError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { log, store } = req.app.locals.context;
  const { status, body } = toApiError(error, log);
  // A phone that never knew this database has not been signed out of its own.
  const origin = status === 401 && { databaseId: databaseIdOf(store.epoch) };
  res.locals.errorCode = body.code;
  res.status(status).json({ success: false, error: { ...body, ...origin } });
}
