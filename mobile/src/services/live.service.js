import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { io } from "socket.io-client";

import { client } from "@/store";
import { SERVER_ADDRESS } from "./serverAddress";
import { deliverSignOuts } from "./signOuts";
import { syncNow } from "./sync.service";

const READMIT_MS = 5000;

const catchUp = () => Promise.all([syncNow(), deliverSignOuts()]);

/** Syncs now, on each return to the app and on each change of network. Returns how to stop. */
export function followDevice() {
  // NetInfo would otherwise poll a Google address; only our own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let network;
  const stopNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const next = `${type} ${isConnected}`;
    if (network && next !== network) catchUp();
    network = next;
  });

  function handleAppState(state) {
    client.setActive(state !== "background");
    if (state === "active") catchUp();
  }
  const appState = AppState.addEventListener("change", handleAppState);
  client.setActive(AppState.currentState !== "background");
  catchUp();

  return () => {
    stopNetwork();
    appState.remove();
    client.setActive(false);
  };
}

/** Pulls whenever the server says that the family changed. Returns how to stop. */
export function followFamily(token) {
  // Without long polling, several backend processes need no sticky sessions.
  const socket = io(SERVER_ADDRESS, { auth: { token }, transports: ["websocket"], forceNew: true });
  let readmit;

  // socket.io gives up when the server turns it away. A sync finds out why, and stops us if
  // access has ended.
  function handleLost() {
    if (socket.active) return;
    syncNow();
    readmit = setTimeout(() => socket.connect(), READMIT_MS);
  }

  // Nothing is resent to a socket that was down, so each connection begins with a pull.
  socket.on("connect", syncNow);
  socket.on("family:changed", syncNow);
  socket.on("disconnect", handleLost);
  socket.on("connect_error", handleLost);

  return () => {
    clearTimeout(readmit);
    socket.off();
    socket.disconnect();
  };
}
