export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 80;
export const PHOTO_MAX_BYTES = 4 * 1024 * 1024;
export const SCAN_DEADLINE_MS = 30_000;
export const SCANS_PER_DAY = 60;
export const COLLECTION_NAME_LENGTH = 40;
export const COLLECTION_DESCRIPTION_LENGTH = 300;
export const SHARED_TEXT_LENGTH = 8000;
