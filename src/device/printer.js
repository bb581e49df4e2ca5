import { shareFile } from './share';

/** How this device gets a page to a printer. */
export const printVerb = 'share';

/** Offers a piece of HTML as a file, which any browser can print. */
export const printHtml = (title, html) =>
  shareFile({
    fileName: `${title}.html`,
    type: 'text/html',
    parts: ['<!doctype html><meta charset="utf-8">', html],
  });

export const clearPrinted = () => {};
export const printPage = () => {};
export const printInstead = () => clearPrinted;
