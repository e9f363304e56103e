/** Counted after unzipping. */
export const FEED_MAX_BYTES = 4e9;
export const FEED_MAX_ROWS = 5_000_000;
export const ROW_MAX_CHARACTERS = 2_000_000;
/** Over the longest address that is accepted, so that one which is cut here is still refused. */
export const FIELD_MAX_CHARACTERS = 2048;
export const FEED_TIMEOUT_MS = 60 * 60_000;
