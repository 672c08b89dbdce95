import { useEffect, useRef, useState } from "react";
import { pickPhoto, scanPhoto } from "@/services/scan.service";

/** Picks a photo and has it read. At most one of `progress`, `result` and `error` is set. */
export default function useScan() {
  const [state, setState] = useState({});
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), []);

  function cancel() {
    request.current?.abort();
    setState({});
  }

  async function start() {
    request.current?.abort();
    request.current = new AbortController();
    const { signal } = request.current;
    const show = (next) => signal.aborted || setState(next);
    try {
      const photo = await pickPhoto();
      if (!photo) return;
      const result = await scanPhoto(photo, {
        signal,
        onProgress: (progress) => show({ progress }),
      });
      show({ result: { ...result, photo } });
    } catch (error) {
      show({ error });
    }
  }

  return { ...state, start, cancel };
}
