import { refusal, toApiError } from "../utils/ApiError.js";

export function handleUnknownRoute() {
  throw refusal("notFound");
}

export function handleError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, body } = toApiError(error, req.app.locals.context.log);
  res.locals.errorCode = body.code;
  res.status(status).json({ success: false, error: body });
}
