/** The server that served this page. */
export const SERVER_ADDRESS = window.location.origin;
