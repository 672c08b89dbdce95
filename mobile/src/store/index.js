import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";

import api from "@/services/api";
import { createClient } from "./client.js";

export const client = createClient({
  storage: AsyncStorage,
  transport: api,
  clock: {
    now: () => Date.now(),
    setTimeout: (callback, ms) => setTimeout(callback, ms),
    clearTimeout: (timer) => clearTimeout(timer),
  },
  getRandomValues,
});

export const { store } = client;
export { selectFamilyData, selectMe, selectPlanner, selectStage } from "./selectors.js";
