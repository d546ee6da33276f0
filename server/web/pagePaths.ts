/** Addresses that never open the app, whoever asks: the health check, the socket, and files (a dot in the last segment). */
export const NEVER_A_PAGE = /^\/(health|ws)(\?|$)|^[^?]*\.\w+(\?|$)/;
