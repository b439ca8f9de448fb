/** Input limits, shared by the Review form, the scan and the import. */
export const MAX_NAME_LENGTH = 120;
export const MAX_ITEM_COUNT = 500;
export const MAX_PHOTO_COUNT = 6;
export const MAX_AMOUNT_CENTS = 999_999_999;
export const MAX_WINDOW_DAYS = 3650;
export const MAX_PHOTO_EDGE_PIXELS = 2000;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
