import multer from "multer";
import { LIMITS } from "#core";
import { checkScansLeft, createScanner } from "../services/scan/scans.service.js";
import { refusal } from "../utils/ApiError.js";
import { reply } from "../utils/reply.js";

// The photo stays in memory, and is never written to disk.
const upload = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1000 },
}).single("photo");

export default function createScansController(context) {
  const scanner = createScanner(context);

  return {
    receivePhoto(req, res, next) {
      checkScansLeft(req.family, context.now());
      upload(req, res, (error) => {
        if (error?.code === "LIMIT_FILE_SIZE") next(refusal("photoTooLarge", "photo"));
        else if (error || !req.file) next(refusal("noPhoto", "photo"));
        else next();
      });
    },

    async scan(req, res) {
      const caller = new AbortController();
      res.on("close", () => caller.abort());
      const { signal } = caller;
      const request = { familyId: req.family.id, memberId: req.member.id, bytes: req.file.buffer };
      try {
        reply(res, await scanner.scan({ ...request, signal }));
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },

    progress: (req, res) => reply(res, scanner.statusOf(req.member.id)),
  };
}
