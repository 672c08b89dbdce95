/** Says once that a proxy seems to be in front which TRUST_PROXY does not cover. */
export function hintAtProxy(log) {
  let said = false;
  return (req, res, next) => {
    if (!said && req.headers["x-forwarded-for"] && req.ips.length === 0) {
      said = true;
      log.info(
        `A request from ${req.ip} came with X-Forwarded-For, but TRUST_PROXY does not trust that ` +
          "address. If it is your proxy, set TRUST_PROXY=1: until then all callers share one " +
          "sign-in limit, and a stranger's wrong passwords can lock an account.",
      );
    }
    next();
  };
}
