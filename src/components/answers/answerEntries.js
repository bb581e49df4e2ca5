import { isGridHeading, isMatrixCaption } from '../../../domain/answers/pages';
import { pathText } from '../../../domain/answers/paths';
import { outlineOf } from '../../../domain/forms/outline';
import { t } from '../../i18n';
import { captionAt, labelAt, rowNameAt } from './wording';

const entry = (kind, path, title) => ({ kind, key: pathText(path), place: pathText(path), title });

/**
 * What a list of answers shows for the form, or for one row. An entry's `kind` is `heading`,
 * `answer`, `row` or `noRows`. Questions that were not asked are left out. Where the record
 * `isStored`, whatever it holds is listed, calculations too.
 */
export const answerEntries = (source, rowPath, { isStored } = {}) => {
  const { form, reading } = source;
  const { root, sectionOf } = outlineOf(form);

  const ofField = (field, path) => {
    if (isStored && reading.valueAt(path) !== undefined) return entry('answer', path);
    const takesAnswer = !['note', 'calculated'].includes(field.type) && !isGridHeading(field);
    return takesAnswer && reading.isShown(path) ? entry('answer', path) : [];
  };

  const ofRepeat = ({ repeat }, path) => {
    const rows = reading.rowsAt(path);
    if (rows.length > 0)
      return rows.map((row) => entry('row', row.path, rowNameAt(source, row.path)));
    return !repeat.count && reading.isShown(path)
      ? [entry('noRows', path, t('fill.rows.noRows'))]
      : [];
  };

  const ofNode = ({ key, field, section, isRepeat, children }) => {
    const path = [...rowPath, key];
    if (field) return ofField(field, path);
    const inner = isRepeat ? ofRepeat(section, path) : children.flatMap(ofNode);
    if (inner.length === 0) return [];
    const title = isRepeat
      ? labelAt(source, path)
      : reading.plainTextOf(section, 'title', rowPath) ||
        captionAt(source, children.filter(isMatrixCaption), rowPath);
    const needsHeading = title && title !== inner[0].title;
    return needsHeading ? [{ kind: 'heading', key: `#${pathText(path)}`, title }, ...inner] : inner;
  };

  return (rowPath.length > 0 ? sectionOf(rowPath.at(-2)) : root).children.flatMap(ofNode);
};
