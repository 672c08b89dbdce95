// A background wake-up loads this file and mounts nothing, so tasks and chores are set up here.
import "./src/services/arrival.service";
import "./src/services/banner.service";
import "./src/services/briefing.service";
// Must listen to the browser's history before the router does.
import "./src/components/form/useBrowserExits";
import "expo-router/entry";
