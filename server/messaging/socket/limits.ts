import { MINUTE_MS, SECOND_MS } from '@domain/time/instants';

/** The longest message, with every character escaped, is about 24 KB. */
export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_FRAMES_A_SECOND = 300;
/** With this many frames not yet answered, a socket is not read until they are. */
export const MAX_WAITING_FRAMES = 16;
/** A reader this far behind is cut off, and catches up over REST when it returns. */
export const MAX_BUFFERED_BYTES = 1024 * 1024;

export const SIGN_IN_WITHIN_MS = 10 * SECOND_MS;
export const MAX_SOCKETS_SIGNING_IN = 2000;
export const MAX_SOCKETS_A_PERSON = 50;

/** How often each socket is pinged, and its token and account are checked. */
export const ROUND_MS = 20 * SECOND_MS;
export const MAX_SILENT_ROUNDS = 3;
export const TOKEN_WARNING_MS = MINUTE_MS;
/** A peer that does not answer a close within this time is cut off. */
export const CLOSE_WITHIN_MS = SECOND_MS;

/** Changes to one topic within this time make one frame. */
export const GATHER_CHANGES_MS = 100;
