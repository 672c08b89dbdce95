import { compareSync, hashSync } from "bcryptjs";

export const hash = ({ password, cost }) => hashSync(password, cost);

export const check = ({ password, passwordHash }) => compareSync(password, passwordHash);
