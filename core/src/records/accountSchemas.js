import * as z from "zod";
import { instant, optional, text } from "./fields.js";
import { parseInviteCode } from "./typedInput.js";

// bcrypt reads only this many bytes, so a longer password would be cut without a word.
const PASSWORD_BYTES = 72;

const email = text.toLowerCase().pipe(z.email("badEmail"));
const password = z.string("required").normalize("NFC").min(1, "required");
const newPassword = password
  .min(8, "shortPassword")
  .refine((value) => new TextEncoder().encode(value).length <= PASSWORD_BYTES, "longPassword");

const inviteCode = z.preprocess(
  parseInviteCode,
  z.string("required").regex(/^[A-Z\d]{8}$/, "badInviteCode"),
);

export const accountSchemas = {
  register: z.object({
    email,
    password: newPassword,
    displayName: text,
    inviteCode: optional(inviteCode),
  }),
  login: z.object({ email, password }),
  changePassword: z.object({ password, newPassword }),
  deleteAccount: z.object({ password }),
  createFamily: z.object({ name: text }),
  joinFamily: z.object({ inviteCode }),
  purchase: z.object({ planExpiresAt: optional(instant) }),
};
