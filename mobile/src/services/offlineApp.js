/** A native app already is on the phone. */
export const keepAppOffline = () => undefined;
