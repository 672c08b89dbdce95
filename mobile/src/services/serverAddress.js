/** Set when the app is built, such as https://planner.example.com. */
export const SERVER_ADDRESS = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "");
