// A background wake-up loads this file and mounts nothing, so tasks and chores are set up here.
import "./src/services/arrival.service";
import "./src/services/banner.service";
import "./src/services/briefing.service";
import "expo-router/entry";
