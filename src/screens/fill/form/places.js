import { pagesIn } from '../../../../domain/answers/pages.js';
import { pathText } from '../../../../domain/answers/paths.js';
import { outlineOf } from '../../../../domain/forms/outline.js';
import { entryOf } from '../../../../domain/memoize.js';

// A place in a form is the path of a question, a repeat or a row, or else the summary.

/** The place after the last page. No key holds a "#". */
export const SUMMARY = '#summary';

/** The rows that a place lies in, outermost first. */
export const rowsAround = (path) =>
  path.flatMap((_, at) => (at % 2 === 1 ? [path.slice(0, at + 1)] : []));

/** What a path becomes once the row at `rowPath` is removed: nothing, if it lay in that row. */
export const pathAfterRemoval = (path, rowPath) => {
  const at = rowPath.length - 1;
  const isInRepeat = path.length > at && rowPath.slice(0, at).every((step, i) => step === path[i]);
  if (!isInRepeat || path[at] < rowPath[at]) return path;
  return path[at] === rowPath[at] ? undefined : path.map((step, i) => (i === at ? step - 1 : step));
};

/** Which pages and rows the answers so far leave to be visited. */
export const placesIn = (form, filling) => {
  const { root, sectionOf } = outlineOf(form);
  const allPages = (rowPath) => pagesIn(rowPath.length > 0 ? sectionOf(rowPath.at(-2)) : root);

  const hasQuestions = (rowPath) => allPages(rowPath).some((page) => showsAny(page, rowPath));

  /** A counted row that asks nothing, as when a module is for children only, is passed over. */
  const findListedRows = (repeatPath) => {
    const rows = filling.rowsAt(repeatPath);
    const isCounted = Boolean(sectionOf(repeatPath.at(-1)).section.repeat.count);
    return isCounted ? rows.filter(({ path }) => hasQuestions(path)) : rows;
  };

  const rowsByRepeat = new Map();
  const listedRows = (path) =>
    entryOf(rowsByRepeat, pathText(path), () => filling.derived(() => findListedRows(path))).value;

  const shows = ({ key, isRepeat }, rowPath) => {
    const path = [...rowPath, key];
    if (!filling.isShown(path)) return false;
    return !isRepeat || filling.canAddRow(path) || listedRows(path).length > 0;
  };

  const showsAny = ({ nodes }, rowPath) => nodes.some((node) => shows(node, rowPath));

  const shownPages = (rowPath) => allPages(rowPath).filter((page) => showsAny(page, rowPath));

  const pageOf = (rowPath, key) =>
    allPages(rowPath).find(({ nodes }) => nodes.some((node) => node.key === key));

  const canOpen = (rowPath) =>
    Boolean(pageOf(rowPath.slice(0, -2), rowPath.at(-2))?.repeat) &&
    filling.rowsAt(rowPath.slice(0, -1)).some(({ path }) => path.at(-1) === rowPath.at(-1)) &&
    hasQuestions(rowPath);

  /**
   * The `page` that holds a place, with its row and that row's `pages`. If answers have emptied the
   * page, it is the next that shows, and if its row has gone, the list of rows. The summary has none.
   */
  const locate = (path) => {
    const rows = rowsAround(path);
    const gone = rows.find((row) => !canOpen(row));
    if (gone) return locate(gone.slice(0, -1));

    const rowPath = rows.at(-1) ?? [];
    const pages = shownPages(rowPath);
    const wanted = pageOf(rowPath, path[rowPath.length])?.index ?? 0;
    const page = pages.find(({ index }) => index >= wanted) ?? pages.at(-1);
    return { rowPath, pages, page: path[0] === SUMMARY ? undefined : page };
  };

  const rowAfter = (rowPath) =>
    filling
      .rowsAt(rowPath.slice(0, -1))
      .find(({ path }) => path.at(-1) > rowPath.at(-1) && hasQuestions(path))?.path;

  /** A calculation stands on no page. */
  const hasPage = (path) => Boolean(pageOf(path.slice(0, -1), path.at(-1)));

  return { hasPage, shows, showsAny, shownPages, listedRows, hasQuestions, locate, rowAfter };
};

/** The place at the top of a page. */
export const topOf = (page, rowPath) => [...rowPath, page.nodes[0].key];

/** Whether `path` leads to something on a page of the row at `rowPath`, or into a row that it lists. */
export const pageHolds = (page, rowPath, path) =>
  rowPath.every((step, at) => step === path[at]) &&
  page.nodes.some(({ key }) => key === path[rowPath.length]);
