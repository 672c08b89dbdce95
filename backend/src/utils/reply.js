import { pipeline } from "node:stream/promises";
import { breathe } from "./breathe.js";

export function reply(res, data = null, status = 200) {
  res.status(status).json({ success: true, data });
}

async function* listText(pages, present) {
  let text = '{"success":true,"data":[';
  let separator = "";
  for await (const page of pages) {
    for (const item of page) {
      text += separator + JSON.stringify(present(item));
      separator = ",";
      await breathe();
    }
    yield text;
    text = "";
  }
  yield `${text}]}`;
}

/** The same reply for a list of any length, of which memory holds a page or two. */
export async function replyInPages(res, pages, present) {
  const text = listText(pages, present);
  // A fault in the first page can still be answered with its status.
  const { value: first } = await text.next();
  res.type("json").write(first);
  await pipeline(text, res).catch((error) => {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}
