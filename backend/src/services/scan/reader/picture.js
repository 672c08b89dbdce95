import sharp from "sharp";

// A picture here is `{ data, width, height }` with one grey byte a pixel.

const WORKING_SIDE = 2200;
const LINE_HEIGHT = 48;

export const editorFor = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } });

export async function pictureFrom(editor) {
  const { data, info } = await editor.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Decodes a photo the way it was held (EXIF), on white where it is transparent. */
export const openPhoto = (bytes) =>
  pictureFrom(
    sharp(bytes, { autoOrient: true, failOn: "error" })
      .flatten({ background: "white" })
      .resize(WORKING_SIDE, WORKING_SIDE, { fit: "inside" }),
  );

export const rotate = (picture, degrees, background) =>
  pictureFrom(editorFor(picture).rotate(degrees, { background }));

/** Cuts out one line of text as black on white, whatever its colours and lighting were. */
export async function cutLine(picture, box) {
  const line = await pictureFrom(editorFor(picture).extract(box).resize({ height: LINE_HEIGHT }));
  const shades = Uint8Array.from(line.data).sort();
  const shadeAt = (share) => shades[Math.floor(share * (shades.length - 1))];
  // Most of a line is paper, and the ink is whichever extreme lies further from it.
  const [dark, paper, light] = [0.02, 0.5, 0.98].map(shadeAt);
  const ink = paper - dark >= light - paper ? dark : light;
  const data = Uint8ClampedArray.from(line.data, (shade) => (255 * (shade - ink)) / (paper - ink));
  return { ...line, data };
}
