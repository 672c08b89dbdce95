import morgan from "morgan";

// The route's pattern stands in for the URL, whose ids and query are users' own text.
const formatLine = (tokens, req, res) =>
  [
    tokens.date(req, res, "iso"),
    req.method,
    req.route ? `/api${req.route.path}` : "(no route)",
    res.statusCode,
    res.locals.errorCode,
  ].join(" ");

/** One line for each request that was refused or failed. */
export const logRefusals = (log) =>
  morgan(formatLine, {
    skip: (req, res) => res.statusCode < 400,
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
