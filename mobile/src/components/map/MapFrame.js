import { Asset } from "expo-asset";
import { useEffect, useRef, useState } from "react";
import { WebView } from "react-native-webview";

// As a file, not a string: the page is about 10 MB.
const loadPage = async () =>
  Asset.fromModule(require("../../../generated/map.html")).downloadAsync();

/** The bundled map page. It is sent `view` whenever that changes, unless it is null. */
export default function MapFrame({ title, view, onMessage, onError }) {
  const webView = useRef(null);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    loadPage().then(({ localUri }) => setUri(localUri), onError);
  }, [onError]);

  useEffect(() => {
    if (view) webView.current.injectJavaScript(`postMessage(${JSON.stringify(view)}, "*"); true;`);
  }, [view]);

  if (!uri) return null;
  return (
    <WebView
      ref={webView}
      aria-label={title}
      source={{ uri }}
      originWhitelist={["file://*"]}
      allowFileAccess
      allowingReadAccessToURL={uri}
      bounces={false}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
