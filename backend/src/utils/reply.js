export function reply(res, data = null, status = 200) {
  res.status(status).json({ success: true, data });
}
