import { useEffect, useRef } from "react";

const FRAME = { flex: 1, width: "100%", minHeight: 0, border: 0 };

/** The bundled map page. It is sent `view` whenever that changes, unless it is null. */
export default function MapFrame({ title, view, onMessage, onError }) {
  const frame = useRef(null);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frame.current.contentWindow) onMessage(JSON.parse(data));
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  useEffect(() => {
    if (view) frame.current.contentWindow.postMessage(view);
  }, [view]);

  // A frame has no error event: one that failed, offline for instance, loads without a map in it.
  function handleLoad() {
    if (!frame.current.contentDocument?.querySelector(".leaflet-container")) onError();
  }

  return <iframe ref={frame} title={title} src="/map.html" style={FRAME} onLoad={handleLoad} />;
}
