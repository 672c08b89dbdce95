import { Router } from "express";
import { accountSchemas } from "#core";
import createAuthController from "../controllers/auth.controller.js";
import { byAddress, createLimiter, requireUser } from "../middleware/index.js";

const byEmail = (req) => accountSchemas.login.shape.email.safeParse(req.body.email).data ?? "";
const byEmailAndAddress = (req) => `${byEmail(req)} ${byAddress(req)}`;

export default function authRoutes(context) {
  const auth = createAuthController(context);
  const limit = (options) => createLimiter(context, { minutes: 15, ...options });

  // Only failures count, since a mobile carrier puts thousands of people behind one address. The
  // tightest limit includes the address, so a stranger's guesses do not lock the owner out.
  const failuresByAddress = limit({ limit: 300, key: byAddress, countOnly: [401, 404, 409] });
  const loginFailures = [
    limit({ limit: 10, key: byEmailAndAddress, countOnly: [401] }),
    limit({ limit: 100, key: byEmail, countOnly: [401] }),
  ];
  const signUps = limit({ limit: 1000, key: byAddress, countOnly: [201] });
  const wrongPasswords = limit({ limit: 10, countOnly: [403] });

  return Router()
    .post("/auth/register", failuresByAddress, signUps, auth.register)
    .post("/auth/login", failuresByAddress, loginFailures, auth.login)
    .post("/auth/logout", requireUser, auth.logout)
    .get("/auth/me", requireUser, auth.me)
    .post("/auth/password", requireUser, wrongPasswords, auth.changePassword)
    .delete("/auth/account", requireUser, wrongPasswords, auth.deleteAccount);
}
