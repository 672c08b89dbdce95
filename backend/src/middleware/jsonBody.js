import express from "express";
import { LIMITS } from "#core";
import { refusal } from "../utils/ApiError.js";

function requireObject(req, res, next) {
  req.body ??= {};
  next(Array.isArray(req.body) ? refusal("badRequest") : undefined);
}

/** After this, `req.body` is always an object. */
export const jsonBody = [express.json({ limit: LIMITS.bytesPerCall }), requireObject];
