import { Router } from "express";
import { reply } from "../middleware/index.js";

export default function healthRoutes() {
  return Router().get("/health", (req, res) => reply(res, { status: "ok" }));
}
