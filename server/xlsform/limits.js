export const MAX_SECONDS = 20;
export const MAX_MEMORY_MB = 512;
export const MAX_UNPACKED_BYTES = 128_000_000;
export const MAX_FILLED_CELLS = 1_000_000;
export const MAX_CELL_LENGTH = 32_767;
export const MAX_REPORT_ENTRIES = 20_000;
