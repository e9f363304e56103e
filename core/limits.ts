export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 80;
export const PHOTO_MAX_BYTES = 4 * 1024 * 1024;
export const SCAN_DEADLINE_MS = 30_000;
export const SCANS_PER_DAY = 60;
/** A detector lists this many at most, since each costs a model pass and a search. Pointing can add more. */
export const DETECTED_ITEMS = 12;
export const ITEMS_PER_SCAN = 24;
export const COLLECTION_NAME_LENGTH = 40;
export const COLLECTION_DESCRIPTION_LENGTH = 300;
export const SHARED_TEXT_LENGTH = 8000;
export const MAX_COLLECTIONS = 500;
export const MAX_COLLECTION_ENTRIES = 2000;
export const MAX_FAVOURITES = 10_000;
export const MAX_DISMISSALS = 2000;
/** How long a phone keeps the unsent photos of an account that has signed out. */
export const SIGNED_OUT_PHOTO_DAYS = 30;
