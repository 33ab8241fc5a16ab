export const MEGABYTE = 1024 * 1024;

export const MAX_PICTURE_BYTES = 15 * MEGABYTE;
export const MAX_PICTURE_MEGAPIXELS = 52;

/** The longer side, in pixels. Enough to read a workshop's receipt. */
export const PICTURE_SIDE = 2048;
export const THUMBNAIL_SIDE = 512;

export const UNUSED_MEDIA_DAYS = 30;
