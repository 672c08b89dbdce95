import { LIMITS } from "@family-planner/core";
import {
  UIImagePickerPreferredAssetRepresentationMode,
  launchImageLibraryAsync,
} from "expo-image-picker";
import api from "./api";
import { resizePhoto } from "./resizePhoto";

const POLL_MS = 500;
const SCAN_TIMEOUT_MS = 5 * 60_000;
const UPLOAD_SHARE = 0.1;
// More than the server reads, and far under its limits.
const LONGEST_SIDE = 3000;

function shrink(photo) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(photo.width, photo.height));
  const isTooLarge = scale < 1 || photo.fileSize > LIMITS.photoBytes;
  return isTooLarge ? resizePhoto(photo, Math.round(photo.width * scale)) : photo;
}

/** A photo from the system's picker, which needs no permission, or null if none was chosen. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    quality: 0.8,
    // An iPhone then hands over JPEG instead of HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ? shrink(assets[0]) : null;
}

/** Resolves to `{ events, remaining }`. `onProgress` hears `{ step, share }`, a share of 0 to 1. */
export async function scanPhoto(photo, { signal, onProgress }) {
  const form = new FormData();
  // A browser gives a File; React Native uploads from a description of one.
  form.append(
    "photo",
    photo.file ?? { uri: photo.uri, name: "photo", type: photo.mimeType ?? "image/jpeg" },
  );

  let finished = false;
  async function poll() {
    // A missed poll only leaves the bar where it was; the scan reports its own failure.
    const response = await api.get("/scans/progress", { signal }).catch(() => null);
    if (finished) return;
    const status = response?.data.data;
    if (status) {
      onProgress({ step: status.step, share: UPLOAD_SHARE + (1 - UPLOAD_SHARE) * status.progress });
    }
    timer = setTimeout(poll, POLL_MS);
  }
  let timer = setTimeout(poll, POLL_MS);

  onProgress({ step: "sending", share: UPLOAD_SHARE / 2 });
  try {
    const headers = { "Content-Type": "multipart/form-data" };
    return (await api.post("/scans", form, { headers, signal, timeout: SCAN_TIMEOUT_MS })).data
      .data;
  } finally {
    finished = true;
    clearTimeout(timer);
  }
}
