import path from "node:path";

/** Adds sw.js to a web export, so that the app opens from the browser's cache. */
export async function writeServiceWorker(webDir) {
  // Slow to load, and most builds have nothing to do.
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    swDest: path.join(webDir, "sw.js"),
    globDirectory: webDir,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico}", "manifest.json"],
    // The map is many times the app's size, and only needed to place a pin.
    globIgnores: ["map.*"],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These names hold a hash, so the copy that the page has just loaded will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\b/, /^\/map\./],
    // A new version takes over at once, without waiting for every tab to close.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A file that was left out would break the app only once it is offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
