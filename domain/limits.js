export const MAX_FIELDS = 5000;
export const MAX_FORM_BYTES = 10_000_000;
export const MAX_OPTIONS = 10_000;
export const MAX_LIST_ROWS = 100_000;
export const MAX_LANGUAGES = 20;
export const MAX_SECTION_DEPTH = 20;
export const MAX_REPEAT_DEPTH = 3;
export const MAX_REPEAT_ROWS = 500;
/** Questions in one record, counting each once for every row that asks it. */
export const MAX_RECORD_QUESTIONS = 200_000;
/** Rows and characters that formulas may read for one answer, or for one record on the server. */
export const MAX_FORMULA_STEPS = 10_000_000;
export const MAX_CONDITION_DEPTH = 10;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_BATCH_RECORDS = 100;
export const MAX_PHOTOS = 5;
export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_PAGE_SIZE = 1000;
export const MAX_NAME_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;
/** How long a deleted record can be restored. Then it is erased. */
export const RESTORE_DAYS = 30;
/** The groups that a summary can be split into. */
export const MAX_SUMMARY_GROUPS = 60;
export const MAX_TARGET_PARTS = 500;
/** More colours than this could not be told apart. */
export const MAX_MAP_COLORS = 10;
