import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import Text from '../../../components/Text';
import { formatFacts, formatNumber } from '../../../i18n/format';
import TablePreview from '../../builder/lists/TablePreview';
import { counted, words } from '../wording';

const PROBLEMS_SHOWN = 100;

export const outcomeText = ({ added, updated, unchanged }) =>
  formatFacts(
    counted('sheet.added', added),
    updated > 0 && counted('sheet.updated', updated),
    unchanged > 0 && counted('sheet.unchanged', unchanged),
  );

const problemText = ({ code, params, row, text }) => {
  const reason = words(`problems.${code}`, {
    ...params,
    limit: params.limit && formatNumber(params.limit),
  });
  return row ? words('sheet.rowProblem', { row, text, reason }) : reason;
};

/** A sheet's first rows, what its columns are for, and what importing it would do. */
const SheetPreview = ({ sheet, plan: { added, updated, unchanged, problems }, onChoose }) => {
  const options = sheet.columns.map((value) => ({ value, label: value }));
  const unshown = problems.length - PROBLEMS_SHOWN;
  return (
    <>
      {problems.length === 0 ? (
        <Notice
          tone='good'
          text={outcomeText({ added: added.length, updated: updated.length, unchanged })}
        />
      ) : (
        <Notice tone='error' text={counted('sheet.problems', problems.length)}>
          {problems.slice(0, PROBLEMS_SHOWN).map((problem) => (
            <Text key={problem.row ?? problem.code} variant='small'>
              {problemText(problem)}
            </Text>
          ))}
          {unshown > 0 && (
            <Text variant='small'>{words('sheet.more', { number: formatNumber(unshown) })}</Text>
          )}
        </Notice>
      )}
      <TablePreview columns={sheet.columns} rows={sheet.rows} />
      <SelectField
        label={words('sheet.labelColumn')}
        options={[...options, { value: null, label: words('sheet.noLabel') }]}
        value={sheet.labelColumn}
        onChange={(labelColumn) => onChoose({ labelColumn })}
      />
      <SelectField
        label={words('sheet.matchColumn')}
        hint={words('sheet.matchHint')}
        options={[...options, { value: null, label: words('sheet.noMatch') }]}
        value={sheet.matchColumn}
        onChange={(matchColumn) => onChoose({ matchColumn })}
      />
    </>
  );
};

export default SheetPreview;
