import express from "express";
import { LIMITS } from "#core";
import { refusal } from "../utils/ApiError.js";

function requireObject(req, res, next) {
  req.body ??= {};
  if (Array.isArray(req.body)) throw refusal("badRequest");
  if (Object.keys(req.body).length > LIMITS.listEntries) throw refusal("listTooLong");
  next();
}

/** After this, `req.body` is always an object. */
export const jsonBody = [express.json({ limit: LIMITS.bytesPerCall }), requireObject];
