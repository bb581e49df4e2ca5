import { useContext } from 'react';
import { updateItem } from '../../../../domain/forms/editing/items';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { t } from '../../../i18n';
import { useEditor, useSetting } from '../state/editorHooks';
import { ImportReportContext } from './useImportReport';
import { reasonsOf } from './wording';

// The mark already says what these do, and the builder shows what must be fixed.
const MARKED = ['conditionDropped', 'conditionWeakened', 'inWeakenedGroup', 'groupCondition'];
const isWorthRepeating = ({ code, effect }) => effect === 'changed' && !MARKED.includes(code);

/**
 * What the import changed in one question. One that 0.1.0 imported may be marked as having lost its
 * condition, until someone removes the mark.
 */
const ImportNotes = ({ id }) => {
  const editor = useEditor();
  const { rows } = useContext(ImportReportContext);
  const key = useSetting(id, 'key');
  const source = useSetting(id, 'lostCondition');
  const entries = rows.filter((row) => row.key === key).flatMap((row) => row.entries);
  const reasons = reasonsOf(entries.filter(isWorthRepeating));
  const removeMark = () =>
    editor.edit((draft) => updateItem(draft, id, { lostCondition: undefined }));

  return (
    <>
      {source && (
        <Notice tone='warning' text={t('xlsform.mark.explanation', { source })}>
          <Button
            kind='plain'
            compact
            icon='check'
            title={t('xlsform.mark.remove')}
            onPress={removeMark}
          />
        </Notice>
      )}
      {reasons ? <Notice text={t('xlsform.report.aboutQuestion', { reasons })} /> : null}
    </>
  );
};

export default ImportNotes;
